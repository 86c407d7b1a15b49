import { range } from 'es-toolkit'

import type { FilePost } from '../account-file.ts'
import { DAY_MS } from '../account-file.ts'
import { createDice } from '../dice.ts'
import { audienceOf, finalCounts, postsAt } from './reception.ts'
import type { Sample } from './sample.ts'
import { localDate, localInstant, postPageUrl } from './sample.ts'

const ID = '17841400000000102'
const FIRST_POST_DAYS = [-41, -35, -28, -23, -16, -12, -7, -2]
const DAYS_BETWEEN_LATER_POSTS = 6

const WALKS: [FilePost['mediaType'], string][] = [
  ['image', 'New account, old boots. One sunrise walk a week, starting now 🥾\n\n#hiking #sunrise'],
  [
    'carousel',
    'Six miles along the ridge and not one other person. Swipe for the fog rolling in\n\n#hiking #trailviews',
  ],
  ['reel', 'What a 4:30 alarm gets you 🌄\n\n#sunrise #getoutside'],
  ['image', 'Took a wrong turn and found a better view. Where should I walk next?\n\n#hiking'],
  ['carousel', 'Everything in my day pack, and the two things I never use\n\n#hikingtips #daypack'],
  ['reel', 'Sixty seconds of wind at the top. No music needed\n\n#trailviews #getoutside'],
  ['image', 'Cold fingers, hot flask, worth it ☕\n\n#sunrise #hiking'],
  ['reel', 'The last hundred steps before the summit. Would you get up for this?\n\n#sunrise #hiking #summit'],
  ['image', 'Back on the lake loop, and it looks different every time\n\n#hiking #trailviews'],
  ['carousel', 'Three easy walks you can finish before breakfast\n\n#hikingtips #sunrise'],
  ['reel', 'Waited forty minutes for the clouds to lift. They did\n\n#getoutside'],
]

export const newcomer: Sample = {
  id: ID,
  username: 'first.light.trails',
  description: 'A new hiker, with a few posts and under 100 followers',
  at({ now, startedAt, timeZone, publicUrl }) {
    const daysIn = (now.getTime() - startedAt.getTime()) / DAY_MS
    const followers = 64 + Math.floor(daysIn * 1.2)
    const laterDays = range(1, Math.ceil(daysIn / DAYS_BETWEEN_LATER_POSTS) + 2).map(
      turn => turn * DAYS_BETWEEN_LATER_POSTS - 2,
    )
    const posts = [...FIRST_POST_DAYS, ...laterDays].map((day, turn) => {
      const dice = createDice(`walk:${day}`)
      const [mediaType, caption] = WALKS[turn < WALKS.length ? turn : 1 + (turn % (WALKS.length - 1))]!
      const id = `1810200000${String(turn).padStart(7, '0')}`
      const postedAt = localInstant(
        localDate(startedAt, timeZone).add({ days: day }),
        timeZone,
        dice.pick([8, 9, 13, 18, 20]),
        Math.floor(dice.between(0, 60)),
      )
      return {
        id,
        mediaType,
        caption,
        postedAt,
        permalink: postPageUrl(publicUrl, ID, id, timeZone),
        ...finalCounts(dice, mediaType, 8 + turn, caption.includes('?')),
      }
    })
    return {
      profile: { name: 'First Light Trails', biography: 'One sunrise walk a week', followers, follows: 143 },
      posts: postsAt(now, posts),
      demographics: audienceOf(followers),
    }
  },
}
