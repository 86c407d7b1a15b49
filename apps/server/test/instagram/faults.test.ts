import { connectInstagram, giveConsent, returnFromConsent } from '@iaa/driver/instagram'
import { graphError } from '@iaa/simulators/instagram'
import { range } from 'es-toolkit'
import { describe, expect, it, vi } from 'vitest'

import { syncBeforeRun } from '../../src/modules/instagram/index.ts'
import { DAY, HOUR, refusalOf } from '../support/server.ts'
import {
  failing,
  htmlError,
  isExpansion,
  isFollows,
  isListing,
  isPostInsights,
  pacificMidnight,
  serveInstagram,
  WITHOUT_INSIGHTS,
} from './support.ts'

const { server, runtime, instagram, daysAgo, makeAccount, prepare, connect } = await serveInstagram()

const MINUTE = 60_000
const isLaterPage = url => isListing(url) && url.searchParams.has('after')
const storedIds = async creator => (await creator.account()).posts.map(post => post.id)

/** Its newest 90 days take more than one page. */
function busyAccount(size) {
  const file = makeAccount(size)
  file.posts.forEach((post, index) => (post.postedAt = daysAgo(2 + index)))
  return file
}

async function expectNoAlarm(creator) {
  expect(await creator.status()).toMatchObject({ state: 'active', account: { status: 'active' } })
  expect(await creator.notices()).toEqual([])
}

describe('insights', () => {
  it('are read post by post when every expansion fails', async () => {
    const file = makeAccount(50)
    Object.assign(file.posts[7], WITHOUT_INSIGHTS)
    const creator = await connect(
      file,
      failing(isExpansion, () => graphError(100, { subcode: 2108006 })),
    )
    expect((await creator.account()).posts.map(post => post.reach)).toEqual(file.posts.map(post => post.reach))
  })

  it.each([false, true])(
    'are not asked for again on posts from before the switch to professional (left out of expansions: %s)',
    async omitsMissingInsights => {
      const file = makeAccount(30)
      file.posts.slice(20).forEach(post => Object.assign(post, WITHOUT_INSIGHTS))
      const creator = await connect(file, { omitsMissingInsights })
      instagram.changePost(creator.id, file.posts[19].id, { reach: 1 })
      expect((await creator.requestsDuring(creator.refresh)).filter(isPostInsights)).toEqual([])
      expect((await creator.account()).posts.slice(19, 21)).toMatchObject([{ reach: 1 }, WITHOUT_INSIGHTS])
    },
  )

  it('keep reach and saves on a post that refuses views, and views on the others', async () => {
    const file = makeAccount(6)
    const creator = await connect(file, { refusedMetrics: [{ metric: 'views', postId: file.posts[2].id }] })
    expect((await creator.account()).posts).toMatchObject(
      file.posts.map(({ reach, saves, shares, views }, index) => ({
        reach,
        saves,
        shares,
        views: index === 2 ? null : views,
      })),
    )
  })

  it.each(['reach', 'follower_demographics'])('go on without %s once it is retired', async metric => {
    const creator = await connect(makeAccount(12))
    const [post] = creator.file.posts
    instagram.changePost(creator.id, post.id, { likes: 5, saves: 4 })
    creator.setFaults({ refusedMetrics: [{ metric }] })
    await server.advance(DAY)
    const account = await creator.account()
    expect(account).toMatchObject({
      syncedAt: +runtime.clock.now(),
      demographics: creator.file.demographics,
      hasInsightsPermission: true,
    })
    expect(account.posts[0]).toMatchObject({ likes: 5, saves: 4, reach: post.reach, views: post.views })
    expect((await creator.status()).account.problem).toBeNull()
    await expectNoAlarm(creator)
  })

  it('are unknown, with the reason, when every call for them is forbidden, and fill in once they are allowed', async () => {
    const creator = await connect(
      makeAccount(160),
      failing(
        url => isExpansion(url) || url.pathname.endsWith('/insights'),
        () => graphError(10),
      ),
    )
    expect(await creator.account()).toMatchObject({
      hasInsightsPermission: false,
      demographics: null,
      posts: range(160).map(() => WITHOUT_INSIGHTS),
    })
    expect(instagram.requestsTo(creator.id).filter(isPostInsights).length).toBeLessThanOrEqual(5)
    const { id } = await creator.api('/chat/threads', { method: 'POST', body: {} })
    const { reply } = await creator.api(`/chat/threads/${id}/messages`, {
      method: 'POST',
      body: { text: 'which post had the most reach?', requestId: id },
    })
    expect(JSON.stringify(reply.result.blocks)).toContain('allow insights')
    await expectNoAlarm(creator)

    creator.setFaults({})
    await server.advance(6 * HOUR)
    expect((await creator.account()).posts.map(post => post.reach)).toEqual(creator.file.posts.map(post => post.reach))
  })

  it.each([false, true])(
    'that Instagram has forgotten are unknown, and never replace good ones (post by post: %s)',
    async isPostByPost => {
      const file = makeAccount(2)
      file.posts[0].postedAt = daysAgo(695)
      file.posts[1].postedAt = daysAgo(1100)
      const creator = await connect(
        file,
        failing(
          url => isPostByPost && isExpansion(url),
          () => graphError(100),
        ),
      )
      instagram.changePost(creator.id, file.posts[0].id, { likes: 9 })
      await server.advance(30 * DAY)
      expect((await creator.account()).posts).toMatchObject([
        { likes: 9, reach: file.posts[0].reach, views: file.posts[0].views },
        { likes: file.posts[1].likes, ...WITHOUT_INSIGHTS },
      ])
    },
  )

  it('stay allowed when only one post is forbidden or gone', async () => {
    const file = makeAccount(8)
    const creator = await connect(file, {
      intercept: url =>
        isExpansion(url) || url.href.includes(file.posts[0].id)
          ? graphError(10)
          : url.href.includes(file.posts[1].id)
            ? graphError(100, { subcode: 33 })
            : undefined,
    })
    expect(await creator.account()).toMatchObject({
      hasInsightsPermission: true,
      posts: file.posts.map(({ reach }, index) => ({ reach: index < 2 ? null : reach })),
    })
  })

  it('never hold up the posts, and are fetched the next day after an outage', async () => {
    const creator = await connect(
      makeAccount(160),
      failing(url => isExpansion(url) || isPostInsights(url), htmlError),
    )
    expect(await storedIds(creator)).toHaveLength(160)
    creator.setFaults({})
    await server.advance(DAY)
    expect((await creator.account()).posts.at(-1).reach).toBe(creator.file.posts.at(-1).reach)
  })
})

