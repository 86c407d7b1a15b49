// Words that cannot change an answer. A word that is in no table makes the reader hand over, so when in doubt leave it out.

const GRAMMAR = `a an the that when how unique me myself you your yourself she he in on at for from as so be been being there here this some any all out up back then
  also too very really quite pretty much even still yet already ago else own such whose where while whether can could would may might must let both either
  into across during throughout within around round along down off over way but though tho although however well about like itself everything every anything something`
const MANNERS = `please pls plz plss kindly thanks thank thx ty tysm cheers ta hi hii hello hey heyy heya hiya howdy yo yoo sup ok okay okk kk k alright right yeah yea yes yep yup sure
  um umm uh uhh erm hmm ah ahh oh ohh ooh oo soo ugh ughh argh oof yikes oops whoops wow woah whoa omg omfg lol lmao lmfao rofl haha hahaha hehe xd x xx tbh ngl imo idk fr frfr btw fyi
  bro bruh bruv dude mate babe babes bestie sis fam hun love dear sir madam friend pal buddy assistant lowkey highkey deadass innit eh huh damn dang hell heck bloody blimey gosh god
  sorry sry soz apologies pardon excuse wait cool nice great awesome amazing lovely brilliant perfect sweet interesting fine good fair gotcha noted understood anyway anyways anyhow
  yall pleasee thanku plis hiii okey okie aight ayo ay aye welp yay eek meh huh bestie queen chat gang nvm smh istg lolol ok alrighty righto ah ha hm mm mhm
  asap quick quickly q question curious curiosity wondering wonder wondered honest honestly real regards greetings`
const EMPHASIS = `actually basically literally exactly precisely roughly approximately approx specifically simply seriously truly absolute absolutely definitely possibly perhaps maybe
  currently current presently present now rn atm nowadays single individual whole entire full complete exact precise actual rough ballpark overall altogether grand net general
  kinda sorta bit little lil wee inclusive inclusively included including include possible available far respect`
const ASKING = `tell show give list find pull fetch bring look looking looked check checking see know need needed want wanted wish remind confirm provide identify state report indicate specify
  calculate compute determine work figure figures display name advise inform send supply retrieve obtain ask asking askin asked help try trying go hit run spill drop appreciate grateful able
  require request requesting interested keen recall remember understand learn view say mind think reckon guess suppose thinking consider considering counting counted taking take
  rank ranked ranking sort sorted order ordered measured judged judging going break down breakdown broken`
const OBJECTS = `instagram insta ig gram account page profile feed grid channel client creator talent data stats statistics numbers metric metrics result results value level score info information details
  record records recorded history period range window span timeframe date dates calendar basis terms wise thing stuff piece pieces item items answer point moment disclosure label historical historically relevant associated corresponding respective`
const LINKING = `receive receives received receiving earn earns earned generate generates generated attract attracts attracted achieve achieves achieved garner garnered gather gathered collect collected
  accumulate accumulated accrued rack racked pulled pulls pulling draw drew drawn bag bagged scored scores land landed lands manage managed end ended ends come comes came coming brought brings obtained
  register registered produce produced deliver delivered drove drive drives yield yielded clocked stand stands standing sit sits sitting hold holds held went goes gone fall falls fell
  live lives living based located reside resides residing belong belongs represent represents represented make makes made left leave given gave add added adding tend tends seem seems happen happened
  getting having expressed identifies identifying turn turned called wanted gets showing shows lie lies sitting boast boasts secure secured net netted rake raked notch notched snag snagged stacked
  gotta going gonna pulling bring bringing drawing reflect reflects comprise comprises constitute constitutes consist consists accounted situated stay stays classed classified categorised categorized`

export const FILLER_WORDS = [GRAMMAR, MANNERS, EMPHASIS, ASKING, OBJECTS, LINKING].join(' ').split(/\s+/)

