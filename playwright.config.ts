import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'
import process from 'node:process'

import { defineConfig } from '@playwright/test'

const chromium = ['chromium', 'chromium-browser', 'google-chrome']
  .flatMap(name => process.env.PATH!.split(delimiter).map(folder => join(folder, name)))
  .find(path => existsSync(path))
if (!chromium)
  throw new Error('The browser tests need Chromium or Chrome on PATH.')

export default defineConfig({
  testDir: 'e2e',
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromium },
  },
})
