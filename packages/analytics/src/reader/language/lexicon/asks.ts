import type { LexiconEntry } from './entry.ts'
import { MEASURED, PUBLISHER } from './entry.ts'

export const ASKS: LexiconEntry[] = [
  [
    'how many(?: times)?|how much|number of(?: times)?|amount of|quantity of|counts?|tally|no of|number|headcount',
    { type: 'many' },
  ],
  [
    'how often|how frequently|how regularly|frequency|cadence|how consistent(?:ly)?|posting (?:rate|pace|schedule)',
    { type: 'often' },
  ],
  [
    'totals?|sum(?: of| up)?|summed|in all|all in all|all together|tot(?:ted)? up|altogether|cumulative|aggregate|' +
      'add(?:ed|s)? (?:up|together)|all told|lifetime(?= likes| views| comments)',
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
    'most|highest|greatest|largest|maximum|max|peak|busiest|most (?:often|frequently|frequent|common|active)|' +
      'mostly|mainly|majority|main|descending|all time high|personal (?:best|record)|pb|high score|primary|' +
      'dominant|predominant|biggest|furthest|farthest|widest|broadest|heaviest|record(?= number| for)',
    { type: 'order', order: 'highest' },
  ],
  [
    'least|lowest|fewest|smallest|narrowest|minimum|min|ascending|all time low|quietest|least (?:often|frequently|common|active)',
    { type: 'order', order: 'lowest' },
  ],
  [
    '(?:best|bestest|prime|finest|standout|star|hottest|top|strongest|' +
      'highest(?= perform))(?: perform(?:ing|ed|ance))?|most (?:popular|successful|engaging|viral)|leading|leader|' +
      'winner|winning|champion|champ|tops the (?:list|charts?)|(?:biggest|greatest) (?:hit|success|win|winner)|' +
      'heavy hitter|mvp|goat|(?:resonated?|landed|connected|took off|take off)(?: the)? (?:most|best)|' +
      '(?:popped|pop|pops) off(?: the)?(?: most| hardest)?|(?:blew up|blow up|went off)(?: the)?(?: most)?|' +
      'went (?:down|over)(?: the)? best|fastest|' +
      '(?:ate|slapped|slayed|hit|went|killed it|crushed it|smashed it)(?: the)? (?:most|hardest)|' +
      'went (?:the )?most viral|biggest banger',
    { type: 'order', order: 'highest', isQuality: true },
  ],
  [
    '(?:worst|bottom|weakest|poorest|lowest(?= perform))(?: perform(?:ing|ed|ance))?|' +
      'least (?:popular|successful|engaging|well)|(?:poorly|badly)(?: the)? most|most (?:poorly|badly)|' +
      '(?:biggest )?flops?|saddest|dodgiest|crappiest|lousiest|dead last|(?:other|opposite) end|' +
      '(?:flopped|tanked|bombed|underperformed)(?: the)?(?: most| hardest| worst)?|slowest|' +
      'biggest (?:dud|fail|failure|miss|l|letdown|disappointment)',
    { type: 'order', order: 'lowest', isQuality: true },
  ],
  ['more|less|fewer|higher|lower|bigger|greater|larger', { type: 'comparative' }],
  [
    '(?:more|less) (?:popular|successful|engaging)|better|worse|stronger|weaker|outperforms?|outperforming|beats?|wins?|ahead|faster|slower',
    { type: 'comparative', isQuality: true },
  ],
  [
    'versus|than|benchmark(?= (?:my|our|reels|photos|carousels|videos)\\b)|next to|alongside|contrast|' +
      'weigh(?:ed)? up|measures? up(?: to| against)?|against|compared?(?: to| with)?|compares(?: to| with)?|' +
      'comparing|comparison|stacks? up(?: against| to)?|as opposed to|relative to|side by side|head to head|' +
      'differ|difference|variance(?=.* between)',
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
    '(?:longest|biggest|largest) (?:gap|break|pause|silence|hiatus|stretch|' +
      'time)(?: (?:i (?:have )?(?:went|gone|took) )?(?:between|without) (?:my |2 )?(?:posts|posting|a post))?|' +
      'longest i (?:have )?(?:ever )?(?:went|gone) without posting',
    { type: 'gap', order: 'highest' },
  ],
  [
    '(?:gaps?|breaks?|time|interval|days|how long)(?: do i (?:usually )?(?:wait|leave|go))? between|gaps',
    { type: 'gap' },
  ],
  ['(?:how long|how many days)(?: has it been| is it)? (?:since|ago)|(?:days|time) since', { type: 'sinceLast' }],
  [
    'trends?|trending(?: up| down)?|(?:going|gone|went|trending) (?:up|down)(?: or (?:up|down))?|' +
      `(?:go )?up or down|go down|(?<=${MEASURED} )(?:go up|drop|fall|rise|dip|improve)|improving|improved|` +
      'declining|declined|dropping|rising|falling|increasing|decreasing|slipping|dropped|' +
      'getting (?:better|worse)(?: or (?:better|worse))?|over time|' +
      `(?<=${MEASURED} (?:is |are )?)(?:up|down)(?! to)`,
    { type: 'trend' },
  ],
  [
    'gain|gains|gained|gaining|grow|grows|grew|grown|growing|growth|increased?|changed?|' +
      '(?<!many (?:followers )?(?:did|have) (?:i|we) )(?:lose|lost)|lose or gain|losing|loss|' +
      'pick(?:ed)? up(?! the most)|acquired?|won(?! the)|put on(?<=followers (?:\\w+ ){1,2}put on)|' +
      '(?:net )?new(?= followers?| people)|(?:am|are) (?:i|we) (?:up|down)|' +
      '(?:go|went|gone) up(?: by)?(?<=(?:followers?|count) \\w+ up(?: by)?)|joined|' +
      '(?<=followers )came in addition|started following(?: me)?|followed me|delta|diff|movement',
    { type: 'growth' },
  ],
  [
    'unfollows?(?: me| us)?|unfollowed(?: me| us)?|unfollowers|stopped following(?: me| us)?|' +
      '(?<=many (?:followers )?(?:did|have) (?:i|we) )(?:lose|lost)(?! or)|lost followers|followers lost',
    { type: 'growth', code: 'unfollows' },
  ],
  [
    '(?<=(?:subjects?|topics?|themes?|hooks?|openings?) )works?|doing|perform|performs|performed|performing|' +
      'performance|summary|overview|recap|summarize|summarise|fare|fared|how (?:did|was|were|is|are)|how well',
    { type: 'doing' },
  ],
  [
    'charge|charging|tariff?s?|commercials|price|prices|pricing|priced|quote|fee|fees|cost|costs|worth|rates?|' +
      'rate card|ask for|ask(?= in | per |$)|asking price|be paid|get paid|' +
      `(?<=how much )money (?:should|could|can|would) ${PUBLISHER} (?:get|make|earn)(?= for)|pay me|invoice|bill`,
    { type: 'price' },
  ],
  [
    'sponsored|sponsor|sponsorship|paid|brands?|branded|collab|collaboration|partnership|deal|promo|promotional|advert|advertiser|company',
    { type: 'sponsor' },
  ],
  ['should|ought|recommend|recommended|suggest|suggested|optimal|ideal|good(?= time| day| hour)', { type: 'should' }],
  ['when(?! (?:i|we) | it comes| posted| the caption)|what (?:date|day)(?= (?:did|was) )', { type: 'when' }],
]
