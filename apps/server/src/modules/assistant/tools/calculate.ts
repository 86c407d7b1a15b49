import { figure } from '@iaa/analytics'
import { isPlainObject } from 'es-toolkit'
import { RunError } from 'run'
import { z } from 'zod'

import { Refusal } from '../../../http/refusal.ts'
import { markAsData } from '../describe.ts'
import { SANDBOX_GLOBALS } from '../sandbox/data.ts'
import { runCode } from '../sandbox/run-code.ts'
import { defineAssistantTool } from './definition.ts'

const MOST_FIGURES = 400
const LONGEST_LABEL = 160

/** Writes JSON data as lines, with each number cited under the names that lead to it. */
function spellOut(value: unknown, path: string[], cite: (value: number, path: string[]) => string): string {
  if (typeof value === 'number') return cite(value, path)
  if (typeof value === 'string') return value.replaceAll(/\s+/g, ' ')
  if (Array.isArray(value)) {
    const items = value.map((item: unknown) => {
      // A row is named by its words, such as a post's opening or a group's name.
      const words = typeof item === 'object' ? Object.values(item ?? {}).filter(part => typeof part === 'string') : []
      return spellOut(item, [...path, ...words.filter(word => !/^p\d+$/.test(word)).slice(0, 2)], cite)
    })
    return value.some(item => typeof item === 'object') ? `\n- ${items.join('\n- ')}` : `[${items.join(', ')}]`
  }
  if (!isPlainObject(value)) return String(value)
  const entries = Object.entries(value).map(([key, part]) => `${key}: ${spellOut(part, [...path, key], cite)}`)
  return path.length === 0 ? entries.join('\n') : `{${entries.join(', ')}}`
}

export const calculate = defineAssistantTool({
  description: `Runs JavaScript over the whole account, for any grouping, search or arithmetic. \
Each number that it returns gets an id. Globals:\n${SANDBOX_GLOBALS}`,
  input: z.object({
    purpose: z.string().max(200).describe('A few words for the creator, such as "Comparing tutorials with shop posts"'),
    code: z
      .string()
      .max(8000)
      .describe('A function body. Return an object whose keys say in plain words what each value is'),
  }),
  isLookUp: true,
  activity: ({ purpose }) => purpose,
  async run({ purpose, code }, { scoped, catalog, steps, signal }) {
    let cited = 0
    function cite(value: number, path: string[]): string {
      if (++cited > MOST_FIGURES) return '…'
      const label = path.join(' · ').slice(0, LONGEST_LABEL).toWellFormed() || purpose
      return catalog.cite(figure(label, 'other', value, { basis: purpose, working: code }))
    }
    try {
      const text = spellOut(await runCode(scoped, code, signal), [], cite)
      steps.push({ label: 'Calculation', detail: purpose })
      return markAsData(text)
    } catch (error) {
      if (!RunError.isInstance(error)) throw error
      throw new Refusal(400, 'code_failed', `The code failed:\n${markAsData(error.message)}`)
    }
  },
})
