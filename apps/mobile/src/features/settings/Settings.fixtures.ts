import { noop } from 'es-toolkit'
import type { ComponentProps } from 'react'

import { defineFixtures } from '@/gallery/fixtures'

import { SettingsContent } from './SettingsContent'

const idle = { isBusy: false, onPress: noop }
const usual: ComponentProps<typeof SettingsContent> = {
  user: { email: 'studio@example.com', timeZone: 'Europe/London' },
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
  actions: { exportData: idle, exportPosts: idle, signOut: idle, deleteAccount: idle },
}

export default defineFixtures(
  SettingsContent,
  {
    usual,
    busy: {
      ...usual,
      timeZone: { ...usual.timeZone, chosen: 'Asia/Tokyo' },
      notifications: { permission: 'denied', request: noop },
      support: { name: 'Email support', url: 'mailto:help@example.com' },
      actions: { ...usual.actions, exportData: { ...idle, isBusy: true } },
    },
  },
  { kind: 'root', title: 'Settings' },
)
