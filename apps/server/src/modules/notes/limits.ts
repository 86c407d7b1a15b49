import { Buffer } from 'node:buffer'

import type { NoteDraft } from '@iaa/contracts'
import { describeNoteDetail, nameKey } from '@iaa/contracts'
import { sumBy } from 'es-toolkit'

import { Refusal } from '../../http/refusal.ts'

const MAX_NOTES = 30
/** About 1,500 tokens. Bytes follow tokens across scripts far better than characters do. */
const MAX_BYTES = 4500

function sizeOf({ text, detail }: NoteDraft): number {
  return Buffer.byteLength(text + (detail ? describeNoteDetail(detail) : ''))
}

/** Refuses a note that repeats one of the account's others, or that would not fit a prompt with them. */
export function checkRoom(note: NoteDraft, others: NoteDraft[]): void {
  if (others.some(other => nameKey(other.text) === nameKey(note.text)))
    throw new Refusal(409, 'note_exists', 'About me already has that note.')
  if (others.length >= MAX_NOTES)
    throw new Refusal(409, 'notes_full', `About me holds up to ${MAX_NOTES} notes. Delete one to make room.`)
  if (sumBy([note, ...others], sizeOf) > MAX_BYTES)
    throw new Refusal(409, 'notes_full', 'About me is full. Shorten or delete a note to make room.')
}
