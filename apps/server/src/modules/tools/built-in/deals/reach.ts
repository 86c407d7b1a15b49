import type { Account, Deliverable } from '@iaa/analytics'
import { baselinePosts, countOf, figure, FORMAT_NOUNS, middleOf, TYPICAL, typicalOf } from '@iaa/analytics'
import type { Figure, MediaType } from '@iaa/contracts'

export interface FormatReach {
  /** "reel", "carousel" or "story" */
  noun: string
  reach: Figure & { basis: string }
}

function toFormatReach(noun: string, value: number, posts: string): FormatReach {
  return { noun, reach: { ...figure(`typical ${noun} reach`, 'reach', value), basis: `the median of ${posts}` } }
}

export function formatReach(account: Account, format: MediaType | 'story'): FormatReach | null {
  if (format === 'story') {
    const known = account.stories.flatMap(story => story.reach ?? []).slice(0, TYPICAL.posts)
    const stories = `your last ${countOf(known.length, 'story', 'stories')}`
    return known.length < TYPICAL.fewest ? null : toFormatReach('story', middleOf(known), stories)
  }
  const typical = typicalOf(account, 'reach', format)
  return typical?.value ? toFormatReach(FORMAT_NOUNS[format], typical.value, typical.basis) : null
}

/** The reach of what is being sold. A post is the kind, photo or carousel, that the creator has made more of lately. */
export function deliverableReach(account: Account, deliverable: Deliverable): FormatReach | null {
  if (deliverable !== 'post') return formatReach(account, deliverable)
  const count = (format: MediaType): number => baselinePosts(account).filter(post => post.mediaType === format).length
  const [first, second] = (['image', 'carousel'] as const).toSorted((a, b) => count(b) - count(a))
  return formatReach(account, first!) ?? formatReach(account, second!)
}
