import { createServer } from 'node:http'

import { getRequestListener } from '@hono/node-server'
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client'

import { listen } from '../http/listen.ts'
import type { Jobs } from '../jobs/jobs.ts'

export interface Metrics {
  registry: Registry
  queueDepth: Gauge<'queue'>
  runLateness: Histogram
  syncErrors: Counter<'kind'>
  modelLatency: Histogram<'outcome'>
}

export function createMetrics(jobs: Jobs): Metrics {
  const registry = new Registry()
  const registers = [registry]
  return {
    registry,
    queueDepth: new Gauge({
      name: 'queue_depth',
      help: 'Jobs that are due and waiting',
      labelNames: ['queue'],
      registers,
      async collect() {
        const queues = await jobs.countWaiting()
        this.reset()
        for (const { queue, waiting } of queues) this.set({ queue }, waiting)
      },
    }),
    runLateness: new Histogram({
      name: 'automation_run_lateness_seconds',
      help: "From a run's due time to its start",
      buckets: [1, 5, 15, 60, 300, 900, 3600],
      registers,
    }),
    syncErrors: new Counter({
      name: 'instagram_sync_errors_total',
      help: 'Failed calls to Instagram',
      labelNames: ['kind'],
      registers,
    }),
    modelLatency: new Histogram({
      name: 'model_reply_seconds',
      help: 'From asking the model to its last word',
      labelNames: ['outcome'],
      buckets: [0.5, 1, 2, 5, 10, 30, 60, 120],
      registers,
    }),
  }
}

/** On a port of its own, so that opening the API to the world does not open this. */
export async function serveMetrics({ registry }: Metrics, host: string, port: number): Promise<AsyncDisposable> {
  collectDefaultMetrics({ register: registry })
  const server = createServer(
    getRequestListener(
      async () => new Response(await registry.metrics(), { headers: { 'content-type': registry.contentType } }),
    ),
  )
  await listen(server, host, port)
  return server
}
