import { randomUUID } from 'node:crypto'

import type { ServerEvents, ServerInfo, User } from '@iaa/contracts'
import type { $Fetch } from 'ofetch'
import { ofetch } from 'ofetch'
import type { Socket } from 'socket.io-client'
import { io } from 'socket.io-client'

export type CreatorSocket = Socket<{ [Name in keyof ServerEvents]: (payload: ServerEvents[Name]) => void }>

export interface Creator {
  serverUrl: string
  token: string
  user: User
  /** Calls the API with this creator's session. A failed call throws with `status` and `data`. */
  api: $Fetch
}

/** Signs in to a demo server through the simulated Google page. */
export async function signIn(
  serverUrl: string,
  { email = `${randomUUID()}@example.com`, timeZone = 'UTC' } = {},
): Promise<Creator> {
  const guest = ofetch.create({ baseURL: serverUrl, retry: false })
  const { google } = await guest<ServerInfo>('/server-info')
  const consent = await ofetch.raw(google.authorizationEndpoint, {
    method: 'POST',
    query: { client_id: google.clientIds.web, redirect_uri: serverUrl, response_type: 'id_token', nonce: randomUUID() },
    body: new URLSearchParams({ email }),
    redirect: 'manual',
  })
  const idToken = new URLSearchParams(consent.headers.get('location')?.split('#')[1]).get('id_token')
  const { token, user } = await guest<{ token: string; user: User }>('/auth/google', {
    method: 'POST',
    body: { idToken, timeZone },
  })
  return { serverUrl, token, user, api: guest.create({ headers: { authorization: `Bearer ${token}` } }) }
}

export function openSocket({ serverUrl, token }: Pick<Creator, 'serverUrl' | 'token'>): Promise<CreatorSocket> {
  const socket: CreatorSocket = io(serverUrl, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  })
  return new Promise((resolve, reject) => socket.once('connect', () => resolve(socket)).once('connect_error', reject))
}
