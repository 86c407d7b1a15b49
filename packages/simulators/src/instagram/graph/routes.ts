import { Hono } from 'hono'

import { positionOf } from '../accounts.ts'
import type { Grant } from '../grants.ts'
import { readToken } from '../grants.ts'
import { signPictureLinks } from '../pictures/links.ts'
import type { Faults, World } from '../world.ts'
import { accountInsights } from './account-insights.ts'
import type { Call } from './call.ts'
import { pageFrom } from './call.ts'
import { listComments } from './comments.ts'
import { discover } from './discovery.ts'
import { refuse } from './errors.ts'
import { selectFields } from './fields.ts'
import { listCollabs, listMedia, postDescriber } from './media.ts'
import { postInsights, storyInsights } from './media-insights.ts'
import { listStories, liveStories } from './stories.ts'

const REQUESTS_KEPT = 2000

function describeProfile(call: Call): object {
  const { profile, posts } = call.account
  return selectFields(call.url, {
    id: () => profile.id,
    username: () => profile.username,
    name: () => profile.name,
    biography: () => profile.biography || null,
    website: () => profile.website,
    profile_picture_url: () => signPictureLinks(call)({ id: profile.id, picture: posts.at(-1)?.picture }),
    followers_count: () => profile.followers,
    follows_count: () => profile.follows,
    media_count: () => profile.mediaCount ?? posts.length,
    business_discovery: request => discover(call, request),
  })
}

function listSharedAccounts(world: World, url: URL, grant: Grant, faults: Faults): object {
  if (faults.emptyAccountLists) {
    faults.emptyAccountLists--
    return { data: [] }
  }
  return pageFrom(url, grant.accountIds, id =>
    selectFields(url, { id: () => id, username: () => world.accounts.find(id, grant.timeZone)?.profile.username }),
  )
}

const ACCOUNT_EDGES = new Map<string | undefined, (call: Call) => object>([
  [undefined, describeProfile],
  ['media', listMedia],
  ['insights', accountInsights],
  ['stories', listStories],
  ['collaborative_media', listCollabs],
])

function readNode(call: Call, id: string, edge: string | undefined): object {
  const { account, url, world } = call
  if (account.profile.isPersonal) refuse(10, '(#10) The Instagram account type is not business or creator')
  if (id === account.profile.id && ACCOUNT_EDGES.has(edge)) return ACCOUNT_EDGES.get(edge)!(call)
  const metrics = url.searchParams.get('metric') ?? ''
  const post = account.posts[positionOf(account, id) ?? -1]
  if (post && edge === undefined) return postDescriber(call)(post)
  if (post && edge === 'insights') return postInsights(call, post, metrics)
  if (post && edge === 'comments') return listComments(call, post)
  const story = liveStories(account, world.now()).find(story => story.id === id)
  if (story && edge === 'insights') return storyInsights(call, story, metrics)
  refuse(100, `Unsupported get request. Object with ID '${id}' does not exist`, { subcode: 33 })
}

function usageHeaders(
  accountId: string,
  { usage: { percent, minutesToRegain = 0 } = { percent: 1 } }: Faults,
): Record<string, string> {
  return {
    'x-app-usage': JSON.stringify({ call_count: 1, total_time: 1, total_cputime: 1 }),
    'x-business-use-case-usage': JSON.stringify({
      [accountId]: [
        {
          type: 'instagram',
          call_count: percent,
          total_cputime: 1,
          total_time: 1,
          estimated_time_to_regain_access: minutesToRegain,
        },
      ],
    }),
  }
}

function record({ requests }: World, accountId: string, url: URL): void {
  const kept = requests.get(accountId) ?? []
  if (kept.push(url.href) > REQUESTS_KEPT) kept.shift()
  requests.set(accountId, kept)
}

/** The part of the Graph API that takes a creator's token. */
export function graphRoutes(world: World): Hono {
  return new Hono().on('GET', ['/:id/:edge?', '/*'], async context => {
    const { id = '', edge }: Record<string, string | undefined> = context.req.param()
    const url = new URL(context.req.url)
    const token =
      context.req.header('authorization')?.replace('Bearer ', '') ?? url.searchParams.get('access_token') ?? ''
    const grant = readToken(token) ?? refuse(190, 'Invalid OAuth access token - Cannot parse access token')
    const shared = grant.accountIds.flatMap(accountId => world.accounts.find(accountId, grant.timeZone) ?? [])
    const account =
      shared.find(
        file =>
          file.profile.id === id || positionOf(file, id) !== undefined || file.stories?.some(story => story.id === id),
      ) ?? shared[0]
    const accountId = account?.profile.id ?? grant.systemUserId
    const faults = world.faults.get(accountId) ?? {}
    record(world, accountId, url)

    const intercepted = await faults.intercept?.(url)
    if (intercepted) return intercepted
    const end = world.endedAccess.of(grant, world.now())
    if (end)
      refuse(
        190,
        `Error validating access token: ${end === 'revoked' ? 'The user has not authorized application' : 'Session has expired'}`,
        { subcode: end === 'revoked' ? 458 : 463 },
      )
    if (url.searchParams.has('ids')) refuse(100, '(#100) The ids parameter is no longer supported', { status: 500 })

    const reply = (body: object): Response => context.json(body, 200, usageHeaders(accountId, faults))
    if (id === 'me' && edge === 'assigned_instagram_accounts')
      return reply(listSharedAccounts(world, url, grant, faults))
    if (id === 'me') return reply({ client_business_id: `1${grant.systemUserId.slice(3)}` })
    if (!account) refuse(100, `Unsupported get request. Object with ID '${id}' does not exist`, { subcode: 33 })
    return reply(readNode({ world, url, grant, account, faults }, id, edge))
  })
}
