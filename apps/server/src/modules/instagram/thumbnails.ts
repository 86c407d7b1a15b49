import { Buffer } from 'node:buffer'

import { currentAccountOf, posts } from '@iaa/db'
import { and, eq, sql } from 'drizzle-orm'
import { ofetch } from 'ofetch'

import type { Services } from '../../config/services.ts'
import { prepareQuery } from '../../database/prepared.ts'
import { notFound } from '../../http/refusal.ts'
import type { Runtime } from '../../runtime.ts'
import { findConnection, graphFor } from './connections.ts'
import { GraphFailure, orFailure } from './graph/failure.ts'
import { readThumbnailUrl } from './graph/media.ts'

const TIMEOUT_MS = 10_000
const LARGEST_BYTES = 8 * 1024 * 1024
// No SVG, which can hold scripts.
const PICTURE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/heic']

export function isPictureLink({ simulatorsUrl }: Pick<Services, 'simulatorsUrl'>, link: string): boolean {
  const url = URL.parse(link)
  if (!url) return false
  return simulatorsUrl
    ? url.href.startsWith(`${simulatorsUrl}/instagram/pictures/`)
    : url.protocol === 'https:' && url.port === '' && /\.(?:cdninstagram\.com|fbcdn\.net)$/.test(url.hostname)
}

export interface Picture {
  bytes: Uint8Array<ArrayBuffer>
  mediaType: string
}

async function download(link: string): Promise<Picture | undefined> {
  const response = await ofetch.raw(link, {
    responseType: 'stream',
    redirect: 'error',
    retry: false,
    ignoreResponseError: true,
    signal: AbortSignal.timeout(TIMEOUT_MS),
  })
  const type = response.headers.get('content-type') ?? ''
  if (!response.ok || !response._data || !PICTURE_TYPES.includes(type)) return void (await response._data?.cancel())
  const parts: Uint8Array<ArrayBuffer>[] = []
  let size = 0
  for await (const part of response._data) {
    size += part.length
    if (size > LARGEST_BYTES) return
    parts.push(part as Uint8Array<ArrayBuffer>)
  }
  return { bytes: Buffer.concat(parts), mediaType: type }
}

async function tryLink({ services }: Runtime, link: string | null | undefined): Promise<Picture | undefined> {
  return link && isPictureLink(services, link) ? download(link).catch(() => undefined) : undefined
}

export function pictureResponse(picture: Picture | undefined): Response {
  if (!picture) throw notFound('picture')
  return new Response(picture.bytes, {
    headers: {
      'content-type': picture.mediaType,
      'cache-control': 'private, max-age=86400',
      'vary': 'authorization',
      'x-content-type-options': 'nosniff',
    },
  })
}

const pictureLink = prepareQuery(
  'picture_link',
  { link: posts.thumbnailUrl, connectionId: posts.connectionId },
  () => sql`
    select thumbnail_url, connection_id from ${posts}
    where connection_id = ${currentAccountOf(sql.placeholder('userId'))} and id = ${sql.placeholder('postId')}
      and not is_hidden`,
)

/** The picture of one of the user's posts. Instagram's links last only days, so one that fails is asked for afresh. */
export async function readPostPicture(runtime: Runtime, userId: string, postId: string): Promise<Picture | undefined> {
  const [found] = await pictureLink(runtime.db, { userId, postId })
  const picture = await tryLink(runtime, found?.link)
  if (picture || !found?.link) return picture

  const connection = await findConnection(runtime, userId)
  if (connection?.id !== found.connectionId || connection.status !== 'active' || connection.problem) return
  const renewed = await orFailure(readThumbnailUrl(graphFor(runtime, connection), postId))
  if (renewed instanceof GraphFailure) return
  await runtime.db
    .update(posts)
    .set({ thumbnailUrl: renewed })
    .where(and(eq(posts.connectionId, connection.id), eq(posts.id, postId)))
  return tryLink(runtime, renewed)
}

/** Every sync renews its link. */
export async function readAvatar(runtime: Runtime, userId: string): Promise<Picture | undefined> {
  return tryLink(runtime, (await findConnection(runtime, userId))?.avatarUrl)
}
