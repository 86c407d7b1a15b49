import type { MediaType } from '@iaa/contracts'
import { medianBy, range, upperFirst } from 'es-toolkit'

import type { Post } from '../account.ts'
import { weekdayName } from '../calendar.ts'
import { FORMAT_NOUNS, formatHour } from '../present/words.ts'
import { BAND_HOURS, groupPosts } from '../query/groups.ts'
import type { Finding } from './finding.ts'

type Advice = [title: string, action: string]

/** Something that a post can have, and that the creator can choose. */
export interface Trait {
  id: string
  /** Traits of one family are alternatives, so only the strongest each way is reported. */
  family: 'format' | 'weekday' | 'time' | 'hashtag' | 'length' | 'question' | 'subject' | 'hook' | 'sponsored'
  /** "reels", "posts on Sundays" */
  posts: string
  has: (post: Post) => boolean
  ifBetter: Advice
  ifWorse: Advice
  timing?: Finding['timing']
}

const MOST_HASHTAGS_TRIED = 8

/** Each format's advice names its purpose, so that two strong formats do not both claim the next post. */
const FORMAT_WORDS = {
  engagement: ['get the best response', 'get a weak response', 'For likes and comments'],
  reach: ['reach the most people', 'reach fewer people', 'To reach more people'],
  saves: ['get saved the most', 'are seldom saved', 'For something people will keep'],
  shares: ['get shared the most', 'are seldom shared', 'For something people will pass on'],
} as const
export const FORMAT_METRICS = Object.keys(FORMAT_WORDS) as (keyof typeof FORMAT_WORDS)[]

export function formatTrait(format: MediaType, metric: keyof typeof FORMAT_WORDS): Trait {
  const noun = FORMAT_NOUNS[format]
  const [better, worse, purpose] = FORMAT_WORDS[metric]
  return {
    id: format,
    family: 'format',
    posts: `${noun}s`,
    has: post => post.mediaType === format,
    ifBetter: [`Your ${noun}s ${better}`, `${purpose}, make a ${noun}.`],
    ifWorse: [`Your ${noun}s ${worse}`, `Try your next ${noun} idea in another format.`],
  }
}

function timingTraits(): Trait[] {
  const weekdays = range(1, 8).map((weekday): Trait => {
    const days = `${weekdayName(weekday)}s`
    return {
      id: `${weekday}`,
      family: 'weekday',
      timing: { pattern: 'byWeekday', label: weekdayName(weekday) },
      posts: `posts on ${days}`,
      has: post => post.weekday === weekday,
      ifBetter: [`${days} are your strong day`, `Publish your best work on ${days}.`],
      ifWorse: [`${days} are your weak day`, `Move a few ${weekdayName(weekday)} posts to another day, and compare.`],
    }
  })
  const bands = range(0, 24, BAND_HOURS).map((hour): Trait => {
    const [from, to] = [formatHour(hour), formatHour(hour + BAND_HOURS)]
    return {
      id: `${hour}`,
      family: 'time',
      timing: { pattern: 'byBand', label: `${from} to ${to}` },
      posts: `posts between ${from} and ${to}`,
      has: post => post.hour >= hour && post.hour < hour + BAND_HOURS,
      ifBetter: [`${from} to ${to} is your strong time`, `Publish your best work between ${from} and ${to}.`],
      ifWorse: [`${from} to ${to} is your weak time`, 'Move a few of those posts to another time, and compare.'],
    }
  })
  return [...weekdays, ...bands]
}

function captionTraits(posts: Post[]): Trait[] {
  const usualLength = medianBy(posts, post => post.foldedCaption.length)
  const tags = groupPosts(posts, 'hashtag')
    .filter(group => group.posts.length < posts.length * 0.8)
    .sort((a, b) => b.posts.length - a.posts.length)
    .slice(0, MOST_HASHTAGS_TRIED)
  return [
    {
      id: 'long',
      family: 'length',
      posts: 'posts with longer captions',
      has: post => post.foldedCaption.length > usualLength,
      ifBetter: ['Longer captions work for you', 'Give your captions room.'],
      ifWorse: ['Shorter captions work for you', 'Try trimming your next few captions.'],
    },
    {
      id: 'asks',
      family: 'question',
      posts: 'posts that ask a question',
      has: post => post.foldedCaption.includes('?'),
      ifBetter: ['Asking a question works for you', 'End more captions with a question.'],
      ifWorse: ['Questions are not getting a response', 'Lead with the point instead of a question.'],
    },
    ...tags.map(({ label }): Trait => ({
      id: label,
      family: 'hashtag',
      posts: `posts with ${label}`,
      has: post => post.hashtags.includes(label.slice(1)),
      ifBetter: [`Your ${label} posts do well`, `Make more on the subjects that you tag ${label}.`],
      ifWorse: [`Your ${label} posts fall short`, `Look at how your ${label} posts differ from the rest.`],
    })),
  ]
}

function labelTraits(posts: Post[]): Trait[] {
  const sponsored: Trait = {
    id: 'yes',
    family: 'sponsored',
    posts: 'sponsored posts',
    has: post => post.labels.isSponsored === true,
    ifBetter: ['Your sponsored posts do well', 'Show brands those results when you pitch.'],
    ifWorse: ['Your sponsored posts fall short', 'Make the next one more like your usual posts.'],
  }
  const subjects = groupPosts(posts, 'subject').map(({ label }): Trait => ({
    id: label,
    family: 'subject',
    posts: `“${label}” posts`,
    has: post => post.labels.subject === label,
    ifBetter: [`“${upperFirst(label)}” is your strong subject`, `Plan more “${label}” posts.`],
    ifWorse: [`“${upperFirst(label)}” is your weak subject`, `Try a new angle on “${label}”, or post it less often.`],
  }))
  const hooks = groupPosts(posts, 'hook').map(({ label }): Trait => ({
    id: label,
    family: 'hook',
    posts: `posts with a “${label}” opening`,
    has: post => post.labels.hook === label,
    ifBetter: [`“${upperFirst(label)}” openings work for you`, 'Open more posts that way.'],
    ifWorse: [`“${upperFirst(label)}” openings fall flat`, 'Open your next few posts another way, and compare.'],
  }))
  return [...subjects, ...hooks, sponsored]
}

/** The traits besides format. Labels come first: of two that pick the same posts, the first is reported. */
export function traitsOf(posts: Post[]): Trait[] {
  return [...labelTraits(posts), ...timingTraits(), ...captionTraits(posts)]
}
