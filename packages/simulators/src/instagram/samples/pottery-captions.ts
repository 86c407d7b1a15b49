import type { Dice } from '../dice.ts'
import { GLAZE_NAMES, POT_NAMES } from '../pictures/pottery.ts'
import {
  CAROUSEL_OPENINGS,
  PHOTO_OPENINGS,
  REEL_OPENINGS,
  SERIES_TRIALS,
  SPONSORED_OPENINGS,
} from './pottery-openings.ts'

const MIDDLES = [
  'Fired to cone 6 and cooled overnight. The waiting never gets easier.',
  'I left the base bare so you can feel the clay when you hold it.',
  "Go slower than you think you need to. That's honestly the whole secret.",
  "It took four rounds of tests to get here, and I'd do them all again.",
  'Everything shrinks about 12% in the kiln, and it still surprises me.',
  'Made in my very small studio, mostly to the sound of rain.',
  'Not perfect, but you can see where my hands were, and I like that.',
  'Thank you for being so kind about the last batch. It means a lot.',
  "I nearly put this one in the reclaim bucket. Glad I didn't.",
  'The clay was softer than usual, so I had to be quick.',
  'I wrote everything down this time, which is new for me.',
  'Some days the wheel and I agree about everything.',
  'My teacher used to say that the tenth one is the first good one.',
  'The studio was nine degrees, and the water was colder.',
  'I learned this the expensive way, over a whole kiln load.',
  'A few of you asked about it last week, so here it is.',
  'There is clay in my hair, my tea and somehow my phone.',
  'I still hold my breath at this part.',
  'Small changes, repeated a lot. That is most of the job.',
  'It looked like nothing at all until the second firing.',
  'The radio was on and I lost track of the afternoon.',
  'Next time I would leave a bit more weight in the base.',
  'Six years in and I am still a beginner at something every week.',
]

const QUESTIONS = [
  'Which glaze should I try next?',
  'Matte or glossy, what would you pick?',
  'What should I make next week?',
  'Would you keep it or sell it?',
  'What do you struggle with most at the wheel?',
]
const SIGN_OFFS = ['Shop link is in my bio.', 'More soon 🤎', 'Back to the wheel.', 'Happy making!', '']
const HASHTAGS = ['#pottery', '#ceramics', '#wheelthrown', '#handmade', '#stoneware', '#studiopottery', '#slowmade']
const OPENINGS = {
  reel: REEL_OPENINGS,
  video: REEL_OPENINGS,
  carousel: CAROUSEL_OPENINGS,
  image: PHOTO_OPENINGS,
  sponsored: SPONSORED_OPENINGS,
  series: SERIES_TRIALS.map(trial => `Will it survive? Episode {number}: ${trial}`),
}
const FIRST_HASHTAGS: Partial<Record<PostKind, string>> = {
  sponsored: '#ad',
  series: '#willitsurvive',
  carousel: '#potterytips',
}

export type PostKind = keyof typeof OPENINGS

interface Brief {
  kind: PostKind
  /** How many posts of its kind came before. */
  turn: number
  asksQuestion: boolean
}

/** A caption in one potter's voice, and the picture that goes with it. */
export function writePotteryPost(
  dice: Dice,
  { kind, turn, asksQuestion }: Brief,
): { caption: string; picture: string } {
  const pot = dice.pick(POT_NAMES)
  const glaze = dice.pick(GLAZE_NAMES)
  const openings = OPENINGS[kind]
  const opening = openings
    .at(turn % openings.length)!
    .replace('{number}', String(turn + 1))
    .replaceAll('{pot}', pot)
    .replaceAll('{glaze}', glaze)
  const hashtags = new Set([
    FIRST_HASHTAGS[kind] ?? '#pottery',
    dice.pick(HASHTAGS),
    dice.pick(HASHTAGS),
    dice.pick(HASHTAGS),
  ])
  const paragraphs = [
    opening,
    dice.pick(MIDDLES),
    dice.pick(asksQuestion ? QUESTIONS : SIGN_OFFS),
    [...hashtags].join(' '),
  ]
  return { caption: paragraphs.filter(Boolean).join('\n\n'), picture: `${pot}-${glaze}` }
}
