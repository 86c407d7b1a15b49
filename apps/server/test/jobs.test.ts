import { sql } from 'drizzle-orm'
import { expect, it, vi } from 'vitest'

import { consume, declareQueue } from '../src/jobs/queue.ts'
import { serveForTests } from './support/server.ts'

const queue = declareQueue('test-jobs', { retryLimit: 1, retryDelay: 0, retryBackoff: false })
const { runtime } = await serveForTests()
const work = vi.fn()
runtime.jobs.startConsuming([consume(queue, 2, work)])
const send = (...userIds) => runtime.jobs.send(queue, ...userIds.map(userId => ({ data: { userId } })))

it('runs a job only if its transaction commits', async () => {
  await expect(runtime.transaction(() => send('undone').then(() => Promise.reject(new Error('undo'))))).rejects.toThrow(
    'undo',
  )
  await runtime.transaction(() => send('committed'))
  await runtime.jobs.drain()
  expect(work.mock.calls.map(([data]) => data.userId)).toEqual(['committed'])
})

it('lets no slow job hold up the rest', async () => {
  const slow = Promise.withResolvers()
  work.mockImplementation(({ userId }) => userId === 'slow' && slow.promise)
  await send('slow')
  await send('a', 'b', 'c', 'd')
  await vi.waitFor(() => expect(work).toHaveBeenCalledTimes(5), 10_000)
  slow.resolve()
  await runtime.jobs.drain()
})

it('retries a failed job and says which attempt is the last', async () => {
  work.mockRejectedValue(new Error('no'))
  await send('failing')
  await runtime.jobs.drain()
  expect(work.mock.calls.map(([, attempt]) => attempt.isLast)).toEqual([false, true])
})

it('deletes a finished job after an hour, and no job that is waiting', async () => {
  work.mockReset()
  await send('old', 'recent')
  await runtime.jobs.send(queue, { data: { userId: 'waiting' }, startAfter: 3600 })
  await runtime.jobs.drain()
  await runtime.db.execute(sql`
    update pgboss.job set created_on = created_on - interval '61 minutes', completed_on = completed_on - interval '61 minutes'
    where data->>'userId' <> 'recent'`)
  await runtime.db.execute(sql`update pgboss.queue set maintain_on = now() - interval '10 minutes'`)
  await vi.waitFor(
    async () => {
      const { rows } = await runtime.db.execute(sql`select data->>'userId' as id from pgboss.job order by id`)
      expect(rows).toEqual([{ id: 'recent' }, { id: 'waiting' }])
    },
    { timeout: 20_000, interval: 250 },
  )
})
