export { InboxItemScreen as default } from '@/features/inbox/InboxItemScreen'
