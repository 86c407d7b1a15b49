import type { IncomingMessage } from 'node:http'

import ipaddr from 'ipaddr.js'
import proxyaddr from 'proxy-addr'

// A header, because middleware may copy the request. Whatever a client sends under this name is replaced.
const HEADER = 'x-client-address'

/** Notes who sent a request. X-Forwarded-For is believed only as far back as it was written by trusted proxies. */
export function clientStamper(trustedProxies: string[]): (request: Request, incoming: IncomingMessage) => Request {
  const isTrusted = proxyaddr.compile(trustedProxies)
  return (request, incoming) => {
    request.headers.set(HEADER, proxyaddr(incoming, isTrusted) ?? '')
    return request
  }
}

/** An IPv4 address, or an IPv6 /64, since one subscriber holds all of that. */
export function clientOf(request: Request): string {
  const given = request.headers.get(HEADER) ?? ''
  if (!ipaddr.isValid(given)) return given
  const address = ipaddr.process(given)
  return address.toByteArray().slice(0, 8).join('.')
}
