import type { Post } from '@iaa/analytics'
import { bodyOf, fitWithin, formatDay } from '@iaa/analytics'
import { oneLine } from '@iaa/contracts'

const OPENING_LENGTH = 200

/** For a model. The view has only a caption's first line, which may be just a greeting. */
export function quotePosts(posts: Post[]): string {
  return posts
    .map(({ day, labels, permalink, caption }) => {
      const opening = fitWithin(oneLine(bodyOf(caption ?? '')), OPENING_LENGTH)
      return `\n${formatDay(day)}${labels.isSponsored ? ', sponsored' : ''}, ${permalink} ${opening}`
    })
    .join('')
}
