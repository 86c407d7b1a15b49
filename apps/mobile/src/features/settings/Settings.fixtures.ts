import type { InstagramStatus } from '@iaa/contracts'
import { asyncNoop, noop } from 'es-toolkit'
import type { ComponentProps, ReactElement } from 'react'
import { createElement } from 'react'

import { Section } from '@/components'
import { ConnectedAccountContent } from '@/features/connect/ConnectedAccountContent'
import { defineFixtures, loaded } from '@/gallery/fixtures'
import { SAMPLE_ACCOUNT } from '@/gallery/sample-account'

import { SettingsContent } from './SettingsContent'

function connection(setAside: InstagramStatus['setAside']): ReactElement {
  const props = { account: SAMPLE_ACCOUNT, setAside, isDisabled: false, onConnect: noop, onDisconnect: noop }
  return createElement(Section, { title: 'Instagram' }, createElement(ConnectedAccountContent, props))
}

const idle = { isBusy: false, onPress: noop }
const usual: ComponentProps<typeof SettingsContent> = {
  me: loaded({ email: 'studio@example.com', timeZone: 'Europe/London' }),
  connection: connection([]),
  timeZone: {
    zones: ['Asia/Tokyo', 'Europe/London'].map(id => ({ id, label: id.replace('/', ' / ') })),
    isSaving: false,
    onChoose: noop,
    onSave: noop,
  },
  notifications: { permission: 'undecided', request: noop },
  support: { name: 'Community support', url: null },
  isOnline: true,
  onOpenNotes: noop,
  onRefresh: asyncNoop,
  actions: { exportData: idle, exportPosts: idle, signOut: idle, deleteAccount: idle },
}

export default defineFixtures(SettingsContent, {
  usual,
  busy: {
    ...usual,
    connection: connection([{ username: 'first.light.trails', purgesOn: 'Feb 12, 2027' }]),
    timeZone: { ...usual.timeZone, chosen: 'Asia/Tokyo' },
    notifications: { permission: 'denied', request: noop },
    support: { name: 'Email support', url: 'mailto:help@example.com' },
    actions: { ...usual.actions, exportData: { ...idle, isBusy: true } },
  },
})
