export { exportNotes, listNotes, removeNote, saveNote } from './service.ts'
