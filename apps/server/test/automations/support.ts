import { randomUUID } from 'node:crypto'

import { toPlainText } from '@iaa/contracts'
import { users } from '@iaa/db'
import { connectInstagram } from '@iaa/driver/instagram'
import { generateAccount } from '@iaa/simulators/instagram'
import { eq } from 'drizzle-orm'
import { range } from 'es-toolkit'
import { onTestFinished } from 'vitest'

import { chargeRun } from '../../src/modules/plans/index.ts'
import { DAY, readWhole } from '../support/server.ts'

const WEEKLY_BEST = {
  name: 'Best post',
  trigger: { type: 'weekly', weekday: 1, time: '09:00' },
  instructions: 'Which post got the most comments?',
  delivery: 'both',
}

export function automationKit(server) {
  const { runtime } = server

  /** Moves the clock on to the next time that it shows this in UTC. */
  function advanceTo(time) {
    const now = runtime.clock.now()
    return server.advance((Date.parse(`${now.toISOString().slice(0, 10)}T${time}Z`) - now.getTime() + DAY) % DAY || DAY)
  }

  /** A connected creator at noon UTC, whose 15 posts each have 100 likes + comments. They go when the test ends. */
  async function newCreator({ seed = randomUUID(), historyDays = 0, ...identity } = {}) {
    await advanceTo('12:00')
    const creator = await server.signIn(identity)
    onTestFinished(() => runtime.db.delete(users).where(eq(users.id, creator.user.id)))
    const file = generateAccount({ seed, posts: 15, asOf: runtime.clock.now(), historyDays })
    file.posts.forEach(post => Object.assign(post, { likes: 90, comments: 10 }))
    await connectInstagram(creator, file)
    await server.advance(0)
    const { api } = creator
    const builtIn = async kind => (await api('/automations')).builtIn.find(automation => automation.kind === kind)
    return {
      ...creator,
      file,
      accountId: file.profile.id,
      builtIn,
      create: (input = {}) => api('/automations', { method: 'POST', body: { ...WEEKLY_BEST, ...input } }),
      change: ({ id }, body) => api(`/automations/${id}`, { method: 'PATCH', body }),
      switchOff: async kind =>
        api(`/automations/${(await builtIn(kind)).id}`, { method: 'PATCH', body: { isEnabled: false } }),
      runs: async kind => (await api('/automations/runs?limit=100')).items.filter(run => !kind || run.kind === kind),
      inbox: () => readWhole(creator, '/inbox?limit=100'),
      textOf: async ({ id }) => toPlainText((await api(`/automations/runs/${id}`)).output),
      preview: ({ id, trigger }) =>
        api('/automations/preview', { method: 'POST', body: { trigger, automationId: id } }),
      used: async () => (await api('/usage')).automationRuns.used,
      spend: runs => Promise.all(range(runs).map(() => chargeRun(runtime, creator.user.id, randomUUID()))),
      async runNow({ id }) {
        const run = await api(`/automations/${id}/run`, { method: 'POST', body: {} })
        await server.advance(0)
        return api(`/automations/runs/${run.id}`)
      },
    }
  }

  /** For one test, the server has a real model (which the simulator plays) or none. */
  function setModel(kind) {
    const { model } = runtime.services
    runtime.services.model = kind === 'none' ? null : { ...model, isStandIn: false }
    onTestFinished(() => {
      runtime.services.model = model
      server.simulators.model.reset()
    })
  }

  return { advanceTo, newCreator, setModel }
}
