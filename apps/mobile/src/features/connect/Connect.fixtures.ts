import type { ConnectedAccount } from '@iaa/contracts'
import { noop } from 'es-toolkit'

import { defineFixtures } from '@/gallery/fixtures'
import { SAMPLE_ACCOUNT as account } from '@/gallery/sample-account'

import { ConnectContent } from './ConnectContent'

const expired: ConnectedAccount = { ...account, status: 'expired', problem: 'Your Instagram connection has expired.' }
const idle = { isNewAccountKnown: true, isWaitingForConsent: false, onConnect: noop, onChoose: noop, onSkipWait: noop }
const alone = { setAside: [], choices: [] }
const choices = ['slowkiln.studio', 'first.light.trails'].map(username => ({ id: username, username }))

export default defineFixtures(ConnectContent, {
  first: { ...idle, onUseExport: noop, step: 'intro', status: { ...alone, state: 'none', account: null } },
  expired: { ...idle, step: 'intro', status: { ...alone, state: 'expired', account: expired } },
  deniedWhileConnected: { ...idle, step: 'denied', status: { ...alone, state: 'denied', account } },
  personal: { ...idle, step: 'personal', status: { ...alone, state: 'personal', account: null } },
  choosing: { ...idle, step: 'choosing', status: { ...alone, state: 'choosing', account: null, choices } },
  syncing: {
    ...idle,
    step: 'syncing',
    status: { ...alone, state: 'syncing', account: { ...account, isSyncing: true, firstSyncStage: 'posts' } },
  },
})
