import type { MediaType } from '@iaa/contracts'

import type { LexiconEntry } from './entry.ts'
import { MEASURED, PUBLISHER } from './entry.ts'

function format(formats: MediaType[], pattern: string): LexiconEntry {
  return [
    `(?:${pattern})(?: format)?`,
    ([text]) => ({ type: 'format', filter: { formats }, isPlural: text!.endsWith('s') }),
  ]
}

export const POSTS: LexiconEntry[] = [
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
    `(?<=${PUBLISHER} (?:have |even |ever |usually |normally |typically |actually |last |not |just )?)(?:post|` +
      'upload|publish|share|shared|drop|dropped|put|make|made|do|did|create|created|release|ship|shipped)|' +
      '(?<=to )(?:post|upload)|posted|posting|publish|published|publishing|uploaded|uploading|released|' +
      '(?:put|bung|bunged|stick|stuck|chuck|chucked|pop|popped|push|pushed|churn|churned|crank|cranked|grind|pump|' +
      'pumped|bang|banged|knock|knocked|throw|thrown|threw) (?:up|out|a post up)|' +
      `(?<!(?:${MEASURED}|followers|follower count) )(?:went|go|gone) up|(?:went|go|gone) (?:out|live)|shown up`,
    { type: 'posted' },
  ],
  ['posts|uploads|assets|contributions|publications|deliverables|content|things', { type: 'post', isPlural: true }],
  [
    '(?:regular |standard |plain |ordinary |normal feed |normal grid )?post|upload|asset|contribution|publication|' +
      'piece of content|(?<=(?:last|latest|recent|newest|1th|best|worst|liked|popular) )thing|performer',
    { type: 'post' },
  ],
  ['story(?: frames?| slides?)?|stories', { type: 'story' }],
  [
    '(?:last|latest|newest|most recent|recent most|most recently|recent|previous|freshest|past|final|' +
      '(?<=my |the )new(?= (?:post|reel|photo|carousel|video|pic)\\b))(?: time)?',
    { type: 'newest' },
  ],
  ['oldest|earliest|very 1th|1th(?! of)', { type: 'oldest' }],
  [
    'mentions?|mentioned|mentioning|says?(?<=(?:that|which|posts?|reels?|captions?|not|ones|carousels?|' +
      'photos?) says?)|(?<=(?:posts?|reels?|captions?|ones|carousels?|photos?) )saying|' +
      '(?<=(?:i|we) )(?:said|wrote|written|say|write)(?: about)?|contains?|contained|containing|(?:key)?words?|' +
      'phrase|term|(?:talks?|talked|talking)(?<!most talked) about|refers? to|references?|referencing',
    { type: 'mention' },
  ],
  [
    '(?<=(?:posts?|reels?|captions?|ones?|carousels?|photos?|videos?|posted)(?: that| which)?(?: are| is| were|' +
      ' was)?(?: not)? )(?:about|regarding)(?! \\d| how| what)',
    { type: 'mention', code: 'topic' },
  ],
  [
    '(?:in|within|inside) (?:the |its |their |my )?(?:captions?|text|description)(?: text)?|captions?|in (?:it|them)',
    { type: 'caption' },
  ],
]
