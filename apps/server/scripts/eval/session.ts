import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import process from 'node:process'

import type { Creator, CreatorSocket } from '@iaa/driver/creator'
import { openSocket, signIn } from '@iaa/driver/creator'
import { connectInstagram } from '@iaa/driver/instagram'
import type { AccountFile } from '@iaa/simulators/instagram'

import type { Environment } from '../../src/config/settings.ts'
import { readSettings } from '../../src/config/settings.ts'
import { changeUser } from '../../src/modules/users/index.ts'
import type { RunningServer } from '../../src/server.ts'
import { startServer } from '../../src/server.ts'
import type { ExportedAccount } from './account.ts'

export interface Session extends AsyncDisposable {
  server: RunningServer
  creator: Creator
  socket: CreatorSocket
}

/**
 * The real server on a temporary database, at the account's moment, with an Elite user who has connected it.
 * Only the model's settings are taken from `environment`.
 */
export async function openSession(account: AccountFile | ExportedAccount, environment: Environment): Promise<Session> {
  await using opening = new AsyncDisposableStack()
  const directory = opening.adopt(await mkdtemp(join(tmpdir(), 'iaa-eval-')), path => rm(path, { recursive: true }))
  const modelSettings = Object.fromEntries(Object.entries(environment).filter(([name]) => name.startsWith('AI_')))
  // A server with one model, such as llama.cpp's, takes any name.
  const settings = readSettings({
    AI_MODEL: 'default',
    ...modelSettings,
    PORT: '0',
    DATA_DIR: directory,
    REQUESTS_PER_MINUTE: '0',
    LOG_LEVEL: 'warn',
  })
  const server = opening.adopt(
    await startServer(settings, { stoppedAt: new Date(account.asOf), logTo: process.stderr }),
    started => started.stop(),
  )

  const creator = await signIn(server.url, { timeZone: account.timeZone })
  await changeUser(server.runtime, creator.user.id, { plan: 'elite', planRenewsAt: null })
  await ('connect' in account ? account.connect(creator) : connectInstagram(creator, account))
  // The model labels the posts in the background, which is part of no case.
  await server.runtime.jobs.drain()
  const socket = opening.adopt(await openSocket(creator), opened => void opened.close())
  const opened = opening.move()
  return { server, creator, socket, [Symbol.asyncDispose]: () => opened.disposeAsync() }
}
