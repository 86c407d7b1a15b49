import type { Note } from '@iaa/contracts'
import { noop } from 'es-toolkit'

import { defineFixtures, loaded } from '@/gallery/fixtures'

import { NoteContent } from './NoteContent'
import { NotesContent } from './NotesContent'

function note(text: string, detail: Note['detail'] = null): Note {
  return { id: text, text, detail, writtenOn: '2027-01-04' }
}

const goal = note('Reach 60k before the summer market', { kind: 'followerGoal', followers: 60_000, date: '2027-06-01' })
const rate = note('I charge $450 for a reel', { kind: 'rate', deliverable: 'reel', amount: 450, currency: 'USD' })
const notes = [
  goal,
  rate,
  note('My glazing course opens in March', { kind: 'commitment', date: '2027-03-14' }),
  note('I teach all week and can only film at weekends. I never show my face, and I turn down alcohol brands.'),
]

const list = { onOpen: noop, onAdd: noop }
const editor = { isOnline: true, isSaving: false, onSave: noop }

export default {
  ...defineFixtures(NotesContent, {
    empty: { ...list, notes: loaded({ items: [] }) },
    list: { ...list, notes: loaded({ items: notes }) },
  }),
  ...defineFixtures(NoteContent, {
    'new, refused': { ...editor, problem: 'About me is full. Shorten or delete a note to make room.' },
    'editing a goal': { ...editor, note: goal, onDelete: noop },
    'editing a rate': { ...editor, note: rate, onDelete: noop },
  }),
}
