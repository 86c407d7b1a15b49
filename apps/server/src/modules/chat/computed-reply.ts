import type { QuestionContext } from '@iaa/analytics'
import { readQuestion, say, starterQuestions } from '@iaa/analytics'
import type { Block, Result, ServerInfo } from '@iaa/contracts'

import type { Moment } from '../assistant/index.ts'
import { offerAutomation } from '../automations/index.ts'
import { offerTool } from '../tools/index.ts'

export interface ReplyPlan {
  /** Null when the model must write the reply. */
  result: Result | null
  /** For the next question in the thread. */
  context: QuestionContext | null
  isFree?: boolean
}

export function toolOffers(text: string): Block[] {
  const offer = offerTool(text)
  return offer ? [offer] : []
}

/** What keeps a question that needs a model from being a dead end. */
export function wayOnward({ account, now }: Moment, question: string): Required<Pick<Result, 'blocks' | 'followUps'>> {
  return {
    blocks: [
      ...toolOffers(question),
      say`I can still work out anything about your posts, audience and growth, such as the questions below.`,
    ],
    followUps: starterQuestions(account, now, 3),
  }
}

/** Replies at once wherever no model is needed, or none could help. */
export function planReply(
  moment: Moment,
  text: string,
  previous: QuestionContext | null,
  model: ServerInfo['model'],
): ReplyPlan {
  const schedule = offerAutomation(text)
  if (schedule) {
    const lead = say`An automation can do that. Nothing is set up yet: open it below, check the details and save it.`
    return { result: { blocks: [lead, schedule], evidence: [], answeredBy: 'analyst' }, context: previous }
  }

  const { kind, result, context } = readQuestion(text, previous, moment.account, moment.now)
  if (result && !(kind === 'advice' && model === 'connected'))
    return { result: { ...result, blocks: [...result.blocks, ...toolOffers(text)] }, context }
  if (model !== 'none') return { result: null, context }
  const { blocks, followUps } = wayOnward(moment, text)
  return {
    result: {
      blocks: [say`That one needs an AI model, and none is connected here.`, ...blocks],
      followUps,
      evidence: [],
      answeredBy: 'analyst',
    },
    context,
    isFree: true,
  }
}
