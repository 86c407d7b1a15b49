// Words that cannot change an answer. A word that is in no table makes the reader hand over, so when in doubt leave it out.

const listed = (words: string): string[] => words.trim().split(/\s+/)

const GRAMMAR = listed(`
  a an the that when how unique me myself you your yourself she he in on at for from as so be been being there here
  this some any all out up back also too very really quite pretty much even still yet already else own such whose
  where while whether can could would may might must let both either into across during throughout within around
  round along down off over way but though tho although however well about like itself everything anything something
`)
const MANNERS = listed(`
  please pls plz plss kindly thanks thank thx ty tysm cheers ta hi hii hello hey heyy heya hiya howdy yo yoo sup ok
  okay okk kk k alright right yeah yea yes yep yup sure um umm uh uhh erm hmm ah ahh oh ohh ooh oo soo ugh ughh argh
  oof yikes oops whoops wow woah whoa omg omfg lol lmao lmfao rofl haha hahaha hehe gg xd x xx tbh ngl imo idk fr
  frfr btw fyi bro bruh bruv dude mate babe babes bestie sis fam hun love dear sir madam friend pal buddy assistant
  lowkey highkey deadass innit eh huh damn dang hell heck bloody blimey gosh god sorry sry soz apologies pardon
  excuse wait cool nice great awesome amazing lovely brilliant perfect sweet interesting fine good fair gotcha noted
  understood anyway anyways anyhow yall pleasee thanku plis hiii okey okie aight ayo ay aye welp yay eek meh huh
  bestie queen chat gang nvm smh istg lolol ok alrighty righto ah ha hm mm mhm asap quick quickly q question curious
  curiosity wondering wonder wondered honest honestly regards greetings
`)
const EMPHASIS = listed(`
  actually basically literally exactly precisely roughly approximately approx specifically simply seriously truly
  absolute absolutely definitely possibly perhaps maybe currently current presently present now rn atm nowadays
  single individual whole entire full complete exact precise actual rough ballpark overall altogether grand net
  general kinda sorta bit little lil wee inclusive inclusively included including include possible available far
  respect genuinely frankly personally obviously clearly totally utterly officially ultimately essentially
  effectively technically realistically statistically numerically strictly purely merely briefly promptly urgently
  immediately finally firstly lastly additionally furthermore moreover meanwhile hopefully ideally probably
  apparently admittedly incidentally particularly especially respectfully sincerely accordingly carefully certainly
  completely correctly directly entirely fairly fully hence hereby herself himself ourselves namely naturally
  nevertheless presumably properly reasonably widely somehow surely therefore upon via whatsoever whilst brief gross
  anymore ish sheer raw outright clear straight simple basic standard official accurate correct true proper
  appreciable noticeable meaningful significant reasonable sensible realistic decent appropriate suitable particular
  specific various arithmetic statistical numerical exhaustive handy useful helpful glad happy ready big
`)
// Verbs, each of which also stands for its regular forms.
const ASKING = listed(`
  tell show give list find pull fetch bring look check see know need want wish confirm provide identify state report
  indicate specify calculate compute determine work figure display name advise inform supply retrieve obtain ask help
  try go hit run spill drop appreciate require request recall remember understand learn view say mind think reckon
  guess suppose consider count take rank sort order measure judge break clarify verify outline present detail note
  highlight quantify establish locate grab dig crunch tally enlighten return select examine inspect search assist
  output print discover seek teach revert propose recount disclose furnish extract query reveal point flag pick hear
  hope prefer wonder bother trouble update interest shown told given found brought known taken took broken able keen
  grateful breakdown askin tryna dying
`)
const OBJECTS = listed(`
  instagram insta ig gram account page profile feed grid channel client creator talent data stats statistics numbers
  metric metrics result results value level score info information details record records recorded history period
  range window span timeframe date dates calendar basis terms wise thing stuff piece pieces item items answer point
  moment leaderboard ranking rankings tldr disclosure label historical historically relevant associated corresponding
  respective mark threshold milestone barrier line snapshot rundown readout lowdown tea deets scoop status situation
  size volume calculation timestamp balance closing distribution skew composition set library archive catalogue
  catalog lot purposes sake regard front department side measure criterion spot position course stretch app platform
`)
const LINKING = listed(`
  receive earn generate attract achieve garner gather collect accumulate accrue amass rack draw bag score land manage
  end come register produce deliver drive yield clock log stand sit hold fall live reside become belong represent
  make leave add tend seem happen express turn lie boast secure net rake notch snag stack reflect comprise constitute
  consist account stay class classify categorise categorize appear occur exist remain prove enjoy attain accomplish
  hover amount equal place spark prompt invite elicit cover encompass span apply became resident domiciled drew drawn
  came drove stood held went gone fell based located situated made left gave getting having sitting bagged logged
  netted snagged called gotta gonna
`)

