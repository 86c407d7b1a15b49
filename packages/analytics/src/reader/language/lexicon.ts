import type { MediaType } from '@iaa/contracts'

import type { Bound, Metric } from '../../query/schema.ts'
import type { Meaning, Unit } from './tokens.ts'

/** A pattern over normalized words, and what it means. The longest match wins, then the earliest entry. */
export type Entry<Context = unknown> = [
  pattern: string,
  meaning: Meaning | ((groups: string[], context: Context) => Meaning | null),
]

const metric = (name: Metric, pattern: string): Entry => [pattern, { type: 'metric', metric: name }]
const unit = (name: Unit, pattern: string): Entry => [pattern, { type: 'unit', unit: name }]
const limit = (is: Bound['is'], pattern: string): Entry => [pattern, { type: 'is', is }]
const currency = (code: string, pattern: string): Entry => [pattern, { type: 'currency', code }]

function format(formats: MediaType[], pattern: string): Entry {
  return [
    `(?:${pattern})(?: format)?`,
    ([text]) => ({ type: 'format', filter: { formats }, isPlural: text!.endsWith('s') }),
  ]
}

const WHO = '(?:people|followers|audience|users|accounts|they|everyone|viewers)'
const MEASURED = '(?:reach|likes|views|engagement|comments|saves|shares|rate)'
const PUBLISHER = '(?:i|we|she|he|client|creator|account)'

const AS_NOUN =
  '(?= (?:counts?|totals?|numbers?|figures?|stats|ratio|rate)\\b| (?:and|or|to) (?:like|comment|save|share|view)s?\\b)'

const MEASURES: Entry[] = [
  metric(
    'likes',
    `likes|liked|hearts|hearted|loved|(?<=most |more |least |much )love|like${AS_NOUN}|(?<=(?:every|each|single) )like|(?<=\\d )like(?= mark| threshold| milestone| barrier|$)|(?<=(?:comment|save|share|view) (?:and|to) )like|(?<=${WHO} |per |most |more |least |many |much )like(?! (?:i|my|to|how|what|in|on average))`,
  ),
  metric(
    'comments',
    'comments?|commented(?: on)?|replies|remarks(?: underneath)?|talked about|discussed|(?<=most |least )(?:conversation|discussion|chatter)',
  ),
  metric('saves', 'saves?|saved|savings?|bookmarks?|bookmarked'),
  metric(
    'shares',
    `shares|(?<!(?:i|we) (?:have )?)shared|(?<=single )share|sends|(?<=(?:been|was|were|got|most|people) )sent|reshares|reshared|forwarded|share${AS_NOUN}|share(?= the most| most| the least)|(?<=(?:comment|save|like|view) (?:and|to) )share|(?<=${WHO} |per |most |more |many |much |average |total )share(?! of)`,
  ),
  metric(
    'views',
    `views|viewed|visuali[sz]ations|watched|plays|played|(?:view|play)${AS_NOUN}|view(?= wise)|(?<=\\d )view|(?<=most |least )seen|(?<=people |per |most |more |many |much |average |total )(?:view|watch)`,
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
    'engagement (?:rates?|percent|ratio|score)|rate of engagement|percent (?:of )?engagement|interaction rate|how engaged (?:is|are) (?:my|our|the) (?:audience|followers)',
  ),
  metric('watchSeconds', 'watch times?|view duration|how long do (?:people|viewers|they) watch'),
  metric('follows', '(?<=(?:many|most|more|total|average|by) )follows'),
  metric('skipRate', 'skip rates?|skipped'),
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
    'followers?(?: base)?|(?:my|our|her|his|(?<=of )the) following(?! count)|(?<=(?:biggest|largest|most|a) )(?:following|followed)|follows? (?:me|us|my account|the account|her|him)|following (?:me|us|my account|her|him)|fanbase|fan base|audience size|how (?:big|large) is my (?:audience|account|following)|size of my (?:audience|following)',
    { type: 'followers' },
  ],
  [
    `(?:am|are|is) ${PUBLISHER} (?:currently |even |actually )?following|${PUBLISHER} (?:am |are |currently |even |actually |myself )?(?:follows?|following)|following (?:count|number|total)|followings|accounts followed|(?<=(?:currently|profile|account|client) )follows?(?! me| us)|^following$|(?<=and |about |many )following(?! me| us)`,
    { type: 'following' },
  ],
  [
    'audience|community|(?<=my |our )public(?! post| reel| photo| profile| account)|my people|who (?:follows|is following) me',
    { type: 'audience' },
  ],
  ['demographics?|demos?', { type: 'audience', isPlural: true }],
  ['bio|biography|username|handle', { type: 'profile' }],
]

