export { ThreadsScreen as default } from '@/features/chat/ThreadsScreen'
