export { SignInReturnScreen as default } from '@/features/shell/DeadEnds'