const POSTS: Entry[] = [
  format(
    ['reel'],
    '(?:video )?reels?|reels? videos?|(?<=(?:best|worst|last|latest|newest|recent|which|viewed|liked|per|typical) )real(?! quick)',
  ),
  format(
    ['carousel'],
    '(?:photo |image )?carousels?|albums?|slideshows?|slide shows?|swipes?|photo dumps?|multi (?:image|photo)',
  ),
  format(
    ['image'],
    '(?:single |static |still )?(?:photos?|pics?|pictures?|images?|photographs?|fotos?|piccys?|piccies|snaps?)|stills|statics?',
  ),
  format(['reel', 'video'], 'videos?|vids?|clips?|films?'),
  format(['video'], '(?:feed|regular|normal|non reel) videos?'),
  [
    `(?<=${PUBLISHER} (?:have |even |ever |usually |normally |typically |actually |last |not |just )?)(?:post|upload|publish|share|shared|drop|dropped|put|make|made|do|did|create|created|release|ship|shipped)|(?<=to )(?:post|upload)|posted|posting|publish|published|publishing|uploaded|uploading|released|(?:put|bung|bunged|stick|stuck|chuck|chucked|pop|popped|push|pushed|churn|churned|crank|cranked|grind|pump|pumped|bang|banged|knock|knocked|throw|thrown|threw) (?:up|out|a post up)|(?<!(?:${MEASURED}|followers|follower count) )(?:went|go|gone) up|(?:went|go|gone) (?:out|live)|shown up`,
    { type: 'posted' },
  ],
  ['posts|uploads|assets|contributions|publications|deliverables|content|things', { type: 'post', isPlural: true }],
  [
    '(?:regular |standard |plain |ordinary |normal feed |normal grid )?post|upload|asset|contribution|publication|piece of content|(?<=(?:last|latest|recent|newest|1th|best|worst|liked|popular) )thing|performer',
    { type: 'post' },
  ],
  ['story(?: frames?| slides?)?|stories', { type: 'story' }],
  [
    '(?:last|latest|newest|most recent|recent most|most recently|recent|previous|freshest|past|final|(?<=my |the )new(?= (?:post|reel|photo|carousel|video|pic)\\b))(?: time)?',
    { type: 'newest' },
  ],
  ['oldest|earliest|very 1th|1th(?! of)', { type: 'oldest' }],
  [
    'mentions?|mentioned|mentioning|says?(?<=(?:that|which|posts?|reels?|captions?|not|ones|carousels?|photos?) says?)|(?<=(?:posts?|reels?|captions?|ones|carousels?|photos?) )saying|(?<=(?:i|we) )(?:said|wrote|written|say|write)(?: about)?|contains?|contained|containing|(?:key)?words?|phrase|term|(?:talks?|talked|talking)(?<!most talked) about|refers? to|references?|referencing',
    { type: 'mention' },
  ],
  [
    '(?<=(?:posts?|reels?|captions?|ones?|carousels?|photos?|videos?|posted)(?: that| which)?(?: are| is| were| was)?(?: not)? )(?:about|regarding)(?! \\d| how| what)',
    { type: 'mention', code: 'topic' },
  ],
  [
    '(?:in|within|inside) (?:the |its |their |my )?(?:captions?|text|description)(?: text)?|captions?|in (?:it|them)',
    { type: 'caption' },
  ],
]

