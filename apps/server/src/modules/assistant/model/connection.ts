import { createOpenAICompatible } from '@ai-sdk/openai-compatible'
import type { PlanId } from '@iaa/contracts'
import { memoize, omit, omitBy } from 'es-toolkit'

import { modelKind } from '../../../config/services.ts'
import type { Runtime } from '../../../runtime.ts'
import { perRuntime } from '../../../runtime.ts'
import { Dialect } from './dialect.ts'
import { ModelFailure } from './failure.ts'
import type { ProviderModel, WireRequest } from './protocol.ts'
import { ReasoningHabit } from './reasoning.ts'
import { mapSchemas, withReasoningDetailsLifted } from './rewrites.ts'

/** One of the operator's models, and what this process has learned about it. */
export interface ModelConnection {
  name: string
  dialect: Dialect
  habit: ReasoningHabit
  client: (adapt: (request: WireRequest) => WireRequest) => ProviderModel
}

function connect({ services, settings, log }: Runtime, name: string): ModelConnection {
  /** The least that does the job: every field that is sent is one that some server refuses. */
  function usual(request: WireRequest): WireRequest {
    return {
      ...mapSchemas(withReasoningDetailsLifted(request), schema => omit(schema, ['$schema'])),
      tool_choice: request.tool_choice === 'auto' ? undefined : request.tool_choice,
      reasoning_effort: settings.AI_REASONING_EFFORT,
    }
  }

  return {
    name,
    dialect: new Dialect(log.child({ model: name })),
    habit: new ReasoningHabit(services.model!.isStandIn),
    client: adapt =>
      createOpenAICompatible({
        name: 'operator',
        baseURL: services.model!.baseUrl,
        apiKey: settings.AI_API_KEY,
        includeUsage: true,
        // The operator's own fields may guard privacy or cost, so no adaptation touches them.
        transformRequestBody: request =>
          omitBy({ ...adapt(usual(request as WireRequest)), ...settings.AI_EXTRA_BODY }, value => value === null),
      })(name),
  }
}

const connectionsOf = perRuntime(runtime => memoize((name: string) => connect(runtime, name)))

export function connectionFor(runtime: Runtime, plan: PlanId): ModelConnection {
  const { services, settings } = runtime
  if (!services.model) throw new ModelFailure('notConnected')
  const names = { free: undefined, pro: settings.AI_MODEL_PRO, elite: settings.AI_MODEL_ELITE ?? settings.AI_MODEL_PRO }
  return connectionsOf(runtime)(names[plan] ?? services.model.name)
}

/** What a model's text is labelled as. */
export function writerOf(runtime: Runtime): 'model' | 'stand-in' {
  return modelKind(runtime) === 'stand-in' ? 'stand-in' : 'model'
}
