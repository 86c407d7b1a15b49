import { Hono } from 'hono'

import type { SimulatorContext } from '../context.ts'

export interface PushSimulator {
  routes: Hono
}

export function createPushSimulator(_context: SimulatorContext): PushSimulator {
  return { routes: new Hono() }
}
