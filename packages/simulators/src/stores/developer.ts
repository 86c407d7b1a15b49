import { Buffer } from 'node:buffer'
import type { KeyObject } from 'node:crypto'
import { generateKeyPairSync, randomUUID } from 'node:crypto'
import { writeFileSync } from 'node:fs'
import { join } from 'node:path'

import type { Authority } from './certificates.ts'
import { createRoot } from './certificates.ts'

/** An app's registration with both stores. */
export interface StoreDeveloper {
  bundleId: string
  apple: { root: Authority; keyId: string; issuerId: string; publicKey: KeyObject }
  play: { email: string; publicKey: KeyObject }
  /** The server's settings for it. */
  settings: Record<string, string>
}

/** Makes fresh keys, and writes into `folder` the three files that an operator would download from the stores. */
export function createStoreDeveloper(folder: string): StoreDeveloper {
  const save = (name: string, contents: string | Buffer): string => {
    writeFileSync(join(folder, name), contents)
    return join(folder, name)
  }
  const toPem = (key: KeyObject): string => key.export({ type: 'pkcs8', format: 'pem' }).toString()
  const appleKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  const playKeys = generateKeyPairSync('rsa', { modulusLength: 2048 })
  const bundleId = 'com.example.assistant'
  const apple = { root: createRoot(), keyId: 'SIMULATED1', issuerId: randomUUID(), publicKey: appleKeys.publicKey }
  const play = { email: 'receipts@example.com', publicKey: playKeys.publicKey }
  const settings = {
    APP_BUNDLE_ID: bundleId,
    APPLE_ROOT_FILE: save('root.cer', Buffer.from(apple.root.chain[0]!, 'base64')),
    APPLE_KEY_FILE: save('key.p8', toPem(appleKeys.privateKey)),
    APPLE_KEY_ID: apple.keyId,
    APPLE_ISSUER_ID: apple.issuerId,
    PLAY_KEY_FILE: save(
      'play.json',
      JSON.stringify({ type: 'service_account', client_email: play.email, private_key: toPem(playKeys.privateKey) }),
    ),
  }
  return { bundleId, apple, play, settings }
}
