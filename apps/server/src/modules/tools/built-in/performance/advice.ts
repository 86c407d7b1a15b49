import type { Account, PeerGroup, Post, Standing } from '@iaa/analytics'
import {
  bestTimes,
  CAPTION_LIMITS,
  countOf,
  excerptOf,
  figure,
  FORMAT_NOUNS,
  formatNumber,
  perThousandReached,
  say,
  slotName,
  standingOf,
} from '@iaa/analytics'
import type { ListItem } from '@iaa/contracts'
import { listItem } from '@iaa/contracts'
import { maxBy, minBy } from 'es-toolkit'

/** A difference smaller than this is not worth a lesson. */
/** Ratios of counts smaller than this are noise. */
const FEWEST_TYPICAL = 3

export interface Advice extends ListItem {
  /** How it reads in "Make your next reel, and …". */
  action: string
}

interface Signal {
  name: string
  valueOf: (post: Post) => number | null
  /** It grows with age, so it says nothing against a post that is still collecting. */
  isTotal: boolean
  repeat: [what: string, guess: string]
  change: (post: Post) => [what: string, guess: string]
}

function signalsFor(post: Post): Signal[] {
  const response = (metric: 'saves' | 'shares' | 'comments'): Pick<Signal, 'name' | 'valueOf' | 'isTotal'> =>
    post.reach
      ? { name: `${metric} for its reach`, valueOf: other => perThousandReached(other, metric), isTotal: false }
      : { name: metric, valueOf: other => other[metric], isTotal: true }
  return [
    {
      name: 'watch time',
      valueOf: other => other.watchSeconds,
      isTotal: false,
      repeat: ['its pace and length', 'people stayed to see how it ends'],
      change: () => ['cut the lead-in, and promise the ending at once', 'people left before the good part'],
    },
    {
      name: 'follows',
      valueOf: other => other.follows,
      isTotal: true,
      repeat: ['the reason that it gives to follow', 'it showed newcomers what they would get'],
      change: () => ['say what following you brings', 'newcomers saw no reason to stay'],
    },
    {
      ...(post.reach
        ? { name: 'reach', valueOf: other => other.reach }
        : { name: 'likes', valueOf: other => other.likes }),
      isTotal: true,
      repeat: ['this subject and opening', 'they made people stop scrolling'],
      change: () => [
        post.mediaType === 'reel' || post.mediaType === 'video'
          ? 'show the payoff in the first two seconds'
          : 'lead with your most striking picture',
        'the opening did not stop people',
      ],
    },
    {
      ...response('saves'),
      repeat: ['something worth keeping', 'people want to come back to it'],
      change: () => ['add something to keep, such as steps or a list', 'there was little to come back for'],
    },
    {
      ...response('shares'),
      repeat: ['something to pass on', 'it made people think of a friend'],
      change: () => ['say who it is for, so that people send it on', 'it brought nobody to mind'],
    },
    {
      ...response('comments'),
      repeat: ['the way it invites a reply', 'it gave people something to answer'],
      change: ({ foldedCaption }) =>
        foldedCaption.includes('?')
          ? ['ask a question that takes one word to answer', 'the question took too much thought']
          : ['end the caption with a question', 'the caption asks nothing'],
    },
  ]
}

function changeOfHabit(account: Account, post: Post, now: number): Advice {
  const [slot] = bestTimes(account, now).top
  if (post.hashtags.length > CAPTION_LIMITS.hashtags)
    return {
      title: 'Change: use fewer hashtags',
      detail: `It has ${formatNumber(post.hashtags.length)}. Keep the ${CAPTION_LIMITS.hashtags} that fit it best.`,
      action: `keep to ${countOf(CAPTION_LIMITS.hashtags, 'hashtag')}`,
    }
  if (slot && (slot.weekday !== post.weekday || slot.hour !== post.hour))
    return {
      title: 'Change: the time',
      detail: `It went out on ${slotName(post)}, and your best slot is ${slotName(slot)}. That the time matters is a guess until you try it.`,
      action: `publish it on ${slotName(slot)}`,
    }
  return {
    title: 'Change: only the opening',
    detail: 'No figure points to a weak spot. Changing one thing at a time is how you find out what matters.',
    action: 'change only the opening',
  }
}

/** One thing to repeat and one to change, from the signals that stand furthest from the peers'. */
export function advise(
  account: Account,
  group: PeerGroup,
  bestPeer: Post | undefined,
  now: number,
): { repeat: ListItem; change: Advice } {
  const { post } = group
  const readings = signalsFor(post).flatMap(signal => {
    const standing = standingOf(group, signal.valueOf)
    return standing && standing.ratio !== null && (!signal.isTotal || standing.typical >= FEWEST_TYPICAL)
      ? [{ signal, ...(standing as Standing & { ratio: number }) }]
      : []
  })
  const explain = (
    verb: string,
    { signal, ratio }: (typeof readings)[number],
    [what, guess]: [string, string],
  ): ListItem =>
    listItem(
      `${verb}: ${what}`,
      say`It got ${figure(`${signal.name} against typical`, 'ratio', ratio)} your usual ${signal.name}. My guess is that ${guess}.`,
    )
  const strongest = maxBy(
    readings.filter(({ verdict }) => verdict === 'ahead'),
    ({ ratio }) => ratio,
  )
  const weakest = minBy(
    readings.filter(({ verdict, signal }) => verdict === 'behind' && !(signal.isTotal && group.basis === 'early')),
    ({ ratio }) => ratio,
  )
  const fallback = bestPeer
    ? {
        title: `Repeat: what worked in “${excerptOf(bestPeer)}”`,
        detail:
          'Nothing in this post stands out from your usual so far, and that one leads the posts it was compared with.',
      }
    : {
        title: `Repeat: the ${FORMAT_NOUNS[post.mediaType]} format`,
        detail: 'A few more of the same kind will give this one something to be measured against.',
      }
  return {
    repeat: strongest ? explain('Repeat', strongest, strongest.signal.repeat) : fallback,
    change: weakest
      ? { ...explain('Change', weakest, weakest.signal.change(post)), action: weakest.signal.change(post)[0] }
      : changeOfHabit(account, post, now),
  }
}
