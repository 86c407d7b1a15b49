import type { Buffer } from 'node:buffer'
import { createPrivateKey, X509Certificate } from 'node:crypto'
import { readFileSync } from 'node:fs'

import { z } from 'zod'

/** A path whose file is read at start-up, so that a wrong one stops the server and not a customer's purchase. */
function fileOf<Value>(what: string, parse: (contents: Buffer) => Value): z.ZodType<Value | undefined> {
  return z
    .string()
    .transform((path, context) => {
      try {
        return parse(readFileSync(path))
      } catch {
        context.addIssue(`must be the path of ${what}`)
        return z.NEVER
      }
    })
    .optional()
}

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() })

export const certificateFile = fileOf('a certificate', contents => new X509Certificate(contents))
export const privateKeyFile = fileOf('a private key', contents => createPrivateKey(contents))
export const serviceAccountFile = fileOf("a service account's JSON key", contents => {
  const { client_email, private_key } = serviceAccountSchema.parse(JSON.parse(contents.toString()))
  return { email: client_email, key: createPrivateKey(private_key) }
})

const APP_STORE_SETTINGS = ['APPLE_ROOT_FILE', 'APPLE_KEY_FILE', 'APPLE_KEY_ID', 'APPLE_ISSUER_ID']

/** A store is set up wholly or not at all. */
export function missingStoreSettings(given: Record<string, string | undefined>): string[] {
  const needed = APP_STORE_SETTINGS.some(name => given[name])
    ? [...APP_STORE_SETTINGS, 'APP_BUNDLE_ID']
    : given.PLAY_KEY_FILE
      ? ['APP_BUNDLE_ID']
      : []
  return needed.filter(name => !given[name]).map(name => `${name}: checking store receipts needs it`)
}