const VERBS = [...ASKING, ...LINKING].flatMap(verb => [
  verb,
  `${verb}s`,
  `${verb.replace(/e$/, '')}ed`,
  `${verb.replace(/e$/, '')}ing`,
])

export const FILLER_WORDS = [...GRAMMAR, ...MANNERS, ...EMPHASIS, ...OBJECTS, ...VERBS]

/** Fillers that could also be what posts are about, as in "my work posts". */
export const POSSIBLE_TOPICS = new Set([...MANNERS, ...VERBS])

/** Phrases that are harmless although one of their words would count alone. */
export const FILLER_PHRASES = [
  'good (?:morning|afternoon|evening|day)|^(?:morning|afternoon|evening)$|hey (?:guys|man|girl)|^(?:man|girl|boy|guys)|(?<!is |are )(?:man|girl)$',
  'thank you(?: (?:so|very) much)?|many thanks|thanks a (?:lot|million|bunch)|in advance|' +
    '(?:kind|best|warm) regards|got it|no (?:cap|rush|worries|lie|judgement|judgment|pressure|idea|clue)|' +
    '(?<!#\\w+ )or (?:not|no|nah|what)$|^(?:i )?do not (?:hold back|ask|judge|laugh|sugarcoat it|worry|' +
    'know(?: much)?(?: about (?:this|it))?)$|^never done (?:this|it|one) before$|any idea|on god|' +
    'do the needful(?: and)?(?: share)?',
  '(?<=comments )underneath|(?<=most )strongly|(?<=followers )strength|(?<=word \\w+ )inside$|as on (?:today|date)',
  'if (?:you (?:can|could|would|please|know|do not mind|have (?:it|that|a \\w+))|possible|any|' +
    '(?:that|it) (?:is )?(?:ok|okay|alright|possible|makes sense))|' +
    '(?:wondering|wonder|(?<!let (?:me|us) )know|see|check|tell me|grateful|great|appreciate(?: it)?|curious|' +
    'ask) if',
  'if (?:i|we|you)(?= (?:only |just )?(?:count|look|take|add|consider|exclude|ignore|leave|include|compare|go|' +
    'rank|sort))|(?<=(?:i|we|you|only|just) )count|count(?= only| just)',
  '^(?:(?:and|ok|okay|so|well) )*then|(?:can|could|would|will) you(?: please| kindly)?(?: share)?|' +
    '(?:please|kindly) share|^share(?= (?:the|with me|me) )|(?:may|can|could) (?:i|we) (?:have|get|see)|' +
    'do you (?:know|have|mind)|is it possible to|(?:i|we) (?:would )?(?:like|love|want|need|wish|have) to',
  'be (?:real|honest|brutal)|i can take it|settle (?:this|it|a bet|an argument|a debate)|' +
    '(?:out of|just for) (?:interest|curiosity|fun)|long story(?: short)?|true story|' +
    'days?(?= other than| except| apart)|by the way|you know|one (?:more|last|quick) (?:thing|question)|' +
    '(?:last|next|1th|another|final) question|' +
    '^(?:(?:and|ok|okay|so|right) )?(?:one )?(?:last|1th|final|next) (?:thing|one)(?:$|(?= i promise))|' +
    'for a (?:2th|moment|minute)|before i (?:forget|go)|(?:1th )?of all(?=$| what| which| how)',
  'right now|just now|as (?:of|at) (?:today|now|right now|this moment)|' +
    'at (?:this|the) (?:moment|minute|point(?: in time)?|time|present time)|these days|(?:so|thus|by) far|' +
    '(?:to|until) date|how (?:high|low)(?= is| are| was| were)|(?:up )?(?:until|to) (?:now|today)|as things stand|' +
    'up to date',
  '(?:kind|sort) of(?! post| content| format| media)|more or less(?=$| how| what)|give or take|' +
    'a (?:lot|bunch|ton|load|few) of|loads of|lots of|as well|at all|off the top of your head|on earth|' +
    'in the world|(?:real|really) quick',
  'for (?:a |an |my |the |our |this |her |his |some )?(?:[a-z]+ ){0,2}?(?:kit|pitch|report|wrap up|round up|' +
    '(?<=client |sales |brand )call|update|deck|proposal|presentation|meeting|records|spreadsheet|application|' +
    'form|manager|agent|agency|review|recap|portfolio|reference|context|purposes|slides?)',
  '(?<=(?:tell|show|give|gave|for|let|help|to|with|remind|send|provide|ask|get|find) )us(?! dollar| follow|' +
    ' audience| based)|(?:sorry|apologies) if|by any chance|(?:do|did) you happen to|a sec(?:ond)?|' +
    '(?:quick|small|silly|dumb|random) (?:one|question|thing)|point of view|in general|' +
    '(?:1th|2th) (?:off|question)',
  '(?<=(?:post|upload|publish|drop) my )next|go ahead(?: and)?|or so$|or thereabouts|' +
    'should (?:like|be (?:interested|grateful|glad))(?: to)?|read (?:me|out)|(?:craic|deal|story) with',
  '(?:new|past|previous|separate)(?= (?:posts|reels|photos|carousels|videos|pics)\\b)',
  '(?:in|into|on) (?:my|the|our|a) (?:media kit|rate card|pitch|report|deck)|(?<=before \\w+ )(?:started|began)|' +
    '(?<=after \\w+ )ended|to (?:your|my) knowledge|for the record|to be (?:clear|precise|exact|fair)|' +
    'in other words|at a glance|on the whole|at the end of the day|when you (?:get|have) a \\w+|whenever you can|' +
    'at your (?:earliest )?convenience|do me a favou?r|(?:a )?hand with',
  'take into account|taking into account|both (?:days|dates) included|on record|in (?:the )?(?:feed|grid)|' +
    '(?:up|down) to you|not (?:sure|gonna lie)|just (?:curious|wondering|checking|tell|give|want|need|show)|' +
    'rounded|as a (?:whole|number)|my bad|speaking of|(?<=only |just )(?:care about|interested in)|' +
    '(?:go|look|dig|scroll) through|a few times|double check|as a matter of (?:fact|interest)|in fact|in reality|' +
    'group(?:ed)?(?= (?:(?:my|our|the) )?(?:posts |reels |them )?by )|if i(?= post an? | use )|' +
    'if (?:i|you) had to(?: pick| choose| guess)?|make up(?= my| the)|up to$|not (?:too )?bad|' +
    'if (?:it|that) (?:is |was |were )?(?=just|only)(?:just|only)|(?<=mentions? )(?:anything|something) about',
]

