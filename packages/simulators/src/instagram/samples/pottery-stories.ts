import type { FileStory } from '../account-file.ts'
import { createDice } from '../dice.ts'
import { shareGathered } from './reception.ts'
import type { SampleContext } from './sample.ts'
import { localDate, localInstant } from './sample.ts'

/** Two a day. Questions draw replies, and only the evening's have a link. */
const SLOTS = [
  {
    hour: 9,
    replies: 0.014,
    linkTaps: 0,
    captions: ['Mugs or bowls today?', 'Guess how many survived the night', 'Ask me anything while the kiln cools'],
  },
  {
    hour: 18,
    replies: 0.002,
    linkTaps: 0.035,
    captions: ['Three left in the shop', 'The list for the next drop is open', 'Seconds are up, link here'],
  },
]

/** Yesterday's and today's stories, with what they have gathered so far. */
export function storiesAt({ now, timeZone }: SampleContext, followers: number): FileStory[] {
  return [0, 1].flatMap(daysAgo => {
    const date = localDate(now, timeZone).subtract({ days: daysAgo })
    return SLOTS.map(({ hour, replies, linkTaps, captions }) => {
      const id = `1830${date.toString().replaceAll('-', '')}${String(hour).padStart(5, '0')}`
      const dice = createDice(id)
      const postedAt = localInstant(date, timeZone, hour, 20)
      const reach = followers * dice.between(0.06, 0.09) * shareGathered(postedAt, now)
      const some = (rate: number): number => Math.round(reach * rate * dice.between(0.7, 1.3))
      return {
        id,
        postedAt,
        caption: captions[date.dayOfYear % captions.length]!,
        reach: Math.round(reach),
        views: Math.round(reach * 1.2),
        replies: some(replies),
        shares: some(0.002),
        follows: some(0.0006),
        profileVisits: some(0.012),
        linkTaps: some(linkTaps),
      }
    })
  })
}
