import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import { findChromium } from '@iaa/harness/browser'
import { openGallery, PHONE, photograph, sideBySide } from '@iaa/harness/gallery'
import { chromium } from '@playwright/test'

const OUTPUT = join(import.meta.dirname, '../docs/images/screens.png')
const LARGEST_BYTES = 400_000
// Every length is a whole number of pixels at this scale, so composing blurs nothing.
const SCALE = 1.25

await using browser = await chromium.launch({ executablePath: findChromium() })
const phone = await browser.newPage({ viewport: PHONE, deviceScaleFactor: SCALE, isMobile: true })
await openGallery(phone)
const pictures = [
  await photograph(phone, 'Home/full', 'light'),
  await photograph(phone, 'Chat/answered', 'dark'),
  await photograph(phone, 'Posts/grid', 'light'),
  await photograph(phone, 'Automations/full', 'dark'),
]
const canvas = await browser.newPage({ viewport: { width: 2000, height: 1000 }, deviceScaleFactor: SCALE })
const image = await (await sideBySide(canvas, pictures)).screenshot({ omitBackground: true })
if (image.length > LARGEST_BYTES)
  throw new Error(`The image takes ${image.length} bytes, and ${LARGEST_BYTES} are allowed. Lower SCALE.`)
await writeFile(OUTPUT, image)
console.log(`Wrote ${OUTPUT} (${Math.round(image.length / 1000)} KB).`)
