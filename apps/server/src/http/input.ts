import { invalidFields, Refusal } from './refusal.ts'

const MAX_NESTING = 8

/** Refuses what no route can use: deep nesting, and text that PostgreSQL cannot store. */
export function checkInput(value: unknown, path: string[] = []): void {
  if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed()))
    throw invalidFields({
      [path.join('.')]: 'This has a broken or invisible character in it, perhaps from pasting. Please type it again.',
    })
  if (typeof value !== 'object' || value === null) return
  if (path.length >= MAX_NESTING) throw new Refusal(400, 'too_deep', `A request can nest up to ${MAX_NESTING} levels.`)
  for (const [key, child] of Object.entries(value)) {
    checkInput(key, path)
    checkInput(child, [...path, key])
  }
}
