import { Hono } from 'hono'

import type { SimulatorContext } from './context.ts'
import type { GoogleSimulator } from './google/index.ts'
import { createGoogleSimulator } from './google/index.ts'
import type { InstagramSimulator } from './instagram/index.ts'
import { createInstagramSimulator } from './instagram/index.ts'
import type { ModelSimulator } from './model/index.ts'
import { createModelSimulator } from './model/index.ts'
import type { PushSimulator } from './push/index.ts'
import { createPushSimulator } from './push/index.ts'
import type { StoresSimulator } from './stores/index.ts'
import { createStoresSimulator } from './stores/index.ts'

export interface Simulators {
  /** Every simulator, each under its own name. */
  routes: Hono
  google: GoogleSimulator
  instagram: InstagramSimulator
  model: ModelSimulator
  stores: StoresSimulator
  push: PushSimulator
}

export function createSimulators(context: SimulatorContext): Simulators {
  const simulators = {
    google: createGoogleSimulator(),
    instagram: createInstagramSimulator(context),
    model: createModelSimulator(),
    stores: createStoresSimulator(context),
    push: createPushSimulator(),
  }
  const routes = new Hono()
  for (const [name, simulator] of Object.entries(simulators)) routes.route(`/${name}`, simulator.routes)
  return { ...simulators, routes }
}
