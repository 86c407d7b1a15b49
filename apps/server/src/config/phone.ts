import { randomBytes } from 'node:crypto'
import { networkInterfaces } from 'node:os'

import { sortBy } from 'es-toolkit'

import type { Environment, Settings } from './settings.ts'
import { readSettings, SetupProblem } from './settings.ts'

/** This computer's address on the local network. Home routers favour 192.168, while 172 is often a container bridge. */
export function localNetworkAddress(interfaces = networkInterfaces()): string {
  const addresses = Object.values(interfaces)
    .flatMap(entries => entries ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
  const [best] = sortBy(
    addresses,
    ['192.168.', '10.', '172.'].map(
      prefix =>
        ({ address }) =>
          !address.startsWith(prefix),
    ),
  )
  if (!best) throw new SetupProblem("This computer is on no network. Join your phone's Wi-Fi, or set PUBLIC_URL.")
  return best.address
}

/** The settings of `--phone`: open to the local network, behind a key. Any that the operator gives stand. */
export function readPhoneSettings(environment: Environment): Settings {
  return readSettings({
    ...environment,
    HOST: environment.HOST?.trim() || '0.0.0.0',
    DEMO_KEY: environment.DEMO_KEY?.trim() || randomBytes(16).toString('base64url'),
  })
}
