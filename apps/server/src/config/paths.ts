import { join } from 'node:path'

// The bundle, in apps/server/dist/bundle, lies as deep as this file, so this holds in the installed package too.
const WORKSPACE = join(import.meta.dirname, '../../../..')

/** Files that ship beside the server's code. */
export const PATHS = {
  migrations: join(WORKSPACE, 'packages/db/migrations'),
  webApp: join(WORKSPACE, 'apps/mobile/dist/web'),
}
