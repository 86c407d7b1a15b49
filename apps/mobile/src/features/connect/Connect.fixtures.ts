import type { ConnectedAccount } from '@iaa/contracts'
import { noop } from 'es-toolkit'

import { defineFixtures } from '@/gallery/fixtures'

import { ConnectContent } from './ConnectContent'
import { ConnectedAccountContent } from './ConnectedAccountContent'

const account: ConnectedAccount = {
  username: 'slowkiln.studio',
  followers: 48_210,
  status: 'active',
  problem: null,
  firstSyncStage: null,
  isSyncing: false,
  lastSyncAt: '2027-01-20T15:00:00Z',
  lastSyncOn: 'Jan 20, 3:00 PM',
  postCount: 214,
  hasWholeHistory: true,
  hasInsightsPermission: true,
  purgesOn: null,
  purgesOnIfReplaced: 'Feb 19, 2027',
  isPersonal: false,
  isSnapshot: false,
}
const expired: ConnectedAccount = { ...account, status: 'expired', problem: 'Your Instagram connection has expired.' }
const idle = { isNewAccountKnown: true, isWaitingForConsent: false, onConnect: noop, onChoose: noop, onSkipWait: noop }
const alone = { setAside: [], choices: [] }
const choices = ['slowkiln.studio', 'first.light.trails'].map(username => ({ id: username, username }))

export default {
  ...defineFixtures(ConnectContent, {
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
  }),
  ...defineFixtures(
    ConnectedAccountContent,
    {
      setAside: {
        account,
        setAside: [{ username: 'first.light.trails', purgesOn: 'Feb 12, 2027' }],
        isDisabled: false,
        onConnect: noop,
        onDisconnect: noop,
      },
    },
    { kind: 'root', title: 'Settings' },
  ),
}
