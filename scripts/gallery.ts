// Saves a picture of each fixture state whose name holds one of the arguments, light beside dark.
import { join } from 'node:path'
import process from 'node:process'

import { findChromium } from '@iaa/harness/browser'
import { openGallery, PHONE, photograph, sideBySide } from '@iaa/harness/gallery'
import { chromium } from '@playwright/test'

const OUTPUT = join(import.meta.dirname, '../.cache/gallery')
const filters = process.argv.slice(2).map(filter => filter.toLowerCase())

await using browser = await chromium.launch({ executablePath: findChromium() })
const phone = await browser.newPage({ viewport: PHONE, isMobile: true, reducedMotion: 'reduce' })
phone.on('pageerror', error => console.error(error.message))
const canvas = await browser.newPage()

for (const state of await openGallery(phone)) {
  if (filters.length > 0 && !filters.some(filter => state.toLowerCase().includes(filter))) continue
  const pictures = [await photograph(phone, state, 'light'), await photograph(phone, state, 'dark')]
  const path = join(OUTPUT, `${state.replace(/\W+/g, '-')}.png`)
  await (await sideBySide(canvas, pictures)).screenshot({ path })
  console.log(path)
}
