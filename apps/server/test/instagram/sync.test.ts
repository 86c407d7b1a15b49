import { igConnections, posts } from '@iaa/db'
import { connectInstagram, waitForSync } from '@iaa/driver/instagram'
import { graphError } from '@iaa/simulators/instagram'
import { eq, sql } from 'drizzle-orm'
import { omit, pick, range } from 'es-toolkit'
import { describe, expect, it, vi } from 'vitest'

import {
  accountChangedQueue,
  dayOneReadQueue,
  loadAccount,
  requireAccount,
  syncBeforeRun,
} from '../../src/modules/instagram/index.ts'
import { DAY, HOUR, refusalOf } from '../support/server.ts'
import { htmlError, isListing, serveInstagram, WITHOUT_INSIGHTS } from './support.ts'

const { server, runtime, instagram, ago, daysAgo, makeAccount, prepare, connect, sentTo } = await serveInstagram()

const FIELDS = ['id', 'mediaType', 'caption', 'permalink', 'likes', 'comments', 'reach', 'saves', 'shares', 'views']
const asStored = post => ({ ...pick(post, FIELDS), postedAt: new Date(post.postedAt).getTime() })
const postOf = async (creator, id) => (await creator.account()).posts.find(post => post.id === id)

describe('the first sync and the backfill', () => {
  it.each([0, 1, 50, 151])('store an account of %i posts whole', async size => {
    const creator = await connect(makeAccount(size))
    const account = await creator.account()
    expect(account.posts.map(asStored)).toEqual(creator.file.posts.map(asStored))
    expect(account).toMatchObject({
      profile: omit(creator.file.profile, ['id']),
      demographics: creator.file.demographics,
      hasWholeHistory: true,
    })
    expect(account.followerHistory).toEqual([{ takenAt: +runtime.clock.now(), followers: 10_000 }])
  })

  it('reach Home within 10 requests, report each stage, and say that older posts are still to come', async () => {
    const creator = await prepare(makeAccount(120))
    const stages = []
    let atHome
    creator.setFaults({
      async intercept(url) {
        const { state, account } = await creator.status()
        if (state === 'syncing') stages.push(`${account?.firstSyncStage ?? 'profile'}:${account?.postCount ?? 0}`)
        else
          atHome ??= {
            requests: instagram.requestsTo(creator.id).length - 1,
            account: await creator.account(),
            isLater: url.searchParams.has('after'),
          }
      },
    })
    await connectInstagram(creator, creator.file)
    expect([...new Set(stages)]).toEqual(['profile:0', 'posts:0', 'audience:50'])
    expect(atHome.requests).toBeLessThanOrEqual(10)
    expect(atHome).toMatchObject({
      isLater: true,
      account: { hasWholeHistory: false, demographics: creator.file.demographics },
    })
    expect(atHome.account.posts.filter(post => post.reach > 0)).toHaveLength(50)
  })

  it('keep unknown counts null, huge ones exact and odd text storable', async () => {
    const file = makeAccount(3)
    Object.assign(file.posts[0], { likes: null, caption: null, shares: null })
    Object.assign(file.posts[1], { views: 3_000_000_000, comments: 0, caption: 'nul\0 and half \uD83D an emoji \'"\\' })
    const [first, second] = (await (await connect(file)).account()).posts
    expect(first).toMatchObject({ likes: null, caption: null, shares: null, reach: file.posts[0].reach })
    expect(second).toMatchObject({ views: 3_000_000_000, comments: 0, caption: 'nul and half \uFFFD an emoji \'"\\' })
  })

  it('resume from the saved cursor after a worker dies', async () => {
    let pages = 0
    const creator = await connect(makeAccount(230), {
      intercept: url => (isListing(url) && ++pages > 2 ? htmlError() : undefined),
    })
    expect((await creator.status()).account).toMatchObject({ postCount: 100, hasWholeHistory: false })
    creator.setFaults({})
    const leaveLease = until =>
      runtime.db
        .update(igConnections)
        .set({ pausedUntil: null, leaseId: creator.user.id, leaseUntil: until })
        .where(eq(igConnections.userId, creator.user.id))

    await leaveLease(sql`now() + interval '1 hour'`)
    expect(await creator.requestsDuring(runtime.catchUp)).toEqual([])
    await leaveLease(sql`now() - interval '1 second'`)
    expect(await creator.requestsDuring(runtime.catchUp)).toHaveLength(3)
    expect((await creator.status()).account).toMatchObject({ postCount: 230, hasWholeHistory: true, problem: null })
  })

  it.each([false, true])(
    'give no demographics under 100 followers (Instagram refuses: %s)',
    async refusesSmallAudience => {
      const creator = await connect(makeAccount(2, { followers: 99 }), { refusesSmallAudience })
      expect((await creator.account()).demographics).toBeNull()
      instagram.setFollowers(creator.id, 100)
      await server.advance(6 * HOUR)
      expect((await creator.account()).demographics.ageGender).toEqual(creator.file.demographics.ageGender)
    },
  )
})

