import { countGraphemes } from 'unicode-segmenter/grapheme'
import { z } from 'zod'

export const NAME_LENGTH = { min: 1, max: 40 }
export const INSTRUCTIONS_LENGTH = { min: 10, max: 2000 }

/** Length as a person sees it: an emoji is one character. */
export const visibleLength: (text: string) => number = countGraphemes

const utf8 = new TextEncoder()

/**
 * One visible character can carry thousands of marks, and "ﷺ" is read as four words, so text is bounded by size too.
 * The heaviest scripts take about nine bytes a character, and the constants leave room for a name made of emoji.
 */
function isOversized(text: string, max: number): boolean {
  const fits = (form: string): boolean => utf8.encode(form).length <= 16 * max + 1024
  if (!fits(text)) return true
  const spelledOut = text.normalize('NFKC')
  return !fits(spelledOut) || visibleLength(spelledOut) > 1.5 * max + 100
}

/** Why a text is too long for a field of `max` visible characters, if it is. */
export function lengthProblem(label: string, text: string, max: number): string | undefined {
  const length = visibleLength(text)
  if (length > max)
    return `${label} can have up to ${max.toLocaleString('en-US')} characters; this has ${length.toLocaleString('en-US')}.`
  if (isOversized(text, max))
    return `${label} takes too much room. Use fewer stacked accents, emoji or special symbols.`
}

/** Trimmed text of a visible length, whose errors name the field. */
export function visibleText(label: string, { min, max }: { min: number; max: number }): z.ZodString {
  return z
    .string()
    .trim()
    .superRefine((text, context) => {
      const tooShort = min === 1 ? `${label} can't be empty.` : `${label} must have at least ${min} characters.`
      const message = visibleLength(text) < min ? tooShort : lengthProblem(label, text, max)
      if (message) context.addIssue({ code: 'custom', message })
    })
}

export const nameSchema = visibleText('The name', NAME_LENGTH)
export const instructionsSchema = visibleText('Instructions', INSTRUCTIONS_LENGTH)

/** Each run of spaces and line breaks as one space, and none at the ends. */
export function oneLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim()
}

/** Two names with the same key count as the same name. */
export function nameKey(name: string): string {
  return oneLine(name.normalize('NFKC')).toLowerCase()
}

/** Chosen by the app for each action that costs something, so that sending it again never charges twice. The ledger compares it as text, hence the one case. */
export const requestIdSchema = z.uuid().toLowerCase()
