/// <reference lib="dom" />
import { Buffer } from 'node:buffer'
import { existsSync } from 'node:fs'
import { join } from 'node:path'

import { paintPicture } from '@iaa/simulators/instagram'
import type { Locator, Page } from '@playwright/test'

const BUILD = join(import.meta.dirname, '../../../apps/mobile/dist/gallery')
const ORIGIN = 'http://gallery.localhost'

declare const gallery: { states: string[]; show: (state: string) => void }

/** Loads the gallery from its files, with no server behind it, and lists its states. */
export async function openGallery(page: Page): Promise<string[]> {
  await page.route('**', route => {
    const { pathname } = new URL(route.request().url())
    const [, postId] = /^\/ig\/posts\/(.+)\/thumbnail$/.exec(pathname) ?? []
    const picture = pathname === '/ig/avatar' ? 'jug-honey' : postId
    if (picture) return route.fulfill({ contentType: 'image/png', body: Buffer.from(paintPicture(picture)) })
    const path = join(BUILD, pathname === '/' ? 'index.html' : decodeURIComponent(pathname))
    return existsSync(path) ? route.fulfill({ path }) : route.abort()
  })
  await page.goto(ORIGIN)
  await page.getByTestId('gallery:').waitFor()
  return page.evaluate(() => gallery.states)
}

export async function showState(page: Page, state: string): Promise<void> {
  await page.evaluate(name => gallery.show(name), state)
  await page.getByTestId(`gallery:${state}`).waitFor()
}

export const PHONE = { width: 392, height: 832 }

interface Picture {
  png: string
  colorScheme: 'light' | 'dark'
}

export async function photograph(page: Page, state: string, colorScheme: Picture['colorScheme']): Promise<Picture> {
  await page.emulateMedia({ colorScheme })
  await showState(page, state)
  // Lists and charts measure themselves, then draw again.
  await page.waitForTimeout(500)
  return { png: (await page.screenshot()).toString('base64'), colorScheme }
}

/** Lays pictures out as a row of phones, and gives the element to take a screenshot of. */
export async function sideBySide(page: Page, pictures: Picture[]): Promise<Locator> {
  const images = pictures.map(
    ({ png, colorScheme }) => `<img class="${colorScheme}" src="data:image/png;base64,${png}">`,
  )
  await page.setContent(`
    <style>
      main { display: flex; gap: 32px; width: max-content; padding: 32px; border-radius: 24px; background: #ebebeb }
      img { width: ${PHONE.width}px; padding: 12px 0; border-radius: 32px; outline: 1px solid #0000001f }
      .light { background: #fff }
      .dark { background: #141414 }
    </style>
    <main>${images.join('')}</main>`)
  return page.locator('main')
}
