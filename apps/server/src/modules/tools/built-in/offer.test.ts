import { expect, it } from 'vitest'

import { offerTool } from './offer.ts'

it.each([
  ['Write a caption about my first glaze test', 'caption-generator', { topic: 'my first glaze test' }],
  [
    'can you give me 3 funny captions for a reel of my cat knocking over a mug?',
    'caption-generator',
    { topic: 'a reel of my cat knocking over a mug', tone: 'playful' },
  ],
  ['CAPTION IDEAS: my funny dog', 'caption-generator', { topic: 'my funny dog' }],
  [
    'draft a caption for the studio sale in a professional tone',
    'caption-generator',
    { topic: 'the studio sale', tone: 'professional' },
  ],
  ['i need a caption', 'caption-generator', {}],
  ['Pitch Clayworks', 'brand-outreach', { brand: 'Clayworks' }],
  ['pitch this brand', 'brand-outreach', {}],
  ['I want to pitch Clayworks', 'brand-outreach', { brand: 'Clayworks' }],
  [
    'help me write a pitch to Oak & Ash about a two-reel series, please',
    'brand-outreach',
    { brand: 'Oak & Ash', offer: 'a two-reel series' },
  ],
  ['Draft an email to Clayworks offering one reel.', 'brand-outreach', { brand: 'Clayworks', offer: 'one reel' }],
  ['how much should i charge for a reel in euros?', 'rate-calculator', { deliverable: 'reel', currency: 'EUR' }],
  ["what's my rate for stories, in £", 'rate-calculator', { deliverable: 'story', currency: 'GBP' }],
  ['what should I charge for a post in Canadian dollars', 'rate-calculator', { deliverable: 'post', currency: 'CAD' }],
  ['when should I post?', 'best-posting-times', {}],
  ['best time of day to post', 'best-posting-times', {}],
  ['audit my account', 'profile-audit', {}],
  ['how can I improve my bio', 'profile-audit', {}],
  ['why did my last post flop', 'post-performance', {}],
  ['plan my week', 'weekly-content-plan', {}],
])('offers a filled-in tool for “%s”', (text, toolId, values) => {
  const offer = offerTool(text)
  expect([offer?.toolId, offer?.values]).toEqual([toolId, values])
})

it.each([
  'which caption got the most likes?',
  'give me the caption of my best post',
  'give me posts with captions over 500 characters',
  'what is my engagement rate?',
  'how many posts mention a football pitch?',
  'show my best post',
  '',
])('offers nothing for “%s”', text => expect(offerTool(text)).toBeNull())
