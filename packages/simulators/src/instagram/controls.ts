import { randomInt } from 'node:crypto'

import { Hono } from 'hono'
import { z } from 'zod'

import type { AccountFile, FilePost } from './account-file.ts'
import { accountFileSchema } from './account-file.ts'
import type { AccessEnd } from './grants.ts'
import { issueToken } from './grants.ts'
import type { Faults, World } from './world.ts'

/** What a test can do to an account. Only uploaded accounts can be changed, since everyone shares the samples. */
export interface InstagramControls {
  /** It is posted now, unless it says otherwise. One dated ahead appears when the clock gets there. */
  addPost: (accountId: string, post?: Partial<FilePost>) => FilePost
  changePost: (accountId: string, postId: string, change: Partial<FilePost>) => void
  removePost: (accountId: string, postId: string) => void
  changeAccount: (accountId: string, change: Partial<AccountFile>) => void
  setFollowers: (accountId: string, followers: number) => void
  /** Ends every token issued so far for this account, or one system user's. A new consent works. */
  endAccess: (id: string, how: AccessEnd) => void
  /** Replaces the account's faults. */
  setFaults: (accountId: string, faults: Faults) => void
  /** The latest Graph requests about this account, oldest first. */
  requestsTo: (accountId: string) => URL[]
}

export function createControls({ accounts, endedAccess, faults, requests, now }: World): InstagramControls {
  return {
    addPost(accountId, given) {
      const id = given?.id ?? `189${randomInt(1e13, 1e14)}`
      const counts = { likes: 300, comments: 12, reach: 3000, saves: 20, shares: 5, views: 4500 }
      const post: FilePost = {
        id,
        mediaType: 'image',
        postedAt: now().toISOString(),
        caption: 'Fresh from the kiln',
        permalink: `https://instagram.example/p/${id}/`,
        ...counts,
        ...given,
      }
      accounts.change(accountId, ({ posts }) => ({ posts: [post, ...posts] }))
      return post
    },
    changePost: (accountId, postId, change) =>
      accounts.change(accountId, ({ posts }) => ({
        posts: posts.map(post => (post.id === postId ? { ...post, ...change } : post)),
      })),
    removePost: (accountId, postId) =>
      accounts.change(accountId, ({ posts }) => ({ posts: posts.filter(post => post.id !== postId) })),
    changeAccount: (accountId, change) => accounts.change(accountId, () => change),
    setFollowers: (accountId, followers) =>
      accounts.change(accountId, ({ profile }) => ({ profile: { ...profile, followers } })),
    endAccess: (id, how) => endedAccess.end(id, how),
    setFaults: (accountId, given) => void faults.set(accountId, { ...given }),
    requestsTo: accountId => (requests.get(accountId) ?? []).map(href => new URL(href)),
  }
}

const accessEndSchema = z.object({ id: z.string(), how: z.enum(['expired', 'revoked']) })

/** The controls that work from another process. */
export function controlRoutes({ accounts, endedAccess }: World): Hono {
  return new Hono()
    .onError((error, context) =>
      context.text(error instanceof z.ZodError ? z.prettifyError(error) : error.message, 400),
    )
    .post('/accounts', async context => {
      accounts.put(accountFileSchema.parse(await context.req.json()))
      return context.body(null, 204)
    })
    .post('/accounts/:id/token', context =>
      context.json({
        token: issueToken({
          accountIds: [context.req.param('id')],
          hasInsights: true,
          timeZone: 'UTC',
          expiresAt: null,
        }),
      }),
    )
    .get('/accounts/:id/follower-history', context =>
      context.json(accounts.find(context.req.param('id'))?.followerHistory ?? []),
    )
    .post('/end-access', async context => {
      const { id, how } = accessEndSchema.parse(await context.req.json())
      endedAccess.end(id, how)
      return context.body(null, 204)
    })
}
