import { expect, it } from 'vitest'

import { offerAutomation } from './offer.ts'

it.each([
  [
    'every Monday at 9 send me my best post',
    { type: 'weekly', weekday: '1', time: '09:00', instructions: 'Send me my best post' },
  ],
  [
    'Can you send me my top 3 reels every Friday at 5:30pm?',
    { type: 'weekly', weekday: '5', time: '17:30', instructions: 'Send me my top 3 reels' },
  ],
  [
    'EVERY EVENING AT 7, tell me how today went',
    { type: 'daily', time: '19:00', instructions: 'Tell me how today went' },
  ],
  ['give me a post idea every morning', { type: 'daily', time: '08:00', instructions: 'Give me a post idea' }],
  ['send me a weekly summary', { type: 'weekly', weekday: '1', time: '08:00', instructions: 'Send me a summary' }],
  ['remind me on Sundays to plan my week', { type: 'weekly', weekday: '7', instructions: 'Remind me to plan my week' }],
  ['Each Sunday night summarize my week', { type: 'weekly', weekday: '7', time: '21:00' }],
  ['tell me when I hit 10k followers', { type: 'threshold', metric: 'followers', op: 'above', value: '10000' }],
  ['Alert me if my engagement rate drops below 2.5%', { metric: 'engagementRate', op: 'below', value: '2.5' }],
  ['let me know when a post reaches 1,000 likes', { metric: 'likes', op: 'above', value: '1000' }],
  ['If I lose more than 50 followers in a day, warn me', { metric: 'followerChange', op: 'below', value: '-50' }],
  ['remind me if I haven’t posted in a week', { metric: 'daysSincePost', op: 'above', value: '7' }],
])('fills in the editor for "%s"', (text, values) => {
  expect(offerAutomation(text)).toMatchObject({ opens: 'automationEditor', values })
})

it.each([
  'which post got the most comments?',
  'Should I post every day?',
  'Do I post every Monday at 9?',
  'How many likes do I get on Mondays?',
  'show me my average likes on Mondays',
  'Show me how many posts I made each week',
  'what is my daily follower growth',
  'Daily follower change?',
  'Tell me if I should post every day at 9am',
  'tell me when I got 500 likes',
  'Tell me if any post has more than 1000 likes',
  'tell me when to post',
  'every day I post a reel, is that too much?',
  'send me my best post',
])('leaves "%s" to be answered now', text => {
  expect(offerAutomation(text)).toBeNull()
})
