export { ResultScreen as default } from '@/features/tools/history/ResultScreen'
