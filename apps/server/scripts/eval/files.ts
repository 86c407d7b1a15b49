import type { Buffer } from 'node:buffer'
import { readFile } from 'node:fs/promises'
import { resolve } from 'node:path'
import process from 'node:process'

import { z } from 'zod'

import { SetupProblem } from '../../src/config/settings.ts'

const id = z.union([z.string(), z.number()])
const caseSchema = z.union(
  [
    z.object({ id, ask: z.array(z.string()).min(1) }),
    z.object({ id, tool: z.string(), inputs: z.record(z.string(), z.unknown()).default({}) }),
  ],
  { error: 'A case needs an id, and either ask (a list of messages) or tool and inputs.' },
)
export type Case = z.infer<typeof caseSchema>

/** npm runs scripts in the project's root, wherever the command was typed. */
export function typedPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path)
}

export function readBytes(path: string): Promise<Buffer> {
  return readFile(typedPath(path)).catch((error: NodeJS.ErrnoException) => {
    throw new SetupProblem(`Could not read ${path} (${error.code}).`)
  })
}

async function readText(path: string): Promise<string> {
  return (await readBytes(path)).toString().trim()
}

function parse<Value>(json: string, schema: z.ZodType<Value>, place: string): Value {
  try {
    return schema.parse(JSON.parse(json))
  } catch (error) {
    throw new SetupProblem(
      `${place}: ${error instanceof z.ZodError ? z.prettifyError(error) : 'this is not valid JSON.'}`,
    )
  }
}

export async function readJson<Value>(path: string, schema: z.ZodType<Value>): Promise<Value> {
  return parse(await readText(path), schema, path)
}

async function readLines<Value>(path: string, schema: z.ZodType<Value>): Promise<Value[]> {
  return (await readText(path))
    .split('\n')
    .flatMap((line, index) => (line.trim() ? [parse(line, schema, `${path}, line ${index + 1}`)] : []))
}

/** Whatever else a line holds, such as its expected answer, is dropped here. */
export function readCases(path: string): Promise<Case[]> {
  return readLines(path, caseSchema)
}
