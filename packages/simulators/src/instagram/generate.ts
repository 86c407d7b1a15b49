import { crc32 } from 'node:zlib'

import { range } from 'es-toolkit'

import type { AccountFile } from './account-file.ts'
import { DAY_MS } from './account-file.ts'
import { createDice } from './dice.ts'
import { writePotteryPost } from './samples/pottery-captions.ts'
import { audienceOf, finalCounts } from './samples/reception.ts'

export interface AccountRecipe {
  /** Decides everything, the account's id included. */
  seed: string | number
  posts: number
  followers?: number
  asOf?: string | Date
  timeZone?: string
  /** How many daily follower snapshots lead up to `asOf`. */
  historyDays?: number
}

const LONGEST_SPAN_MS = 8 * 365 * DAY_MS

/** An account of any size, with about four posts a week unless that would span more than eight years. The newest is over a day old. */
export function generateAccount({
  seed,
  posts,
  followers = 10_000,
  asOf = '2027-01-20T15:00:00Z',
  timeZone = 'UTC',
  historyDays = 0,
}: AccountRecipe): AccountFile {
  const dice = createDice(seed)
  const serial = String(crc32(String(seed))).padStart(10, '0')
  const end = new Date(asOf).getTime()
  const gapMs = Math.min(1.75 * DAY_MS, LONGEST_SPAN_MS / posts)
  return {
    asOf: new Date(end).toISOString(),
    timeZone,
    profile: {
      id: `1784150${serial}`,
      username: `studio.${serial}`,
      name: 'Generated Studio',
      biography: 'Small-batch stoneware, made slowly',
      followers,
      follows: 320,
    },
    posts: range(posts).map(index => {
      const id = `18${serial}${String(posts - index).padStart(5, '0')}`
      const mediaType = dice.pick(['reel', 'reel', 'carousel', 'carousel', 'image', 'image', 'video'] as const)
      const asksQuestion = dice.chance(0.3)
      const postedAt = end - 1.25 * DAY_MS - (index + dice.between(0, 0.9)) * gapMs
      return {
        id,
        mediaType,
        postedAt: new Date(postedAt - (postedAt % 1000)).toISOString(),
        permalink: `https://instagram.example/p/${id}/`,
        ...writePotteryPost(dice, { kind: dice.chance(0.05) ? 'sponsored' : mediaType, turn: index, asksQuestion }),
        ...finalCounts(dice, mediaType, followers * 0.03, asksQuestion),
      }
    }),
    demographics: audienceOf(followers),
    followerHistory: range(-historyDays, 0).map(day => ({
      takenAt: new Date(end + day * DAY_MS).toISOString(),
      followers: Math.round(followers * 1.002 ** (day + dice.between(0, 0.8))),
    })),
  }
}
