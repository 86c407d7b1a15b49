import { z } from 'zod'

import { planIdSchema } from './plans.ts'

export const userSchema = z
  .object({
    id: z.uuid(),
    googleSub: z.string(),
    email: z.string(),
    displayName: z.string(),
    timeZone: z.string(),
    plan: planIdSchema,
    planRenewsAt: z.iso.datetime().nullable(),
  })
  .meta({ id: 'User' })
export type User = z.infer<typeof userSchema>

/** Where the server sends an Android app's browser after Google. */
export const APP_SIGN_IN_RETURN_URL = 'iaa://oauthredirect'

/** An ID token, or a code that came through the server's relay, with the PKCE verifier of its attempt. */
export const googleProofSchema = z.union([
  z.object({ idToken: z.string().max(8192) }),
  z.object({ code: z.string().max(2048), codeVerifier: z.string().min(43).max(128) }),
])
export type GoogleProof = z.infer<typeof googleProofSchema>

/** What the app needs to know about a server before anyone signs in. */
export const serverInfoSchema = z
  .object({
    mode: z.enum(['demo', 'live']),
    model: z.enum(['connected', 'stand-in', 'none']),
    google: z.object({
      authorizationEndpoint: z.string(),
      tokenEndpoint: z.string(),
      /** Where Google returns on Android, if the server can trade the code. */
      relayUrl: z.string().optional(),
      clientIds: z.object({ web: z.string().optional(), ios: z.string().optional(), android: z.string().optional() }),
    }),
  })
  .meta({ id: 'ServerInfo' })
export type ServerInfo = z.infer<typeof serverInfoSchema>
