import type { Query } from '../query/schema.ts'

export interface Missing {
  /** Runs on normalized words. */
  pattern: RegExp
  reason: string
  nearest: Query
}

const RECENT_REACH: Query = { ask: 'mean', metrics: ['reach'], filter: { last: 12 } }
export const RECENT_RESPONSE: Query = { ask: 'mean', metrics: ['likes', 'comments'], filter: { last: 12 } }
const GROWTH: Query = { ask: 'growth' }

function missing(pattern: string, reason: string, nearest: Query): Missing {
  return { pattern: new RegExp(`(?<![\\w#])(?:${pattern})(?!\\w)`), reason, nearest }
}

const PERSON = '(?:people|followers?|accounts?|users?|person|fan|friends?)'
const POST = '(?:posts?|reels?|carousels?|photos?|videos?|pics?)'

/** What people ask for that we do not hold, the more particular first. */
export const MISSING: Missing[] = [
  missing(
    '(?:who|which|what|names?|list|anyone|anybody|someone|did (?!i|we)|show)\\b(?! (?:is|was) (?:my|the) (?:number|total))(?: \\w+){0,5} (?:unfollows?|unfollowed|unfollowers|unfollowing|un follow\\w*|(?:stopped|quit) following)|who (?:\\w+ ){0,2}(?:left|lose|lost)|follow(?:s|ing)? (?:me )?back|blocked|muted',
    'Instagram never says who unfollows, mutes or blocks you',
    GROWTH,
  ),
  missing(
    '(?:story|stories|highlights)',
    'Stories are not synced, so I have no story views, replies or taps',
    RECENT_REACH,
  ),
  missing(
    '@[\\w.]+|competitors?|competition|rivals?|(?:other|similar|another) (?:\\w+ )?(?:accounts?|profiles?|\\w{2,}(?<!follow|numb|quart|oth)ers|brands|creators?|influencers?|bloggers?|pages?|people in)|(?:industry|niche) (?:average|benchmark|standard)|benchmarks?(?! (?:my|our|reels|photos|carousels|videos)\\b)|someone else|followers (?:does|has) (?!(?:my|our|the|this|that|it|she|he) )\\w+(?: \\w+)? (?:have|got)|my (?:friend|sister|brother)s? (?:account|page|followers|engagement|posts?)',
    "I can only see your own account, not anyone else's",
    { ask: 'engagementRate' },
  ),
  missing('tiktok|tik tok|youtube|facebook|twitter|pinterest|snapchat|linkedin|twitch', 'I can only see Instagram', {
    ask: 'followers',
  }),
  missing(
    `what (?:did|do|are|have|were) ${PERSON} (?:\\w+ )?(?:say|said|saying|write|writing|written|think|ask|asking)|(?:say|says|said|saying|write|wrote|writing|written|ask|asking|asked|complain\\w*|talking) (?:\\w+ ){0,3}comments?(?: section)?|comments? (?:\\w+ ){0,6}(?:say|says|said|saying)|what (?:did|do|are|have|were) ${PERSON} (?:\\w+ )?comment\\w*|(?:read(?: out)?|show me|list|summari[sz]e|see) (?:me )?(?:the |my )?(?:latest |last |recent |top )?comments(?! count| per| total| and)|(?:negative|positive|nice|nicest|rude|hate|nasty|funniest|spam|meanest|angry|kind) comments?|comments? (?:\\w+ ){0,5}(?:positive|negative)|sentiment|(?:words?|emojis?|questions?|topics?) (?:\\w+ ){0,3}in (?:my|the) comments|(?:text|content|wording|tone|mood|vibe|gist|themes?) (?:of|in) (?:the |my )?comments|comment (?:text|content)|(?:top|best|liked|last|latest|1th|which) comment(?! count)`,
    'I have how many comments each post got, but not what they say',
    { ask: 'rank', metrics: ['comments'], filter: { last: 12 } },
  ),
  missing(
    'dms?|direct messages?|messages|messaged|message requests|inbox',
    'I have no access to your messages',
    RECENT_RESPONSE,
  ),
  missing(
    '(?:visit\\w*|view\\w*|look\\w* (?:at|on)|check\\w*(?: out)?|stalk\\w*|saw) (?:to |on |of )?(?:my|our|the) (?:profile|page)|(?:profile|page) (?:\\w+ )?(?:visit\\w*|views?|viewed)|visits|visitors|stalk\\w*|screenshot\\w*|lurk\\w*',
    'Profile visits are not part of what I sync, and Instagram never says who visited',
    RECENT_REACH,
  ),
  missing(
    `who (?!gets|wins|got|has (?:more|the|better|higher))(?:\\w+ ){0,2}(?:liked|likes|saved|saves|shared|shares|commented|comments|viewed|watched|watches|saw|engages|interacts|followed|tagged|mentioned)|(?:which|what) (?:of my |specific |particular )?${PERSON} (?!count|number|total|growth|age|gender|percent|share|base|gain|change|demo|split|breakdown|are (?:from|in)|like (?:the )?most)(?:\\w+ ){0,2}(?:lik\\w+|comment\\w*|sav\\w+|shar\\w+|engag\\w+|interact\\w*|view\\w*|watch\\w*|most|follow\\w*)|(?:names?|usernames?|list|emails?|email addresses|phone numbers) of (?:\\w+ ){0,3}${PERSON}|(?:biggest|top|loyal|active|engaged|newest|latest|famous) (?:fan|follower|commenter|supporter|liker)s?(?! (?:count|city|cities|countr|age|growth|gain|location|number|total|figure))|who (?:is|are|was|were) (?:it|the (?:people|person|ones)) (?:that|who)|did my (?:sister|brother|mum|mom|mother|dad|father|son|daughter|friend|ex|husband|wife|grand\\w+) (?:\\w+ )?(?:see|like|watch|view|save|share)|who (?:\\w+ ){1,3}(?:top|biggest|new|newest|engaged) followers|(?:fake|real|genuine|ghost|bot|inactive|verified) followers|bots|followers are (?:fake|real|bots|verified)`,
    'Instagram gives counts, never the people behind them',
    RECENT_RESPONSE,
  ),
  missing(
    'clicks?|clicked|clicking|click through|ctr|taps|tapped|traffic',
    'Link clicks and taps are not part of what I sync',
    RECENT_REACH,
  ),
  missing(
    'sales?|revenue|sold|sell|orders|purchases?|bought|income|earnings|profit|conversions?|cac|roas|[ei]nquiries|bookings|reservations|customers|leads(?! in| on| for| by)(?<=(?:many|any) leads)|sign ?ups|signed up|donations|roi|commissions?|(?:money|dollars) (?!could |can |should |would )(?:\\w+ ){0,4}(?:make|made|earn\\w*|bring|brought|get|got)|how much (?:did|have) (?:i|we) (?:earn\\w*|ma[dk]e|spen[dt]|(?:get|been) paid)|ad spend|spen[dt] on|cpm|cpc',
    'I have no sales, earnings or spending data',
    { ask: 'price' },
  ),
  missing(
    'watch (?:time|duration|hours|through)|(?:view|viewing|play) (?:time|duration)|retention|completion|drop off|skip rate|replays?|rewatch\\w*|how long (?:\\w+ ){1,4}watch\\w*|(?:seconds|minutes|hours) (?:\\w+ ){0,4}watch\\w*|watch\\w* (?:\\w+ ){0,4}(?:the end|way through)|(?:reel|video) (?:length|duration)|how long (?:is|are|was) my (?:\\w+ )?(?:reel|video)s?',
    'Watch time and video length are not part of what I sync',
    { ask: 'mean', metrics: ['views'], filter: { formats: ['reel'], last: 12 } },
  ),
  missing('impressions?', 'Instagram has replaced impressions with views', {
    ask: 'mean',
    metrics: ['views'],
    filter: { last: 12 },
  }),
  missing(
    'non followers?|(?:paid (?:versus|and|or) organic|organic (?:versus|and|or) paid) reach|explore(?: page| tab)?|(?:came?|comes) from (?:hashtags|search)',
    "I have each post's whole reach, but not where it came from",
    RECENT_REACH,
  ),
  missing(
    `${POST} (?:\\w+ ){0,5}(?:most|more|new) (?:new )?(?:followers|follows)|(?:followers|follows) (?:\\w+ ){0,5}(?:from|through|off) (?:\\w+ ){0,3}${POST}|(?:followers|follows) did (?:\\w+ ){1,3}${POST}`,
    'I cannot tell which post a follower came from',
    GROWTH,
  ),
  missing(
    '(?:followers|audience|people) (?:are |is )?(?:\\w+ ){0,2}(?:online|active|awake)',
    'I do not have when your followers are online',
    { ask: 'bestTimes' },
  ),
  missing(
    '(?:followers|audience) (?:\\w+ ){0,3}(?:interests?|interested|jobs?|a living|speak|earn|married|parents|iphone|android)|(?:interests|languages?|occupations?|education(?:al)?|devices?|ethnicity|religion) (?:\\w+ ){0,3}(?:followers|audience)',
    'Instagram describes your audience only by age, gender and place',
    { ask: 'audience' },
  ),
  missing(
    '(?:my|last|instagram|ig) (?:lives?|livestreams?)|live (?:streams?|videos?|viewers|broadcasts?)|(?:which|what|trending) (?:audio|sounds?|music|songs?)|shadow ?ban\\w*',
    'That is not part of what Instagram shares with me',
    RECENT_REACH,
  ),
]

export function findMissing(text: string): Missing | undefined {
  return MISSING.find(({ pattern }) => pattern.test(text))
}
