export { addInboxItem, addNotice, countUnread } from './service.ts'
