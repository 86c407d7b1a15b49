import { describe, expect, it } from 'vitest'

import { SIMULATED_CREDENTIALS } from '../credentials.ts'
import { DAY_MS } from './account-file.ts'
import { createInstagramSimulator, generateAccount, SAMPLES } from './index.ts'

const { metaAppId, metaAppSecret, metaConfigId } = SIMULATED_CREDENTIALS
const startedAt = new Date('2027-01-20T15:00:00Z')
const { id } = SAMPLES.established

function simulate(daysIn = 0) {
  return createInstagramSimulator({
    publicUrl: 'http://simulators.example',
    startedAt,
    now: () => new Date(+startedAt + daysIn * DAY_MS),
  }).routes
}

async function consent(routes) {
  const dialog = await routes.request(
    `/dialog/oauth?client_id=${metaAppId}&config_id=${metaConfigId}&response_type=code&redirect_uri=https://app.example/back`,
    { method: 'POST', body: new URLSearchParams({ accounts: id }) },
  )
  const code = new URL(dialog.headers.get('location')).searchParams.get('code')
  return async (redirect = '&redirect_uri=https://app.example/back') =>
    (
      await routes.request(
        `/v27.0/oauth/access_token?client_id=${metaAppId}&client_secret=${metaAppSecret}&code=${code}${redirect}`,
      )
    ).json()
}

const routes = simulate()
const { access_token } = await (await consent(routes))()

async function graph(path, from = routes) {
  const response = await from.request(`/v27.0/${path}`, { headers: { authorization: `Bearer ${access_token}` } })
  return { status: response.status, ...(await response.json()) }
}

const {
  data: [newest],
} = await graph(`${id}/media?limit=1&fields=like_count,timestamp,permalink`)

const { data: latest } = await graph(`${id}/media?fields=media_product_type`)
const [reel, feedPost] = ['REELS', 'FEED'].map(type => latest.find(post => post.media_product_type === type))

describe('the Graph API', () => {
  it.each([
    ['follows from a reel', `${reel.id}/insights?metric=reach,follows`, 400],
    ['watch time of a feed post', `${feedPost.id}/insights?metric=ig_reels_avg_watch_time`, 400],
    ['watch time in a mixed page', `${id}/media?fields=insights.metric(reels_skip_rate)`, 400],
    ["another account's reach", `${id}?fields=business_discovery.username(wildclay.works){media{insights}}`, 400],
    ['account_type', `${id}?fields=username,account_type`, 400],
    ['a retired post metric', `${newest.id}/insights?metric=reach,impressions`, 400],
    ['a retired metric in an expansion', `${id}/media?fields=insights.metric(plays)`, 400],
    ['a retired audience metric', `${id}/insights?metric=audience_city&period=lifetime`, 400],
    ['?ids=', `?ids=${id},${newest.id}`, 500],
    ['a total-only metric as a series', `${id}/insights?metric=views&period=day&metric_type=time_series`, 400],
    ['a series-only metric as a total', `${id}/insights?metric=follower_count&period=day&metric_type=total_value`, 400],
    [
      'a window over 30 days',
      `${id}/insights?metric=views&period=day&metric_type=total_value&since=0&until=2592001`,
      400,
    ],
    [
      'demographics without a timeframe',
      `${id}/insights?metric=follower_demographics&period=lifetime&metric_type=total_value&breakdown=city`,
      400,
    ],
    ['an account that was not shared', `${SAMPLES.newcomer.id}?fields=username`, 400],
  ])('refuses %s with code 100', async (_, path, status) => {
    expect(await graph(path)).toMatchObject({ status, error: { code: 100, type: 'OAuthException' } })
  })

  it('fails a call whose breakdown does not suit every metric', async () => {
    expect(await graph(`${feedPost.id}/insights?metric=follows,profile_activity&breakdown=action_type`)).toMatchObject({
      error: { code: 1 },
    })
  })

  it('gives tiny figures for a post past two years', async () => {
    const { data } = await graph(`${newest.id}/insights?metric=reach,views`, simulate(740))
    expect(data.map(metric => metric.values[0].value)).toEqual([expect.toSatisfy(reach => reach < 25), 0])
  })

  it('exchanges a code once, and only with its redirect_uri', async () => {
    const exchange = await consent(routes)
    expect(await exchange('')).toMatchObject({ error: { code: 100, error_subcode: 36008 } })
    expect(await exchange()).toEqual({ access_token: expect.any(String), token_type: 'bearer' })
    expect(await exchange()).toMatchObject({ error: { code: 100 } })
  })

  it('writes times without a colon in the offset, and gives cursors but no next on the last page', async () => {
    expect(newest.timestamp).toMatch(/:\d\d\+0000$/)
    const first = await graph(`${id}/media?limit=500`)
    const last = await graph(first.paging.next.split('/v27.0/')[1])
    expect(first.data).toHaveLength(100)
    expect(last.paging).toEqual({ cursors: { before: expect.any(String), after: expect.any(String) } })
  })
})

describe('the established sample', () => {
  it('is the same after a restart, token included, and grows as the clock moves', async () => {
    const read = from => graph(`${newest.id}?fields=like_count,timestamp,permalink`, from)
    expect(await read(simulate())).toMatchObject(newest)
    expect((await read(simulate(1))).like_count).toBeGreaterThan(newest.like_count)
    expect((await graph(`${id}/media?limit=1`, simulate(7))).data[0].id).not.toBe(newest.id)
  })

  it('gains over 100 followers in any 24 hours from the start', async () => {
    const followersAt = async daysIn => (await graph(`${id}?fields=followers_count`, simulate(daysIn))).followers_count
    for (const daysIn of [0, 0.4, 3.7, 30.2, 400])
      expect((await followersAt(daysIn + 1)) - (await followersAt(daysIn))).toBeGreaterThan(100)
  })

  it('has a page behind each permalink', async () => {
    const page = await routes.request(newest.permalink.replace('http://simulators.example/instagram', ''))
    expect(await page.text()).toContain(`${newest.like_count} likes`)
  })
})

it('generates the same account from the same seed', () => {
  expect(generateAccount({ seed: 1, posts: 30 })).toEqual(generateAccount({ seed: 1, posts: 30 }))
  expect(generateAccount({ seed: 2, posts: 0 }).profile.id).not.toBe(generateAccount({ seed: 1, posts: 0 }).profile.id)
})
