import { DAY_MS, HOUR_MS } from '@iaa/analytics'
import { toPlainText } from '@iaa/contracts'
import { range, sum } from 'es-toolkit'
import { expect, it } from 'vitest'

import { makeAccount, makePost, NOW } from '../../../../../../packages/analytics/test/accounts.ts'
import { dailyBriefing } from '../built-in/daily-briefing.ts'
import { betterThreshold, paceChange } from '../measures/follower-pace.ts'

const steady = (days, gain) => range(days).map(day => gain + (day % 3) - 1)
/** One a week, each with 100 likes, and never on the weekday of NOW. */
const weeklyPosts = (more = {}) => range(25).map(week => makePost(week * 7 + 6, more))

/** An account that gained these followers on each day up to NOW. */
function accountWith(gains, posts = weeklyPosts(), more = {}) {
  const followerHistory = range(gains.length + 1).map(day => ({
    takenAt: NOW - (gains.length - day) * DAY_MS,
    followers: 5300 + sum(gains.slice(0, day)),
  }))
  return makeAccount(posts, { followers: followerHistory.at(-1).followers, followerHistory, ...more })
}

function brief(account, more = {}) {
  const report = dailyBriefing.report({ account, now: NOW, earlier: [], notes: [], postLog: {}, runId: 'run', ...more })
  return { ...report, text: toPlainText({ blocks: [report.lead, ...report.blocks] }) }
}

const after = ({ memo }, daysAgo = 1) => ({ earlier: [{ ...memo, at: NOW - daysAgo * DAY_MS, countedAt: undefined }] })

it('says one line on a quiet day, and calls none quiet without a normal day to go by', () => {
  expect(brief(accountWith(steady(20, 10)))).toMatchObject({ title: 'A quiet day', blocks: [] })
  expect(brief(accountWith([9])).title).toBe('+9 followers')
  expect(brief(accountWith([-2000]))).toMatchObject({
    title: '−2,000 followers in a day',
    text: expect.stringContaining('37.7% of the 5,300'),
  })
})

it('tells a lasting change of pace once, with the post that came before it', () => {
  const hit = makePost(5.5, { likes: 300, caption: 'The big one' })
  const account = accountWith([...steady(15, 39), ...steady(6, 160)], [hit, ...weeklyPosts()])
  const first = brief(account)
  expect(first.title).toBe('Growth has stepped up: +160 a day, from +39')
  expect(first.lead.text).toContain('“The big one”')
  expect(brief(account, after(first)).title).not.toContain('Growth')
})

it.each([
  ['one spike', [...steady(20, 39), 900, ...steady(4, 39)]],
  ['a rise that has ended', [...steady(20, 39), 160, 160, 40, 39]],
  ['a rise of two days', [...steady(20, 39), 160, 160, 160]],
  ['a tiny account', [...steady(20, 1), ...steady(6, 4)]],
])('takes %s for no change of pace', (_, gains) => {
  expect(paceChange(accountWith(gains), NOW)).toBeNull()
})

it('suggests a threshold only when most of the week passed the present one', () => {
  expect(betterThreshold(accountWith([...steady(9, 39), ...steady(4, 160)]), NOW, 100)).toBeNull()
  expect(betterThreshold(accountWith(steady(9, -160)), NOW, 100)).toBe(250)
})

it('finds a record, a skipped reel and an old post picking up, but makes nothing of a trial reel', () => {
  const reels = weeklyPosts({ mediaType: 'reel', skipRate: 40, reach: 1000 })
  const titleWith = (more, input) =>
    brief(accountWith(steady(20, 10), [makePost(1, { mediaType: 'reel', ...more }), ...reels]), input).title
  expect(titleWith({ reach: 9000 })).toBe("Yesterday's reel is your highest-reach post yet")
  expect(titleWith({ reach: 9000, isTrial: true })).toBe('A quiet day')
  expect(titleWith({ skipRate: 65 })).toBe("People are skipping yesterday's reel")
  const postLog = reach => ({ postLog: { p48: [{ takenAt: NOW - DAY_MS, engagement: 100, reach }] } })
  expect(titleWith({}, postLog(600))).toBe('Your reel from Jan 29 is picking up again')
  expect(titleWith({}, postLog(950))).toBe('A quiet day')
})

it('gives an idea with its hook, slot and evidence on a posting day, and another the next time', () => {
  const posts = range(1, 15).map(week =>
    makePost(week * 7 - 0.25, { mediaType: 'reel', likes: [0, 0, 0, 300, 0, 200][week] || 100 }),
  )
  const account = accountWith(steady(20, 10), posts)
  const first = brief(account)
  expect(first.lead.text).toMatch(/300 likes \+ comments, 3× your usual\..* today at 5 pm, your best slot/)
  expect(first.blocks).toMatchObject([
    { type: 'posts' },
    { label: 'Hook', text: 'Part 2: Pot p20.75' },
    { label: 'Work on this' },
    {},
  ])
  expect(brief(account, after(first, 7)).idea.post.likes).toBe(200)
})

it("follows the creator's goal, and loses neither of two dates", () => {
  const account = accountWith(steady(21, 10))
  const goal = date => ({ notes: [{ id: 'g', text: 'Goal', detail: { kind: 'followerGoal', followers: 6000, date } }] })
  expect(brief(account, goal('2027-04-01')).lead.text).toBe(
    'You are 490 followers short. At +10 a day you get there around May 6. To make Apr 1 takes +35 a day.',
  )
  expect(brief(account, goal('2027-06-01')).title).toBe("You're on track for 6,000 followers")

  const notes = [
    ['Launch.', '2027-03-19'],
    ['Reel due', '2027-03-18'],
    ['Over', '2027-03-17'],
  ].map(([text, date]) => ({ id: text, text, detail: { kind: 'commitment', date } }))
  const { title, text } = brief(account, { notes })
  expect([title, text.includes('Tomorrow: Launch.'), text.includes('Over')]).toEqual(['Today: Reel due', true, false])
})

it('claims nothing about followers when Instagram has not answered', () => {
  const { title, memo } = brief(accountWith(steady(20, 10)), { now: NOW + 20 * HOUR_MS })
  expect([title, memo.countedAt]).toEqual(['No new figures from Instagram', undefined])
})

it('leads with one recurring question a week, the most asked first, unless another flares up', () => {
  const asked = (text, times, daysAgo) =>
    range(times).map(index => ({
      id: text + index,
      postId: 'p6',
      text,
      postedAt: NOW - daysAgo * DAY_MS,
      likes: 0,
      isAnswered: false,
    }))
  const standing = [...asked('Which glaze?', 3, 4), ...asked('Do you ship?', 5, 5)]
  const briefWith = (recentComments, input) =>
    brief(accountWith(steady(20, 10), weeklyPosts(), { recentComments }), input)
  const first = briefWith(standing)
  expect(first.title).toContain('Do you ship?')
  expect(briefWith(standing, after(first)).title).toBe('A quiet day')
  expect(briefWith(standing, after(first, 7)).title).toContain('Which glaze?')
  expect(briefWith([...asked('Which kiln?', 3, 0.5), ...standing], after(first)).title).toContain('Which kiln?')
})
