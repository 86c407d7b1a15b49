import type { Post, Sentence } from '@iaa/analytics'
import {
  DAY_MS,
  excerptOf,
  figure,
  FORMAT_NOUNS,
  formatDay,
  formatShortDay,
  METRIC_WORDS,
  proseLines,
  say,
  sayAmount,
  timesTypical,
  typicalOf,
  wordingOf,
} from '@iaa/analytics'
import type { Figure, MediaType } from '@iaa/contracts'
import { oneLine } from '@iaa/contracts'
import { sortBy, upperFirst } from 'es-toolkit'

import { namePost } from '../measures/wording.ts'
import type { BriefingFacts } from './facts.ts'
import type { Idea } from './news.ts'
import { isUnsaid } from './news.ts'

const REST_MS = 90 * DAY_MS
const HOOK_LENGTH = { min: 16, max: 110 }
/** A smaller lead over the usual, or a lead among smaller counts, is mostly chance. */
const SMALLEST_LIFT = 1.3
const SMALLEST_COUNT = 10

type IdeaMetric = 'engagement' | 'saves' | 'shares' | 'comments'

interface Angle {
  name: string
  metric: IdeaMetric
  formats: MediaType[]
  /** The youngest and oldest that its post may be, in days. */
  ages: [number, number]
  title: (excerpt: string) => string
  hook: (opening: string) => string
  reason: string
}

const SEQUEL: Angle = {
  name: 'sequel',
  metric: 'engagement',
  formats: ['reel', 'carousel', 'video'],
  ages: [5, 120],
  title: excerpt => `Make part two of “${excerpt}”`,
  hook: opening => `Part 2: ${opening}`,
  reason: 'Pick up where it ended',
}

const ANGLES: Angle[] = [
  SEQUEL,
  {
    name: 'as-reel',
    metric: 'saves',
    formats: ['carousel', 'image'],
    ages: [14, 365],
    title: excerpt => `Turn “${excerpt}” into a reel`,
    hook: opening => opening,
    reason: "People keep it, and a reel takes it to people who don't follow you",
  },
  {
    name: 'remake',
    metric: 'engagement',
    formats: ['reel', 'carousel', 'video', 'image'],
    ages: [120, 700],
    title: excerpt => `Remake “${excerpt}”`,
    hook: opening => opening,
    reason: 'Anyone who has followed you since will have missed it',
  },
  {
    name: 'as-carousel',
    metric: 'shares',
    formats: ['reel', 'video'],
    ages: [14, 365],
    title: excerpt => `Break “${excerpt}” into a carousel`,
    hook: opening => `Step by step: ${opening}`,
    reason: 'People pass it on, so give them a version to save',
  },
  {
    name: 'another',
    metric: 'engagement',
    formats: ['image'],
    ages: [14, 365],
    title: excerpt => `Shoot another in the style of “${excerpt}”`,
    hook: opening => opening,
    reason: 'Keep its framing and its kind of opening line, and change the subject',
  },
  {
    name: 'behind',
    metric: 'comments',
    formats: ['image', 'carousel'],
    ages: [5, 180],
    title: excerpt => `Tell the story behind “${excerpt}”`,
    hook: opening => `The story behind this one: “${opening}”`,
    reason: 'It got people talking',
  },
]

/** The caption's first line, if it is more than a greeting and short enough to say aloud. Null with no caption. */
function openingOf(post: Post): string | null {
  const line = oneLine(proseLines(post.caption ?? '')[0] ?? '')
  if (line.length >= HOOK_LENGTH.min && line.length <= HOOK_LENGTH.max) return line
  return post.foldedCaption.trim() ? excerptOf(post) : null
}

/** A post gives one idea, and older posts that open with the same words count as one. */
const keysOf = (post: Post): [string, string] => [`idea:${post.id}`, `idea:${wordingOf(excerptOf(post))}`]

