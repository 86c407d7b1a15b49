import type { QuestionContext } from '@iaa/analytics'
import { note, starterQuestions } from '@iaa/analytics'
import type { Result } from '@iaa/contracts'
import type { UserRow } from '@iaa/db'
import { estimateTokenCount } from 'tokenx'

import { Refusal } from '../../http/refusal.ts'
import type { Runtime } from '../../runtime.ts'
import type { Moment, Writing } from '../assistant/index.ts'
import {
  illustrate,
  ModelFailure,
  WITHHELD,
  WITHHELD_NOTE,
  writerOf,
  writeWithModel,
  writingToResult,
} from '../assistant/index.ts'
import { requireAccount } from '../instagram/index.ts'
import type { CreditHold } from '../plans/index.ts'
import { toolOffers, wayOnward } from './computed-reply.ts'
import { readConversation } from './conversation.ts'
import type { Attempt } from './relay.ts'
import { Relay } from './relay.ts'
import type { Outcome } from './settle.ts'
import { INTERRUPTED, settleReply } from './settle.ts'

export interface Assignment {
  user: UserRow
  reply: Attempt
  credit: CreditHold
  previous: QuestionContext | null
}

const TASK = `Reply to the creator's latest message. Put the answer first and keep it short, in plain markdown with no tables.
For a question about their results, give the figure from the data. For advice, give at most three specific steps, each tied to something in the data. For a request to write something, write it in their voice, ready to use.`

const CLAIMS_TO_ACT =
  /\b(?:I(?:['’]ve| have|['’]ll| will)?|has been|is now) (?:now |just )?(?:set (?:up|a|that|it)|scheduled?|remind|notify|alert|(?:send|sent) (?:you|it|the)|posted|published)\b/i

function present(writing: Writing, question: string, moment: Moment): Result {
  const { blocks, followUps } =
    writing.answeredBy === 'stand-in'
      ? wayOnward(moment, question)
      : {
          blocks: [...illustrate(writing), ...toolOffers(question)],
          followUps: starterQuestions(moment.account, moment.now, 3),
        }
  const denial = CLAIMS_TO_ACT.test(writing.text)
    ? [
        note(
          "Chat can't schedule, send or post, so nothing has been set up. Schedules and alerts are in Automations.",
          'caution',
        ),
      ]
    : []
  return { ...writingToResult(writing, { blocks: [...denial, ...blocks], evidence: [] }), followUps }
}

function stoppedOutcome(runtime: Runtime, shown: string): Outcome {
  if (!shown) return { failure: 'Stopped before the reply began.' }
  const notes = [...(shown.includes(WITHHELD) ? [WITHHELD_NOTE] : []), note('You stopped this reply.')]
  return {
    result: { blocks: [{ type: 'prose', markdown: shown }, ...notes], evidence: [], answeredBy: writerOf(runtime) },
    tokens: estimateTokenCount(shown),
  }
}

async function write(runtime: Runtime, { user, reply, previous }: Assignment): Promise<Outcome> {
  using relay = new Relay(runtime, reply)
  const { signal } = relay.interruption
  try {
    const [account, { question, history }] = await Promise.all([
      requireAccount(runtime, user),
      readConversation(runtime, reply),
    ])
    const writing = await writeWithModel(runtime, {
      user,
      account,
      task: TASK,
      request: question,
      history,
      previous,
      mayLookUp: true,
      signal,
      onText: text => relay.add(text),
    })
    await relay.flush()
    signal.throwIfAborted()
    return {
      result: present(writing, question, { account, now: runtime.clock.now().getTime() }),
      tokens: writing.tokens,
    }
  } catch (err) {
    await relay.flush()
    if (signal.aborted) return stoppedOutcome(runtime, relay.shown)
    if (err instanceof ModelFailure || err instanceof Refusal) return { failure: err.message }
    runtime.log.error({ err }, 'reply failed')
    return { failure: INTERRUPTED }
  }
}

/** Once the caller's transaction commits, the reply runs to its end and is stored, whatever becomes of the request or the socket. */
export function startWrittenReply(runtime: Runtime, assignment: Assignment): void {
  runtime.afterCommit(() =>
    runtime.background.track(
      write(runtime, assignment).then(outcome => settleReply(runtime, assignment.reply, assignment.credit, outcome)),
    ),
  )
}
