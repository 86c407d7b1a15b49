import type { OptionalData, StoredAccount } from '@iaa/analytics'
import type { ConnectionRow } from '@iaa/db'
import { mapValues, pickBy } from 'es-toolkit'

type Stored = Omit<StoredAccount, 'whyMissing'>

interface Kind {
  name: string
  /** What the creator must allow, if Instagram asks for it separately. */
  permission?: string
  isPresent: (account: Stored) => boolean
  /** For when Instagram answered with nothing, unless that simply means that there is none. */
  whenEmpty?: (account: Stored) => string
}

const KINDS: Record<OptionalData, Kind> = {
  watchTime: {
    name: 'watch time and skip rate',
    permission: 'insights',
    isPresent: ({ posts }) => posts.some(post => post.watchSeconds !== null || post.skipRate !== null),
    whenEmpty: ({ posts }) =>
      posts.some(post => post.mediaType === 'reel')
        ? 'Instagram gave no watch time or skip rate for your reels.'
        : 'Instagram gives watch time only for reels, and you have none.',
  },
  postActions: {
    name: 'follows, profile visits and link taps from posts',
    permission: 'insights',
    isPresent: ({ posts }) => posts.some(post => (post.follows ?? post.profileVisits ?? post.bioLinkTaps) !== null),
    whenEmpty: () => 'Instagram gave no follows, profile visits or link taps for your posts. It never does for reels.',
  },
  reachSplit: {
    name: 'reach from non-followers',
    permission: 'insights',
    isPresent: ({ reachSplits }) => reachSplits.length > 0,
    whenEmpty: () => "Instagram didn't split your reach into followers and non-followers.",
  },
  stories: {
    name: 'stories',
    isPresent: ({ stories }) => stories.length > 0,
    whenEmpty: () => "I haven't seen a story since you connected, and Instagram shares none older than 24 hours.",
  },
  comments: { name: 'comments', permission: 'comments', isPresent: ({ recentComments }) => recentComments.length > 0 },
  collabs: { name: 'collabs that other accounts own', isPresent: ({ posts }) => posts.some(post => post.isCollab) },
}

/** For each optional kind of data of which the account has none, the reason in words for the creator. */
export function explainMissing(account: Stored, outcomes: ConnectionRow['extraOutcomes']): StoredAccount['whyMissing'] {
  const reasons = mapValues(KINDS, ({ name, permission, isPresent, whenEmpty }, kind) => {
    if (isPresent(account)) return
    if (account.isSnapshot) return `This snapshot from your export doesn't have your ${name}.`
    const outcome = outcomes[kind]
    if (outcome === undefined) return `I haven't read your ${name} from Instagram yet.`
    if (outcome === 'read') return whenEmpty?.(account)
    if (outcome === 'unavailable') return `Instagram didn't answer when I asked for your ${name}. I'll keep trying.`
    return outcome === 'forbidden' && permission
      ? `I don't have permission to read your ${name}. Reconnect Instagram and allow ${permission}.`
      : `Instagram won't share your ${name} with this app.`
  })
  return pickBy(reasons, Boolean)
}
