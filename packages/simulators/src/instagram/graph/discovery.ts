import type { Call } from './call.ts'
import { refuse } from './errors.ts'
import type { FieldRequest } from './fields.ts'
import { selectFields } from './fields.ts'
import { listedPosts, publicFields } from './media.ts'

const POSTS_SHOWN = 25

/** Another professional account, as anyone can see it. */
export function discover({ world, grant }: Call, { argument: username, fields }: FieldRequest): object {
  const other = world.accounts.findByUsername(username, grant.timeZone)
  if (!other || other.profile.isPersonal) refuse(110, 'Invalid user id', { subcode: 2207013 })
  return selectFields(fields, {
    id: () => other.profile.id,
    username: () => other.profile.username,
    followers_count: () => other.profile.followers,
    media_count: () => other.profile.mediaCount ?? other.posts.length,
    media: ({ fields }) => ({
      data: listedPosts(other)
        .slice(0, POSTS_SHOWN)
        .map(post =>
          selectFields(fields, {
            ...publicFields(post),
            view_count: () => (post.mediaType === 'reel' ? post.views : null),
          }),
        ),
    }),
  })
}
