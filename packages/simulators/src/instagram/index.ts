import { Hono } from 'hono'

import type { SimulatorContext } from '../context.ts'
import { Accounts } from './accounts.ts'
import type { InstagramControls } from './controls.ts'
import { controlRoutes, createControls } from './controls.ts'
import { EndedAccess } from './grants.ts'
import { graphRoutes } from './graph/routes.ts'
import { loginRoutes } from './login.ts'
import { pictureRoutes } from './pictures/routes.ts'
import type { World } from './world.ts'

export type { AccountFile, FilePost } from './account-file.ts'
export { accountFileSchema } from './account-file.ts'
export type { Dice } from './dice.ts'
export { createDice } from './dice.ts'
export { generateAccount } from './generate.ts'
export type { AccessEnd } from './grants.ts'
export { signRequest, TOKEN_PREFIX } from './grants.ts'
export { graphError } from './graph/errors.ts'
export { paintPicture } from './pictures/routes.ts'
export { findSample, SAMPLES } from './samples/index.ts'

export interface InstagramSimulator extends InstagramControls {
  routes: Hono
}

export function createInstagramSimulator(context: SimulatorContext): InstagramSimulator {
  const world: World = {
    ...context,
    accounts: new Accounts(context),
    endedAccess: new EndedAccess(),
    faults: new Map(),
    requests: new Map(),
    linkEditions: new Map(),
  }
  const routes = new Hono()
    .route('/control', controlRoutes(world))
    .route('/', pictureRoutes(world))
    .route('/', loginRoutes(world))
    .route('/:version{v\\d+\\.\\d+}', graphRoutes(world))
  return { ...createControls(world), routes }
}
