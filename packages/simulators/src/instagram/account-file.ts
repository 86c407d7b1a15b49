import { z } from 'zod'

const instant = z.iso.datetime({ offset: true })
const count = z.int().nullable().default(null)
const places = z.array(z.object({ name: z.string(), followers: z.int() }))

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
  /** What its generated picture shows. */
  picture: z.string().optional(),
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
})

export type AccountFile = z.infer<typeof accountFileSchema>
export type FilePost = AccountFile['posts'][number]

export const DAY_MS = 86_400_000

/** A post with no insights at all dates from before the account turned professional. */
export function predatesInsights({ reach, saves, shares, views }: FilePost): boolean {
  return reach === null && saves === null && shares === null && views === null
}
