import type { Post, PostComment, Sentence } from '@iaa/analytics'
import {
  countOf,
  DAY_MS,
  excerptOf,
  figure,
  findPeers,
  FORMAT_NOUNS,
  formatShortDay,
  METRIC_WORDS,
  proseLines,
  questionsSince,
  rankPosts,
  say,
  sayAmount,
  sayCount,
  standingOf,
  wordingOf,
} from '@iaa/analytics'
import type { MediaType } from '@iaa/contracts'
import { oneLine } from '@iaa/contracts'
import { sortBy } from 'es-toolkit'

import type { BriefingFacts } from './facts.ts'
import type { Action, Idea } from './news.ts'
import { isUnsaid } from './news.ts'

const REST_MS = 90 * DAY_MS
const LONGEST_HOOK = 110
const MOST_TRIED = 25

type IdeaMetric = 'engagement' | 'saves' | 'shares' | 'reach' | 'comments'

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
    reason: 'People keep it, and a reel takes it to people who don’t follow you',
  },
  {
    name: 'remake',
    metric: 'reach',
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
    name: 'behind',
    metric: 'comments',
    formats: ['image', 'carousel'],
    ages: [5, 180],
    title: excerpt => `Tell the story behind “${excerpt}”`,
    hook: opening => `The story behind this one: “${opening}”`,
    reason: 'It got people talking',
  },
]

/** The caption's first line, if it is short enough to say aloud. */
function openingOf({ caption }: Post): string | null {
  const line = oneLine(proseLines(caption ?? '')[0] ?? '')
  return line && line.length <= LONGEST_HOOK ? line : null
}

/** A post gives one idea. Posts that open with the same words count as one. */
const keyOf = (post: Post): string => `idea:${wordingOf(excerptOf(post))}`

function build({ now }: BriefingFacts, angle: Angle, post: Post, why: Sentence): Idea | null {
  const opening = openingOf(post)
  if (!opening || post.labels.isSponsored) return null
  const { name, title, hook } = angle
  return {
    key: keyOf(post),
    since: now - REST_MS,
    angle: name,
    post,
    title: title(excerptOf(post)),
    hook: hook(opening),
    why,
  }
}

/** For a post that is in the news. */
export function followUp(facts: BriefingFacts, post: Post): Idea | null {
  return build(facts, SEQUEL, post, say`People are finding you through it now, so give them a reason to stay.`)
}

function fromPost(facts: BriefingFacts, angle: Angle, post: Post): Idea | null {
  const { metric, reason } = angle
  const group = findPeers(facts.account, post)
  const standing = standingOf(group, peer => peer[metric])
  if (standing?.verdict !== 'ahead' || !standing.ratio || standing.value < 5) return null
  const noun = group.isSameFormat ? FORMAT_NOUNS[post.mediaType] : 'post'
  const { name } = METRIC_WORDS[metric]
  const amount = sayAmount(figure(name, metric, standing.value, { postId: post.id }), metric)
  const lift = figure(`against a typical ${noun} of that time`, 'ratio', Math.round(standing.ratio * 10) / 10)
  const idea = build(
    facts,
    angle,
    post,
    say`That ${FORMAT_NOUNS[post.mediaType]} from ${formatShortDay(post.day)} had ${amount}${group.basis === 'dayOne' && ' on its first day'}, ${lift} your usual then. ${reason}.`,
  )
  const detail = `Its ${name} against the median of the ${countOf(group.baseline.length, noun)} of its time`
  return idea && { ...idea, evidence: [{ label: 'Idea', detail }] }
}

function* fromAngle(facts: BriefingFacts, angle: Angle): Generator<Idea | null> {
  const { account, now, earlier } = facts
  const [youngest, oldest] = angle.ages.map(days => now - days * DAY_MS) as [number, number]
  const pool = account.posts.filter(
    post => post.postedAt < youngest && post.postedAt > oldest && angle.formats.includes(post.mediaType),
  )
  const unused = rankPosts(pool, angle.metric, account)
    .values()
    .filter(({ post }) => isUnsaid({ key: keyOf(post), since: now - REST_MS }, earlier))
  for (const { post } of unused.take(MOST_TRIED)) yield fromPost(facts, angle, post)
}

/** Unanswered questions of the last week, the most liked first. */
function openQuestions({ account, now }: BriefingFacts): PostComment[] {
  const open = questionsSince(account, now - 7 * DAY_MS).filter(({ isAnswered }) => !isAnswered)
  return sortBy(open, [({ likes }) => -(likes ?? 0)])
}

/** For a day without a post to make. */
export function replyTasks(facts: BriefingFacts): Action[] {
  return openQuestions(facts).flatMap(({ text, postId, likes }) => {
    const post = facts.account.posts.find(({ id }) => id === postId)
    const liked = likes
      ? say`It has ${sayCount(figure('likes on the comment', 'likes', likes), 'like')} and`
      : say`It has`
    return post
      ? {
          key: `reply:${wordingOf(text)}`,
          since: facts.now - 30 * DAY_MS,
          title: `Reply to “${oneLine(text)}”`,
          why: say`${liked} no answer yet, under “${excerptOf(post)}”.`,
        }
      : []
  })
}

const STARTERS = [
  ['Introduce yourself', 'If you’re new here, this is who I am and what I make'],
  ['Show one piece of work from start to finish', 'Here’s how this started, and how it turned out'],
  ['Share a mistake and what it taught you', 'I got this wrong for ages, so you don’t have to'],
  ['Show what you use every day', 'The three things I couldn’t work without'],
  ['Put your first attempt beside your latest', 'My first try, and the same thing today'],
  ['Teach one thing in under a minute', 'The one tip I wish I’d had at the start'],
  ['Let your followers choose', 'I can’t decide, so you pick: this one or that one?'],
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
      angle: 'starter',
      title,
      hook,
      why: say`This is a general idea: no post of yours points to a better one yet.`,
    }
}
