import { range } from 'es-toolkit'

import type { FilePost } from '../account-file.ts'
import type { Dice } from '../dice.ts'
import { instantOfShare } from './reception.ts'

/** The rest of a post's count is replies. */
const TOP_LEVEL_SHARE = 0.7

const PRAISE = [
  'This is gorgeous 😍',
  'That glaze though',
  'Your page is the calmest corner of my feed',
  'Needed this today, thank you',
  '🔥🔥🔥',
  'Sending this to my whole pottery class',
  'The colour on this one!!',
  'Week three at the wheel and this gives me hope',
  'I love that you show the failures too',
  'Mine arrived on Tuesday and I use it every morning',
  'Okay, I need one',
  'So good 👏',
  'My grandmother had one just like it',
  'Saving this for Saturday at the studio',
  'You make it look so easy',
  'Beautiful work as always',
  'The foot ring is perfect',
  'Best thing I have seen all day',
  'I keep coming back to this one',
  'Wabi-sabi at its best 🤎',
  'This made me book a studio slot again',
  'Stunning',
]

/** The creator answers most of these. */
const QUESTIONS = [
  'Which clay is this?',
  'Is it dishwasher safe?',
  'Do you ship to Canada?',
  'What cone do you fire to?',
  'Will this be in the next shop update?',
  'How long did it take to dry?',
  'What wheel do you use?',
  'How much does it hold?',
  'Electric kiln or gas?',
  'Can it go in the microwave?',
  'Do you mix your own glazes?',
  'Where is your apron from?',
  'Brushed or dipped?',
  'How heavy was the lump you started with?',
  'Could I get a matching pair?',
  'Are you at any markets this month?',
]

/** One question in many wordings, which the creator has never answered. */
const ABOUT_A_COURSE = [
  'Do you teach an online course?',
  'Do you teach an online course? I would sign up today',
  'Will you ever teach an online course?',
  'Would you teach an online course for beginners?',
  'Could you teach a course online? 🙏',
  'Is there somewhere I can take lessons from you?',
  'Do you do workshops? Even on Zoom?',
]

/** Every comment that a post will get, given its final counts. */
export function writeComments(dice: Dice, post: FilePost): FilePost['commentList'] {
  const count = Math.floor(post.comments! * TOP_LEVEL_SHARE)
  return range(count).map(index => {
    const roll = dice.between(0, 1)
    const { texts, answeredOdds, mostLikes } =
      roll < 0.07
        ? { texts: ABOUT_A_COURSE, answeredOdds: 0, mostLikes: 16 }
        : roll < 0.17
          ? { texts: QUESTIONS, answeredOdds: 0.85, mostLikes: 4 }
          : { texts: PRAISE, answeredOdds: 0.25, mostLikes: 3 }
    return {
      id: `179${post.id.slice(-7)}${String(index).padStart(7, '0')}`,
      text: dice.pick(texts),
      postedAt: instantOfShare(post, (index + 1) / count),
      likes: Math.floor(dice.between(0, mostLikes)),
      isAnswered: dice.chance(answeredOdds),
    }
  })
}
