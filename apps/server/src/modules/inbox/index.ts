export { addNotice, deliver } from './delivery.ts'
export { countUnread, exportInbox, getInboxItem, markRunRead } from './items.ts'
export { previewOf } from './preview.ts'
