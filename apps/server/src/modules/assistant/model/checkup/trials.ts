import type { ModelMessage, ToolSet } from 'ai'
import { tool } from 'ai'
import { clamp } from 'es-toolkit'
import { estimateTokenCount } from 'tokenx'
import { z } from 'zod'

import type { Diagnosis } from '../../../../config/diagnosis.ts'
import type { Settings } from '../../../../config/settings.ts'
import { TOOLS_IN_PROMPT, WITHOUT_PICTURES } from '../adaptations.ts'
import type { Dialect } from '../dialect.ts'
import { MORE_CONTEXT } from './advice.ts'

const GREEN_SQUARE =
  'iVBORw0KGgoAAAANSUhEUgAAAEAAAABAAQMAAACQp+OdAAAAA1BMVEUAqgDzkmm5AAAAD0lEQVR42mNgGAWjgHwAAAJAAAHgTR1EAAAAAElFTkSuQmCC'
// About the least and the most that a chat reply sends. The rules and tools do not shrink with the context.
const PROMPT_TOKENS = [8000, 20_000] as const

export interface ModelQuestion {
  instructions?: string
  messages: ModelMessage[]
  tools?: ToolSet
}

export interface ModelAnswer {
  text: string
  /** As the server counted them, if it did. */
  promptTokens: number | undefined
}

type ModelTrial = (
  ask: (question: ModelQuestion) => Promise<ModelAnswer>,
  model: { dialect: Dialect; settings: Settings },
) => Promise<[Diagnosis['verdict'], string]>

const saying = (content: string): ModelQuestion => ({ messages: [{ role: 'user', content }] })

const streaming: ModelTrial = async ask => {
  const startedAt = performance.now()
  await ask(saying('Say hello in one short sentence.'))
  return ['ok', `A streamed reply came whole in ${((performance.now() - startedAt) / 1000).toFixed(1)} s.`]
}

const toolCall: ModelTrial = async (ask, { dialect }) => {
  const opened: number[] = []
  const openLocker = tool({
    description: 'Says what is in a locker.',
    inputSchema: z.object({ locker: z.number() }),
    execute: ({ locker }) => opened.push(locker) && 'One trombone.',
  })
  const { text } = await ask({ ...saying('What is in locker 7? Use the tool.'), tools: { open_locker: openLocker } })
  const remedy = "Choose a model that calls tools, and switch on the server's tool support (--jinja for llama.cpp)."
  if (opened.length === 0) return ['failed', `The model called no tool, so it cannot look anything up. ${remedy}`]
  if (!/trombone/i.test(text)) return ['failed', `The model called the tool but did not use its result. ${remedy}`]
  return dialect.needs.includes(TOOLS_IN_PROMPT)
    ? ['warning', `The server refuses tools. Describing them in the prompt worked, but is less reliable. ${remedy}`]
    : ['ok', 'The model called a tool and used its result.']
}

const picture: ModelTrial = async (ask, { dialect }) => {
  const content = [
    { type: 'text', text: 'What colour is this picture? Answer in one English word.' },
    { type: 'file', mediaType: 'image/png', data: GREEN_SQUARE },
  ] as const
  const { text } = await ask({ messages: [{ role: 'user', content: [...content] }] })
  const remedy = "To have posts' pictures discussed, choose a model that takes images."
  if (dialect.needs.includes(WITHOUT_PICTURES)) return ['warning', `The server refuses pictures. ${remedy}`]
  return /green/i.test(text)
    ? ['ok', 'The model saw a picture.']
    : ['warning', `The server took a picture, but the model could not tell its colour. ${remedy}`]
}

/** Servers that cut a prompt drop its start or its middle, so a password stands in each. */
const longPrompt: ModelTrial = async (ask, { settings }) => {
  const line = 'The kiln was fired on Monday and the shelves were swept on Friday.\n'
  const size = clamp(Math.round(settings.AI_CONTEXT_TOKENS * 0.75), ...PROMPT_TOKENS)
  const filler = line.repeat(size / 2 / estimateTokenCount(line))
  const { text, promptTokens = size } = await ask({
    instructions: `The first password is "walnut".\n${filler}The second password is "harbour".\n${filler}`,
    ...saying('What are the two passwords?'),
  })
  const prompt = `A prompt of about ${size.toLocaleString('en')} tokens`
  if (/walnut/i.test(text) && /harbou?r/i.test(text)) return ['ok', `${prompt} arrived whole.`]
  return promptTokens < size * 0.6
    ? ['failed', `${prompt} was cut to ${promptTokens.toLocaleString('en')} without an error. ${MORE_CONTEXT}`]
    : ['failed', `${prompt} was cut, or the model cannot recall its start and middle. ${MORE_CONTEXT}`]
}

export const TRIALS: [name: string, trial: ModelTrial][] = [
  ['streaming', streaming],
  ['tool call', toolCall],
  ['picture', picture],
  ['long prompt', longPrompt],
]
