import type { HttpBindings } from '@hono/node-server'
import type { Context } from 'hono'
import { Hono } from 'hono'
import { streamSSE } from 'hono/streaming'
import { z } from 'zod'

import { CHARACTERS_PER_TOKEN, perform } from './completion.ts'
import { DIALECTS } from './dialects.ts'
import type { Behaviour, ChatRequest, Cue } from './script.ts'
import { behaviourSchema, chatRequestSchema, cueSchema, USUAL_BEHAVIOUR } from './script.ts'

export { DIALECTS } from './dialects.ts'
export type { Behaviour, ChatRequest, Cue } from './script.ts'

const REQUESTS_KEPT = 1000

/** An OpenAI-compatible chat server. Each method is also `POST /control/<name>`, with its argument as the body. */
export interface ModelSimulator {
  routes: Hono
  /** The latest requests, oldest first. Also `GET /control/requests`. */
  requests: ChatRequest[]
  /** Requests take the first cue that fits them, and get canned text when none does. */
  script: (...cues: Cue[]) => void
  configure: (change: Partial<Behaviour>) => void
  /** Lets every paused reply go on. */
  resume: () => void
  reset: () => void
}

function refuse(context: Context, status: 400 | 401 | 500, message: string): Response {
  const type = status === 500 ? 'server_error' : 'invalid_request_error'
  return context.json({ error: { message, type } }, status, { 'x-should-retry': 'false' })
}

export function createModelSimulator(): ModelSimulator {
  const requests: ChatRequest[] = []
  let cues: z.infer<typeof cueSchema>[] = []
  let behaviour = USUAL_BEHAVIOUR
  let pause = Promise.withResolvers<void>()

  const controls = {
    script: (...added: unknown[]): void => void cues.push(...z.array(cueSchema).parse(added.flat())),
    configure(change: unknown): void {
      behaviour = { ...behaviour, ...behaviourSchema.partial().parse(change) }
    },
    resume(): void {
      pause.resolve()
      pause = Promise.withResolvers()
    },
    reset(): void {
      controls.resume()
      cues = []
      requests.length = 0
      behaviour = USUAL_BEHAVIOUR
    },
  }

  function takeCue({ prompt }: ChatRequest): Cue {
    const cue = cues.find(({ when = '' }) => prompt.includes(when))
    if (cue && --cue.times === 0) cues = cues.filter(other => other !== cue)
    return cue ?? {}
  }

  async function complete(context: Context<{ Bindings: HttpBindings }>): Promise<Response> {
    const body = chatRequestSchema.parse(await context.req.json())
    const dialect = DIALECTS[body.model] ?? {}
    const request = {
      ...body,
      prompt: body.messages
        .map(({ content }) => (typeof content === 'string' ? content : JSON.stringify(content)))
        .join('\n')
        .slice(-(dialect.contextTokens ?? Infinity) * CHARACTERS_PER_TOKEN),
    }
    if (requests.push(request) > REQUESTS_KEPT) requests.shift()
    if (request.tools && behaviour.refusesTools) return refuse(context, 400, `${request.model} does not support tools`)
    const objection = dialect.refuse?.(request)
    if (objection) return context.json(objection, 400)
    const cue = takeCue(request)
    if (cue.refusal) return Response.json(cue.refusal.body ?? {}, cue.refusal)
    if (cue.failure === 'unauthorized') return refuse(context, 401, 'Incorrect API key provided.')
    if (cue.failure === 'serverError') return refuse(context, 500, 'The server had an error.')

    return streamSSE(context, async stream => {
      const departure = new AbortController()
      stream.onAbort(() => departure.abort())
      try {
        for await (const data of perform({
          request,
          cue,
          behaviour,
          dialect,
          signal: departure.signal,
          resumed: pause.promise,
        }))
          await stream.writeSSE({ data })
      } catch {
        context.env.outgoing.destroy()
      }
    })
  }

  const routes = new Hono()
    .onError((error, context) => refuse(context, 400, error.message))
    .post('/v1/chat/completions', complete)
    .get('/control/in-use', context => context.json(cues.length + requests.length > 0 || behaviour !== USUAL_BEHAVIOUR))
    .get('/control/requests', context => context.json(requests))
  for (const [name, control] of Object.entries(controls)) {
    routes.post(`/control/${name}`, async context => {
      control(JSON.parse((await context.req.text()) || 'null'))
      return context.body(null, 204)
    })
  }
  return { routes, requests, ...controls }
}
