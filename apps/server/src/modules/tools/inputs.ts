import type { StoredAccount } from '@iaa/analytics'
import type { ToolField, ToolInputs, TypedInputs } from '@iaa/contracts'
import { inputsSchemaFor } from '@iaa/contracts'

import { invalidFields } from '../../http/refusal.ts'

const SUMMARY_PART_LENGTH = 60
const graphemes = new Intl.Segmenter()

// A built-in tool's list of fields never changes, so its schema is built once.
const schemas = new WeakMap<ToolField[], ReturnType<typeof inputsSchemaFor>>()

export function checkInputs(fields: ToolField[], typed: TypedInputs): ToolInputs {
  const schema = schemas.get(fields) ?? schemas.set(fields, inputsSchemaFor(fields)).get(fields)!
  const { data, error } = schema.safeParse(typed)
  if (error)
    throw invalidFields(Object.fromEntries(error.issues.map(issue => [`inputs.${issue.path.join('.')}`, issue.message])))
  return data
}

function shorten(text: string): string {
  const characters = Array.from(graphemes.segment(text.replace(/\s+/g, ' ')), ({ segment }) => segment)
  return characters.slice(0, SUMMARY_PART_LENGTH).join('').trim() + (characters.length > SUMMARY_PART_LENGTH ? '…' : '')
}

function showInput({ key, label, type, choices }: ToolField, value: string, account: StoredAccount): string {
  switch (type) {
    case 'text':
      return shorten(value)
    case 'number':
      return `${label} ${Number(value).toLocaleString('en-US', { maximumFractionDigits: 20 })}`
    case 'choice':
      return choices!.find(choice => choice.value === value)!.label
    case 'post': {
      const post = account.posts.find(post => post.id === value)
      if (!post)
        throw invalidFields({ [`inputs.${key}`]: 'That post is not on your account. Choose another.' })
      return post.caption?.trim() ? `“${shorten(post.caption)}”` : 'A post with no caption'
    }
  }
}

/** The inputs on one line, for History. Refuses a post that is not on this account. */
export function summarizeInputs(fields: ToolField[], inputs: ToolInputs, account: StoredAccount): string {
  return fields.filter(({ key }) => Object.hasOwn(inputs, key)).map(field => showInput(field, inputs[field.key]!, account)).join(' · ')
}
