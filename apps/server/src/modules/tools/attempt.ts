import { note, staleNotice, withNotice } from '@iaa/analytics'
import type { ToolRunRow, UserRow } from '@iaa/db'
import { noop, once } from 'es-toolkit'

import { modelKind } from '../../config/services.ts'
import { Refusal } from '../../http/refusal.ts'
import type { Runtime } from '../../runtime.ts'
import { askForObject, canWrite, ModelFailure, noModelNote, writeWithModel } from '../assistant/index.ts'
import type { CurrentAccount } from '../instagram/index.ts'
import { editNote, listNotes, saveNote } from '../notes/index.ts'
import type { CreditHold } from '../plans/index.ts'
import type { ToolContext, ToolDefinition } from './definition.ts'
import { findPreviousResult } from './history.ts'
import type { NewRun } from './run-record.ts'
import { beginRun, recordFailure, recordResult, RepeatedRequest, settleRun } from './run-record.ts'

interface RunToAttempt {
  user: UserRow
  account: CurrentAccount
  run: NewRun
  /** It regenerates a run on the same data. Unless a model writes, that can give nothing new, and is free. */
  isRepeat: boolean
  perform: ToolDefinition['run']
}

interface RunInProgress {
  /** Resolves once the run is on record as under way. A run that needs no model never is. */
  begun: Promise<void>
  /** This process has done its part. It has the row at hand only when it wrote the whole run in one step. */
  ended: Promise<ToolRunRow | void>
}

function explain(runtime: Runtime, run: NewRun, error: unknown): string {
  if (error instanceof ModelFailure || error instanceof Refusal) return error.message
  runtime.log.error({ err: error, toolId: run.toolId }, 'tool crashed')
  return 'Something went wrong on our side.'
}

/**
 * Works on a run in the background, so that it outlives its request. The credit is reserved at the first model call;
 * a tool that makes none is stored and charged in one transaction.
 */
export function attemptRun(runtime: Runtime, { user, account, run, isRepeat, perform }: RunToAttempt): RunInProgress {
  const begun = Promise.withResolvers<void>()
  let reservation: Promise<CreditHold> | undefined

  async function reserve(): Promise<void> {
    await (reservation ??= beginRun(runtime, run))
    begun.resolve()
  }

  const context: ToolContext = {
    account,
    now: run.createdAt.getTime(),
    inputs: run.inputs,
    previous: () => findPreviousResult(runtime, run),
    notes: once(() => listNotes(runtime, run.connectionId)),
    async remember(draft, replaces) {
      try {
        await (replaces ? editNote(runtime, run, replaces.id, draft) : saveNote(runtime, run, draft))
        return note(`Saved to About me: ${draft.text}`)
      } catch (error) {
        if (error instanceof Refusal) return note(`Not saved to About me. ${error.message}`)
        throw error
      }
    },
    model: modelKind(runtime),
    withoutModel: async () => ((await canWrite(runtime)) ? null : noModelNote(runtime)),
    async write(request) {
      await reserve()
      return writeWithModel(runtime, { account, ...request, user })
    },
    async ask(request) {
      await reserve()
      return askForObject(runtime, user, request)
    },
  }

  async function work(): Promise<ToolRunRow | void> {
    try {
      const { isFree = false, ...result } = withNotice(await perform(context), staleNotice(account, context.now))
      return await (reservation
        ? settleRun(runtime, run, await reservation, { result }, isFree)
        : recordResult(runtime, run, result, isFree || isRepeat))
    } catch (error) {
      if (reservation) return settleRun(runtime, run, await reservation, { failure: explain(runtime, run, error) })
      if (error instanceof Refusal || error instanceof RepeatedRequest) throw error
      return recordFailure(runtime, run, explain(runtime, run, error))
    }
  }

  const ended = work().catch((error: unknown) => {
    if (!(error instanceof RepeatedRequest)) throw error
  })
  // The request reports an error if it is still waiting. If it is not, the lease lapses and the sweep fails the run.
  runtime.background.track(ended.catch(noop))
  return { begun: begun.promise, ended }
}
