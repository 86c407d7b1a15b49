import { execSync } from 'node:child_process'
import { createHash } from 'node:crypto'
import { existsSync, globSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import process from 'node:process'
import { gzipSync } from 'node:zlib'

// `gallery` builds the fixtures' gallery in place of the app.
const isGallery = process.argv[2] === 'gallery'
const FOLDER = isGallery ? 'dist/gallery' : 'dist/web'
const OUTPUT = join('apps/mobile', FOLDER)
const STAMP = join(OUTPUT, '.inputs')
const INPUTS = [
  'pnpm-lock.yaml',
  'apps/mobile/*.{js,json,ts}',
  'apps/mobile/{app,assets,public,src}/**/*.*',
  'packages/contracts/src/**/*.ts',
]

const digest = createHash('sha256')
for (const file of globSync(INPUTS, { withFileTypes: true })
  .filter(entry => entry.isFile())
  .map(entry => join(entry.parentPath, entry.name))
  .sort())
  digest.update(file).update(readFileSync(file))
const inputs = digest.digest('hex')

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== inputs) {
  console.log(`Building the ${isGallery ? 'gallery' : 'web app'}…`)
  execSync(`pnpm -s -F @iaa/mobile exec expo export --platform web --output-dir ${FOLDER}`, {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', GALLERY: isGallery ? '1' : '' },
  })
  for (const file of globSync(`${OUTPUT}/**/*.{js,ttf}`))
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }))
  writeFileSync(STAMP, inputs)
}
