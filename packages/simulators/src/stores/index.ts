import { Hono } from 'hono'

import type { SimulatorContext } from '../context.ts'

export interface StoresSimulator {
  routes: Hono
}

export function createStoresSimulator(_context: SimulatorContext): StoresSimulator {
  return { routes: new Hono() }
}
