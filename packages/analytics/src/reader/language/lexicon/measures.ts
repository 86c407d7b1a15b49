import type { Metric } from '../../../query/schema.ts'
import type { LexiconEntry } from './entry.ts'
import { PUBLISHER, WHO } from './entry.ts'

const metric = (name: Metric, pattern: string): LexiconEntry => [pattern, { type: 'metric', metric: name }]

const AS_NOUN =
  '(?= (?:counts?|totals?|numbers?|figures?|stats|ratio|rate)\\b| (?:and|or|to) (?:like|comment|save|share|view)s?\\b)'

export const MEASURES: LexiconEntry[] = [
  metric(
    'likes',
    `likes|liked|hearts|hearted|loved|(?<=most |more |least |much )love|like${AS_NOUN}|` +
      '(?<=(?:every|each|single) )like|(?<=\\d )like(?= mark| threshold| milestone| barrier|$)|' +
      '(?<=(?:comment|save|share|view) (?:and|to) )like|' +
      `(?<=${WHO} |per |most |more |least |many |much )like(?! (?:i|my|to|how|what|in|on average))`,
  ),
  metric(
    'comments',
    'comments?|commented(?: on)?|replies|remarks(?: underneath)?|talked about|discussed|(?<=most |least )(?:conversation|discussion|chatter)',
  ),
  metric('saves', 'saves?|saved|savings?|bookmarks?|bookmarked'),
  metric(
    'shares',
    'shares|(?<!(?:i|we) (?:have )?)shared|(?<=single )share|sends|(?<=(?:been|was|were|got|most|people) )sent|' +
      `reshares|reshared|forwarded|share${AS_NOUN}|share(?= the most| most| the least)|` +
      '(?<=(?:comment|save|like|view) (?:and|to) )share|' +
      `(?<=${WHO} |per |most |more |many |much |average |total )share(?! of)`,
  ),
  metric(
    'views',
    `views|viewed|visuali[sz]ations|watched|plays|played|(?:view|play)${AS_NOUN}|view(?= wise)|(?<=\\d )view|` +
      '(?<=most |least )seen|(?<=people |per |most |more |many |much |average |total )(?:view|watch)',
  ),
  metric(
    'reach',
    `reach|reached|reaches|reaching|seen by|(?<=(?:people|accounts) (?:have )?)(?:saw|seen|see)|eyeballs`,
  ),
  [
    'engagement rate (?:by|on|per|over|based on|against) reach',
    { type: 'ratio', metric: 'engagement', contrast: 'percent' },
  ],
  metric(
    'engagement',
    'engagements?|interactions?|engaged(?: with)?|likes and comments (?:combined|together|added together)|combined likes and comments',
  ),
  metric(
    'engagementRate',
    'engagement (?:rates?|percent|ratio|score)|rate of engagement|percent (?:of )?engagement|interaction rate|' +
      'how engaged (?:is|are) (?:my|our|the) (?:audience|followers)',
  ),
  metric('watchSeconds', 'watch times?|view duration|how long do (?:people|viewers|they) watch'),
  metric('follows', '(?<=(?:many|most|more|total|average|by) )follows'),
  metric('skipRate', `skip rates?|skipped|(?<=${WHO} )skip`),
  metric('profileVisits', 'profile (?:visits|views)'),
  metric(
    'bioLinkTaps',
    '(?:link in (?:my )?bio|bio link|link) (?:clicks|taps)|(?:clicks on|taps on|clicked|tapped) (?:my|the) (?:bio )?link(?: in (?:my )?bio)?',
  ),
  ['non followers?|nonfollowers?', { type: 'nonFollowers' }],
  ['(?:ask|asking|say|saying)(?: me| about)? in (?:my|the) comments', { type: 'commentText' }],
  metric(
    'characters',
    'captions? length|characters|length of (?:my |the )?captions?|how long (?:are|is) my (?:average |typical )?captions?',
  ),
  [
    '(save|share|comment|like) rate',
    ([, name]) => ({ type: 'ratio', metric: `${name}s` as Metric, contrast: 'percent' }),
  ],
  [
    '(longest|shortest) captions?',
    ([, end]) => ({ type: 'order', order: end === 'longest' ? 'highest' : 'lowest', metric: 'characters' }),
  ],
  ['hashtags?|tags?|tagged(?: with| as)?|hashtagged', { type: 'hashtag' }],
  [
    'followers?(?: base)?|(?:my|our|her|his|(?<=of )the) following(?! count)|' +
      '(?<=(?:biggest|largest|most|a) )(?:following|followed)|follows? (?:me|us|my account|the account|her|him)|' +
      'following (?:me|us|my account|her|him)|fanbase|fan base|audience size|' +
      'how (?:big|large) is my (?:audience|account|following)|size of my (?:audience|following)',
    { type: 'followers' },
  ],
  [
    `(?:am|are|is) ${PUBLISHER} (?:currently |even |actually )?following|` +
      `${PUBLISHER} (?:am |are |currently |even |actually |myself )?(?:follows?|following)|` +
      'following (?:count|number|total)|followings|accounts followed|' +
      '(?<=(?:currently|profile|account|client) )follows?(?! me| us)|^following$|' +
      '(?<=and |about |many )following(?! me| us)',
    { type: 'following' },
  ],
  [
    'audience|community|(?<=my |our )public(?! post| reel| photo| profile| account)|my people|who (?:follows|is following) me',
    { type: 'audience' },
  ],
  ['demographics?|demos?', { type: 'audience', isPlural: true }],
  ['bio|biography|username|handle', { type: 'profile' }],
]