describe('daily follows', () => {
  function accountWithFollows() {
    return {
      ...makeAccount(1),
      dailyFollows: range(-9, 1).map(day => ({
        endsAt: pacificMidnight(runtime, -day),
        follows: day && 20 - day,
        unfollows: day && 3,
      })),
    }
  }

  it.each([false, true])(
    "are stored day by day, without the newest day's placeholder (window's start left out: %s)",
    async excludesWindowStart => {
      const creator = await connect(accountWithFollows(), { excludesWindowStart })
      expect((await creator.account()).dailyFollows).toEqual(
        creator.file.dailyFollows.slice(0, -1).map(day => ({ ...day, endsAt: Date.parse(day.endsAt) })),
      )
    },
  )

  it('never spread one 30-day total over the days', async () => {
    const results = [
      { dimension_values: ['FOLLOWER'], value: 900 },
      { dimension_values: ['NON_FOLLOWER'], value: 350 },
    ]
    const creator = await connect(
      accountWithFollows(),
      failing(isFollows, () =>
        Response.json({ data: [{ total_value: { breakdowns: [{ dimension_keys: ['follow_type'], results }] } }] }),
      ),
    )
    expect((await creator.account()).dailyFollows).toEqual([])
  })
})

describe('a wild follower count', () => {
  const countsOf = async creator => {
    const { profile, followerHistory } = await creator.account()
    return [profile.followers, [...new Set(followerHistory.map(snapshot => snapshot.followers))]]
  }

  it.each([0, 900, 400_000])('of %i that passes is never stored', async wild => {
    const creator = await connect(makeAccount(1, { followers: 41_200 }))
    instagram.setFollowers(creator.id, wild)
    await server.advance(6 * HOUR)
    await creator.refresh()
    expect(await countsOf(creator)).toEqual([41_200, [41_200]])
    instagram.setFollowers(creator.id, 41_230)
    await server.advance(6 * HOUR)
    expect(await countsOf(creator)).toEqual([41_230, [41_200, 41_230]])
  })

  it('that holds is believed, even while it keeps climbing, and zero only after a day', async () => {
    const creator = await connect(makeAccount(1, { followers: 500 }))
    for (const [followers, hours, believed] of [
      [4000, 6, 500],
      [9000, 6, 9000],
      [0, 6, 9000],
      [0, 6, 9000],
      [0, 18, 0],
    ]) {
      instagram.setFollowers(creator.id, followers)
      await server.advance(hours * HOUR)
      expect((await countsOf(creator))[0]).toBe(believed)
    }
  })
})

