import { Hono } from 'hono'

import type { SimulatorContext } from '../context.ts'

export interface InstagramSimulator {
  routes: Hono
}

export function createInstagramSimulator(_context: SimulatorContext): InstagramSimulator {
  return { routes: new Hono() }
}
