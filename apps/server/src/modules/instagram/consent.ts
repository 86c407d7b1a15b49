import type { AccountChoice, ConsentOutcome } from '@iaa/contracts'
import { APP_RETURN_URL } from '@iaa/contracts'
import { igConsents } from '@iaa/db'
import type { SQL } from 'drizzle-orm'
import { and, eq, gt, lte, ne, sql } from 'drizzle-orm'

import { invalidFields, Refusal } from '../../http/refusal.ts'
import type { Runtime } from '../../runtime.ts'
import { hashSecret, lockUser, newSecret } from '../users/index.ts'
import { activateConnection } from './connections.ts'
import { GraphClient } from './graph/client.ts'
import { GraphFailure } from './graph/failure.ts'
import type { Grant } from './graph/login.ts'
import { dialogUrl, exchangeCode, findSharedAccounts } from './graph/login.ts'
import { readProfile } from './graph/profile.ts'
import { seal, unseal } from './token-vault.ts'

type Consent = typeof igConsents.$inferSelect

export const CONSENT_IS_LIVE: SQL = gt(igConsents.expiresAt, sql`now()`)

const LIFETIME = sql`now() + interval '15 minutes'`
// Short, so that an attempt whose process died does not look busy for long.
const CONFIRMING = { phase: 'confirming', expiresAt: sql`now() + interval '90 seconds'` } as const

const attemptIsOver = (): Refusal =>
  new Refusal(409, 'consent_expired', 'That attempt to connect has run out. Please start again.')

function allowedReturnUrl({ services }: Runtime, given: string): string {
  const url = URL.parse(given)
  if (given === APP_RETURN_URL) return given
  if (!url || !services.appOrigins.includes(url.origin))
    throw invalidFields({ returnUrl: 'Instagram can only return to this app.' })
  return `${url.origin}/connect`
}

/** Replaces any earlier attempt, and returns the address of Instagram's consent page. */
export async function startConsent(
  runtime: Runtime,
  userId: string,
  returnUrl = runtime.services.publicUrl,
): Promise<string> {
  const state = newSecret()
  const attempt = {
    phase: 'opened' as const,
    stateHash: hashSecret(state),
    returnUrl: allowedReturnUrl(runtime, returnUrl),
    expiresAt: LIFETIME,
  }
  await runtime.db
    .insert(igConsents)
    .values({ userId, ...attempt })
    .onConflictDoUpdate({
      target: igConsents.userId,
      set: { ...attempt, id: sql`excluded.id`, codeHash: null, secretEnc: null, choices: [] },
    })
  return dialogUrl(runtime.services, state)
}

/**
 * Handles Instagram's redirect, and says where the browser goes next. Nothing is attached yet: whoever consented may have been
 * sent someone else's link, so their browser gets a one-time code that works only with the session that started the attempt.
 */
export async function receiveConsent(
  runtime: Runtime,
  { state = '', code, error }: { state?: string; code?: string; error?: string },
): Promise<string | null> {
  const [consent] = await runtime.db
    .update(igConsents)
    .set({ stateHash: null })
    .where(and(eq(igConsents.stateHash, hashSecret(state)), CONSENT_IS_LIVE))
    .returning()
  if (!consent) return null
  if (!code || error) {
    await conclude(runtime, consent, error === 'access_denied' ? 'denied' : 'failed')
    return `${consent.returnUrl}?${new URLSearchParams({ error: 'access_denied', state })}`
  }
  const oneTimeCode = newSecret()
  await runtime.db
    .update(igConsents)
    .set({
      phase: 'returned',
      codeHash: hashSecret(oneTimeCode),
      secretEnc: seal(runtime.services.tokenKeys, consent.userId, code),
      expiresAt: LIFETIME,
    })
    .where(eq(igConsents.id, consent.id))
  return `${consent.returnUrl}?${new URLSearchParams({ code: oneTimeCode, state })}`
}

