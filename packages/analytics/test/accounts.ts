import { hash } from 'node:crypto'

import type { Result } from '@iaa/contracts'
import { figuresOf } from '@iaa/contracts'
import * as fc from 'fast-check'

import type { StoredAccount, StoredPost } from '../src/index.ts'
import { DAY_MS, prepareAccount, readQuestion } from '../src/index.ts'

/** A Thursday, four days after the clocks went forward in New York. */
export const NOW = Date.parse('2027-03-18T16:00:00Z')
export const ZONES = [
  'America/New_York',
  'Europe/London',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'America/Santiago',
]
const FORMATS = ['image', 'video', 'carousel', 'reel'] as const
const CAPTIONS = [
  'Glaze test #kiln',
  'GLAZE day #kilnopening #ad',
  'Tea bowls for sale #adventure',
  'Sunday market haul #kiln',
  'Raku firing, any questions?',
  null,
]

export function makePost(daysAgo: number, more: Partial<StoredPost> = {}): StoredPost {
  const id = more.id ?? `p${daysAgo}`
  return {
    id,
    mediaType: 'image',
    postedAt: NOW - daysAgo * DAY_MS,
    caption: `Pot ${id}`,
    permalink: `https://example.test/${id}`,
    likes: 100,
    comments: 0,
    reach: null,
    saves: null,
    shares: null,
    views: null,
    dayOne: null,
    watchSeconds: null,
    skipRate: null,
    follows: null,
    profileVisits: null,
    bioLinkTaps: null,
    isTrial: false,
    isCollab: false,
    labels: { subject: null, hook: null, isSponsored: null },
    ...more,
  }
}

export function makeAccount(
  posts: StoredPost[],
  {
    followers = 10_000,
    timeZone = 'America/New_York',
    ...more
  }: Partial<StoredAccount> & { followers?: number; timeZone?: string } = {},
) {
  const profile = { username: 'clay.studio', name: null, biography: 'Pots', website: null, followers, follows: 80 }
  return prepareAccount(
    {
      profile,
      posts,
      followerHistory: [{ takenAt: NOW, followers }],
      dailyFollows: [],
      demographics: null,
      stories: [],
      reachSplits: [],
      recentComments: [],
      whyMissing: {},
      syncedAt: NOW,
      hasWholeHistory: true,
      hasInsightsPermission: true,
      ...more,
    },
    timeZone,
  )
}

export const DEMOGRAPHICS = {
  ageGender: [
    ['18-24', 'F', 100],
    ['18-24', 'M', 50],
    ['25-34', 'F', 400],
    ['25-34', 'M', 200],
    ['35-44', 'F', 150],
    ['45-54', 'U', 60],
    ['65+', 'M', 40],
  ].map(([age, gender, followers]) => ({ age: `${age}`, gender: `${gender}`, followers: Number(followers) })),
  cities: [
    { name: 'São Paulo, São Paulo (state)', followers: 90 },
    { name: 'Leeds, England', followers: 120 },
  ],
  countries: [
    { name: 'GB', followers: 500 },
    { name: 'US', followers: 200 },
    { name: 'BR', followers: 125 },
  ],
}

/** Eight numbers under 10,000 that look random and depend only on the key. */
function rollsFor(key: string) {
  const bytes = hash('sha256', key, 'buffer')
  return Array.from({ length: 8 }, (_, index) => bytes.readUInt32BE(index * 4) % 10_000)
}

/** Posts whose results owe nothing to their format, time or caption, unless `lift` multiplies them. */
export function noisyPosts(seed: number, count: number, lift: (post: StoredPost) => number = () => 1) {
  const rolls = Array.from({ length: count }, (_, index) => rollsFor(`${seed}:${index}`))
  return rolls.map(([format, caption, hour, ...luck], index) => {
    const post = makePost(index * 2 + hour! / 10_000, {
      id: `n${index}`,
      mediaType: FORMATS[format! % 4],
      caption: CAPTIONS[caption! % CAPTIONS.length],
    })
    const size = (roll: number, usual: number) => Math.round(usual * lift(post) * Math.exp((roll + luck[0]!) / 10_000))
    return {
      ...post,
      likes: size(luck[1]!, 100),
      comments: size(luck[2]!, 5),
      reach: size(luck[3]!, 900),
      saves: size(luck[4]!, 20),
      shares: size(luck[2]!, 8),
      views: size(luck[3]!, 1500),
    }
  })
}

