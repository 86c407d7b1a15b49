// Messages that are not data questions, told by their wording. Patterns run on normalized words.

const WRITING_VERBS =
  'write|rewrite|draft|compose|script|brainstorm|translate|rephrase|reword|edit|proofread|craft|invent|caption this|come up with|think of|make up an?|(?:turn|put|make|convert|work) (?:\\w+ ){1,6}into|roast my|critique|imagine|pretend|(?:create|generate|make|design|build|plan|outline|suggest|prepare|put together)(?: me| us)? (?:an?|some|\\d+|new)'
const WRITING_NOUNS =
  'ideas|hooks?|poems?|haiku|songs?|rap|jokes?|scripts?|slogans?|taglines?|paragraphs?|blurb|newsletter|sequel|storyboard|headlines?|titles|limerick|(?:an?|new|some|\\d+|better) (?:\\w+ )?(?:captions?|bio|email|pitch|reply|message|tweet)(?! length)'

/** It asks for words of our own, however much data it mentions. */
export const WRITING = new RegExp(
  `(?<!\\b(?:i|we|people|they|followers) (?:did |do |ever )?)\\b(?:${WRITING_VERBS})\\b|(?<!\\b(?:with|without|have|has|for) )\\b(?:${WRITING_NOUNS})\\b`,
)

/** It names posts or metrics, but wants something done with them, a term explained, or a fact about all of Instagram. */
export const NO_QUESTION = new RegExp(
  [
    '^(?:(?:please|can you|could you|now) )*(?:post|repost|save|delete|archive|pin|schedule) (?:my|our|this|that|it|the|an?)\\b',
    '\\b(?:remind (?:me|us) to|(?:notify|alert|warn|ping) (?:me|us))\\b',
    '\\b(?:know|tell me) (?:if|when|whenever) .*\\b(?:drops?|falls?|dips?|goes (?:up|down))$',
    '^what (?:is|are) (?:the difference between )?(?:reach|saves|shares|views|engagement)(?: and (?:reach|saves|shares|views|engagement))?$',
    '^how (?:do|does) \\w+(?: \\w+)? work$|^can (?:people|others|followers|anyone|everyone) |\\b(?:count|matter)s? (?:for )?more than (?!\\d)',
    '^what (?:do|does) (?:my|our) (?:followers|audience) (?:like|love|want|need)(?: to see)?$',
    '^(?!.*\\b(?:my|our|i|we|me|her|his)\\b).*\\b(?:(?:most|average|typical) .*(?:on instagram|in the world)$|average instagram)',
  ].join('|'),
)

/** It wants something made or done, so a word like "story" or "sales" in it is not a request for data. */
export const WANTS_HELP =
  /^(?:why|how (?:do i|can i|to))\b|\b(?:should|help me|(?:give me|i need|i want|can you \w+(?: me)?) (?:an?|some)(?! list| breakdown| count| total| summary| report))\b/

/** General advice, which the computed findings answer well. */
export const ADVICE = new RegExp(
  [
    'how (?:do|can|could|should|would) (?:i|we) (?:\\w+ )?(?:grow|improve|do better|get (?:more|better)|gain more|increase|boost|reach more)',
    'how to (?:grow|improve|get more|gain|increase|boost)',
    'what (?:is |are )?(?:not )?(?:working|works)(?: (?:best|well))?(?: (?:for|on) (?:me|my \\w+))?(?: and what (?:is|does) not)?$',
    'what (?:should|can|could|do) (?:i|we) (?:do|try|change|improve|fix|focus on|post more|stop)\\b(?! for| about)',
    'what (?:am i|are we) doing (?:wrong|right|well)',
    '^(?:\\w+ ){0,3}(?:tips|advice|recommendations|insights|suggestions)(?: for me| to grow| for growth| on growing)?$',
    'help me (?:grow|improve)|^help my |^i (?:want|need) more \\w+$',
    'what (?:has )?slipped|what stands out',
  ].join('|'),
)

export const SMALL_TALK: [RegExp, string][] = [
  [
    /^(?:(?:hi+|hello|hey+|heya|hiya|howdy|yo+|sup|greetings|(?:good )?(?:morning|afternoon|evening)|there|assistant|how are you(?: doing| today)?|what up|how it going)(?: |$))+$/,
    'Hi! Ask me anything about your posts, followers or audience. I work each number out from your own data and show you how.',
  ],
  [
    /^(?:\w+ ){0,2}(?:(?<!\b(?:do|does|did) \w+ )help(?: me)?|what (?:else )?(?:can|do) you (?:do|know|answer|help(?: me)? with|tell me)(?: for me)?|what (?:\w+ ){0,4}can i ask(?: you)?|who are you|what are you|how (?:do you|does this|does it) work|how can you help(?: me)?)(?: please)?$/,
    'I answer questions about your account exactly, from your own data: your best and weakest posts, totals and averages, comparisons, posting habits, follower growth, your audience, the best times to post and what to charge. Narrow any of them by format, date, weekday, hashtag or caption word, and follow up with “only reels” or “and last month?”.',
  ],
  [
    /^(?:(?:ok|okay|cool|nice|great|perfect|awesome|lovely|wow|got it|thanks|thank you|thx|ty|cheers|so much|very much|a lot|bye|goodbye|that all|that helps)(?: |$))+$/,
    'Any time. Ask me whenever you want another number.',
  ],
]
