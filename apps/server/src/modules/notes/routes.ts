import { noteDraftSchema, noteSchema } from '@iaa/contracts'
import type { UserRow } from '@iaa/db'
import type { AnyElysia } from 'elysia'
import { z } from 'zod'

import type { Runtime } from '../../runtime.ts'
import { findConnection, notConnected } from '../instagram/index.ts'
import { signedInRoutes } from '../users/index.ts'
import type { NoteOwner } from './service.ts'
import { deleteNote, editNote, listNotes, restoreNote, saveNote } from './service.ts'

const params = z.object({ id: z.uuid().toLowerCase() })

export function notesRoutes(runtime: Runtime): AnyElysia {
  async function ownerOf(user: UserRow): Promise<NoteOwner> {
    const connection = await findConnection(runtime, user.id)
    if (!connection) throw notConnected()
    return { userId: user.id, connectionId: connection.id }
  }

  return signedInRoutes(runtime, 'notes')
    .get(
      '/notes',
      async ({ user }) => {
        const connection = await findConnection(runtime, user.id)
        return { items: connection ? await listNotes(runtime, connection.id) : [] }
      },
      {
        response: z.object({ items: z.array(noteSchema) }),
        detail: { operationId: 'listNotes', summary: "List the current account's notes, oldest first" },
      },
    )
    .post('/notes', async ({ user, body }) => saveNote(runtime, await ownerOf(user), body), {
      body: noteDraftSchema,
      response: noteSchema,
      detail: { operationId: 'createNote', summary: 'Add a note' },
    })
    .put('/notes/:id', async ({ user, params, body }) => editNote(runtime, await ownerOf(user), params.id, body), {
      params,
      body: noteDraftSchema,
      response: noteSchema,
      detail: { operationId: 'updateNote', summary: 'Replace a note; a detail that is left out is dropped' },
    })
    .delete('/notes/:id', async ({ user, params }) => deleteNote(runtime, await ownerOf(user), params.id), {
      params,
      detail: { operationId: 'deleteNote', summary: 'Delete a note for good' },
    })
    .post('/notes/:id/restore', async ({ user, params }) => restoreNote(runtime, await ownerOf(user), params.id), {
      params,
      response: noteSchema,
      detail: { operationId: 'restoreNote', summary: 'Bring back a note that the assistant removed' },
    })
}