export function studioAccount() {
  const followerHistory = Array.from({ length: 121 }, (_, day) => ({
    takenAt: NOW - (120 - day) * DAY_MS,
    followers: 8800 + day * 10,
  }))
  return makeAccount(noisyPosts(1, 200), { followerHistory, demographics: DEMOGRAPHICS })
}

const count = fc.option(fc.integer({ min: 0, max: 40 }), { freq: 6 })

/** Small accounts in awkward zones, with many ties and unknowns. */
export const anyAccount = fc
  .record({
    timeZone: fc.constantFrom(...ZONES),
    followers: fc.constantFrom(0, 40, 5000),
    demographics: fc.constantFrom(null, DEMOGRAPHICS),
    posts: fc.array(
      fc.record({
        age: fc.noBias(fc.integer({ min: 0, max: 400 * 24 * 4 })),
        mediaType: fc.constantFrom(...FORMATS),
        caption: fc.constantFrom(...CAPTIONS),
        likes: count,
        comments: count,
        reach: count,
        saves: count,
      }),
      { maxLength: 60, size: 'max' },
    ),
  })
  .map(({ posts, ...more }) =>
    makeAccount(
      posts.map(({ age, ...post }, index) => makePost(age / 96, { ...post, id: `a${index}` })),
      more,
    ),
  )

const studio = studioAccount()

/** The last reply of a thread, whose turns are joined by " >> ". Context passes through JSON, as it does in storage. */
export function converse(thread: string, account = studio) {
  let reply = readQuestion('', null, account, NOW)
  for (const text of thread.split(' >> '))
    reply = readQuestion(text, JSON.parse(JSON.stringify(reply.context)), account, NOW)
  return reply
}

export function answersOf(result: Result) {
  return result.blocks
    .flatMap(figuresOf)
    .filter(figure => figure.isAnswer)
    .map(figure => figure.value)
}

export function postIdsOf(result: Result) {
  return result.blocks.flatMap(block => (block.type === 'posts' ? block.posts.map(post => post.id) : []))
}

const SUBJECTS = ['Glaze tests', 'Shop updates', 'Studio life', 'Tutorials']

/** Gives each post a subject and a hook that owe nothing to anything else about it. */
export function withLabels(posts: StoredPost[], seed: number) {
  return posts.map(post => {
    const [subject, hook, sponsored] = rollsFor(`labels:${seed}:${post.id}`)
    const labels = {
      subject: SUBJECTS[subject! % SUBJECTS.length]!,
      hook: hook! % 2 ? 'Question' : 'Number',
      isSponsored: sponsored! % 5 === 0,
    }
    return { ...post, labels }
  })
}

/** The studio with everything that Instagram may add: attention, stories, reach by follower and comments. */
export function fullAccount() {
  const studio = studioAccount()
  const posts = withLabels(studio.posts, 1).map((post, index) =>
    post.mediaType === 'reel'
      ? { ...post, watchSeconds: 5 + (index % 10), skipRate: 30 + (index % 20) }
      : { ...post, follows: index % 17, profileVisits: 30 + (index % 23), bioLinkTaps: index % 7 },
  )
  const stories = Array.from({ length: 60 }, (_, index) => ({
    id: `s${index}`,
    postedAt: NOW - (index * 2 + 1.2) * DAY_MS,
    caption: null,
    reach: 400 + index,
    views: 500,
    replies: 2,
    shares: null,
    follows: 1,
    profileVisits: 3,
    linkTaps: 4,
  }))
  const texts = ['Which glaze is this?', 'what glaze is this??', 'Glaze please?', 'Lovely', 'Do you ship to Spain?']
  const recentComments = posts.flatMap(({ id, postedAt }, post) =>
    (post === 0 ? texts : []).map((text, index) => ({
      id: `${id}:${index}`,
      postId: id,
      text,
      postedAt,
      likes: index,
      isAnswered: index === 0,
    })),
  )
  return makeAccount(posts, {
    followerHistory: studio.followerHistory.map((count, day) => ({
      ...count,
      followers: count.followers - Math.round((120 - day) ** 2 / 4),
    })),
    dailyFollows: studio.followerHistory.map(({ takenAt }) => ({ endsAt: takenAt, follows: 14, unfollows: 4 })),
    demographics: DEMOGRAPHICS,
    stories,
    recentComments,
    reachSplits: [
      { days: 28, endsAt: NOW, followers: 3000, nonFollowers: 9000 },
      { days: 7, endsAt: NOW, followers: 2000, nonFollowers: 2000 },
      { days: 28, endsAt: NOW - 28 * DAY_MS, followers: 3000, nonFollowers: 2000 },
    ],
  })
}
