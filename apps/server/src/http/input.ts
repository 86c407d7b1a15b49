import { z } from 'zod'

import { invalidFields, Refusal } from './refusal.ts'

const MAX_NESTING = 8
const MAX_ENTRIES = 200
/** Unicode's own bound for safe text. Normalizing a longer run takes quadratic time. */
const PILED_MARKS = /[\p{M}\p{Grapheme_Extend}]{31}/u

/** Refuses what no route can use: deep nesting, long lists, and text that is unsafe to store or to normalize. */
export function checkInput(value: unknown, path: string[] = []): void {
  if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed()))
    throw invalidFields({
      [path.join('.')]: 'This has a broken or invisible character in it, perhaps from pasting. Please type it again.',
    })
  if (typeof value === 'string' && PILED_MARKS.test(value))
    throw invalidFields({
      [path.join('.')]: 'A letter here has more than 30 accents stacked on it. Please remove some.',
    })
  if (typeof value !== 'object' || value === null) return
  if (path.length >= MAX_NESTING) throw new Refusal(400, 'too_deep', `A request can nest up to ${MAX_NESTING} levels.`)
  const entries = Object.entries(value)
  if (entries.length > MAX_ENTRIES)
    throw invalidFields({ [path.join('.')]: `A list can have up to ${MAX_ENTRIES} entries.` })
  for (const [key, child] of entries) {
    checkInput(key, path)
    checkInput(child, [...path, key])
  }
}

/** Free text in a query string, which Elysia splits at its commas. */
export function queryText(longest: number): z.ZodType<string> {
  return z.preprocess(parts => (Array.isArray(parts) ? parts.join(',') : parts), z.string().max(longest))
}
