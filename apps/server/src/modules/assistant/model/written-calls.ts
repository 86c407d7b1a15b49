import { attempt, isPlainObject } from 'es-toolkit'

import { ModelFailure } from './failure.ts'
import { objectsIn } from './json-in-text.ts'
import { Markers } from './markers.ts'

export interface WrittenCall {
  toolName: string
  /** JSON, unless it could not be read. The SDK then tells the model so, and it can try again. */
  input: string
}

const CALL_TAGS = [
  '<tool_call',
  '<|tool_call',
  '<｜tool▁call',
  '<tool_use>',
  '<function=',
  '<function_call',
  '<invoke ',
  '<start_function_call>',
  '<|python_tag|>',
  '[tool_calls]',
  '[tool_request]',
  '```tool_',
]
/** These begin a call or ordinary text, and only the rest can tell. */
const DOUBTFUL = ['```json', '```python', '```xml', '```\n{', '```\n[', '{"', '{ "', "{'", '{\n', '[{', '[\n']
const NAMED_VALUE = /<parameter(?:=| name=")(\w+)"?>(.*?)<\/parameter>/gs

function callsInObject(object: Record<string, unknown>, toolNames: string[]): WrittenCall[] {
  const inner = [object.tool_calls ?? object.tool_call ?? object.function_call ?? object.function].flat()
  if (inner.some(isPlainObject)) return inner.filter(isPlainObject).flatMap(call => callsInObject(call, toolNames))
  const toolName = object.name ?? object.tool ?? object.function
  if (typeof toolName !== 'string') return []
  const input =
    object.arguments ?? object.parameters ?? (toolNames.includes(toolName) && (object.input ?? object.args ?? {}))
  return input ? [{ toolName, input: typeof input === 'string' ? input : JSON.stringify(input) }] : []
}

function inputAfterName(text: string): string {
  const values = Array.from(text.matchAll(NAMED_VALUE), ([, name, value]) => [
    name,
    attempt((): unknown => JSON.parse(value!))[1] ?? value!.trim(),
  ])
  const input: unknown = values.length > 0 ? Object.fromEntries(values) : objectsIn(text)[0]
  return input ? JSON.stringify(input) : text
}

function readWrittenCalls(text: string, toolNames: string[], isTagged: boolean): WrittenCall[] {
  const calls = objectsIn(text).flatMap(object => callsInObject(object, toolNames))
  if (calls.length > 0 || toolNames.length === 0) return calls
  const names = toolNames.join('|')
  const name = isTagged ? `\\b(${names})\\b` : `\\b(${names})(?=[({]|['"],\\s*['"](?:arguments|parameters))`
  const [, toolName, rest] = new RegExp(`${name}(.*)`, 's').exec(text) ?? []
  return toolName ? [{ toolName, input: inputAfterName(rest!) }] : []
}

/** A caption or a comment can hold what looks like a call, and a model that quotes it has not made one. */
function isQuoted({ toolName, input }: WrittenCall, material: string): boolean {
  const letters = (text: string): string => text.replaceAll(/\\+n|[^\p{L}\p{N}]/gu, '')
  const call = new RegExp(`${letters(toolName)}.{0,12}${letters(input)}`, 'u')
  return letters(input) !== '' && call.test(letters(material))
}

/** Holds back one reply's text from where a tool call may begin, since some models write their calls as text. */
export class WrittenCallFilter {
  readonly #toolNames: string[]
  readonly #starts: Markers
  #pending = ''
  #isHolding = false

  constructor(toolNames: string[]) {
    this.#toolNames = toolNames
    const named = toolNames.flatMap(name => [`${name}(`, `[${name}(`, `${name}{`])
    this.#starts = new Markers([...CALL_TAGS, ...(toolNames.length > 0 ? DOUBTFUL : []), ...named])
  }

  push(piece: string): string {
    this.#pending += piece
    if (this.#isHolding) return ''
    const { before, marker = '', after } = this.#starts.split(this.#pending)
    this.#isHolding = marker !== ''
    this.#pending = marker + after
    return before
  }

  /** `material` gives the text that the model was shown. */
  end(material: () => string): { text: string; calls: WrittenCall[] } {
    const isTagged = CALL_TAGS.some(tag => this.#pending.toLowerCase().includes(tag))
    const calls = readWrittenCalls(this.#pending, this.#toolNames, isTagged)
    if (isTagged && calls.length === 0) throw new ModelFailure('empty')
    const made = calls.filter(call => !isQuoted(call, material()))
    return { text: made.length > 0 ? '' : this.#pending, calls: made }
  }
}
