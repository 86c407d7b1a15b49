import { Hono } from 'hono'

import type { SimulatorContext } from '../context.ts'

export interface ModelSimulator {
  routes: Hono
}

export function createModelSimulator(_context: SimulatorContext): ModelSimulator {
  return { routes: new Hono() }
}
