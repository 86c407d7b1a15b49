import { setTimeout as sleep } from 'node:timers/promises'

import type { InstagramStatus } from '@iaa/contracts'
import type { AccessEnd, AccountFile } from '@iaa/simulators/instagram'
import { findSample } from '@iaa/simulators/instagram'
import { ofetch } from 'ofetch'

import type { Creator } from './creator.ts'

/** A sample creator by role ("established", "newcomer", "personal") or handle, or an account file. */
export type SimulatedAccount = string | AccountFile

const POLL_MS = 40
const LONGEST_STALL_MS = 60_000

async function redirectFrom(url: string, form?: Record<string, string>): Promise<string> {
  const response = await ofetch.raw(url, {
    redirect: 'manual',
    retry: false,
    ...(form && { method: 'POST', body: new URLSearchParams(form) }),
  })
  return response.headers.get('location')!
}

async function offer(dialogUrl: string, account: SimulatedAccount): Promise<string> {
  if (typeof account === 'string')
    return findSample(account)?.id ?? Promise.reject(new Error(`There is no sample creator called ${account}`))
  await ofetch(new URL('../control/accounts', dialogUrl).href, { method: 'POST', body: account })
  return account.profile.id
}

/**
 * Shares these accounts on the simulated consent page, with any other of its `form` fields.
 * Returns the callback address that Instagram sends the browser to.
 */
export async function giveConsent(
  creator: Creator,
  accounts: SimulatedAccount[],
  form: Record<string, string> = {},
): Promise<string> {
  const { url } = await creator.api<{ url: string }>('/ig/connect/start', {
    method: 'POST',
    body: { returnUrl: creator.serverUrl },
  })
  const ids = await Promise.all(accounts.map(account => offer(url, account)))
  return redirectFrom(url, { accounts: ids.join(','), timeZone: creator.user.timeZone, ...form })
}

/** Follows the callback as a browser would, and confirms its one-time code as the app would. */
export async function returnFromConsent(creator: Creator, callbackUrl: string): Promise<InstagramStatus> {
  const code = new URL(await redirectFrom(callbackUrl)).searchParams.get('code')
  return code ? creator.api('/ig/connect/confirm', { method: 'POST', body: { code } }) : creator.api('/ig/status')
}

/** Resolves once no sync is due or under way, older posts included. */
export async function waitForSync(creator: Creator): Promise<InstagramStatus> {
  for (let postCount = -1, movedAt = Date.now(); Date.now() - movedAt < LONGEST_STALL_MS; await sleep(POLL_MS)) {
    const status = await creator.api<InstagramStatus>('/ig/status')
    if (!status.account?.isSyncing) return status
    if (status.account.postCount !== postCount) [postCount, movedAt] = [status.account.postCount, Date.now()]
  }
  throw new Error('The sync has stalled. Is a worker running?')
}

/** Connects through the real consent flow, then waits for the whole sync and the account's follower history. */
export async function connectInstagram(
  creator: Creator,
  account: SimulatedAccount = 'established',
  form?: Record<string, string>,
): Promise<InstagramStatus> {
  await returnFromConsent(creator, await giveConsent(creator, [account], form))
  await creator.api('/demo/follower-history', { method: 'POST' })
  return waitForSync(creator)
}

/** Has Instagram refuse this creator's token, and no one else's. The server finds out at its next sync, such as `POST /ig/refresh`. */
export async function endInstagramAccess(creator: Creator, how: AccessEnd): Promise<void> {
  await creator.api('/demo/end-access', { method: 'POST', body: { how } })
}
