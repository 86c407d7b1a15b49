import { mediaTypeSchema } from '@iaa/contracts'
import { medianBy, range } from 'es-toolkit'

import type { Post } from '../account.ts'
import { weekdayName } from '../calendar.ts'
import { FORMAT_NOUNS, formatHour } from '../present/words.ts'
import { BAND_HOURS, groupPosts } from '../query/groups.ts'

/** Something that a post can have, and that the creator can choose. */
export interface Trait {
  id: string
  /** Traits of one family are alternatives, so only the strongest is reported. */
  family: 'format' | 'weekday' | 'time' | 'hashtag' | 'length' | 'question'
  /** "reels", "posts on Sundays" */
  posts: string
  has: (post: Post) => boolean
  ifBetter: string
  ifWorse: string
}

const MOST_HASHTAGS_TRIED = 8

function formatTraits(): Trait[] {
  return mediaTypeSchema.options.map(format => ({
    id: format,
    family: 'format',
    posts: `${FORMAT_NOUNS[format]}s`,
    has: post => post.mediaType === format,
    ifBetter: `Make your next strong idea a ${FORMAT_NOUNS[format]}.`,
    ifWorse: `Try your next ${FORMAT_NOUNS[format]} idea in another format.`,
  }))
}

function timingTraits(): Trait[] {
  const timing = (family: Trait['family'], id: number, when: string, has: Trait['has']): Trait => ({
    id: `${id}`,
    family,
    posts: `posts ${when}`,
    has,
    ifBetter: `Publish your best work ${when}.`,
    ifWorse: `Move a few posts ${when} to another time, and compare.`,
  })
  return [
    ...range(1, 8).map(weekday =>
      timing('weekday', weekday, `on ${weekdayName(weekday)}s`, post => post.weekday === weekday),
    ),
    ...range(0, 24, BAND_HOURS).map(hour =>
      timing(
        'time',
        hour,
        `between ${formatHour(hour)} and ${formatHour(hour + BAND_HOURS)}`,
        post => post.hour >= hour && post.hour < hour + BAND_HOURS,
      ),
    ),
  ]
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
      ifBetter: 'Give your captions room.',
      ifWorse: 'Try shorter captions.',
    },
    {
      id: 'asks',
      family: 'question',
      posts: 'posts that ask a question',
      has: post => post.foldedCaption.includes('?'),
      ifBetter: 'End more captions with a question.',
      ifWorse: 'Lead with the point instead of a question.',
    },
    ...tags.map(({ label }): Trait => ({
      id: label,
      family: 'hashtag',
      posts: `posts with ${label}`,
      has: post => post.hashtags.includes(label.slice(1)),
      ifBetter: `Make more on the subjects that you tag ${label}.`,
      ifWorse: `Look at how your ${label} posts differ from the rest.`,
    })),
  ]
}

export function traitsOf(posts: Post[]): Trait[] {
  return [...formatTraits(), ...timingTraits(), ...captionTraits(posts)]
}
