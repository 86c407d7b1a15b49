import { once } from 'node:events'
import type { Server } from 'node:http'
import type { AddressInfo } from 'node:net'

import { SetupProblem } from '../config/settings.ts'

/** Resolves to the address at which this machine reaches the server. */
export async function listen(server: Server, host: string, port: number): Promise<string> {
  await once(server.listen({ port, host, backlog: 4096 }), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new SetupProblem(`Could not listen on ${host}:${port} (${error.code}). Choose another port or host.`)
  })
  const bound = server.address() as AddressInfo
  const address = ['0.0.0.0', '::'].includes(bound.address)
    ? '127.0.0.1'
    : bound.family === 'IPv6'
      ? `[${bound.address}]`
      : bound.address
  return `http://${address}:${bound.port}`
}
