export { CrashScreen as ErrorBoundary } from '@/features/shell/DeadEnds'
export { RootLayout as default } from '@/features/shell/RootLayout'
