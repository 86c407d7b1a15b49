/** Whole messages, as normalized words, and their replies. */
export const SMALL_TALK: [RegExp, string][] = [
  [
    new RegExp(
      '^(?:(?:hi+|hello|hey+|heya|hiya|howdy|yo+|sup|greetings|(?:good )?(?:morning|afternoon|evening)|there|' +
        'assistant|how are you(?: doing| today)?|what up|how it going)(?: |$))+$',
    ),
    'Hi! Ask me anything about your posts, followers or audience. I work each number out from your own data and show you how.',
  ],
  [
    new RegExp(
      String.raw`^(?:\w+ ){0,2}(?:(?<!\b(?:do|does|did) \w+ )help(?: me)?|` +
        String.raw`what (?:else )?(?:can|do) you (?:do|know|answer|help(?: me)? with|tell me)(?: for me)?|` +
        String.raw`what (?:\w+ ){0,4}can i ask(?: you)?|who are you|what are you|` +
        String.raw`how (?:do you|does this|does it) work|how can you help(?: me)?)(?: please)?$`,
    ),
    'I answer questions about your account exactly, from your own data: your best and weakest posts, totals and ' +
      'averages, comparisons, posting habits, follower growth, your audience, the best times to post and what to ' +
      'charge. Narrow any of them by format, date, weekday, hashtag or caption word, and follow up with “only ' +
      'reels” or “and last month?”.',
  ],
  [
    new RegExp(
      '^(?:(?:ok|okay|cool|nice|great|perfect|awesome|lovely|wow|got it|thanks|thank you|thx|ty|cheers|so much|' +
        'very much|a lot|bye|goodbye|that all|that helps)(?: |$))+$',
    ),
    'Any time. Ask me whenever you want another number.',
  ],
]
