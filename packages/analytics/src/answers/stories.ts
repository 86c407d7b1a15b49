import type { Block, Measure } from '@iaa/contracts'
import { maxBy, sum } from 'es-toolkit'

import type { Story } from '../account.ts'
import { middleOf } from '../formulas/typical.ts'
import { DAY_MS, formatDate, localTime } from '../local-time.ts'
import { note } from '../present/evidence.ts'
import { excerptOf, figure } from '../present/figures.ts'
import type { Sentence } from '../present/say.ts'
import { say, sayAll, sayCount, sayList } from '../present/say.ts'
import { countOf } from '../present/words.ts'
import { describePeriod } from '../query/periods.ts'
import { periodTest } from '../query/select.ts'
import type { Answer, Asked } from './selection.ts'
import { ANSWER, missingDataAnswer } from './selection.ts'

const MOST_POINTS = 60

type Count = Exclude<keyof Story, 'id' | 'postedAt' | 'caption'>

const TOTALS: [count: Count, measure: Measure, noun: string, nouns?: string][] = [
  ['views', 'views', 'view'],
  ['replies', 'other', 'reply', 'replies'],
  ['shares', 'shares', 'share'],
  ['linkTaps', 'other', 'link tap'],
  ['profileVisits', 'profileVisits', 'profile visit'],
  ['follows', 'follows', 'follow'],
]

function known(stories: Story[], count: Count): number[] {
  return stories.map(story => story[count]).filter(value => value !== null)
}

function sayTotals(stories: Story[]): Sentence | false {
  const totals = TOTALS.flatMap(([count, measure, noun, nouns = `${noun}s`]) => {
    const values = known(stories, count)
    return values.length > 0 ? sayCount(figure(`story ${nouns}`, measure, sum(values)), noun, nouns) : []
  })
  return totals.length > 0 && say`${stories.length > 1 ? 'Together they' : 'It'} got ${sayList(totals)}.`
}

function sayFurthest(stories: Story[], timeZone: string): Sentence {
  const best = maxBy(stories, story => story.reach ?? 0)!
  return say`The one from ${formatDate(best.postedAt, timeZone)}${best.caption && `, “${excerptOf(best)}”,`} went
    furthest, reaching ${figure('highest story reach', 'reach', best.reach!)}.`
}

export function answerStories({ account, query, now }: Asked): Answer {
  const { timeZone } = account
  const { period = {}, last } = query.filter ?? {}
  const when = describePeriod(period, timeZone, now)
  const isInPeriod = periodTest(period, account, now)
  const chosen = account.stories
    .filter(({ postedAt }) => isInPeriod({ postedAt, day: localTime(postedAt, timeZone).day }))
    .slice(0, last)
  const stories = chosen.filter(({ reach }) => reach !== null)
  if (!stories[0]) {
    const reason =
      chosen.length > 0
        ? 'Instagram gave no counts, which it withholds under five viewers.'
        : 'I have seen none. Instagram keeps a story for only 24 hours, so I have those since you connected.'
    return missingDataAnswer(`your stories ${when}`.trim(), account.whyMissing.stories ?? reason)
  }

  const isOne = stories.length === 1
  const reach = figure(isOne ? 'story reach' : 'median story reach', 'reach', middleOf(known(stories, 'reach')), ANSWER)
  const lead = isOne
    ? say`Your story from ${formatDate(stories[0].postedAt, timeZone)} reached ${sayCount(reach, 'account')}.`
    : say`Your ${last ? 'last ' : ''}${figure('stories', 'other', stories.length)} stories
      ${when || `since ${formatDate(stories.at(-1)!.postedAt, timeZone)}`} reached a median of
      ${sayCount(reach, 'account')} each.`
  const points = stories
    .slice(0, MOST_POINTS)
    .map(story => ({ label: formatDate(story.postedAt, timeZone), value: story.reach! }))
    .reverse()
  const blocks: (Block | false)[] = [
    sayAll(lead, sayTotals(stories), !isOne && sayFurthest(stories, timeZone)),
    !isOne && {
      type: 'line',
      title: 'Reach per story',
      summary: `${points[0]!.label} to ${points.at(-1)!.label}`,
      points,
    },
    now - stories[0].postedAt < DAY_MS && note('The latest story is still up, so its counts can grow.'),
    stories.length < chosen.length &&
      note(`Left out: ${countOf(chosen.length - stories.length, 'story', 'stories')} with no counts from Instagram.`),
  ]
  return {
    blocks: blocks.filter(block => block !== false),
    evidence: [{ label: 'Source', detail: 'Each story as last read before it expired' }],
  }
}
