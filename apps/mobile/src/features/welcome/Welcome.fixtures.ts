import { noop } from 'es-toolkit'

import { defineFixtures } from '@/gallery/fixtures'

import { WelcomeContent } from './WelcomeContent'

export default defineFixtures(WelcomeContent, {
  demo: { isDemo: true, isBusy: false, onSignIn: noop },
  unreachable: { isDemo: false, isBusy: false, problem: "The server can't be reached.", onRetry: noop },
})
