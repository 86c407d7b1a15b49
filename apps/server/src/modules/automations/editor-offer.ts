import type { AutomationInput, BlockOf } from '@iaa/contracts'
import { describeTrigger } from '@iaa/contracts'
import { lowerFirst, mapValues } from 'es-toolkit'

/** A button that opens the editor, filled in. Nothing is saved until the creator saves it. */
export function automationOffer({ name, trigger, instructions }: Omit<AutomationInput, 'delivery'>): BlockOf<'offer'> {
  return {
    type: 'offer',
    opens: 'automationEditor',
    label: `Set it up: ${lowerFirst(describeTrigger(trigger))}`,
    values: { ...mapValues(trigger, String), name, instructions },
  }
}
