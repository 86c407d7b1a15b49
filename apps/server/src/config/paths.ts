import { join } from 'node:path'

const WORKSPACE = join(import.meta.dirname, '../../../..')

/** Files that ship beside the server's code. */
export const PATHS = {
  migrations: join(WORKSPACE, 'packages/db/migrations'),
  webApp: join(WORKSPACE, 'apps/mobile/dist/web'),
}
