import type { ToolField, ToolInputs } from '@iaa/contracts'
import { inputsSchemaFor } from '@iaa/contracts'

function tidy(field: ToolField, value: unknown): string | undefined {
  return typeof value === 'string'
    ? inputsSchemaFor([field]).safeParse({ [field.key]: value }).data?.[field.key]
    : undefined
}

/**
 * What a form opens with: the link's value, else the last run's if it is still valid, else the default.
 * A post is not remembered, since the next run is rarely about the same one.
 */
export function firstValues(fields: ToolField[], linked: Record<string, unknown>, last: ToolInputs): ToolInputs {
  // A link is about something new, so words from the last run would be about the wrong thing.
  const isLinked = fields.some(({ key }) => typeof linked[key] === 'string')
  return Object.fromEntries(
    fields.map(field => {
      const given = linked[field.key]
      const isRemembered = field.type !== 'post' && !field.isOneOff && !(isLinked && field.type === 'text')
      const value =
        typeof given === 'string'
          ? (tidy(field, given) ?? given)
          : isRemembered
            ? tidy(field, last[field.key])
            : undefined
      return [field.key, value ?? field.default ?? '']
    }),
  )
}
