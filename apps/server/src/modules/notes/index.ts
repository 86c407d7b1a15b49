export type { NoteOwner } from './service.ts'
export { exportNotes, listNotes, removeNote, restoreNote, saveNote } from './service.ts'
