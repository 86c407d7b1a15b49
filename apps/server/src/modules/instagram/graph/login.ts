import { setTimeout as sleep } from 'node:timers/promises'

import type { AccountChoice } from '@iaa/contracts'
import { z } from 'zod'

import type { Services } from '../../../config/services.ts'
import { GraphClient } from './client.ts'
import { GraphFailure, orFailure } from './failure.ts'
import { graphId, nextCursor, storableText } from './shapes.ts'

export const CALLBACK_PATH = '/ig/callback'

const EMPTY_LIST_WAITS_MS = [1000, 2000]
const MOST_ACCOUNTS = 500

/** What a creator's consent gave us. */
export interface Grant {
  token: string
  /** Null for a token that never expires. */
  expiresInSeconds: number | null
  hasInsightsPermission: boolean
  /** The system user and the business, where Meta said. */
  metaIds: string[]
}

const appClient = ({ meta }: Services): GraphClient => new GraphClient(meta, () => `${meta.appId}|${meta.appSecret}`)

/** Rejects with a `GraphFailure` unless Meta takes the app's id and secret. */
export async function checkAppCredentials(services: Services): Promise<void> {
  const { appId, appSecret } = services.meta
  await appClient(services).get('debug_token', { input_token: `${appId}|${appSecret}` }, z.object({ data: z.object() }))
}

export function dialogUrl({ meta, publicUrl }: Services, state: string): string {
  const query = new URLSearchParams({
    client_id: meta.appId,
    config_id: meta.configId,
    redirect_uri: publicUrl + CALLBACK_PATH,
    response_type: 'code',
    override_default_response_type: 'true',
    // Otherwise someone who is signed in to Facebook is not offered Instagram's sign-in.
    prompt: 'login',
    state,
  })
  return `${meta.dialogUrl}?${query}`
}

export async function exchangeCode(services: Services, code: string): Promise<Grant> {
  const { meta, publicUrl } = services
  const { access_token: token, expires_in } = await appClient(services).get(
    'oauth/access_token',
    { client_id: meta.appId, client_secret: meta.appSecret, code, redirect_uri: publicUrl + CALLBACK_PATH },
    z.object({ access_token: z.string().min(1), expires_in: z.int32().nullish() }),
  )
  // A connection works without either answer: the first sync finds out about insights for itself.
  const [inspection, business] = await Promise.all([
    orFailure(
      appClient(services).get(
        'debug_token',
        { input_token: token },
        z.object({ data: z.object({ scopes: z.array(z.string()), user_id: graphId.optional() }) }),
      ),
    ),
    orFailure(
      new GraphClient(meta, () => token).get(
        'me',
        { fields: 'client_business_id' },
        z.object({ client_business_id: graphId }),
      ),
    ),
  ])
  const details = inspection instanceof GraphFailure ? undefined : inspection.data
  return {
    token,
    expiresInSeconds: expires_in || null,
    hasInsightsPermission: details?.scopes.includes('instagram_manage_insights') ?? true,
    metaIds: [details?.user_id, business instanceof GraphFailure ? undefined : business.client_business_id].filter(
      id => id !== undefined,
    ),
  }
}

const accountPageSchema = z.object({
  data: z.array(z.object({ id: graphId, username: storableText.catch('') })),
  paging: nextCursor,
})

async function listAccounts(
  graph: GraphClient,
  after: string | null = null,
  room = MOST_ACCOUNTS,
): Promise<AccountChoice[]> {
  const { data, paging: next } = await graph.get(
    'me/assigned_instagram_accounts',
    { fields: 'id,username', after },
    accountPageSchema,
  )
  return next && data.length > 0 && data.length < room
    ? [...data, ...(await listAccounts(graph, next, room - data.length))]
    : data
}

/** The list can be empty for a few seconds although the creator picked an account. */
export async function findSharedAccounts(graph: GraphClient): Promise<AccountChoice[]> {
  for (const wait of EMPTY_LIST_WAITS_MS) {
    const accounts = await listAccounts(graph)
    if (accounts.length > 0) return accounts
    await sleep(wait)
  }
  return listAccounts(graph)
}
