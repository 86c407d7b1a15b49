import { createRemoteJWKSet, errors, jwtVerify } from 'jose'
import { z } from 'zod'

import { Refusal } from '../../http/refusal.ts'
import type { Runtime } from '../../runtime.ts'
import { perRuntime } from '../../runtime.ts'

const identitySchema = z.object({
  sub: z.string().min(1),
  email: z.string(),
  email_verified: z.literal(true),
  name: z.string().optional(),
})
export type GoogleIdentity = z.infer<typeof identitySchema>

const googleKeys = perRuntime(({ services }) => createRemoteJWKSet(new URL(services.google.keysUrl)))

const BAD_TOKEN_ERRORS = [
  errors.JWSInvalid,
  errors.JWTInvalid,
  errors.JWTExpired,
  errors.JWTClaimValidationFailed,
  errors.JWSSignatureVerificationFailed,
  errors.JWKSNoMatchingKey,
  errors.JWKSMultipleMatchingKeys,
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  z.ZodError,
]

export const signInRefused = (): Refusal =>
  new Refusal(401, 'sign_in_refused', 'Google could not confirm that sign-in. Please try again.')

export const googleUnavailable = (): Refusal =>
  new Refusal(503, 'google_unavailable', "Google isn't answering right now. Please try again in a moment.")

export async function verifyGoogleToken(runtime: Runtime, idToken: string): Promise<GoogleIdentity> {
  try {
    const { payload } = await jwtVerify(idToken, googleKeys(runtime), {
      algorithms: ['RS256'],
      issuer: ['https://accounts.google.com', 'accounts.google.com'],
      audience: Object.values(runtime.services.google.clientIds).filter(Boolean),
      requiredClaims: ['exp'],
      clockTolerance: 300,
    })
    return identitySchema.parse(payload)
  } catch (err) {
    if (BAD_TOKEN_ERRORS.some(kind => err instanceof kind)) throw signInRefused()
    runtime.log.warn({ err }, "could not get Google's signing keys")
    throw googleUnavailable()
  }
}
