import { DAY_MS, localTime, toIsoDate } from '@iaa/analytics'
import type { Note, NoteDraft } from '@iaa/contracts'
import type { NoteRow, UserRow } from '@iaa/db'
import { notes } from '@iaa/db'
import type { SQL } from 'drizzle-orm'
import { and, eq, getTableColumns, isNull, lt, sql } from 'drizzle-orm'
import { omit, pick } from 'es-toolkit'

import { prepareQuery } from '../../database/prepared.ts'
import { notFound, Refusal } from '../../http/refusal.ts'
import type { Runtime } from '../../runtime.ts'
import { lockUser } from '../users/index.ts'
import { checkRoom } from './limits.ts'

const UNDO_DAYS = 30

export type NoteOwner = Pick<NoteRow, 'userId' | 'connectionId'>

function toNote(row: NoteRow): Note {
  return pick(row, ['id', 'text', 'detail', 'writtenOn'])
}

function isOwnNote({ connectionId }: NoteOwner, id: string): SQL {
  return and(eq(notes.id, id), eq(notes.connectionId, connectionId))!
}

const currentNotes = prepareQuery('current_notes', getTableColumns(notes), db =>
  db
    .select()
    .from(notes)
    .where(and(eq(notes.connectionId, sql.placeholder('connectionId')), isNull(notes.removedAt)))
    .orderBy(notes.position),
)

/** One account's notes, oldest first. */
export async function listNotes(runtime: Runtime, connectionId: string): Promise<Note[]> {
  return (await currentNotes(runtime.db, { connectionId })).map(toNote)
}

/** Makes a change under the user's lock, so that the limits hold, and tells their devices. */
function changeNotes(
  runtime: Runtime,
  owner: NoteOwner,
  change: (current: Note[], user: UserRow) => Promise<NoteRow[]>,
): Promise<Note> {
  return runtime.transaction(async () => {
    const user = await lockUser(runtime, owner.userId)
    const [row] = await change(await listNotes(runtime, owner.connectionId), user)
    if (!row) throw notFound('note')
    runtime.realtime.changed(owner.userId, 'notes')
    return toNote(row)
  })
}

/** Text and detail are always written together, so that new words never keep an old detail. */
function contentOf(runtime: Runtime, user: UserRow, { text, detail = null }: NoteDraft): Omit<Note, 'id'> {
  return { text, detail, writtenOn: toIsoDate(localTime(runtime.clock.now().getTime(), user.timeZone).day) }
}

export function saveNote(runtime: Runtime, owner: NoteOwner, draft: NoteDraft): Promise<Note> {
  return changeNotes(runtime, owner, (current, user) => {
    checkRoom(draft, current)
    return runtime.db
      .insert(notes)
      .values({ userId: user.id, connectionId: owner.connectionId, ...contentOf(runtime, user, draft) })
      .returning()
  })
}

export function editNote(runtime: Runtime, owner: NoteOwner, id: string, draft: NoteDraft): Promise<Note> {
  return changeNotes(runtime, owner, (current, user) => {
    const others = current.filter(note => note.id !== id)
    if (others.length === current.length) throw notFound('note')
    checkRoom(draft, others)
    return runtime.db
      .update(notes)
      .set(contentOf(runtime, user, draft))
      .where(isOwnNote(owner, id))
      .returning()
  })
}

/** The assistant's way of forgetting, which the creator can undo. */
export function removeNote(runtime: Runtime, owner: NoteOwner, id: string): Promise<Note> {
  return changeNotes(runtime, owner, () =>
    runtime.db
      .update(notes)
      .set({ removedAt: runtime.clock.now() })
      .where(and(isOwnNote(owner, id), isNull(notes.removedAt)))
      .returning(),
  )
}

export function restoreNote(runtime: Runtime, owner: NoteOwner, id: string): Promise<Note> {
  return changeNotes(runtime, owner, async current => {
    const [row] = await runtime.db.select().from(notes).where(isOwnNote(owner, id))
    if (!row) throw new Refusal(404, 'not_found', "That note can't be brought back. Add it again in About me.")
    if (row.removedAt) checkRoom(row, current)
    return runtime.db.update(notes).set({ removedAt: null }).where(isOwnNote(owner, id)).returning()
  })
}

/** The creator's own deletion, which is for good. */
export async function deleteNote(runtime: Runtime, owner: NoteOwner, id: string): Promise<void> {
  await changeNotes(runtime, owner, () => runtime.db.delete(notes).where(isOwnNote(owner, id)).returning())
}

export async function purgeRemovedNotes(runtime: Runtime): Promise<void> {
  await runtime.db
    .delete(notes)
    .where(lt(notes.removedAt, new Date(runtime.clock.now().getTime() - UNDO_DAYS * DAY_MS)))
}

export async function exportNotes(runtime: Runtime, userId: string): Promise<object[]> {
  const rows = await runtime.db.select().from(notes).where(eq(notes.userId, userId)).orderBy(notes.position)
  return rows.map(row => omit(row, ['userId', 'position']))
}
