import { z } from 'zod'

/** The phone app's own address, which consent may return to. */
export const APP_RETURN_URL = 'iaa://connect'

export const connectionStatusSchema = z.enum(['active', 'expired', 'revoked'])
export type ConnectionStatus = z.infer<typeof connectionStatusSchema>

/** How an attempt to connect can stop short of a connection. */
export const consentOutcomeSchema = z.enum(['choosing', 'denied', 'personal', 'noAccount', 'failed'])
export type ConsentOutcome = z.infer<typeof consentOutcomeSchema>

export const accountChoiceSchema = z.object({ id: z.string(), username: z.string() }).meta({ id: 'AccountChoice' })
export type AccountChoice = z.infer<typeof accountChoiceSchema>

export const connectedAccountSchema = z
  .object({
    username: z.string(),
    followers: z.int(),
    status: connectionStatusSchema,
    /** Why it is not active, or why the latest sync fell short, for the creator. */
    problem: z.string().nullable(),
    /** What the first sync is reading; null once it has finished. */
    firstSyncStage: z.enum(['posts', 'audience']).nullable(),
    /** A sync is due or under way. */
    isSyncing: z.boolean(),
    lastSyncAt: z.iso.datetime().nullable(),
    /** The date and time in the user's zone, ready to show. */
    lastSyncOn: z.string().nullable(),
    postCount: z.int(),
    hasWholeHistory: z.boolean(),
    hasInsightsPermission: z.boolean(),
    /** It comes from an export, and never changes by itself. */
    isSnapshot: z.boolean(),
    /** The day when its data will be deleted unless it is reconnected, ready to show. */
    purgesOn: z.string().nullable(),
    /** The day when its data would be deleted if another account took its place today. */
    purgesOnIfReplaced: z.string(),
    /** Instagram says that it is no longer a professional account. */
    isPersonal: z.boolean(),
  })
  .meta({ id: 'ConnectedAccount' })
export type ConnectedAccount = z.infer<typeof connectedAccountSchema>

export const instagramStatusSchema = z
  .object({
    /** The outcome of a recent attempt to connect, or else the state of the account. */
    state: z.enum(['none', 'syncing', ...connectionStatusSchema.options, ...consentOutcomeSchema.options]),
    account: connectedAccountSchema.nullable(),
    /** Accounts that another replaced, with the day when each one's data will be deleted. */
    setAside: z.array(z.object({ username: z.string(), purgesOn: z.string() })),
    /** The shared accounts, while `choosing`. */
    choices: z.array(accountChoiceSchema),
  })
  .meta({ id: 'InstagramStatus' })
export type InstagramStatus = z.infer<typeof instagramStatusSchema>
