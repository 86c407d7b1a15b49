import { Hono } from 'hono'

import type { SimulatorContext } from '../context.ts'
import type { SimulatedAppStore } from './app-store.ts'
import { createAppStore } from './app-store.ts'
import type { StoreDeveloper } from './developer.ts'
import type { SimulatedPlay } from './play.ts'
import { createPlay } from './play.ts'

export { createRoot } from './certificates.ts'
export { createStoreDeveloper } from './developer.ts'

export interface StoresSimulator {
  routes: Hono
  /** Lists an app in both stores. Until then they know no app and no purchase. */
  enrol: (developer: StoreDeveloper) => { apple: SimulatedAppStore; google: SimulatedPlay }
  faults: { isDown: boolean }
}

export function createStoresSimulator({ now, publicUrl }: SimulatorContext): StoresSimulator {
  const faults = { isDown: false }
  let listed = new Hono()

  return {
    faults,
    routes: new Hono().all('/*', context =>
      faults.isDown ? context.text('Service Unavailable', 503) : listed.fetch(context.req.raw),
    ),
    enrol(developer) {
      const stores = { apple: createAppStore(developer, now), google: createPlay(developer, now) }
      listed = new Hono()
        .basePath(new URL(`${publicUrl}/stores`).pathname)
        .route('/apple', stores.apple.routes)
        .route('/play', stores.google.routes)
      return stores
    },
  }
}
