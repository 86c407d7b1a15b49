import { attempt } from 'es-toolkit'

/** The outermost JSON objects that stand in a text, whatever surrounds them. */
export function objectsIn(text: string): Record<string, unknown>[] {
  const objects: Record<string, unknown>[] = []
  let depth = 0
  let start = 0
  const tokens = /"(?:[^"\\]|\\.)*"|[{}]/g
  for (let token = tokens.exec(text); token; token = tokens.exec(text)) {
    if (token[0] === '{') {
      if (depth++ === 0) start = token.index
    } else if (depth === 0) {
      // A quotation mark in the prose opens no string.
      tokens.lastIndex = token.index + 1
    } else if (token[0] === '}' && --depth === 0) {
      const [, object] = attempt(() => JSON.parse(text.slice(start, token.index + 1)) as Record<string, unknown>)
      if (object) objects.push(object)
    }
  }
  return objects
}
