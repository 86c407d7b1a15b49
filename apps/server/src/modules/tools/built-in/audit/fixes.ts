import type { Account, BioChecks, Finding, Sentence } from '@iaa/analytics'
import {
  BEST_TIMES,
  bestTimes,
  CAPTION_LIMITS,
  DAY_MS,
  excerptOf,
  figure,
  listOf,
  measureVoice,
  RATE_POSTS,
  recurringQuestions,
  say,
  sayAmount,
  sayCount,
  slotName,
  summarize,
  typicalOf,
} from '@iaa/analytics'
import { oneLine } from '@iaa/contracts'

import type { Cadence } from '../shared/cadence.ts'
import { sayGap, sayPace } from '../shared/cadence.ts'
import { bestRecentPosts, formatResults, recentPosts } from '../shared/habits.ts'

export const LONG_GAP_DAYS = 14
const FEWEST_TO_JUDGE = 8

export interface Audit {
  account: Account
  now: number
  findings: Finding[]
  bio: BioChecks
  cadence: Cadence
}

export interface Fix {
  /** Holds no figure, so that the next audit can tell whether it still stands. */
  title: string
  evidence: Sentence
  action: string
  /** On the scale of a finding's strength, which is about a z-score. Rules of thumb stay under 3, below anything that the account's own results prove. */
  weight: number
}

type Check = (audit: Audit) => Fix | false | undefined

const BIO_GAPS: Record<keyof BioChecks, string> = {
  niche: 'what you post about',
  promise: 'a reason to follow',
  link: 'a link',
  contact: 'a way for brands to reach you',
}

const checkBio: Check = ({ account, bio }) => {
  if (!account.profile.biography.trim() && !account.isSnapshot)
    return {
      title: 'Write a bio',
      evidence: say`Yours is empty, so a visitor has no reason to follow and a brand has no way to reach you.`,
      action: 'Fill in the bio below and paste it into your profile.',
      weight: 7,
    }
  const gaps = (Object.keys(BIO_GAPS) as (keyof BioChecks)[]).filter(job => bio[job] === false)
  const action =
    gaps.join() === 'link'
      ? 'Add a link under Edit profile.'
      : `Use the rewrite below${bio.link === false ? ', and add a link under Edit profile' : ''}.`
  return (
    gaps.length > 0 && {
      title: 'Complete your bio',
      evidence: say`It lacks ${listOf(gaps.map(job => BIO_GAPS[job]))}.`,
      action,
      weight: 1.5 + gaps.length,
    }
  )
}

export function hasSlowed(findings: Finding[]): boolean {
  return findings.some(({ id }) => id === 'slipped:silence' || id === 'slipped:pace')
}

const checkRhythm: Check = ({ account, cadence, findings }) => {
  const count = account.posts.length
  if (count < BEST_TIMES.fewestPosts)
    return {
      title: count === 0 ? 'Publish your first posts' : 'Build up your first posts',
      evidence: say`You have ${sayCount(figure('posts', 'posts', count), 'post')}, and patterns start to show at about ${String(BEST_TIMES.fewestPosts)}.`,
      action: 'Publish twice a week on one subject, on the same days.',
      weight: 8,
    }
  if (hasSlowed(findings)) return false
  if (cadence.perWeek !== null && cadence.perWeek < 1)
    return {
      title: 'Post every week',
      evidence: sayPace(cadence),
      action: 'Choose one weekday and publish on it for the next month.',
      weight: 5,
    }
  return (
    cadence.longestGap &&
    cadence.longestGap.days >= LONG_GAP_DAYS && {
      title: 'Close the long gaps',
      evidence: sayGap(cadence.longestGap),
      action: 'Keep two finished posts in reserve for busy weeks.',
      weight: 2.8,
    }
  )
}

const checkWinningFormat: Check = ({ account, findings }) => {
  const [winner] = formatResults(account)
  const finding = findings.find(({ id }) => id.startsWith(`works:format:${winner?.format}:`))
  const total = recentPosts(account).length
  return (
    winner &&
    finding &&
    winner.posts < total * 0.4 && {
      title: `Make more ${winner.label.toLowerCase()}`,
      evidence: say`${{ type: 'text', text: finding.detail, figures: finding.figures }} Yet they make up only
        ${figure(`${winner.label}, share of recent posts`, 'percent', Math.round((winner.posts / total) * 100))} of
        your recent posts.`,
      action: finding.action,
      weight: finding.strength,
    }
  )
}

