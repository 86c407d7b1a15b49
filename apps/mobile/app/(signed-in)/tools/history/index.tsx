export { HistoryScreen as default } from '@/features/tools/history/HistoryScreen'
