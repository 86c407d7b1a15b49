import { z } from 'zod'

import type { Scope } from './result.ts'
import { scopeSchema } from './result.ts'
import type { ToolField } from './tool-fields.ts'
import { toolFieldTypeSchema } from './tool-fields.ts'
import { instructionsSchema, NAME_LENGTH, nameKey, nameSchema, visibleText } from './validation.ts'

/** The unlisted tool that drafts a custom one from a description. */
export const TOOL_MAKER_ID = 'describe-tool'
export const MAX_TOOL_INPUTS = 3
export const DESCRIPTION_LENGTH = { min: 0, max: 200 }
const CHOICE_COUNT = { min: 2, max: 12 }

export const SCOPE_WORDS: Record<Scope, { name: string; detail: string }> = {
  profile: { name: 'Profile', detail: 'Your bio, link, follower count and About me' },
  posts: { name: 'Posts', detail: 'Captions, formats, subjects, times, likes and comments' },
  insights: { name: 'Insights', detail: 'Reach, saves, shares, views, watch time, stories and follower history' },
  demographics: { name: 'Demographics', detail: "Your audience's ages, genders, cities and countries" },
}

/** One choice a line, or all on one line with commas. Blanks and repeats are dropped. */
function tidyChoices(lines: string[]): string[] {
  const filled = lines.filter(line => line.trim())
  const choices = (filled.length === 1 ? filled[0]!.split(/[,;、，]/) : filled)
    .map(choice => choice.trim())
    .filter(Boolean)
  const seen = new Set<string>()
  return choices.filter(choice => !seen.has(nameKey(choice)) && seen.add(nameKey(choice)))
}

const choicesSchema = z
  .array(visibleText('A choice', NAME_LENGTH))
  .min(CHOICE_COUNT.min, `Give at least ${CHOICE_COUNT.min} different choices.`)
  .max(CHOICE_COUNT.max, `Give up to ${CHOICE_COUNT.max} choices.`)

const customInputSchema = z
  .object({
    /** Made from the label when it is left out. */
    key: z
      .string()
      .regex(/^\p{L}[\p{L}\p{M}\p{N}_]{0,79}$/u, 'A key is a letter, then letters, digits or underscores.')
      .optional(),
    label: visibleText('The label', NAME_LENGTH).refine(
      label => !/[{}]/.test(label),
      "A label can't contain curly brackets.",
    ),
    type: toolFieldTypeSchema,
    choices: z.array(z.string()).max(100).default([]).transform(tidyChoices),
    isOptional: z.boolean().default(false),
  })
  .superRefine(({ type, choices }, context) => {
    const issue = type === 'choice' && choicesSchema.safeParse(choices).error?.issues[0]
    if (issue) context.addIssue({ code: 'custom', path: ['choices'], message: issue.message })
  })
export type CustomInputDraft = z.input<typeof customInputSchema>

export const customToolSchema = z
  .object({
    name: nameSchema,
    description: visibleText('The description', DESCRIPTION_LENGTH).default(''),
    instructions: instructionsSchema,
    scopes: z.array(scopeSchema).transform(chosen => scopeSchema.options.filter(scope => chosen.includes(scope))),
    inputs: z
      .array(customInputSchema)
      .max(MAX_TOOL_INPUTS, `A tool can have up to ${MAX_TOOL_INPUTS} inputs.`)
      .default([]),
  })
  .superRefine(({ scopes, inputs }, context) => {
    for (const [index, { label, type }] of inputs.entries()) {
      if (label && inputs.slice(0, index).some(earlier => nameKey(earlier.label) === nameKey(label)))
        context.addIssue({ code: 'custom', path: ['inputs', index, 'label'], message: 'Another input has this label.' })
      if (type === 'post' && !scopes.includes('posts'))
        context.addIssue({
          code: 'custom',
          path: ['inputs', index, 'type'],
          message: `To pick a post, the tool needs to see ${SCOPE_WORDS.posts.name}.`,
        })
    }
  })
  .meta({ id: 'CustomToolDraft' })
/** A custom tool as it is typed. */
export type CustomToolDraft = z.input<typeof customToolSchema>
/** A custom tool that has passed the rules. */
export type CustomTool = z.output<typeof customToolSchema>

export function toToolFields(inputs: CustomTool['inputs']): ToolField[] {
  const taken = new Set(['constructor', 'prototype'])
  return inputs.map(({ key: given, label, type, choices, isOptional }) => {
    let key =
      given ??
      nameKey(label)
        .match(/\p{L}[\p{L}\p{M}\p{N}]*/gu)
        ?.join('_')
        .slice(0, 60) ??
      'input'
    while (taken.has(nameKey(key))) key += '_2'
    taken.add(nameKey(key))
    return {
      key,
      label,
      type,
      isOptional,
      ...(type === 'choice' && { choices: choices.map(choice => ({ value: choice, label: choice })) }),
    }
  })
}

export function toInputDrafts(fields: ToolField[]): CustomInputDraft[] {
  return fields.map(({ key, label, type, choices = [], isOptional = false }) => ({
    key,
    label,
    type,
    isOptional,
    choices: choices.map(choice => choice.label),
  }))
}

const REFERENCE = /\{\{([^{}\n]+)\}\}|\{([^{}\n]+)\}/g

/** Swaps each `{Label}` in the instructions, in one pass. Where `replace` gives nothing, the text stays as it was typed. */
export function replaceReferences(instructions: string, replace: (name: string) => string | undefined): string {
  return instructions.replace(
    REFERENCE,
    (typed, double?: string, single?: string) => replace(double ?? single!) ?? typed,
  )
}

export function findReferenced<Input extends { key?: string; label: string }>(
  inputs: Input[],
  name: string,
): Input | undefined {
  return (
    inputs.find(({ label }) => nameKey(label) === nameKey(name)) ??
    inputs.find(({ key }) => key && nameKey(key) === nameKey(name))
  )
}

/** The references that name no input. They are allowed, since instructions may hold braces for other reasons. */
export function strayReferences(instructions: string, inputs: { key?: string; label: string }[]): string[] {
  return [
    ...new Set(
      [...instructions.matchAll(REFERENCE)]
        .filter(([, double, single]) => !findReferenced(inputs, double ?? single!))
        .map(([typed]) => typed),
    ),
  ]
}
