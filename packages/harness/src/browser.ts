/// <reference lib="dom" />
import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'
import process from 'node:process'

import type { Creator } from '@iaa/driver/creator'
import type { BrowserContext } from '@playwright/test'

export function findChromium(): string {
  const chromium = ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap(name => process.env.PATH!.split(delimiter).map(folder => join(folder, name)))
    .find(path => existsSync(path))
  if (!chromium) throw new Error('This needs Chromium or Chrome on PATH.')
  return chromium
}

/** Gives the browser this creator's session. Once only, so that signing out lasts through a reload. */
export async function shareSession(context: BrowserContext, creator: Creator): Promise<void> {
  await context.addInitScript(
    ({ token, userId }) => {
      if (location.protocol !== 'http:' || localStorage.getItem(userId)) return
      localStorage.setItem(userId, 'signed in by a script')
      localStorage.setItem('session', JSON.stringify({ state: { session: { token, userId } }, version: 0 }))
    },
    { token: creator.token, userId: creator.user.id },
  )
}
