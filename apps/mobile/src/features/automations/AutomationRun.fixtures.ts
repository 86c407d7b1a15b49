import type { AutomationRun, Block } from '@iaa/contracts'
import { noop } from 'es-toolkit'

import { defineFixtures, loaded } from '@/gallery/fixtures'
import { sampleRun } from '@/gallery/sample-automations'
import { resultOf } from '@/gallery/sample-results'

import { AutomationRunContent } from './AutomationRunContent'

function runOf(summary: string, ...blocks: Block[]): AutomationRun {
  return sampleRun(summary, { output: { ...resultOf(...blocks), answeredBy: 'analyst' } })
}

const news = runOf(
  'Growth has stepped up: +160 a day, from +39',
  {
    type: 'text',
    text:
      'Since Jan 2 a typical day has been +160 followers, against +39 before, and that has held for 4 days. ' +
      'It began just after Friday’s reel, “Three days for one rye loaf”.',
  },
  { type: 'heading', text: "Today's post" },
  {
    type: 'list',
    isRanked: false,
    items: [
      {
        title: 'Make part two of “Three days for one rye loaf”',
        detail: 'Friday’s reel is at 5.2× your usual. Post it today at 6 pm, your best slot.',
      },
    ],
  },
  { type: 'draft', label: 'Hook', text: 'Part 2: Three days for one rye loaf' },
  { type: 'offer', opens: 'chat', label: 'Work on this', values: {} },
  { type: 'note', tone: 'quiet', text: "Most days now pass growth tracking's threshold, and each of them uses a run." },
  { type: 'offer', opens: 'growthThreshold', label: 'Alert me past 250 instead', values: {} },
)

const actions = { onAsk: noop, onReport: noop }
const skipped = sampleRun("You had used all 50 of this month's automation runs.", {
  status: 'skipped',
  problem: 'quota',
  countsToQuota: false,
})
const quiet = runOf('A quiet day', {
  type: 'text',
  text: 'You gained 36 followers since yesterday, which is normal for you.',
})

export default defineFixtures(AutomationRunContent, {
  news: { ...actions, run: loaded(news) },
  quiet: { ...actions, run: loaded(quiet) },
  skipped: { ...actions, run: loaded(skipped), remedy: { label: 'See your plan', onPress: noop } },
})
