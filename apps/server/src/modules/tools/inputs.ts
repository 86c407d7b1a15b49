import type { StoredAccount } from '@iaa/analytics'
import { excerptOf } from '@iaa/analytics'
import type { ToolField, ToolInputs, TypedInputs } from '@iaa/contracts'
import { inputsSchemaFor } from '@iaa/contracts'

import { invalidFields } from '../../http/refusal.ts'

// A built-in tool's list of fields never changes, so its schema is built once.
const schemas = new WeakMap<ToolField[], ReturnType<typeof inputsSchemaFor>>()

export function checkInputs(fields: ToolField[], typed: TypedInputs): ToolInputs {
  const schema = schemas.get(fields) ?? schemas.set(fields, inputsSchemaFor(fields)).get(fields)!
  const { data, error } = schema.safeParse(typed)
  if (error)
    throw invalidFields(
      Object.fromEntries(error.issues.map(issue => [`inputs.${issue.path.join('.')}`, issue.message])),
    )
  return data
}

function showInput(
  { key, label, type, choices, allowsMany }: ToolField,
  value: string,
  account: StoredAccount,
): string {
  switch (type) {
    case 'text':
      return excerptOf({ caption: value })
    case 'number':
      return `${label} ${Number(value).toLocaleString('en-US', { maximumFractionDigits: 20 })}`
    case 'choice':
      return choices!
        .filter(choice => (allowsMany ? value.split(',') : [value]).includes(choice.value))
        .map(choice => choice.label)
        .join(', ')
    case 'post': {
      const post = account.posts.find(post => post.id === value)
      if (!post) throw invalidFields({ [`inputs.${key}`]: 'That post is not on your account. Choose another.' })
      return `“${excerptOf(post)}”`
    }
  }
}

/** The inputs on one line, for History. Refuses a post that is not on this account. */
export function summarizeInputs(fields: ToolField[], inputs: ToolInputs, account: StoredAccount): string {
  return fields
    .filter(field => Object.hasOwn(inputs, field.key) && !(field.section && inputs[field.key] === field.default))
    .map(field => showInput(field, inputs[field.key]!, account))
    .join(' · ')
}
