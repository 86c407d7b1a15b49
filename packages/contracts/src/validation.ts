import { countGraphemes } from 'unicode-segmenter/grapheme'
import { z } from 'zod'

export const NAME_LENGTH = { min: 1, max: 40 }
export const INSTRUCTIONS_LENGTH = { min: 10, max: 2000 }

/** Length as a person sees it: an emoji is one character. */
export const visibleLength: (text: string) => number = countGraphemes

/** Trimmed text of a visible length, whose errors name the field. */
export function visibleText(label: string, { min, max }: { min: number; max: number }): z.ZodString {
  return z
    .string()
    .trim()
    .superRefine((text, context) => {
      const length = visibleLength(text)
      if (length < min)
        context.addIssue({
          code: 'custom',
          message: min === 1 ? `${label} can't be empty.` : `${label} must have at least ${min} characters.`,
        })
      if (length > max)
        context.addIssue({
          code: 'custom',
          message: `${label} can have up to ${max.toLocaleString('en-US')} characters; this has ${length.toLocaleString('en-US')}.`,
        })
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
