import { note } from '@iaa/analytics'
import type { Block } from '@iaa/contracts'

import { ModelFailure } from '../../../assistant/index.ts'
import type { ToolContext } from '../../definition.ts'

/** Why the model did not do its part. A run whose model failed is free. */
export interface Shortfall {
  notice: Block
  isFree: boolean
}

export type ModelPart<Value> = { value: Value; shortfall?: undefined } | { value?: undefined; shortfall: Shortfall }

/** The model's part of a result, or else a notice that starts with `instead`, which says what the creator gets. */
export async function tryModel<Value>(
  { withoutModel }: ToolContext,
  instead: string,
  work: () => Promise<Value>,
): Promise<ModelPart<Value>> {
  const absence = await withoutModel()
  if (absence) return { shortfall: { notice: note(`${instead} ${absence.text}`), isFree: false } }
  try {
    return { value: await work() }
  } catch (error) {
    if (!(error instanceof ModelFailure)) throw error
    return { shortfall: { notice: note(`${instead} ${error.message} This run is free.`, 'caution'), isFree: true } }
  }
}
