import type { InboxItem, InboxKind } from '@iaa/contracts'
import { noop } from 'es-toolkit'

import { defineFixtures, loadedPage } from '@/gallery/fixtures'
import { resultOf } from '@/gallery/sample-results'

import { InboxContent } from './InboxContent'
import { InboxItemContent } from './InboxItemContent'

function itemOf(kind: InboxKind, title: string, text: string, isRead = false): InboxItem {
  return {
    id: kind,
    kind,
    title,
    preview: text,
    body: resultOf({ type: 'text', text }),
    runId: null,
    isRead,
    createdAt: '2027-01-06T08:00:00Z',
    createdOn: 'Jan 6, 8:00 AM',
  }
}

const briefing = itemOf('briefing', 'Growth has stepped up', 'Since Jan 2 a typical day has been +160 followers.')
const items = [
  briefing,
  itemOf('alert', 'Your reel is taking off', 'After a day it has 2.4× the likes and comments of a typical first day.'),
  itemOf('notice', 'Reconnect Instagram', 'Automations are paused until you do.', true),
].map((item, position) => ({ ...item, position }))
const actions = { isMarkingAll: false, onMarkAll: noop, onOpen: noop, onOpenAutomations: noop }

export default {
  ...defineFixtures(InboxContent, {
    empty: { ...actions, items: loadedPage([]), unread: 0 },
    full: { ...actions, items: loadedPage(items), unread: 2 },
  }),
  ...defineFixtures(InboxItemContent, {
    item: { item: briefing, isOnline: true, onAsk: noop, onMarkUnread: noop, onReport: noop },
  }),
}