const ASKS: Entry[] = [
  [
    'how many(?: times)?|how much|number of(?: times)?|amount of|quantity of|counts?|tally|no of|number|headcount',
    { type: 'many' },
  ],
  [
    'how often|how frequently|how regularly|frequency|cadence|how consistent(?:ly)?|posting (?:rate|pace|schedule)',
    { type: 'often' },
  ],
  [
    'totals?|sum(?: of| up)?|summed|in all|all in all|all together|tot(?:ted)? up|altogether|cumulative|aggregate|add(?:ed|s)? (?:up|together)|all told|lifetime(?= likes| views| comments)',
    { type: 'statistic', statistic: 'total' },
  ],
  ['(?:on |in )?average|averaged|averaging|(?<!(?:i|you) )mean', { type: 'statistic', statistic: 'mean' }],
  ['median|p50|50th percentile|typical|midpoint|middle value', { type: 'statistic', statistic: 'median' }],
  [
    'as a (?:general )?rule|ordinarily|typically|usual|usually|normal|normally|generally',
    { type: 'statistic', statistic: 'median', isQuality: true },
  ],
  [
    'percent|proportion|fraction|portion|share|(?<=what |which |what is the )part(?= of)|how much of|slice|chunk|split|makeup|make up',
    { type: 'percent' },
  ],
  ['ratio', { type: 'ratio' }],
  [
    'most|highest|greatest|largest|maximum|max|peak|busiest|most (?:often|frequently|frequent|common|active)|mostly|mainly|majority|main|descending|all time high|personal (?:best|record)|pb|high score|primary|dominant|predominant|biggest|furthest|farthest|widest|broadest|heaviest|record(?= number| for)',
    { type: 'order', order: 'highest' },
  ],
  [
    'least|lowest|fewest|smallest|narrowest|minimum|min|ascending|all time low|quietest|least (?:often|frequently|common|active)',
    { type: 'order', order: 'lowest' },
  ],
  [
    '(?:best|bestest|prime|finest|standout|star|hottest|top|strongest|highest(?= perform))(?: perform(?:ing|ed|ance))?|most (?:popular|successful|engaging|viral)|leading|leader|winner|winning|champion|champ|tops the (?:list|charts?)|(?:biggest|greatest) (?:hit|success|win|winner)|heavy hitter|mvp|goat|(?:resonated?|landed|connected|took off|take off)(?: the)? (?:most|best)|(?:popped|pop|pops) off(?: the)?(?: most| hardest)?|(?:blew up|blow up|went off)(?: the)?(?: most)?|went (?:down|over)(?: the)? best|fastest|(?:ate|slapped|slayed|hit|went|killed it|crushed it|smashed it)(?: the)? (?:most|hardest)|went (?:the )?most viral|biggest banger',
    { type: 'order', order: 'highest', isQuality: true },
  ],
  [
    '(?:worst|bottom|weakest|poorest|lowest(?= perform))(?: perform(?:ing|ed|ance))?|least (?:popular|successful|engaging|well)|(?:poorly|badly)(?: the)? most|most (?:poorly|badly)|(?:biggest )?flops?|saddest|dodgiest|crappiest|lousiest|dead last|(?:other|opposite) end|(?:flopped|tanked|bombed|underperformed)(?: the)?(?: most| hardest| worst)?|slowest|biggest (?:dud|fail|failure|miss|l|letdown|disappointment)',
    { type: 'order', order: 'lowest', isQuality: true },
  ],
  ['more|less|fewer|higher|lower|bigger|greater|larger', { type: 'comparative' }],
  [
    '(?:more|less) (?:popular|successful|engaging)|better|worse|stronger|weaker|outperforms?|outperforming|beats?|wins?|ahead|faster|slower',
    { type: 'comparative', isQuality: true },
  ],
  [
    'versus|than|benchmark(?= (?:my|our|reels|photos|carousels|videos)\\b)|next to|alongside|contrast|weigh(?:ed)? up|measures? up(?: to| against)?|against|compared?(?: to| with)?|compares(?: to| with)?|comparing|comparison|stacks? up(?: against| to)?|as opposed to|relative to|side by side|head to head|differ|difference|variance(?=.* between)',
    { type: 'versus' },
  ],
  [
    'worth (?:it|posting|doing|making|bothering(?: with)?)(?: for me)?|as (?:well|good)(?= as)',
    { type: 'comparative', isQuality: true },
  ],
  ['as (?:many|much)(?= (?:likes|comments|saves|shares|views|reach|engagement)\\b)', { type: 'comparative' }],
  ['how (?:many|much) (?:more|fewer|less)', { type: 'contrast', contrast: 'difference' }],
  ['how many times (?:more|as many|higher|better|bigger)', { type: 'contrast', contrast: 'ratio' }],
  ['(?:the )?rest|others?|everything else|remaining|otherwise', { type: 'rest' }],
  [
    '(?:longest|biggest|largest) (?:gap|break|pause|silence|hiatus|stretch|time)(?: (?:i (?:have )?(?:went|gone|took) )?(?:between|without) (?:my |2 )?(?:posts|posting|a post))?|longest i (?:have )?(?:ever )?(?:went|gone) without posting',
    { type: 'gap', order: 'highest' },
  ],
  [
    '(?:gaps?|breaks?|time|interval|days|how long)(?: do i (?:usually )?(?:wait|leave|go))? between|gaps',
    { type: 'gap' },
  ],
  ['(?:how long|how many days)(?: has it been| is it)? (?:since|ago)|(?:days|time) since', { type: 'sinceLast' }],
  [
    `trends?|trending(?: up| down)?|(?:going|gone|went|trending) (?:up|down)(?: or (?:up|down))?|(?:go )?up or down|go down|(?<=${MEASURED} )(?:go up|drop|fall|rise|dip|improve)|improving|improved|declining|declined|dropping|rising|falling|increasing|decreasing|slipping|dropped|getting (?:better|worse)(?: or (?:better|worse))?|over time|(?<=${MEASURED} (?:is |are )?)(?:up|down)(?! to)`,
    { type: 'trend' },
  ],
  [
    'gain|gains|gained|gaining|grow|grows|grew|grown|growing|growth|increased?|changed?|(?<!many (?:followers )?(?:did|have) (?:i|we) )(?:lose|lost)|lose or gain|losing|loss|pick(?:ed)? up(?! the most)|acquired?|won(?! the)|put on(?<=followers (?:\\w+ ){1,2}put on)|(?:net )?new(?= followers?| people)|(?:am|are) (?:i|we) (?:up|down)|(?:go|went|gone) up(?: by)?(?<=(?:followers?|count) \\w+ up(?: by)?)|joined|(?<=followers )came in addition|started following(?: me)?|followed me|delta|diff|movement',
    { type: 'growth' },
  ],
  [
    'unfollows?(?: me| us)?|unfollowed(?: me| us)?|unfollowers|stopped following(?: me| us)?|(?<=many (?:followers )?(?:did|have) (?:i|we) )(?:lose|lost)(?! or)|lost followers|followers lost',
    { type: 'growth', code: 'unfollows' },
  ],
  [
    '(?<=(?:subjects?|topics?|themes?|hooks?|openings?) )works?|doing|perform|performs|performed|performing|performance|summary|overview|recap|summarize|summarise|fare|fared|how (?:did|was|were|is|are)|how well',
    { type: 'doing' },
  ],
  [
    `charge|charging|tariff?s?|commercials|price|prices|pricing|priced|quote|fee|fees|cost|costs|worth|rates?|rate card|ask for|ask(?= in | per |$)|asking price|be paid|get paid|(?<=how much )money (?:should|could|can|would) ${PUBLISHER} (?:get|make|earn)(?= for)|pay me|invoice|bill`,
    { type: 'price' },
  ],
  [
    'sponsored|sponsor|sponsorship|paid|brands?|branded|collab|collaboration|partnership|deal|promo|promotional|advert|advertiser|company',
    { type: 'sponsor' },
  ],
  ['should|ought|recommend|recommended|suggest|suggested|optimal|ideal|good(?= time| day| hour)', { type: 'should' }],
  ['when(?! (?:i|we) | it comes| posted| the caption)|what (?:date|day)(?= (?:did|was) )', { type: 'when' }],
]

