import { isPlainObject } from 'es-toolkit'

function isAsyncIterable(value: unknown): value is AsyncIterable<unknown> {
  return typeof value === 'object' && value !== null && Symbol.asyncIterator in value
}

/** Looks no deeper than a section of a section, so that a large row costs nothing to test. */
function holdsStream(value: unknown, depth = 2): value is Record<string, unknown> {
  return (
    depth > 0 &&
    isPlainObject(value) &&
    Object.values(value).some(child => isAsyncIterable(child) || holdsStream(child, depth - 1))
  )
}

/** JSON text in pieces. An async iterable becomes an array, with each item on a line of its own. */
export async function* toJsonPieces(value: unknown): AsyncGenerator<string> {
  let separator = ''
  if (isAsyncIterable(value)) {
    yield '['
    for await (const item of value) {
      yield `${separator}\n`
      yield* toJsonPieces(item)
      separator = ','
    }
    yield ']'
  } else if (holdsStream(value)) {
    yield '{'
    for (const [key, child] of Object.entries(value)) {
      yield `${separator}\n${JSON.stringify(key)}:`
      yield* toJsonPieces(child)
      separator = ','
    }
    yield '}'
  } else {
    yield JSON.stringify(value ?? null)
  }
}
