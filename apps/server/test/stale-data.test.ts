import { ask } from '@iaa/driver/chat'
import { openSocket } from '@iaa/driver/creator'
import { endInstagramAccess } from '@iaa/driver/instagram'
import { runTool } from '@iaa/driver/tools'
import { generateAccount } from '@iaa/simulators/instagram'
import { expect, it, onTestFinished } from 'vitest'

import { DAY, serveForTests } from './support/server.ts'

const server = await serveForTests()

it('says first that syncs have stopped, wherever the period runs past the last one', async () => {
  const creator = await server.signIn({ account: generateAccount({ seed: 'stale', posts: 30 }) })
  const socket = await openSocket(creator)
  onTestFinished(() => socket.close())
  const opening = async question => (await ask(creator, socket, question)).result.blocks[0]
  const recent = 'How many posts did I publish in the last 3 days?'
  expect((await opening(recent)).type).toBe('text')
  expect((await creator.api('/home')).overview.staleNotice).toBeNull()

  await endInstagramAccess(creator, 'expired')
  await server.advance(5 * DAY)
  const notice = { type: 'note', tone: 'caution', text: expect.stringContaining('last read 5 days ago') }
  expect(await opening(recent)).toEqual(notice)
  expect((await opening('How many posts did I publish last month?')).type).toBe('text')
  expect((await runTool(creator, 'profile-audit')).result.blocks[0]).toEqual(notice)
  expect((await creator.api('/home')).overview.staleNotice).toEqual(notice.text)
})
