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

/** What the app needs to know about a server before anyone signs in. */
export const serverInfoSchema = z
  .object({
    mode: z.enum(['demo', 'live']),
    model: z.enum(['connected', 'stand-in', 'none']),
    google: z.object({
      authorizationEndpoint: z.string(),
      tokenEndpoint: z.string(),
      clientIds: z.object({ web: z.string().optional(), ios: z.string().optional(), android: z.string().optional() }),
    }),
  })
  .meta({ id: 'ServerInfo' })
export type ServerInfo = z.infer<typeof serverInfoSchema>
