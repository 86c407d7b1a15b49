export type { NoteOwner } from './service.ts'
export { editNote, exportNotes, listNotes, removeNote, restoreNote, saveNote } from './service.ts'
