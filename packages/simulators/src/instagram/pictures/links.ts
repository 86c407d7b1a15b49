import { once } from 'es-toolkit'

import type { FilePost } from '../account-file.ts'
import { DAY_MS } from '../account-file.ts'
import type { Call } from '../graph/call.ts'
import type { World } from '../world.ts'

type Pictured = Pick<FilePost, 'id' | 'picture'>

const LINK_LIFETIME_MS = 4 * DAY_MS

export function picturePath(post: Pictured): string {
  return `pictures/${encodeURIComponent(post.picture ?? 'landscape')}/${encodeURIComponent(post.id)}`
}

/** Like the real CDN's, every reply's links are new, and they run out. */
export function signPictureLinks({ world, url, account }: Call): (post: Pictured) => string | null {
  // A reply without a link leaves the earlier ones alone.
  const edition = once(() => {
    world.linkEditions.set(account.profile.id, (world.linkEditions.get(account.profile.id) ?? 0) + 1)
    return world.linkEditions.get(account.profile.id)
  })
  const root = url.href.slice(0, url.href.search(/\/v\d+\.\d+\//))
  const expiry = Math.floor((world.now().getTime() + LINK_LIFETIME_MS) / 1000).toString(16)
  return post =>
    post.picture === null
      ? null
      : `${root}/${picturePath(post)}?account=${account.profile.id}&edition=${edition()}&oe=${expiry}`
}

export function linkHasExpired(
  world: World,
  { account = '', edition, oe }: Record<string, string | undefined>,
): boolean {
  const isSuperseded =
    world.faults.get(account)?.expiresLinksAtOnce && Number(edition) !== world.linkEditions.get(account)
  return isSuperseded || (oe !== undefined && Number.parseInt(oe, 16) * 1000 < world.now().getTime())
}
