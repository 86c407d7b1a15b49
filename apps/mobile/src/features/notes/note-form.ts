import type { Note, NoteDetail, NoteDraft } from '@iaa/contracts'
import { noteDraftSchema, readAmount } from '@iaa/contracts'
import { z } from 'zod'

/** A note as it is typed. It holds the fields of every kind, so that switching kinds loses nothing. */
export interface TypedNote {
  text: string
  detail: { kind: NoteDetail['kind'] | 'none' } & Record<
    'followers' | 'date' | 'deliverable' | 'amount' | 'currency',
    string
  >
}

export function typedNoteOf(note?: Note): TypedNote {
  const blank = { kind: 'none', followers: '', date: '', deliverable: 'reel', amount: '', currency: 'USD' } as const
  const stored = Object.entries(note?.detail ?? {}).map(([field, value]) => [field, String(value)])
  return { text: note?.text ?? '', detail: { ...blank, ...Object.fromEntries(stored) } }
}

/** Reads the typed numbers, then applies the server's own rules. */
export const noteFormSchema: z.ZodType<NoteDraft, TypedNote> = z
  .custom<TypedNote>()
  .transform(({ text, detail }): unknown => ({
    text,
    detail:
      detail.kind === 'none'
        ? null
        : {
            ...detail,
            followers: readAmount(detail.followers),
            amount: readAmount(detail.amount),
            date: detail.date || undefined,
          },
  }))
  .pipe(noteDraftSchema)
