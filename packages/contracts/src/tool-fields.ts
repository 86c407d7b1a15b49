import { z } from 'zod'

import { readingsOf, spellNumber } from './typed-input.ts'
import { lengthProblem, nameKey } from './validation.ts'

const TEXT_INPUT_LENGTH = 1000

export const toolFieldTypeSchema = z.enum(['text', 'number', 'choice', 'post'])
export type ToolFieldType = z.infer<typeof toolFieldTypeSchema>

export const toolFieldSchema = z
  .object({
    key: z.string(),
    label: z.string(),
    type: toolFieldTypeSchema,
    isOptional: z.boolean().optional(),
    /** Taken when the field is left empty. */
    default: z.string().optional(),
    /** An example to show in an empty field; for a post, what leaving it empty means. */
    placeholder: z.string().optional(),
    /** Text: a box of several lines. */
    isLong: z.boolean().optional(),
    /** Text: in visible characters. */
    maxLength: z.int().optional(),
    /** A value, its label and its aliases all select a choice, in any letter case. */
    choices: z
      .array(z.object({ value: z.string(), label: z.string(), aliases: z.array(z.string()).optional() }))
      .optional(),
    /** Choice: what to say to a value that is not offered. */
    refusal: z.string().optional(),
    /** Choice: several can be chosen, and are joined by commas. */
    allowsMany: z.boolean().optional(),
    /** Number: what it may be. */
    range: z.object({ min: z.number(), max: z.number(), isWhole: z.boolean().optional() }).optional(),
    /** The form does not open with the last run's value. */
    isOneOff: z.boolean().optional(),
    /** Fields that share one are folded under it until they are needed. */
    section: z.string().optional(),
    /** The form leaves it out while another field has one of these values. */
    hiddenWhile: z.object({ key: z.string(), values: z.array(z.string()) }).optional(),
  })
  .meta({ id: 'ToolField' })
export type ToolField = z.infer<typeof toolFieldSchema>

/** Checked inputs by field key: trimmed text, a plain decimal, a choice's value or a post's id. An empty optional field has no entry. */
export const toolInputsSchema = z.record(z.string(), z.string())
export type ToolInputs = z.infer<typeof toolInputsSchema>

/** Inputs as a person or a script gives them. */
export const typedInputsSchema = z.record(
  z.string(),
  z.union([z.string(), z.number()], { error: 'An input must be text or a number.' }).nullable(),
)
export type TypedInputs = z.infer<typeof typedInputsSchema>

type CheckedValue = { value: string } | { problem: string }

function readNumberField({ label }: ToolField, typed: string): CheckedValue {
  const [number, other] = readingsOf(typed)
  if (number === undefined) return { problem: `${label} must be a number, such as 12 or 1,200.` }
  if (other === undefined) return { value: spellNumber(number) }
  return { problem: `${label} can be read two ways. Type ${number}, or ${spellNumber(other)} for the decimal.` }
}

function readChoice({ label, choices = [], refusal }: ToolField, typed: string): CheckedValue {
  const key = nameKey(typed)
  const choice = choices.find(({ value, label, aliases = [] }) =>
    [value, label, ...aliases].some(name => nameKey(name) === key),
  )
  return choice
    ? { value: choice.value }
    : { problem: refusal ?? `${label} must be one of: ${choices.map(choice => choice.label).join(', ')}.` }
}

function readChoices(field: ToolField, typed: string): CheckedValue {
  const readings = (field.allowsMany ? typed.split(',') : [typed]).map(part => readChoice(field, part.trim()))
  const values = new Set(readings.flatMap(reading => ('value' in reading ? reading.value : [])))
  return readings.find(reading => 'problem' in reading) ?? { value: [...values].join(',') }
}

function readNumberInRange(field: ToolField, typed: string): CheckedValue {
  const reading = readNumberField(field, typed)
  if (!field.range || 'problem' in reading) return reading
  const [{ min, max, isWhole }, number] = [field.range, Number(reading.value)]
  if (number >= min && number <= max && (!isWhole || Number.isInteger(number))) return reading
  const kind = isWhole ? 'a whole number' : 'a number'
  return { problem: `${field.label} must be ${kind} from ${min} to ${max.toLocaleString('en-US')}.` }
}

function readText({ label, maxLength = TEXT_INPUT_LENGTH }: ToolField, typed: string): CheckedValue {
  const problem = lengthProblem(label, typed, maxLength)
  return problem ? { problem } : { value: typed }
}

const READERS: Record<ToolFieldType, (field: ToolField, typed: string) => CheckedValue> = {
  text: readText,
  number: readNumberInRange,
  choice: readChoices,
  post: readText,
}

function askFor({ type, label }: ToolField): string {
  if (type === 'post') return 'Choose a post.'
  return type === 'choice' ? `Choose an option for ${label}.` : `${label} can't be empty.`
}

/** The rules of one tool's form, for the app and the server alike. Its issues are keyed by field. */
export function inputsSchemaFor(fields: ToolField[]): z.ZodType<ToolInputs, TypedInputs> {
  return typedInputsSchema.transform((given, context) => {
    const typedByKey = new Map(
      Object.entries(given).map(([key, value]) => [
        nameKey(key),
        typeof value === 'number' ? spellNumber(value) : (value ?? '').trim(),
      ]),
    )
    const inputs: ToolInputs = {}
    for (const field of fields) {
      const typed = typedByKey.get(nameKey(field.key)) || field.default
      if (!typed && field.isOptional) continue
      const reading = typed ? READERS[field.type](field, typed) : { problem: askFor(field) }
      if ('value' in reading) inputs[field.key] = reading.value
      else context.addIssue({ code: 'custom', path: [field.key], message: reading.problem })
    }
    for (const key of Object.keys(given).filter(key => !fields.some(field => nameKey(field.key) === nameKey(key))))
      context.addIssue({
        code: 'custom',
        path: [key],
        message: `This tool has no such input. Its inputs are: ${fields.map(field => field.key).join(', ') || 'none'}.`,
      })
    return inputs
  })
}