describe('refreshes', () => {
  it('come every 6 hours, at a different moment for each account', async () => {
    const creators = await Promise.all(range(3).map(seed => connect(makeAccount(1, { seed }))))
    const hoursOf = new Map(creators.map(creator => [creator, []]))
    for (const hour of range(1, 13)) {
      await server.advance(HOUR)
      for (const creator of creators) {
        if ((await creator.account()).syncedAt === +runtime.clock.now()) hoursOf.get(creator).push(hour)
      }
    }
    expect(Array.from(hoursOf.values(), hours => [hours.length, hours[1] - hours[0]])).toEqual(
      creators.map(() => [2, 6]),
    )
    expect(new Set(Array.from(hoursOf.values(), hours => hours[0])).size).toBeGreaterThan(1)
    expect((await sentTo(accountChangedQueue, creators[0])).filter(job => job.change === 'synced')).toHaveLength(3)
  })

  it('cover 90 days each time, and older posts weekly', async () => {
    const file = makeAccount(260)
    file.posts.forEach((post, index) => (post.postedAt = daysAgo(2 + index * 0.7)))
    const creator = await connect(file)
    const [within, older] = [file.posts[120].id, file.posts[250].id]
    for (const id of [within, older]) instagram.changePost(creator.id, id, { likes: 7 })

    await server.advance(6 * HOUR)
    expect([(await postOf(creator, within)).likes, (await postOf(creator, older)).likes]).toEqual([
      7,
      file.posts[250].likes,
    ])
    await server.advance(7 * DAY)
    expect((await postOf(creator, older)).likes).toBe(7)
  })

  it('can be asked for, and say so when Instagram is down', async () => {
    const creator = await connect(makeAccount(2))
    instagram.setFollowers(creator.id, 10_500)
    expect((await creator.refresh()).account.followers).toBe(10_500)
    creator.setFaults({ intercept: htmlError })
    expect(await refusalOf(creator.refresh())).toMatchObject({
      status: 503,
      message: expect.stringContaining('no need to reconnect'),
    })
  })
})

describe('the 24-hour reading', () => {
  it('is taken once, on the hour, and not for posts older than a day at connection', async () => {
    const file = makeAccount(2)
    file.posts[0].postedAt = ago(20 * HOUR)
    file.posts[1].postedAt = ago(25 * HOUR)
    const creator = await connect(file)
    const { id } = file.posts[0]
    await server.advance(4 * HOUR - 1000)
    expect((await postOf(creator, id)).dayOne).toBeNull()

    instagram.changePost(creator.id, id, { likes: 500, comments: 9, reach: 4000, saves: null })
    await server.advance(1000)
    instagram.changePost(creator.id, id, { likes: 800 })
    await creator.refresh()
    expect((await creator.account()).posts).toMatchObject([
      { likes: 800, dayOne: { likes: 500, comments: 9, reach: 4000, saves: null } },
      { dayOne: null },
    ])
    expect(await sentTo(dayOneReadQueue, creator)).toEqual([{ userId: creator.user.id, postId: id }])
  })

  it('is skipped when it would be late', async () => {
    const creator = await connect(makeAccount(1))
    const { id } = instagram.addPost(creator.id)
    await server.advance(31 * HOUR)
    expect((await postOf(creator, id)).dayOne).toBeNull()
  })

  it("outlasts a post's absence from the listing", async () => {
    const creator = await connect(makeAccount(1))
    const post = instagram.addPost(creator.id)
    await server.advance(DAY)
    instagram.removePost(creator.id, post.id)
    await creator.refresh()
    expect(await postOf(creator, post.id)).toBeUndefined()
    instagram.addPost(creator.id, { ...post, likes: 999 })
    await creator.refresh()
    expect(await postOf(creator, post.id)).toMatchObject({ likes: 999, dayOne: { likes: post.likes } })
  })
})

