import { refuse } from './errors.ts'

/** What follows a field's name: `insights.metric(reach)` has an argument, and `replies{text}` fields of its own. */
export interface FieldRequest {
  argument: string
  fields: string
}

function splitFields(fields: string): string[] {
  const parts = ['']
  let depth = 0
  for (const character of fields) {
    if ('({'.includes(character)) depth++
    if (')}'.includes(character)) depth--
    if (character === ',' && depth === 0) parts.push('')
    else parts[parts.length - 1] += character
  }
  return parts.filter(Boolean)
}

/** The fields that a request names, each from its reader. An unknown field fails the whole call, and a null is left out. */
export function selectFields(
  requested: URL | string,
  readers: Record<string, (request: FieldRequest) => unknown>,
): Record<string, unknown> {
  const names = typeof requested === 'string' ? requested : (requested.searchParams.get('fields') ?? '')
  const selected: Record<string, unknown> = {}
  for (const part of ['id', ...splitFields(names)]) {
    const [, name = part, argument = '', fields = ''] = /^(\w+)(?:\.\w+\(([^)]*)\))?(?:\{(.*)\})?$/.exec(part) ?? []
    if (!Object.hasOwn(readers, name)) refuse(100, `(#100) Tried accessing nonexisting field (${name})`)
    selected[name] = readers[name]!({ argument, fields }) ?? undefined
  }
  return selected
}