describe('a page that repeats', () => {
  it.each([30, 110])('at the end of %i posts ends the sync', async size => {
    const creator = await connect(busyAccount(size), { repeatsLastPage: true })
    expect((await creator.requestsDuring(() => server.advance(7 * DAY))).filter(isListing).length).toBeLessThan(8)
    expect((await creator.status()).account).toMatchObject({ postCount: size, hasWholeHistory: true, problem: null })
  })

  it('in the middle, under ever new cursors, ends it too and hides nothing older', async () => {
    const creator = await connect(busyAccount(110))
    const { id, postedAt } = creator.file.posts[0]
    let cursor = 0
    const samePage = () =>
      Response.json({
        data: [{ id, media_type: 'IMAGE', timestamp: postedAt }],
        paging: { next: 'more', cursors: { after: `${cursor++}` } },
      })
    creator.setFaults(failing(isListing, samePage))
    expect((await creator.requestsDuring(() => server.advance(7 * DAY))).filter(isListing)).toHaveLength(4)
    expect((await creator.status()).account).toMatchObject({ postCount: 110, problem: null })
  })
})

describe('a refused token', () => {
  it('with code 190/0 expires the connection, pauses runs and sends one notice', async () => {
    const creator = await connect(makeAccount(2))
    creator.setFaults({ intercept: () => graphError(190, { subcode: 0 }) })
    await server.advance(6 * HOUR)
    expect(await creator.requestsDuring(() => server.advance(2 * DAY))).toEqual([])
    expect(await creator.status()).toMatchObject({ state: 'expired', account: { postCount: 2, purgesOn: null } })
    expect(await syncBeforeRun(runtime, creator.user.id)).toBe('disconnected')
    expect(await creator.notices()).toMatchObject([{ title: 'Reconnect Instagram' }])
  })

  it('says why when Meta wants a check cleared', async () => {
    const creator = await connect(makeAccount(1))
    creator.setFaults({ intercept: () => graphError(190, { subcode: 459 }) })
    expect(await creator.refresh()).toMatchObject({
      state: 'expired',
      account: { problem: expect.stringContaining('confirm something') },
    })
  })
})

describe('rate limits', () => {
  it('with HTTP 403 and code 4 on page two keep the posts, pause every call and resume', async () => {
    const creator = await connect(busyAccount(110))
    creator.setFaults(failing(isLaterPage, () => graphError(4, { status: 403 })))
    expect((await creator.requestsDuring(() => server.advance(6 * HOUR))).filter(isLaterPage)).toHaveLength(1)
    await expectNoAlarm(creator)
    expect(await storedIds(creator)).toHaveLength(110)

    creator.setFaults({})
    instagram.changePost(creator.id, creator.file.posts[70].id, { likes: 3 })
    expect(
      await creator.requestsDuring(async () => {
        await server.advance(14 * MINUTE)
        expect(await syncBeforeRun(runtime, creator.user.id)).toBe('stale')
        expect(await refusalOf(creator.refresh())).toMatchObject({ status: 503 })
      }),
    ).toEqual([])
    await server.advance(MINUTE)
    expect((await creator.account()).posts[70].likes).toBe(3)
  })

  it('in the usage headers are obeyed before any error, for as many minutes as they say', async () => {
    const creator = await connect(makeAccount(2))
    creator.setFaults({ usage: { percent: 100, minutesToRegain: 25 } })
    expect(await creator.requestsDuring(() => server.advance(6 * HOUR))).toHaveLength(1)
    creator.setFaults({})
    expect(await creator.requestsDuring(() => server.advance(24 * MINUTE))).toEqual([])
    await server.advance(MINUTE)
    expect((await creator.account()).syncedAt).toBe(+runtime.clock.now())
  })

  it('during the first sync do not keep the creator from Home', async () => {
    const creator = await connect(makeAccount(60), {
      intercept: url => (isExpansion(url) ? graphError(100) : isPostInsights(url) ? graphError(4) : undefined),
    })
    expect(await creator.status()).toMatchObject({ state: 'active', account: { postCount: 50 } })
    creator.setFaults({})
    await server.advance(15 * MINUTE)
    expect(await creator.account()).toMatchObject({
      hasWholeHistory: true,
      demographics: creator.file.demographics,
      posts: creator.file.posts.map(({ reach }) => ({ reach })),
    })
  })
})