function build({ now }: BriefingFacts, angle: Angle, post: Post, why: Sentence): Idea | null {
  const opening = openingOf(post)
  if (!opening || post.labels.isSponsored) return null
  const [key, byWording] = keysOf(post)
  const covers = [byWording, `angle:${angle.name}`]
  return {
    key,
    covers,
    since: now - REST_MS,
    post,
    title: angle.title(excerptOf(post)),
    hook: angle.hook(opening),
    why,
  }
}

/** For a post that is in the news. */
export function followUp(facts: BriefingFacts, post: Post): Idea | null {
  const name = upperFirst(namePost(post, facts.account, facts.now))
  const lift = timesTypical(facts.account, post, 'engagement') ?? 0
  const why =
    lift >= SMALLEST_LIFT
      ? say`${name} is at ${liftFigure(post, lift)} your usual, so people are ready for more.`
      : say`${name} is getting attention, so people are ready for more.`
  return build(facts, SEQUEL, post, why)
}

function liftFigure({ id, mediaType }: Post, lift: number): Figure {
  return figure(`against your typical ${FORMAT_NOUNS[mediaType]}`, 'ratio', Math.round(lift * 10) / 10, { postId: id })
}

/** The posts that beat their format by the most, and that have not given an idea lately. */
function* fromAngle(facts: BriefingFacts, angle: Angle): Generator<Idea | null> {
  const { account, now, earlier } = facts
  const { metric, formats, reason } = angle
  const [youngest, oldest] = angle.ages.map(days => now - days * DAY_MS) as [number, number]
  const hits = account.posts
    .filter(({ postedAt, mediaType }) => postedAt < youngest && postedAt > oldest && formats.includes(mediaType))
    .map(post => ({ post, lift: timesTypical(account, post, metric) ?? 0 }))
    .filter(({ post, lift }) => lift >= SMALLEST_LIFT && post[metric]! >= SMALLEST_COUNT)
    .sort((a, b) => b.lift - a.lift)
  for (const { post, lift } of hits) {
    if (!keysOf(post).every(key => isUnsaid({ key, since: now - REST_MS }, earlier))) continue
    const { name } = METRIC_WORDS[metric]
    const amount = sayAmount(figure(name, metric, post[metric]!, { postId: post.id }), metric)
    const when = (now - post.postedAt > 300 * DAY_MS ? formatDay : formatShortDay)(post.day)
    const idea = build(
      facts,
      angle,
      post,
      say`Your ${FORMAT_NOUNS[post.mediaType]} from ${when} had ${amount}, ${liftFigure(post, lift)} your usual. ${reason}.`,
    )
    const detail = `Its ${name} against the median of ${typicalOf(account, metric, post)!.basis}`
    yield idea && { ...idea, evidence: [{ label: 'Idea', detail }] }
  }
}

const STARTERS = [
  ['Introduce yourself', "If you're new here, this is who I am and what I make"],
  ['Show one piece of work from start to finish', "Here's how this started, and how it turned out"],
  ['Share a mistake and what it taught you', "I got this wrong for ages, so you don't have to"],
  ['Show what you use every day', "The three things I couldn't work without"],
  ['Put your first attempt beside your latest', 'My first try, and the same thing today'],
  ['Teach one thing in under a minute', "The one tip I wish I'd had at the start"],
  ['Let your followers choose', "I can't decide, so you pick: this one or that one?"],
  ['Show a normal day', 'What a day of this really looks like'],
] as const

/** Posts to make, best first. The angle that has waited longest goes first, and general ideas come last. */
export function* postIdeas(facts: BriefingFacts): Generator<Idea | null> {
  const { now, earlier } = facts
  const lastUsed = ({ name }: Angle): number =>
    earlier.find(memo => memo.topics.some(({ key }) => key === `angle:${name}`))?.at ?? 0
  for (const angle of sortBy(ANGLES, [lastUsed])) yield* fromAngle(facts, angle)
  for (const [title, hook] of STARTERS)
    yield {
      key: `starter:${title}`,
      since: now - REST_MS,
      title,
      hook,
      why: say`This is a general idea: no post of yours points to a better one yet.`,
    }
}
