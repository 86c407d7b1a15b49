export * from './account.ts'
export * from './captions.ts'
export * from './local-time.ts'
export * from './voice/index.ts'
