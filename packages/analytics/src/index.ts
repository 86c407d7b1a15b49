export * from './account.ts'
export * from './local-time.ts'
