import type { FilePost } from '../account-file.ts'
import type { Call } from './call.ts'
import { graphTime, pageFrom } from './call.ts'
import { refuse } from './errors.ts'
import { selectFields } from './fields.ts'

const LARGEST_PAGE = 50

export function listComments({ url, grant, account }: Call, { commentList = [] }: FilePost): object {
  if (!grant.hasComments) refuse(10, '(#10) Application does not have permission for this action')
  const newestFirst = commentList.toSorted((a, b) => Date.parse(b.postedAt) - Date.parse(a.postedAt))
  return pageFrom(
    url,
    newestFirst,
    comment =>
      selectFields(url, {
        id: () => comment.id,
        text: () => comment.text,
        timestamp: () => graphTime(comment.postedAt),
        username: () => comment.username ?? 'a.follower',
        like_count: () => comment.likes,
        hidden: () => comment.isHidden ?? false,
        replies: ({ fields }) => {
          const reply = {
            id: () => `${comment.id}1`,
            text: () => 'Thank you!',
            username: () => account.profile.username,
          }
          return comment.isAnswered ? { data: [selectFields(fields, reply)] } : null
        },
      }),
    LARGEST_PAGE,
  )
}