const NAMES_POSTS =
  'january|february|march|april|may|june|july|august|september|october|november|december|' +
  '(?:last|this) (?:week|month|quarter|year)s?|weekend|(?:reel|photo|carousel|video)s?'

/** Phrases made of filler that do change the question, in a way that no query can state. */
export const LOADED_PHRASES = [
  // "The April report" may be about April, or only due then.
  `for (?:an?|my|the|our) (?:${NAMES_POSTS}) (?:report|recap|review|update|wrap up|round up)`,
  // What the creator did or wants, rather than what the posts got
  '(?:did|do|does|have) (?:i|we|the client) (?:give|given|send|sent|answer|answered|update|updated|report|reported|taken? down|(?:need|want|require)(?! to))',
  'comments (?:did|do|have) (?:i|we) (?:make|made|leave|left|write|written|post|posted)|' +
    '(?:got|were|been) (?:reported|updated|taken down)|(?<=followers )(?:know|want|need|think)',
  // A judgement with no stated limit
  '(?:big|great|good|decent|amazing|significant|little|quick|simple)(?= (?:posts|reels|photos|carousels|videos)\\b)',
  // A time that is not named
  'same dates?|by date|(?<=which )(?:date|period)(?= got| had| has)|in one go|but one$',
  // A command
  '^(?:(?:please|can you|could you) )*(?:post|save|share) (?:my|our|this|that|it)',
]
