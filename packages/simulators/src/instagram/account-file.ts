import { z } from 'zod'

const instant = z.iso.datetime({ offset: true })
const count = z.int().nullable().default(null)
const places = z.array(z.object({ name: z.string(), followers: z.int() }))

const optionalCount = z.int().nullish()

const commentSchema = z.object({
  id: z.string(),
  text: z.string(),
  postedAt: instant,
  username: z.string().optional(),
  likes: optionalCount,
  isAnswered: z.boolean().optional(),
  isHidden: z.boolean().optional(),
})

const storySchema = z.object({
  id: z.string(),
  postedAt: instant,
  caption: z.string().nullish(),
  reach: optionalCount,
  views: optionalCount,
  replies: optionalCount,
  shares: optionalCount,
  follows: optionalCount,
  profileVisits: optionalCount,
  linkTaps: optionalCount,
})

const postSchema = z.object({
  id: z.string(),
  mediaType: z.enum(['image', 'video', 'carousel', 'reel']),
  postedAt: instant,
  caption: z.string().nullable().default(null),
  permalink: z.string(),
  likes: count,
  comments: count,
  reach: count,
  saves: count,
  shares: count,
  views: count,
  /** These two are served for reels only, and the next three for all but reels. */
  watchSeconds: z.number().nullish(),
  /** From 0 to 100. */
  skipRate: z.number().nullish(),
  follows: optionalCount,
  profileVisits: optionalCount,
  bioLinkTaps: optionalCount,
  /** A reel that is kept off the grid. */
  isTrial: z.boolean().optional(),
  /** Another account owns it, so it is listed apart and has no insights. */
  isCollab: z.boolean().optional(),
  /** Its top-level comments. */
  commentList: z.array(commentSchema).optional(),
  /** What its generated picture shows; null for no picture. */
  picture: z.string().nullish(),
})

/** One Instagram account at one moment. A null is a key that Instagram leaves out. */
export const accountFileSchema = z.object({
  asOf: instant,
  timeZone: z.string(),
  profile: z.object({
    id: z.string(),
    username: z.string(),
    name: z.string().nullish(),
    biography: z.string().nullish(),
    website: z.string().nullish(),
    followers: z.int(),
    follows: z.int(),
    mediaCount: z.int().nullish(),
    isPersonal: z.boolean().optional(),
    /** The consent page does not offer it. */
    isUnlisted: z.boolean().optional(),
  }),
  posts: z.array(postSchema),
  demographics: z
    .object({
      ageGender: z.array(z.object({ age: z.string(), gender: z.string(), followers: z.int() })),
      cities: places,
      countries: places,
    })
    .nullable()
    .default(null),
  /** What earlier syncs would have stored. The Graph API never serves it. */
  followerHistory: z.array(z.object({ takenAt: instant, followers: z.int() })).nullish(),
  dailyFollows: z.array(z.object({ endsAt: instant, follows: z.int(), unfollows: z.int() })).optional(),
  dailyReach: z.array(z.object({ endsAt: instant, followers: z.int(), nonFollowers: z.int() })).optional(),
  /** Each is served for 24 hours. */
  stories: z.array(storySchema).optional(),
})

export type AccountFile = z.infer<typeof accountFileSchema>
export type FilePost = AccountFile['posts'][number]

export type FileStory = z.infer<typeof storySchema>

export const DAY_MS = 86_400_000

/** A post with no insights at all dates from before the account turned professional. */
export function predatesInsights({ reach, saves, shares, views }: FilePost): boolean {
  return reach === null && saves === null && shares === null && views === null
}
