import type { Home } from '@iaa/contracts'
import { asyncNoop, noop } from 'es-toolkit'

import { defineFixtures } from '@/gallery/fixtures'
import { sampleComposer } from '@/gallery/sample-composer'
import { SAMPLE_TILES } from '@/gallery/sample-posts'
import { resultOf } from '@/gallery/sample-results'

import { HomeContent } from './HomeContent'

const points = Array.from({ length: 30 }, (_, day) => ({
  label: day < 10 ? `Dec ${day + 22}` : `Jan ${day - 9}`,
  value: 46_900 + day * 28 + Math.max(0, day - 24) * 100,
}))

const overview: Home['overview'] = {
  briefing: {
    runId: 'run',
    title: 'Your kiln reel is still travelling',
    isToday: true,
    createdOn: 'Jan 20, 8:00 AM',
    body: resultOf({ type: 'text', text: 'You gained 128 followers since yesterday. A normal day brings 28.' }),
  },
  standing: resultOf(
    {
      type: 'figures',
      figures: [
        {
          label: 'Followers',
          measure: 'followers',
          value: 48_212,
          display: '48,212',
          note: '+1,312 in 30 days',
          trend: 'up',
        },
        { label: 'Engagement rate', measure: 'engagementRate', value: 3.42, display: '3.42%', note: 'Last 12 posts' },
      ],
    },
    { type: 'line', title: 'Followers, last 30 days', summary: 'From 46,900 to 48,212', points },
  ),
  latestPosts: SAMPLE_TILES.slice(0, 3),
  syncedOn: 'Jan 20, 8:00 AM',
  staleNotice: null,
}

const home: Home & { username: string } = {
  username: 'slowkiln.studio',
  overview,
  usage: {
    plan: 'pro',
    period: '2027-01',
    resetsAt: '2027-02-01T00:00:00Z',
    resetsOn: 'Feb 1, 2027',
    aiCredits: { used: 34, limit: 1000 },
    automationRuns: { used: 23, limit: 100 },
  },
  unreadCount: 1,
}
const stale: Home['overview'] = {
  ...overview,
  briefing: { ...overview.briefing, isToday: false },
  staleNotice:
    'Your Instagram was last read 5 days ago (Jan 20, 8:00 AM). Posts, likes and followers since then are missing.',
}
const idle = { composer: sampleComposer(), isOnline: true, isSyncing: false, onSync: asyncNoop, onOpen: noop }

export default defineFixtures(HomeContent, {
  full: { ...idle, home },
  stale: { ...idle, home: { ...home, overview: stale } },
  syncing: { ...idle, home: { ...home, overview: null } },
})
