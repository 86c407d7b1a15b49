import { Hono } from 'hono'
import { html } from 'hono/html'
import { LRUCache } from 'lru-cache'

import { simulatedPage } from '../../page.ts'
import { positionOf } from '../accounts.ts'
import { createDice } from '../dice.ts'
import { zoneOrUtc } from '../samples/sample.ts'
import type { World } from '../world.ts'
import { paint } from './canvas.ts'
import { landscapeScene } from './landscape.ts'
import { linkHasExpired, picturePath } from './links.ts'
import { potteryScene } from './pottery.ts'

/** A PNG that depends only on its key, which may start with a pot and its glaze: "mug-celadon/17". */
export function paintPicture(key: string): Uint8Array<ArrayBuffer> {
  const dice = createDice(key)
  return new Uint8Array(paint(potteryScene(key.split('/')[0]!, dice) ?? landscapeScene(dice)))
}

// Painting holds the demo's only process for tens of milliseconds, so a large account's posts share pictures.
const VARIANTS = 40

function keyOf({ subject, postId }: Record<'subject' | 'postId', string>): string {
  return `${subject}/${Math.floor(createDice(postId).between(0, VARIANTS))}`
}

/** Posts' pictures, and the pages that their permalinks open. */
export function pictureRoutes(world: World): Hono {
  const painted = new LRUCache<string, Uint8Array<ArrayBuffer>>({ max: 300, memoMethod: key => paintPicture(key) })

  return new Hono()
    .get('/pictures/:subject/:postId', context =>
      linkHasExpired(world, context.req.query())
        ? context.text('URL signature expired', 403)
        : context.body(painted.memo(keyOf(context.req.param())), 200, {
            'content-type': 'image/png',
          }),
    )
    .get('/p/:accountId/:postId', context => {
      const account = world.accounts.find(context.req.param('accountId'), zoneOrUtc(context.req.query('timeZone')))
      const post = account?.posts[positionOf(account, context.req.param('postId')) ?? -1]
      if (!account || !post)
        return context.html(simulatedPage("This post isn't available", html`<p>It may have been removed.</p>`), 404)
      const postedOn = new Date(post.postedAt).toLocaleString('en-US', {
        timeZone: account.timeZone,
        dateStyle: 'medium',
        timeStyle: 'short',
      })
      return context.html(
        simulatedPage(
          `@${account.profile.username}`,
          html` <img src="${world.publicUrl}/instagram/${picturePath(post)}" alt="The post's picture" />
            <p>
              ${post.likes?.toLocaleString('en-US')} likes · ${post.comments?.toLocaleString('en-US')} comments ·
              ${postedOn}
            </p>
            <div style="white-space: pre-line">${post.caption}</div>`,
        ),
      )
    })
}
