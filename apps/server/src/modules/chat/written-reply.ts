import type { QuestionContext } from '@iaa/analytics'
import { contextOf, note, staleNotice, starterQuestions, withNotice } from '@iaa/analytics'
import type { Block, Figure, Result } from '@iaa/contracts'
import type { UserRow } from '@iaa/db'
import { estimateTokenCount } from 'tokenx'

import { Refusal } from '../../http/refusal.ts'
import type { Runtime } from '../../runtime.ts'
import { illustrate, ModelFailure, NoteChanges, writerOf, writeWithModel, writingToResult } from '../assistant/index.ts'
import { requireAccount } from '../instagram/index.ts'
import type { CreditHold } from '../plans/index.ts'
import { pricePackage, runBuiltInTool } from '../tools/index.ts'
import { readConversation } from './conversation.ts'
import { PROPOSAL_TOOLS } from './proposals.ts'
import type { ReplyAttempt } from './reply-stream.ts'
import { ReplyStream } from './reply-stream.ts'
import type { ReplyEnding } from './settle.ts'
import { INTERRUPTED, settleReply } from './settle.ts'
import { setThreadContext } from './threads.ts'

export interface Assignment {
  user: UserRow
  reply: ReplyAttempt
  credit: CreditHold
  previous: QuestionContext | null
}

const FOLLOW_UPS = { most: 3, longest: 80 }

const TASK = `# This chat
Reply to the creator's latest message. When they tell you something lasting about themselves, remember it. \
When they want something to happen on a schedule or a condition, propose an automation.
After the reply you may add up to two things that they might say next, in their words and language, as [Write the \
caption](next).`

async function write(runtime: Runtime, { user, reply, previous }: Assignment): Promise<ReplyEnding> {
  using stream = new ReplyStream(runtime, reply)
  const { signal } = stream.interruption
  let noteChanges: NoteChanges | undefined
  let figures: Figure[] = []
  try {
    const [account, { question, history }] = await Promise.all([
      requireAccount(runtime, user),
      readConversation(runtime, reply),
    ])
    const said = [...history.flatMap(turn => turn.question ?? []), question]
    noteChanges = new NoteChanges(runtime, { userId: user.id, connectionId: account.connectionId }, said)
    const writing = await writeWithModel(runtime, {
      user,
      account,
      task: TASK,
      request: question,
      history,
      mayLookUp: true,
      tools: { run_tool: runBuiltInTool, price_package: pricePackage, ...PROPOSAL_TOOLS, ...noteChanges.tools },
      signal,
      onText(markdown, linked) {
        figures = linked
        stream.add(markdown)
      },
      onActivity: label =>
        runtime.realtime.send(user.id, 'activity', { threadId: reply.threadId, messageId: reply.id, label }),
    })
    await stream.flush()
    signal.throwIfAborted()
    const suggested = writing.followUps.filter(text => text.length <= FOLLOW_UPS.longest).slice(0, FOLLOW_UPS.most)
    const now = runtime.clock.now().getTime()
    const result: Result = {
      ...writingToResult(writing, { blocks: [...noteChanges.blocks, ...illustrate(writing)], evidence: [] }),
      followUps: suggested.length > 0 ? suggested : starterQuestions(account, now, FOLLOW_UPS.most, { hasModel: true }),
    }
    await setThreadContext(runtime, reply.threadId, contextOf(result, previous))
    return { result: withNotice(result, staleNotice(account, now)), tokens: writing.tokens, lookUps: writing.lookUps }
  } catch (err) {
    await stream.flush()
    if (signal.aborted && stream.shown) {
      const prose: Block = { type: 'prose', markdown: stream.shown, figures }
      const blocks = [prose, note('You stopped this reply.'), ...(noteChanges?.blocks ?? [])]
      return {
        result: { blocks, evidence: [], answeredBy: writerOf(runtime) },
        tokens: estimateTokenCount(stream.shown),
      }
    }
    await noteChanges?.undo().catch((error: unknown) => runtime.log.warn({ err: error }, 'could not undo a note'))
    if (signal.aborted) return { failure: 'Stopped before the reply began.' }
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
