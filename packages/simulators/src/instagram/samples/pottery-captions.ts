import type { FilePost } from '../account-file.ts'
import type { Dice } from '../dice.ts'
import { GLAZE_NAMES, POT_NAMES } from '../pictures/pottery.ts'

const REEL_OPENINGS = [
  'Throwing a {pot} in 30 seconds (it took eleven minutes)',
  'Kiln opening! Wait for the {glaze} {pot} on the bottom shelf 🔥',
  'Sound on for this one. Trimming the foot of a {pot} 🎧',
  'From a lump of clay to a {glaze} {pot}, three weeks in one take',
  'The {pot} that collapsed twice before it finally stood up',
  'Dipping {glaze} is the most satisfying four seconds of my week',
  'POV: you said "just one more {pot}" two hours ago',
  'Pack an order with me: one {glaze} {pot}, off to its new home 📦',
  "I cut a {pot} in half so you can see how even the walls (aren't) ✂️",
  'Before and after the kiln. Yes, that grey sludge turns into {glaze}',
  'A quiet morning at the wheel, one {pot} at a time',
  'Recreating the first {pot} I ever made, six years later',
  'Reclaiming a month of failed pots into one new {pot} ♻️',
]

const CAROUSEL_OPENINGS = [
  '5 mistakes I made on my first hundred {pot}s',
  'How I layer {glaze}, coat by coat. Save this for glaze day',
  'What one handmade {pot} really costs me to make',
  'Same {pot}, same {glaze} glaze, four different clays. Swipe to compare',
  'Why your {pot} cracked, and how to stop the next one',
  'The only six tools I use to make a {pot}',
  'My {glaze} test tiles, with the firing notes for each',
  'Centering, explained the way I wish someone had told me',
  "A beginner's guide to drying a {pot} slowly enough",
  'How I photograph a {pot} with one window and a sheet of paper',
  'Every stage of a {glaze} {pot}, from wedging to the shelf',
]

const PHOTO_OPENINGS = [
  'Morning light on a {glaze} {pot} ☀️',
  'Still warm from the kiln: {glaze} on speckled stoneware',
  'This {pot} was meant for the shop, but I think it lives here now',
  'Shop update on Sunday, with a small run of {glaze} {pot}s',
  'A little wonky and all the better for it',
  'The {glaze} broke so softly over the rim of this {pot}',
  'One {pot} survived from a shelf of nine. Pottery keeps you humble',
  'Studio corner, tidied for exactly as long as this photo took',
  "New shape! I've been sketching this {pot} for months",
  'Seconds sale soon. This {glaze} {pot} has one tiny pinhole',
  'Slow day, cold hands, good {pot} 🤎',
]

const SPONSORED_OPENINGS = [
  'Testing a new speckled clay on this {pot}, and it throws like butter',
  'My new trimming tools arrived, so naturally I made a {pot}',
  'A month with a quieter wheel. Here is the first {glaze} {pot} off it',
]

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
const OPENINGS = { reel: REEL_OPENINGS, video: REEL_OPENINGS, carousel: CAROUSEL_OPENINGS, image: PHOTO_OPENINGS }

interface Brief {
  mediaType: FilePost['mediaType']
  /** Posts of one format with consecutive turns never open alike. */
  turn: number
  asksQuestion: boolean
  isSponsored: boolean
}

/** A caption in one potter's voice, and the picture that goes with it. */
export function writePotteryPost(
  dice: Dice,
  { mediaType, turn, asksQuestion, isSponsored }: Brief,
): { caption: string; picture: string } {
  const pot = dice.pick(POT_NAMES)
  const glaze = dice.pick(GLAZE_NAMES)
  const openings = isSponsored ? SPONSORED_OPENINGS : OPENINGS[mediaType]
  const opening = openings
    .at(turn % openings.length)!
    .replaceAll('{pot}', pot)
    .replaceAll('{glaze}', glaze)
  const hashtags = new Set([
    isSponsored ? '#ad' : mediaType === 'carousel' ? '#potterytips' : '#pottery',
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