const UNITS: Entry[] = [
  unit(
    'format',
    '(?:post |content |media )?(?:formats?|types?)(?: of (?:posts?|content|media))?|(?:kinds?|sorts?) of (?:posts?|content|media)',
  ),
  unit('subject', 'subjects?|topics?|themes?'),
  unit('hook', 'hooks?|openings?'),
  unit('weekday', 'days? of (?:the )?week|(?<=(?:which|what|best|worst|by|per|each|top|busiest) )weekday'),
  unit('day', 'days?'),
  unit('hour', 'hours?(?: of (?:the )?day)?'),
  unit('time', 'times?(?: of (?:the )?day)?|(?:time )?slots?|timings?'),
  unit('week', 'weeks?'),
  unit('month', 'months?'),
  unit('quarter', 'quarters?'),
  unit('year', 'years?'),
  unit('city', 'city|cities|towns?'),
  unit(
    'country',
    'country|countries|countrys|nations?|markets?|locations?|geo|geography|whereabouts|where(?= (?:are|is|do|does) | my| most| in the world)(?!.*(?:count|number|rate|stand|sit))',
  ),
  unit('gender', 'genders?|sex'),
  unit(
    'age',
    'ages?(?: (?:groups?|ranges?|brackets?|bands?|category))?(?! \\d| of \\d)|how old(?! is (?:my|our|the) (?:account|page|profile))',
  ),
  ['sweet spots?|golden hours?', { type: 'should' }],
  [
    '(daily|weekly|monthly)',
    ([, word]) => ({ type: 'per', unit: ({ daily: 'day', weekly: 'week' } as const)[word!] ?? 'month' }),
  ],
  [
    '(?:per|a|(?:in|on) (?:a|an average|a typical|a normal)) (day|week|month)(?! ago)',
    ([, word]) => ({ type: 'per', unit: word as Unit }),
  ],
  ['month (?:by|to|over|on) month', { type: 'unit', unit: 'month', isPlural: true }],
  ['per|for every|apiece', { type: 'per' }],
]

