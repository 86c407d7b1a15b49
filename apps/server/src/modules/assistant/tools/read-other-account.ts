import { countOf, DAY_MS, excerptOf, figure, formatDate, middleOf } from '@iaa/analytics'
import type { Measure } from '@iaa/contracts'
import { z } from 'zod'

import { readPublicAccount } from '../../instagram/index.ts'
import { markAsData } from '../describe.ts'
import { defineAssistantTool } from './definition.ts'

export const readOtherAccount = defineAssistantTool({
  description:
    "Another public professional account's followers and latest posts, for comparison. It has no reach or saves.",
  input: z.object({ username: z.string().max(200) }),
  activity: () => 'Looking at the other account',
  async run({ username }, { runtime, user, catalog, steps }) {
    const found = await readPublicAccount(runtime, user, username)
    if ('whyMissing' in found) return found.whyMissing
    const { account, readAt } = found
    const name = `@${account.username}`
    const source = `${name}'s public profile, read on ${formatDate(readAt, user.timeZone)}`
    steps.push({ label: 'Read', detail: source })
    const cite = (label: string, measure: Measure, value: number | null, basis = source): string =>
      value === null ? '' : `${label} ${catalog.cite(figure(`${name}: ${label}`, measure, value, { basis }))}`

    const sample = `Their latest ${countOf(account.posts.length, 'post')}. ${source}`
    const medians = (['likes', 'comments'] as const).map(metric => {
      const known = account.posts.flatMap(post => post[metric] ?? [])
      return cite(`median ${metric}`, metric, known.length > 0 ? middleOf(known) : null, sample)
    })
    const weeks = (readAt - (account.posts.at(-1)?.postedAt ?? readAt)) / (7 * DAY_MS)
    const pace = cite('posts a week', 'posts', weeks >= 1 ? account.posts.length / weeks : null, sample)
    const posts = account.posts.map(post => {
      const title = `“${excerptOf(post)}” · ${post.mediaType} · ${formatDate(post.postedAt, user.timeZone)}`
      return [title, ...(['likes', 'comments', 'views'] as const).map(key => cite(key, key, post[key], title))].join(
        ' ',
      )
    })
    return markAsData(
      [[name, cite('followers', 'followers', account.followers), ...medians, pace].join(' '), ...posts].join('\n'),
    )
  },
})
