import type { CustomTool, ToolDescription } from '@iaa/contracts'
import { customToolSchema, SCOPE_WORDS } from '@iaa/contracts'
import type { UserRow } from '@iaa/db'

import { Refusal } from '../../../http/refusal.ts'
import type { Runtime } from '../../../runtime.ts'
import { askForObject, ModelFailure } from '../../assistant/index.ts'
import { checkRoom, listCustomTools } from './store.ts'

const INSTRUCTIONS = `An Instagram creator describes a tool that they want to reuse. Fill in its editor, in the language that they write in. If you get several of their chat messages, the last is what the tool should do, and the earlier ones say what it refers to.
- name: two to four words. description: one short line.
- instructions: what they would tell an assistant that already knows their account and voice, in the first person and standing alone: the job, the data to use, and the form and length of the result. Name each input as {Label}.
- inputs: only what changes from run to run, often none. Leave out "key". A "post" input picks one of their posts, and a "choice" needs choices.
- scopes: those that the job needs. ${Object.entries(SCOPE_WORDS)
  .map(([scope, { detail }]) => `${scope}: ${detail}.`)
  .join(' ')}`

/** Drafts the editor's fields. Nothing is saved. */
export async function draftTool(
  runtime: Runtime,
  user: UserRow,
  { description }: ToolDescription,
): Promise<CustomTool> {
  checkRoom(await listCustomTools(runtime, user), user.plan)
  try {
    return await askForObject(runtime, user, {
      instructions: INSTRUCTIONS,
      prompt: description,
      schema: customToolSchema,
    })
  } catch (error) {
    throw error instanceof ModelFailure ? new Refusal(502, 'run_failed', error.message) : error
  }
}