const AUDIENCE: Entry[] = [
  ['women|womens|woman|females?|girls|ladies|gals|girlies', { type: 'gender', segment: { gender: 'F' } }],
  [
    'men|mens|(?<=(?:is|are) )man|males?|guys|boys|dudes|blokes|lads|gents|gentlemen',
    { type: 'gender', segment: { gender: 'M' } },
  ],
  ['(?:unspecified|unknown|undisclosed)(?: gender)?', { type: 'gender', segment: { gender: 'U' } }],
  ['teens|teenagers|minors|underage', { type: 'age', segment: { maxAge: 17 } }],
  ['adults', { type: 'age', segment: { minAge: 18 } }],
  [
    '(?:years?|y) (?:olds?|of age)|aged|ages?(?: of)?|(?:age )?(?:group|bracket|band|segment|category|cohort)',
    { type: 'years' },
  ],
]

const LIMITS: Entry[] = [
  limit(
    'over',
    '(?:gone|went|got|get|go|made it) past(?= (?:the )?\\d)|(?:over|above|beyond|(?:more|higher|greater|bigger|older|better) th[ae]n|more of|in excess of|upwards of|north of|exceed(?:s|ed|ing)?|surpass(?:es|ed)?|pass(?:ed)?|cross(?:ed)?|topped|broke|broken|break|cracked|crack|cleared|beat)(?= (?:the )?(?:age (?:of )?)?(?:\\d|one ))',
  ),
  limit(
    'under',
    '(?:under|below|beneath|(?:less|fewer|lower|younger|smaller) th[ae]n|less of|short of|sub)(?= (?:the )?(?:age (?:of )?)?(?:\\d|one ))',
  ),
  limit('at least', 'at least|no (?:less|fewer) than|(?:a )?minimum(?: of)?(?= \\d)|hit(?= \\d)'),
  limit('at most', 'at most(?= \\d)|no more than|up to(?= \\d)|(?:a )?maximum(?: of)?(?= \\d)'),
  limit('exactly', 'exactly(?= \\d| one )'),
  [
    '(?:or|and) (?:more|over|above|up|upwards|older|higher|greater)(?! th[ae]n| \\d)(?<=(?:\\d|likes|comments|views|saves|shares|people|accounts|years|old|one) \\w+ \\w+)|(?<=\\d )and(?=$| likes| views| comments| saves| shares| followers| years)(?! \\w+ (?:over|under|above|below|at) )',
    { type: 'orBeyond', is: 'at least' },
  ],
  [
    '(?:or|and) (?:less|fewer|under|below|younger|lower)(?! th[ae]n| \\d)(?<=(?:\\d|likes|comments|views|saves|shares|people|accounts|years|old|one) \\w+ \\w+)',
    { type: 'orBeyond', is: 'at most' },
  ],
  ['(\\d+(?:\\.\\d+)?)s?', ([, digits]) => ({ type: 'number', value: Number(digits) })],
  [
    'one(?= (?:likes?|comments?|saves?|shares?|hashtags?|or more)\\b)(?<=(?:least|than|exactly|only|just|with|over) one)',
    { type: 'number', value: 1 },
  ],
  ['(?:a )?dozen', { type: 'number', value: 12 }],
  ['(\\d+)th', ([, digits]) => ({ type: 'ordinal', value: Number(digits) })],
  ['runner up|next(?= best| worst| highest| lowest| most| one|$)', { type: 'ordinal', value: 2 }],
  ['between', { type: 'between' }],
]