describe('other failures', () => {
  it('of one account leave the others to finish, and it is retried', async () => {
    const creators = await Promise.all(range(3).map(() => connect(makeAccount(2))))
    const areSynced = () =>
      Promise.all(creators.map(async creator => (await creator.account()).syncedAt === +runtime.clock.now()))
    creators[0].setFaults({
      async intercept() {
        await vi.waitFor(async () => expect(await areSynced()).toEqual([false, true, true]), 15_000)
        return htmlError()
      },
    })
    await server.advance(6 * HOUR)
    expect(await areSynced()).toEqual([false, true, true])
    await expectNoAlarm(creators[0])
    creators[0].setFaults({})
    await server.advance(15_000)
    expect((await areSynced())[0]).toBe(true)
  })

  it('with HTTP 500 and code 100 wait for the next period, where an outage is retried', async () => {
    const [refused, down] = await Promise.all([connect(makeAccount(1)), connect(makeAccount(1))])
    refused.setFaults({ intercept: () => graphError(100, { status: 500 }) })
    down.setFaults({ intercept: () => graphError(2, { status: 500 }) })
    await server.advance(6 * HOUR)
    const retries = await down.requestsDuring(async () => {
      expect(
        await refused.requestsDuring(async () => {
          for (const wait of [15_000, 15_000, 15_000, 5 * HOUR]) await server.advance(wait)
        }),
      ).toEqual([])
    })
    expect(retries).toHaveLength(3)
    await expectNoAlarm(refused)
  })

  it('that ask for less data get smaller pages', async () => {
    const creator = await connect(
      makeAccount(75),
      failing(
        url => isListing(url) && url.searchParams.get('limit') > 10,
        () => graphError(1, { status: 500 }),
      ),
    )
    expect(await storedIds(creator)).toEqual(creator.file.posts.map(post => post.id))
  })

  it.each([
    ['HTML', () => new Response('<html>Log in</html>')],
    ['another shape', () => Response.json({ data: 'none' })],
    ['an empty list', () => Response.json({ data: [] })],
    ['a next page without a cursor', () => Response.json({ data: [], paging: { next: 'more' } })],
  ])('such as a listing of %s with HTTP 200 remove nothing', async (_, respond) => {
    const creator = await connect(makeAccount(3))
    creator.setFaults(failing(isListing, respond))
    await server.advance(7 * DAY)
    expect(await storedIds(creator)).toHaveLength(3)
    await expectNoAlarm(creator)
  })

  it("in one entry of a listing cost only that entry's update", async () => {
    const creator = await connect(makeAccount(2))
    const [first, second] = creator.file.posts
    const readable = {
      id: second.id,
      media_type: 'IMAGE',
      timestamp: second.postedAt,
      permalink: second.permalink,
      like_count: 1,
      comments_count: 'many',
    }
    creator.setFaults(
      failing(isListing, () => Response.json({ data: [{ id: first.id, media_type: 'HOLOGRAM' }, readable] })),
    )
    await server.advance(7 * DAY)
    expect((await creator.account()).posts).toMatchObject([{ likes: first.likes }, { likes: 1, comments: null }])
  })
})

describe('a post that is missing', () => {
  it('from a complete listing leaves the account, and from a partial one stays', async () => {
    const creator = await connect(busyAccount(200))
    const [recent, old] = [creator.file.posts[3].id, creator.file.posts[120].id]
    for (const id of [recent, old]) instagram.removePost(creator.id, id)

    creator.setFaults(failing(isLaterPage, htmlError))
    await server.advance(7 * DAY)
    expect(await storedIds(creator)).toHaveLength(200)

    creator.setFaults({})
    await server.advance(MINUTE)
    expect(await storedIds(creator)).toEqual(
      creator.file.posts.map(post => post.id).filter(id => id !== recent && id !== old),
    )
  })

  it('leaves even when it was the only one', async () => {
    const creator = await connect(makeAccount(1))
    instagram.removePost(creator.id, creator.file.posts[0].id)
    expect((await creator.refresh()).account.postCount).toBe(0)
  })
})

it('picture links that expire are replaced without a second post, and a picture that cannot be had is a 404', async () => {
  const creator = await connect(makeAccount(2), { expiresLinksAtOnce: true })
  const [first, second] = creator.file.posts.map(post => () => creator.api(`/ig/posts/${post.id}/thumbnail`))
  expect(await creator.requestsDuring(() => server.advance(6 * HOUR))).not.toEqual([])
  expect(await storedIds(creator)).toHaveLength(2)
  expect(await creator.requestsDuring(async () => expect((await first()).type).toBe('image/png'))).toEqual([])

  await creator.refresh()
  expect(await creator.requestsDuring(async () => expect((await second()).type).toBe('image/png'))).toHaveLength(1)
  creator.setFaults({ expiresLinksAtOnce: true, intercept: htmlError })
  expect(await refusalOf(first())).toMatchObject({ status: 404 })
})

it('a list of shared accounts that is empty at first is tried again, and one that stays empty connects nothing', async () => {
  const [late, never] = await Promise.all([prepare(makeAccount(1)), prepare(makeAccount(1))])
  late.setFaults({ emptyAccountLists: 1 })
  const outcomes = await Promise.all([
    connectInstagram(late, late.file),
    giveConsent(never, []).then(url => returnFromConsent(never, url)),
  ])
  expect(outcomes).toMatchObject([{ state: 'active' }, { state: 'noAccount', account: null }])
})