/** Fillers that could also be what posts are about, as in "my work posts". */
export const POSSIBLE_TOPICS = new Set([MANNERS, ASKING, LINKING].join(' ').split(/\s+/))

/** Phrases that are harmless although one of their words would count alone. */
export const FILLER_PHRASES = [
  'good (?:morning|afternoon|evening|day)|^(?:morning|afternoon|evening)$|hey (?:guys|man|girl)|^(?:man|girl|boy|guys)|(?:man|girl)$',
  'thank you(?: (?:so|very) much)?|many thanks|thanks a (?:lot|million|bunch)|in advance|(?:kind|best|warm) regards|got it|no (?:cap|rush|worries|lie|judgement|judgment|pressure|idea|clue)|on god',
  'if (?:you (?:can|could|would|please|know|do not mind|have (?:it|that|a \\w+))|possible|any|(?:that|it) (?:is )?(?:ok|okay|alright|possible|makes sense))|(?:wondering|wonder|know|see|check|tell me|grateful|great|appreciate(?: it)?|curious|ask) if',
  'if (?:i|we|you)(?= (?:only |just )?(?:count|look|take|add|consider|exclude|ignore|leave|include|compare|go|rank|sort))|(?<=(?:i|we|you|only|just) )count|count(?= only| just)',
  '(?:can|could|would|will) you(?: please| kindly)?(?: share)?|please share|(?:may|can|could) (?:i|we) (?:have|get|see)|do you (?:know|have|mind)|is it possible to|(?:i|we) (?:would )?(?:like|love|want|need|wish|have) to',
  'be (?:real|honest|brutal)|i can take it|settle (?:this|it|a bet|an argument|a debate)|(?:out of|just for) (?:interest|curiosity|fun)|long story(?: short)?|true story|days?(?= other than| except| apart)|by the way|you know|one (?:more|last|quick) (?:thing|question)|(?:last|next|1th|another|final) question|^(?:(?:and|ok|okay|so|right) )?(?:one )?(?:last|1th|final|next) (?:thing|one)(?:$|(?= i promise))|for a (?:2th|moment|minute)|before i (?:forget|go)|(?:1th )?of all(?=$| what| which| how)',
  'right now|just now|as (?:of|at) (?:today|now|right now|this moment)|at (?:this|the) (?:moment|minute|point(?: in time)?|time|present time)|these days|(?:so|thus|by) far|to date|(?:up )?(?:until|to) (?:now|today)|as things stand|up to date',
  '(?:kind|sort) of(?! post| content| format| media)|more or less(?=$| how| what)|give or take|a (?:lot|bunch|ton|load|few) of|loads of|lots of|as well|at all|off the top of your head|on earth|in the world|(?:real|really) quick',
  'for (?:a |an |my |the |our |this |her |his |some )?(?:[a-z]+ ){0,2}?(?:kit|pitch|report|deck|proposal|presentation|meeting|records|spreadsheet|application|form|manager|agent|agency|review|recap|portfolio|reference|context|purposes|slides?)',
  '(?<=(?:tell|show|give|gave|for|let|help|to|with|remind|send|provide|ask|get|find) )us(?! dollar| follow| audience| based)|(?:sorry|apologies) if|by any chance|(?:do|did) you happen to|a sec(?:ond)?|(?:quick|small|silly|dumb|random) (?:one|question|thing)|point of view|in general|(?:1th|2th) (?:off|question)',
  '(?<=(?:post|upload|publish) my )next',
  '(?:new|past|previous|separate)(?= (?:posts|reels|photos|carousels|videos|pics)\\b)',
  'take into account|taking into account|both (?:days|dates) included|on record|in (?:the )?(?:feed|grid)|(?:up|down) to you|not (?:sure|gonna lie)|just (?:curious|wondering|checking|tell|give|want|need|show)|rounded|as a (?:whole|number)|my bad|not (?:too )?bad|if (?:it|that) (?:is |was |were )?(?=just|only)(?:just|only)|(?<=mentions? )(?:anything|something) about',
]