const CURRENCIES: Entry[] = [
  currency('USD', 'usd|(?:us |usa |american |united states )?dollars?|bucks'),
  currency('EUR', 'eur|euros?'),
  currency('GBP', 'gbp|(?:british |uk )?pounds?(?: sterling)?|sterling|quid'),
  currency('CHF', 'chf|(?:swiss )?francs?'),
  currency('CAD', 'cad|canadian dollars?'),
  currency('AUD', 'aud|(?:australian|aussie) dollars?'),
  currency('NZD', 'nzd|(?:new zealand|nz|kiwi) dollars?'),
  currency('SGD', 'sgd|singapore(?:an)? dollars?'),
  currency(
    'other',
    'jpy|yen|inr|rupees?|pesos?|mxn|brl|reais|krw|yuan|cny|rmb|rand|zar|naira|kron(?:a|e|or|er)|sek|nok|dkk|pln|zloty|lira|rubles?|dirhams?|aed|baht|rupiah|ringgit|hkd|hong kong dollars?',
  ),
]

const GRAMMAR: Entry[] = [
  [
    '(?:no )?(?:i )?meant|(?:no )?i mean|no wait|wait no|no sorry|or rather|scratch that|correction|^no$|^no(?= just| only| sorry| not| the | in | for | by )|nope|nah',
    { type: 'again' },
  ],
  [
    'not|no|non|never|fail(?:s|ed)? to|without|except(?: for)?|excluding|exclude|excluded|other than|with the exception of|apart from|aside from|besides|outside(?: of)?|minus|ignoring|ignore|leaving out|leave out|omitting|omit|skip|skipping|lacks?|lacking|neither|rather than|instead of|(?:anything|everything|all) but|(?:any|every) day (?:but|except|other than|apart from)|but not|barring|net of|(?:filter|filtering|cut) out|(?:drop|ditch|lose|get rid of|strip out|take away|leave off)(?= (?:the |my )?(?:reels|photos|carousels|videos)\\b)|bar(?= the| reels| photos| carousels| videos)|take out|taking out|remove|removing|forget(?: about)?(?= the| my| reels| photos| carousels| videos)|disregard|disregarding|setting aside|not counting|not including',
    { type: 'not' },
  ],
  ['what|which|who', { type: 'wh' }],
  [
    'did|was|were|got|gotten|had|has|have (?:i|we)(?! got)|(?<=(?:i|we) )have(?= \\w+ed| gotten)',
    { type: 'verb', isPast: true },
  ],
  ['do|does|is|are|am|get|gets|have|done', { type: 'verb' }],
  ['of|among|amongst', { type: 'of' }],
  [
    'by|as per|in terms of|based on|according to|when it comes to|as far as|(?:for|on|in)(?= (?:likes|comments|saves|shares|views|reach|engagement)\\b)',
    { type: 'by' },
  ],
  [
    'with|use|uses|used|using|featuring|features?|featured|bear|bears|bearing|carry|carries|carrying|carried|includes?|including|included|regarding|(?<!(?:what|how) )about|when(?:ever)? (?:i|we)|when posted|when the(?= caption)',
    { type: 'with' },
  ],
  ['and', { type: 'and' }],
  ['or|nor', { type: 'or' }],
  ['to', { type: 'to' }],
  ['my|mine|our|ours|her|his|i|we', { type: 'mine' }],
  ['people|accounts|users|viewers|everyone', { type: 'people' }],
  [
    '(?:what|how) about|what of|how (?:is it|does (?:it|that) look)(?= with| by| for)|same(?: thing| question| again| cut| filters?| query)?|(?<!(?:i|we) )(?:do (?:the same|that|it)|make (?:it|that))|instead|switch to|ditto|change (?:it |that )?to|likewise|similarly|this time(?! last| a )|again|repeat(?: that)?',
    { type: 'again' },
  ],
  [
    'only|just|solely|exclusively|alone|(?:limit|limited|limiting|restrict|restricted|restricting|confine|confined|narrow|narrowing|(?<!(?:the|that) (?:\\w+ )?)filter|filtered|filtering|focus|focusing|sticking)(?: it| that| this)?(?: down)?(?: to| by)?',
    { type: 'only' },
  ],
  ['one', { type: 'one' }],
  ['ones', { type: 'one', isPlural: true }],
  [
    'it|its|(?:that|this)(?: same| particular)? (?:one|post|reel|photo|pic|carousel|video|vid)|that(?=$| get| got| have| do$| one)|(?:the )?same (?:post|reel|one)',
    { type: 'that' },
  ],
  ['those|these|(?<=(?:following|followers|audience|live|from|based) )there$|them|they|their', { type: 'those' }],
  [
    '(?:that|the same|same) (?:same )?(?:(day|week|month|quarter|year)|period|time|timeframe|stretch|span)|(?<!^(?:(?:and|ok|okay|so|well) )*)then',
    ([, name]) => ({ type: 'then', unit: name as Unit }),
  ],
  [
    'ever|(?<=^(?:and |what about |how about )?)overall$|(?:of )?all times?|lifetime|in history|since (?:i (?:started|began|joined)|the (?:start|beginning)(?! of)|day one)',
    { type: 'ever' },
  ],
  ['each|respectively|separately|individually', { type: 'each' }],
  ['combined|together|collectively', { type: 'combined' }],
  [
    'how (?:(?:do|can|could|should|would) (?:i|we|you)|to)(?! compare| stack| know| see| check| price| charge)|what is in(?= my| the)|what (?:does|do) \\w+(?: \\w+)? mean|(?:did|have|do) i (?:like|liked|save|saved|comment|commented|reply|replied|view|viewed|watch|watched)|rate (?:my|this)|(?:at|by) \\d+(?! ?[ap]m| oclock)|(?:have|has|with|use|using) (?:only|just)(?= #)',
    { type: 'unsure' },
  ],
  [
    `this time(?= last| a )|(?<=(?:the|that) (?:\\w+ )?)filters?|(?:range|spread|distribution)(?= of (?:my |our )?${MEASURED})|why|boost|if|unless|will|next(?! reel| post| photo| carousel| video)|(?<!(?:post|upload|publish|drop) my )next|tomorrow|predict|forecast|expect|goal|target|viral|emojis?|questions|(?<=(?:have|has|with|asks?|contains?) a )question|cta|faces?|music|links?|selfies?|organic|organically|boosted|pinned|deleted|archived|old|older|newer|long|short|longer|shorter|bad|good(?= for| enough|$)(?<=(?:is|that|it|rate|any) good)|different|unique(?! people| accounts| users)|distinct|half|twice|double|above|below|almost|nearly|similar|early|late|consecutive|streak|row|funny|favorite|favourite|exclusivity|usage|bundle|package|discount|explain|plan`,
    { type: 'unsure' },
  ],
]

export const LEXICON: Entry[] = [
  ...MEASURES,
  ...POSTS,
  ...LIMITS,
  ...ASKS,
  ...UNITS,
  ...AUDIENCE,
  ...CURRENCIES,
  ...GRAMMAR,
]
