import { performance } from 'node:perf_hooks'
import { Readable } from 'node:stream'
import { setTimeout as rest } from 'node:timers/promises'

import { LRUCache } from 'lru-cache'

import { Refusal } from '../../http/refusal.ts'
import type { Runtime } from '../../runtime.ts'
import { perRuntime } from '../../runtime.ts'

const WORK_MS = 2
/** A download that has read nothing for this long no longer keeps its user from starting another. */
const STALLED_AFTER_MS = 20_000

const downloadingUsers = perRuntime(() => new LRUCache<string, true>({ ttl: STALLED_AFTER_MS, ttlAutopurge: true }))

type Pieces = AsyncIterable<string> | Iterable<string>

/** Waiting for the database is no work, and needs no rest. */
const busyMs = (): number => performance.eventLoopUtilization().active

/** Works in short turns and rests between them, so that all downloads together take at most half of the process. */
async function* paced(runtime: Runtime, userId: string, pieces: Pieces): AsyncGenerator<string> {
  const users = downloadingUsers(runtime)
  let text = ''
  let turnBegan = busyMs()
  try {
    for await (const piece of pieces) {
      text += piece
      const worked = busyMs() - turnBegan
      if (worked < WORK_MS) continue
      yield text
      users.set(userId, true)
      await rest(worked * (2 * users.size - 1))
      text = ''
      turnBegan = busyMs()
    }
    yield text
  } catch (err) {
    runtime.log.error({ err }, 'an export failed')
    // This cuts the connection, so that no one takes half a file for the whole. The host prints it, so it holds no data.
    throw new Error('An export was cut short.')
  } finally {
    users.delete(userId)
  }
}

/** Sends a file as it is made, no faster than it is read, and one at a time for each user. */
export function download(runtime: Runtime, userId: string, name: string, mimeType: string, pieces: Pieces): Response {
  const users = downloadingUsers(runtime)
  if (users.has(userId))
    throw new Refusal(429, 'export_under_way', 'Your last export is still downloading. Try again when it has finished.')
  users.set(userId, true)
  const body = Readable.from(paced(runtime, userId, pieces), { objectMode: false, signal: runtime.stopping })
  return new Response(Readable.toWeb(body) as ReadableStream, {
    headers: {
      'content-type': `${mimeType}; charset=utf-8`,
      'content-disposition': `attachment; filename="${name}"`,
      'cache-control': 'no-store',
    },
  })
}