const checkHashtags: Check = ({ account }) => {
  const { value } = summarize(account.posts.slice(0, RATE_POSTS), 'hashtags', 'median', account)
  return (
    value !== null &&
    value > CAPTION_LIMITS.hashtags && {
      title: 'Use fewer hashtags',
      evidence: say`Your latest posts typically carry ${figure('typical hashtags', 'hashtags', Math.floor(value))}.`,
      action: `Keep the ${CAPTION_LIMITS.hashtags} that fit each post best.`,
      weight: 2.4,
    }
  )
}

const checkReels: Check = ({ account }) => {
  const posts = recentPosts(account)
  return (
    posts.length >= FEWEST_TO_JUDGE &&
    !posts.some(post => post.mediaType === 'reel') && {
      title: 'Try reels',
      evidence: say`None of your last ${figure('recent posts', 'posts', posts.length)} posts is a reel, so you do not know how they would do.`,
      action: 'Remake your best post as a short reel, and compare.',
      weight: 2.6,
    }
  )
}

const checkQuestions: Check = ({ account, findings }) => {
  const sample = measureVoice(account)?.sample ?? []
  const asking = sample.filter(post => post.foldedCaption.includes('?')).length
  const comments = typicalOf(account, 'comments')?.value ?? null
  return (
    sample.length >= FEWEST_TO_JUDGE &&
    asking < sample.length / 4 &&
    comments !== null &&
    !findings.some(({ id }) => id.startsWith('try:question')) && {
      title: 'Invite comments',
      evidence: say`${figure('captions with a question', 'posts', asking)} of your last
        ${figure('captions', 'posts', sample.length)} captions ${asking === 1 ? 'asks' : 'ask'} a question, and a
        typical post gets ${sayAmount(figure('typical comments', 'comments', comments), 'comments')}.`,
      action: 'End your next five captions with a question that takes one word to answer.',
      weight: comments < 3 ? 2.9 : 2,
    }
  )
}

const checkUnanswered: Check = ({ account, now }) => {
  const [question] = recurringQuestions(account, now - 30 * DAY_MS)
  const waiting = question?.comments.filter(comment => !comment.isAnswered).length ?? 0
  return (
    question &&
    waiting > question.comments.length / 2 && {
      title: 'Answer what followers keep asking',
      evidence: say`${figure('comments that ask it', 'comments', question.comments.length)} comments in the last 30
        days ask much the same as “${oneLine(question.example.text)}”, and
        ${figure('of them unanswered', 'comments', waiting)} have no reply.`,
      action: 'Reply to them, and make the answer your next post.',
      weight: 4,
    }
  )
}

const checkTiming: Check = ({ account, now }) => {
  const [slot] = bestTimes(account, now).top
  const latest = account.posts.slice(0, RATE_POSTS)
  const used = latest.filter(post => post.weekday === slot?.weekday && post.hour === slot.hour).length
  return (
    slot &&
    used < latest.length / 4 && {
      title: 'Use your best time slot',
      evidence: say`${slotName(slot)} scores highest over ${figure('posts in the slot', 'posts', slot.posts)} posts,
        and you used it for ${figure('recent posts in the slot', 'posts', used)} of your last
        ${figure('latest posts', 'posts', latest.length)}.`,
      action: `Save your strongest post of the week for ${slotName(slot)}.`,
      weight: 1.8,
    }
  )
}

const checkSequel: Check = ({ account }) => {
  const [post, ...others] = bestRecentPosts(account)
  return (
    post &&
    others.length >= 2 && {
      title: 'Follow up your best post',
      evidence: say`“${excerptOf(post)}” leads your recent posts with
        ${sayAmount(figure('likes + comments', 'engagement', post.engagement!, { postId: post.id }), 'engagement')}.`,
      action: 'Make a second part in the same format.',
      weight: 1,
    }
  )
}

const CHECKS = [
  checkBio,
  checkRhythm,
  checkWinningFormat,
  checkHashtags,
  checkReels,
  checkQuestions,
  checkUnanswered,
  checkTiming,
  checkSequel,
]

/** Everything worth fixing, most important first. */
export function findFixes(audit: Audit): Fix[] {
  const checked = CHECKS.flatMap(check => check(audit) || [])
  // "Make more reels" already says that another format trails.
  const isSaid = ({ id }: Finding): boolean => id.startsWith('try:format') && Boolean(checkWinningFormat(audit))
  const found = audit.findings
    .filter(finding => finding.kind !== 'works' && !isSaid(finding))
    .map(({ title, detail, figures, action, strength }): Fix => ({
      title,
      evidence: { type: 'text', text: detail, figures },
      action,
      weight: strength,
    }))
  return [...found, ...checked].sort((a, b) => b.weight - a.weight)
}
