import { asyncNoop } from 'es-toolkit'

import { defineFixtures } from '@/gallery/fixtures'

import { CrashScreen, NotFoundScreen, SignInReturnScreen } from './DeadEnds'

export default {
  ...defineFixtures(NotFoundScreen, { notFound: {} }),
  ...defineFixtures(SignInReturnScreen, { signInReturn: {} }),
  ...defineFixtures(CrashScreen, { crashed: { error: new Error('A screen threw'), retry: asyncNoop } }),
}
