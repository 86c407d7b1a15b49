import type { PlanId } from '@iaa/contracts'
import { planIdSchema } from '@iaa/contracts'
import { isStepCount } from 'ai'
import { uniqBy } from 'es-toolkit'

import type { Diagnosis } from '../../../../config/diagnosis.ts'
import { modelKind } from '../../../../config/services.ts'
import type { Runtime } from '../../../../runtime.ts'
import { connectionFor } from '../connection.ts'
import { ModelFailure } from '../failure.ts'
import { openModel } from '../session.ts'
import { askWhole } from '../whole-reply.ts'
import { adviceFor } from './advice.ts'
import type { ModelAnswer, ModelQuestion } from './trials.ts'
import { TRIALS } from './trials.ts'

async function* checkModel(runtime: Runtime, plan: PlanId): AsyncGenerator<Diagnosis> {
  const { settings } = runtime
  const { name, dialect, habit } = connectionFor(runtime, plan)

  async function ask(question: ModelQuestion): Promise<ModelAnswer> {
    using session = openModel(runtime, { id: 'doctor', plan })
    const reply = await askWhole(session, { ...question, stopWhen: isStepCount(3) })
    if (!reply.text) throw new ModelFailure('empty')
    return reply
  }

  for (const [index, [trialName, trial]] of TRIALS.entries()) {
    const [verdict, detail] = await trial(ask, { dialect, settings }).catch((error: unknown) => {
      if (!(error instanceof ModelFailure)) throw error
      return ['failed', adviceFor(error, settings)] as const
    })
    yield { subject: `Model ${name}, ${trialName}`, verdict, detail }
    // The other trials would only fail for the same reason.
    if (index === 0 && verdict === 'failed') return
  }
  if (dialect.needs.length > 0) {
    const detail = `Adapted to the server: ${dialect.needs.map(need => need.name).join('; ')}.`
    yield { subject: `Model ${name}, requests`, verdict: 'ok', detail }
  }
  if (habit.isLikely) {
    const detail =
      'Reasoning comes as text with only a closing tag, so replies are held back until it ends. ' +
      "Switch on the server's reasoning parser (--reasoning-parser for vLLM)."
    yield { subject: `Model ${name}, reasoning`, verdict: 'warning', detail }
  }
}

/** Tries each of the operator's models by the same path that a creator's reply takes. */
export async function* checkModels(runtime: Runtime): AsyncGenerator<Diagnosis> {
  if (modelKind(runtime) !== 'connected') {
    const detail = 'None is connected, so nothing can be written. Set AI_BASE_URL, AI_MODEL and AI_API_KEY.'
    return yield { subject: 'Model', verdict: 'warning', detail }
  }
  for (const plan of uniqBy(planIdSchema.options, plan => connectionFor(runtime, plan).name))
    yield* checkModel(runtime, plan)
}
