import { Hono } from 'hono'

import { positionOf } from '../accounts.ts'
import type { Grant } from '../grants.ts'
import { readToken } from '../grants.ts'
import type { Faults, World } from '../world.ts'
import { accountInsights } from './account-insights.ts'
import type { Call } from './call.ts'
import { pageOf, pageSize, selectFields } from './call.ts'
import { refuse } from './errors.ts'
import { describePosts, listMedia, postInsights } from './media.ts'

const REQUESTS_KEPT = 2000

function describeProfile({ url, account: { profile, posts } }: Call): object {
  return selectFields(url, {
    id: () => profile.id,
    username: () => profile.username,
    name: () => profile.name,
    biography: () => profile.biography || null,
    website: () => profile.website,
    profile_picture_url: () => null,
    followers_count: () => profile.followers,
    follows_count: () => profile.follows,
    media_count: () => profile.mediaCount ?? posts.length,
  })
}

function listSharedAccounts(world: World, url: URL, grant: Grant, faults: Faults): object {
  if (faults.emptyAccountLists) {
    faults.emptyAccountLists--
    return { data: [] }
  }
  const start = Number(url.searchParams.get('after') ?? 0)
  const ids = grant.accountIds.slice(start, start + pageSize(url))
  const data = ids.map(id =>
    selectFields(url, { id: () => id, username: () => world.accounts.find(id, grant.timeZone)?.profile.username }),
  )
  return pageOf(
    url,
    data,
    { before: String(start), after: String(start + ids.length) },
    start + ids.length < grant.accountIds.length,
  )
}

function readNode(call: Call, id: string, edge: string | undefined): object {
  const { account, url } = call
  if (account.profile.isPersonal) refuse(10, '(#10) The Instagram account type is not business or creator')
  if (id === account.profile.id && [undefined, 'media', 'insights'].includes(edge))
    return edge === 'media' ? listMedia(call) : edge === 'insights' ? accountInsights(call) : describeProfile(call)
  const post = account.posts[positionOf(account, id) ?? -1]
  if (!post || (edge && edge !== 'insights'))
    refuse(100, `Unsupported get request. Object with ID '${id}' does not exist`, { subcode: 33 })
  return edge ? postInsights(call, post, url.searchParams.get('metric') ?? '') : describePosts(call, [post])[0]!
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
    const grant =
      readToken(
        context.req.header('authorization')?.replace('Bearer ', '') ?? url.searchParams.get('access_token') ?? '',
      ) ?? refuse(190, 'Invalid OAuth access token - Cannot parse access token')
    const shared = grant.accountIds.flatMap(accountId => world.accounts.find(accountId, grant.timeZone) ?? [])
    const account = shared.find(file => file.profile.id === id || positionOf(file, id) !== undefined) ?? shared[0]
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