/** False if the user has started another attempt meanwhile. */
async function conclude(
  runtime: Runtime,
  { id, userId }: Consent,
  phase: ConsentOutcome | 'connected',
  pending?: { grant: Grant; choices: AccountChoice[] },
): Promise<boolean> {
  const secretEnc = pending ? seal(runtime.services.tokenKeys, userId, JSON.stringify(pending.grant)) : null
  const concluded = await runtime.db
    .update(igConsents)
    .set({ phase, secretEnc, choices: pending?.choices ?? [], expiresAt: LIFETIME })
    .where(eq(igConsents.id, id))
    .returning({ id: igConsents.id })
  runtime.realtime.changed(userId, 'instagram')
  return concluded.length > 0
}

async function connectAccount(runtime: Runtime, consent: Consent, grant: Grant, igUserId: string): Promise<void> {
  const { profile } = await readProfile(new GraphClient(runtime.services.meta, () => grant.token), igUserId)
  await runtime.transaction(async () => {
    await lockUser(runtime, consent.userId)
    if (await conclude(runtime, consent, 'connected'))
      await activateConnection(runtime, consent.userId, { igUserId, profile, grant })
  })
}

/** Moves the user's attempt on from `phase`, once, however many requests ask. False if it was not there. */
async function advance(
  runtime: Runtime,
  userId: string,
  phase: Consent['phase'],
  condition: SQL,
  work: (consent: Consent, secret: string) => Promise<unknown>,
): Promise<boolean> {
  const [consent] = await runtime.db
    .update(igConsents)
    .set(CONFIRMING)
    .where(and(eq(igConsents.userId, userId), eq(igConsents.phase, phase), CONSENT_IS_LIVE, condition))
    .returning()
  if (!consent) return false
  try {
    await work(consent, unseal(runtime.services.tokenKeys, userId, consent.secretEnc!))
  } catch (err) {
    await conclude(runtime, consent, err instanceof GraphFailure && err.kind === 'personal' ? 'personal' : 'failed')
    if (!(err instanceof GraphFailure)) throw err
    runtime.log.warn({ err }, 'could not connect an account')
  }
  return true
}

/** Sending the same code again changes nothing. */
export async function confirmConsent(runtime: Runtime, userId: string, oneTimeCode: string): Promise<void> {
  const hasCode = eq(igConsents.codeHash, hashSecret(oneTimeCode))
  const hasAdvanced = await advance(runtime, userId, 'returned', hasCode, async (consent, code) => {
    const grant = await exchangeCode(runtime.services, code)
    const choices = await findSharedAccounts(new GraphClient(runtime.services.meta, () => grant.token))
    if (choices.length === 1) return connectAccount(runtime, consent, grant, choices[0]!.id)
    return choices.length === 0
      ? conclude(runtime, consent, 'noAccount')
      : conclude(runtime, consent, 'choosing', { grant, choices })
  })
  if (
    hasAdvanced ||
    (await runtime.db.$count(igConsents, and(hasCode, eq(igConsents.userId, userId), CONSENT_IS_LIVE))) > 0
  )
    return
  // The code reached a user other than the one who started, so the starter must not get to use it either.
  await runtime.db.delete(igConsents).where(and(hasCode, ne(igConsents.userId, userId)))
  throw attemptIsOver()
}

export async function chooseAccount(runtime: Runtime, userId: string, igUserId: string): Promise<void> {
  const isOffered = sql`${igConsents.choices} @> jsonb_build_array(jsonb_build_object('id', ${igUserId}::text))`
  if (
    !(await advance(runtime, userId, 'choosing', isOffered, (consent, grant) =>
      connectAccount(runtime, consent, JSON.parse(grant), igUserId),
    ))
  )
    throw attemptIsOver()
}

export async function removeExpiredConsents(runtime: Runtime): Promise<void> {
  await runtime.db.delete(igConsents).where(lte(igConsents.expiresAt, sql`now()`))
}
