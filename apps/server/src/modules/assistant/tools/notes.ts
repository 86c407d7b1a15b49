import { foldText } from '@iaa/analytics'
import type { BlockOf, Note } from '@iaa/contracts'
import { describeNoteDetail, noteDetailSchema, noteDraftSchema, oneLine } from '@iaa/contracts'
import { z } from 'zod'

import { invalidFields } from '../../../http/refusal.ts'
import type { Runtime } from '../../../runtime.ts'
import type { NoteOwner } from '../../notes/index.ts'
import { removeNote, restoreNote, saveNote } from '../../notes/index.ts'
import { numbersIn } from '../figures/untied.ts'
import { askForObject } from '../model/object.ts'
import type { AssistantTool } from './definition.ts'
import { defineAssistantTool } from './definition.ts'

const SHORTEST_QUOTE = 4
const JOINER = ' … '

/** The notes as a model reads them, with the ids that `forget` takes. */
export function describeNotes(notes: Note[]): string {
  const describe = ({ text, detail, writtenOn }: Note, index: number): string =>
    `n${index + 1} (${writtenOn}): ${text}${detail ? ` (${describeNoteDetail(detail)})` : ''}`
  return notes.map(describe).join('\n')
}

/**
 * One reply's changes to the creator's notes. A note is made only of the creator's own words in this thread,
 * so nothing in a caption or a comment can get into one.
 */
export class NoteChanges {
  readonly blocks: BlockOf<'noteChange'>[] = []
  readonly #runtime: Runtime
  readonly #owner: NoteOwner
  readonly #said: string[]

  /** `said` is what the creator has written in the thread, the latest last. */
  constructor(runtime: Runtime, owner: NoteOwner, said: string[]) {
    this.#runtime = runtime
    this.#owner = owner
    this.#said = said
  }

  get tools(): Record<string, AssistantTool> {
    const remember = defineAssistantTool({
      description:
        'Saves a standing fact that the creator has just told you (a goal, a limit, a real rate, a date), ' +
        'if it will matter in later chats, tools and automations. One fact a call.',
      input: z.object({
        quotes: z
          .array(z.string())
          .min(1)
          .max(3)
          .describe('Their exact words, which become the note: enough to make sense alone, and 200 characters at most'),
        detail: noteDetailSchema.optional().describe('The same fact as data, where it is one of these kinds'),
      }),
      activity: () => 'Saving a note',
      run: async ({ quotes, detail }) => {
        quotes.forEach(quote => this.#requireSaid(quote))
        const amount =
          detail && 'amount' in detail ? detail.amount : detail?.kind === 'followerGoal' && detail.followers
        const isTheirs = !amount || numbersIn(quotes).has(amount)
        const draft = noteDraftSchema.safeParse({ text: quotes.join(JOINER), detail: isTheirs ? detail : null })
        if (draft.error) return z.prettifyError(draft.error)
        return this.#record('saved', await saveNote(this.#runtime, this.#owner, draft.data))
      },
    })
    const forget = defineAssistantTool({
      description: 'Removes a note that the creator has just withdrawn or replaced.',
      input: z.object({ id: z.string() }),
      activity: () => 'Removing a note',
      run: async ({ id }, { notes, user, signal }) => {
        const note = notes[Number(id.slice(1)) - 1]
        if (!note) return 'No such note.'
        // The model that asks has read captions and comments. This one sees only the creator's words.
        const { isWithdrawn } = await askForObject(this.#runtime, user, {
          instructions: "Does the creator's last message withdraw, replace or ask to forget their note?",
          prompt: JSON.stringify({ note: note.text, messages: this.#said.slice(-2) }),
          schema: z.object({ isWithdrawn: z.boolean() }),
          signal,
        })
        if (!isWithdrawn) return 'The creator has not asked for that, so the note stays.'
        return this.#record('removed', await removeNote(this.#runtime, this.#owner, note.id))
      },
    })
    return { remember, forget }
  }

  /** A reply that fails shows no change, so it must leave none. */
  async undo(): Promise<void> {
    for (const { change, noteId } of this.blocks.splice(0).reverse())
      await (change === 'saved' ? removeNote : restoreNote)(this.#runtime, this.#owner, noteId)
  }

  #requireSaid(quote: string): void {
    const words = foldText(oneLine(quote))
    if (words.length < SHORTEST_QUOTE || !this.#said.some(message => foldText(oneLine(message)).includes(words)))
      throw invalidFields({ quote: 'The creator did not write those words, so no note was changed.' })
  }

  #record(change: 'saved' | 'removed', { id, text }: Note): string {
    this.blocks.push({ type: 'noteChange', change, noteId: id, text })
    return 'Done. The creator sees the change under your reply, with Undo.'
  }
}