describe('the sync before a run', () => {
  it('is shared within a minute, takes two requests and rewrites only the posts that changed', async () => {
    const creator = await connect(makeAccount(40))
    const versions = async () =>
      (
        await runtime.db
          .select({ id: posts.id, version: sql`xmin::text` })
          .from(posts)
          .orderBy(posts.id)
      ).map(row => row.version)
    const before = await versions()
    instagram.changePost(creator.id, creator.file.posts[0].id, { likes: 1 })
    runtime.clock.offsetMs += 61_000

    const requests = await creator.requestsDuring(async () => {
      expect(await Promise.all(range(3).map(() => syncBeforeRun(runtime, creator.user.id)))).toEqual([
        'fresh',
        'fresh',
        'fresh',
      ])
      runtime.clock.offsetMs += 59_000
      expect(await syncBeforeRun(runtime, creator.user.id)).toBe('fresh')
    })
    expect(requests).toHaveLength(2)
    expect((await creator.account()).posts[0].likes).toBe(1)
    expect((await versions()).filter((version, index) => version !== before[index])).toHaveLength(1)
  })

  it('is stale in an outage, also for the runs that share it, and disconnected only without a token', async () => {
    const creator = await connect(makeAccount(1))
    const nextRun = () => {
      runtime.clock.offsetMs += 61_000
      return syncBeforeRun(runtime, creator.user.id)
    }
    creator.setFaults({ intercept: htmlError })
    expect(await nextRun()).toBe('stale')
    expect(
      await creator.requestsDuring(async () => expect(await syncBeforeRun(runtime, creator.user.id)).toBe('stale')),
    ).toEqual([])
    creator.setFaults({})
    expect(await nextRun()).toBe('fresh')
    instagram.endAccess(creator.id, 'expired')
    expect(await nextRun()).toBe('disconnected')
    expect(await syncBeforeRun(runtime, (await server.signIn()).user.id)).toBe('disconnected')
  })

  it('goes ahead of the rest of a backfill', async () => {
    const creator = await prepare(makeAccount(400))
    let run
    creator.setFaults({
      async intercept(url) {
        if (run || !url.searchParams.has('after')) return
        runtime.clock.offsetMs += 61_000
        run = syncBeforeRun(runtime, creator.user.id)
        await vi.waitFor(
          async () => expect(+(await creator.connection()).refreshDueAt).toBeLessThanOrEqual(+runtime.clock.now()),
          10_000,
        )
      },
    })
    const requests = await creator.requestsDuring(() => connectInstagram(creator, creator.file))
    expect(await run).toBe('fresh')
    const afterSecondPage = requests[requests.findIndex(url => url.searchParams.has('after')) + 1]
    expect(afterSecondPage.pathname).toMatch(new RegExp(`/${creator.id}$`))
  })
})

describe('the loaded account', () => {
  it('is reused until a sync or the time zone changes it', async () => {
    const creator = await connect(makeAccount(3))
    const first = await creator.account()
    expect(await creator.account()).toBe(first)
    expect((await loadAccount(runtime, { ...creator.user, timeZone: 'Asia/Tokyo' })).posts[0].hour).toBe(
      (first.posts[0].hour + 9) % 24,
    )
    instagram.addPost(creator.id)
    await creator.refresh()
    expect((await creator.account()).posts).toHaveLength(4)
  })

  it('is refused with the reason while there is none', async () => {
    const creator = await prepare(makeAccount(1))
    await expect(requireAccount(runtime, creator.user)).rejects.toMatchObject({ body: { code: 'not_connected' } })
    creator.setFaults({ intercept: url => (isListing(url) ? graphError(2, { status: 503 }) : undefined) })
    expect(await connectInstagram(creator, creator.file)).toMatchObject({
      state: 'syncing',
      account: { problem: expect.stringContaining('keep trying') },
    })
    await expect(requireAccount(runtime, creator.user)).rejects.toMatchObject({ body: { code: 'syncing' } })
    creator.setFaults({})
    await server.advance(15_000)
    expect((await waitForSync(creator)).state).toBe('active')
  })

  it('can be searched as people type, page by page, and only by its owner', async () => {
    const file = makeAccount(9)
    file.posts.forEach((post, index) =>
      Object.assign(post, WITHOUT_INSIGHTS, { caption: index % 2 ? `It’s RYE day, 100% (${index})` : 'Other' }),
    )
    const creator = await connect(file)
    const first = await creator.api('/ig/posts', { query: { search: " 100%  it's rye ", limit: 3 } })
    instagram.addPost(creator.id, { caption: 'It’s rye, 100%' })
    await creator.refresh()
    const second = await creator.api('/ig/posts', { query: { search: "100% it's rye", before: first.next } })
    expect([...first.items, ...second.items].map(card => card.id)).toEqual(
      [1, 3, 5, 7].map(index => file.posts[index].id),
    )
    expect(second.next).toBeNull()

    const stranger = await connect(makeAccount(1))
    expect(await refusalOf(stranger.api(`/ig/posts/${file.posts[0].id}/thumbnail`))).toMatchObject({ status: 404 })
  })
})
