import { CAPTION_LIMITS, exampleCaptions, finishCaption, measureVoice, note, repeatsOneOf, say } from '@iaa/analytics'
import { uniq, uniqWith } from 'es-toolkit'

import { ModelFailure, writingToResult } from '../../assistant/index.ts'
import type { ToolContext, ToolDefinition, ToolOutcome } from '../definition.ts'
import { captionsIn, closingWords } from './captions/options.ts'
import { simpleDrafts } from './captions/simple-drafts.ts'
import type { CaptionTone } from './captions/tones.ts'
import { TONES } from './captions/tones.ts'
import { describeVoice } from './captions/voice-notes.ts'
import type { Shortfall } from './shared/model-part.ts'
import { tryModel } from './shared/model-part.ts'
import { replyRoom } from './shared/reply-room.ts'
import { list, report, section } from './shared/report.ts'

const OPTIONS = 3
const EXAMPLES = 2

const TASK = `# This reply: captions
The creator's message is what their next post is about. Write three captions for it that their followers would take \
for theirs. Write everything, labels too, in the language of their captions, unless they ask for another.
Look first, with find_posts, for this subject and moments like it: how they put it then, and any running joke, series \
or fact about themselves that a caption could nod to.

Put each caption in one blockquote, under a bold label of two or three words that names its angle. Start with the \
first label.
- The first is the one that you would post, in the full shape of their own captions: their kind of opening, line \
breaks, letter case, emoji, sign-off, and any block of details that they always give. The other two take clearly \
different angles, and one is much shorter.
- The first line has to earn the tap on "more". Give each caption one turn that a follower would smile at or quote, \
in this creator's own kind of humour or warmth: an understatement, a play on the subject's own details, a true nod to \
their series or story. Think of several and keep the best. Cut any line that another account could have posted, and \
stock prompts to tag or share.
- Use every detail that they gave. Where it comes naturally, end on a question that people would enjoy answering, or \
their usual pointer.
- Borrow their manner, never another post's facts. Add no tastes, results, prices, dates or @names that they did not \
give: write around a gap, and leave a {blank} only for what the post cannot do without.
- End with as many hashtags as they usually use, but at most ${CAPTION_LIMITS.hashtags}, which is Instagram's limit: \
their own where they fit, and this subject's. If they say that it is paid or gifted, disclose it as they do; \
otherwise never.
Close, in the language of their message, with your pick and why in one short, human sentence, with no statistics. Add \
a second only for something practical that this post needs, such as a missing time zone, deadline or disclosure, or a \
blank to fill. Name no posting time: a fresh moment goes up now.`

const CHECKS = {
  label: 'Checks',
  detail:
    `Each caption has at most ${CAPTION_LIMITS.characters.toLocaleString('en-US')} characters and ` +
    `${CAPTION_LIMITS.hashtags} hashtags, and differs from every one that you have published`,
}

interface Commission {
  topic: string
  tone: CaptionTone
  /** What the last run gave for this topic. */
  offered: string[]
  isPublished: (caption: string) => boolean
}

async function writeCaptions(
  { account, write }: ToolContext,
  { topic, tone, offered, isPublished }: Commission,
): Promise<ToolOutcome> {
  const examples = exampleCaptions(account, topic, EXAMPLES)
  const writing = await write({
    task: `${TASK}\nThe tone: ${tone.manner}. The whole reply must fit in ${replyRoom(account)} characters.`,
    request: topic,
    mayLookUp: true,
    material: {
      ...Object.fromEntries(examples.map((post, index) => [`A caption of theirs (${index + 1})`, post.caption])),
      ...(offered.length > 0 && { 'They have seen these, and want other angles': offered }),
    },
  })
  const fresh = captionsIn(writing).filter(({ text }) => text && !isPublished(text))
  const captions = uniqWith(fresh, (a, b) => repeatsOneOf([a.text])(b.text))
  if (captions.length === 0) throw new ModelFailure('empty')
  const { blocks, ...result } = writingToResult(writing, { blocks: [], evidence: [CHECKS] })
  return { ...result, blocks: [...captions, ...closingWords(writing), ...blocks.filter(({ type }) => type === 'note')] }
}

function assembleCaptions(
  context: ToolContext,
  { topic, tone, offered, isPublished }: Commission,
  shortfall: Shortfall,
): ToolOutcome {
  const voice = measureVoice(context.account)
  const drafts = simpleDrafts(topic, tone, voice).map(draft => finishCaption(draft, topic, voice))
  // Regenerate moves on to the drafts that the last run did not show.
  const captions = uniq([...drafts.filter(draft => !offered.includes(draft)), ...drafts])
    .values()
    .filter(draft => !isPublished(draft))
    .take(OPTIONS)
    .toArray()
  return report(context, {
    answer: [
      ...captions.map((text, index) => ({ type: 'draft' as const, label: `Option ${index + 1}`, text })),
      captions.length === 0 &&
        say`Every draft that I can put together repeats one of your captions. Try a different topic.`,
    ],
    shortfall,
    sample: voice?.sample ?? [],
    detail: voice
      ? section('Your voice', list(describeVoice(voice)))
      : [note('You have no captions yet, so these are in a plain voice.')],
    nextStep: captions.some(caption => caption.includes('['))
      ? 'Pick one, fill in the brackets, and copy it.'
      : 'Pick one, add a detail that only you know, and copy it.',
    evidence: [CHECKS],
    answeredBy: 'stand-in',
    followUps: ['When should I post?'],
  })
}

async function run(context: ToolContext): Promise<ToolOutcome> {
  const { account, inputs } = context
  const last = await context.previous()
  const lastBlocks = last && last.inputs.topic === inputs.topic ? last.result.blocks : []
  const commission: Commission = {
    topic: inputs.topic!,
    tone: TONES[inputs.tone as keyof typeof TONES],
    offered: lastBlocks.flatMap(block => (block.type === 'draft' ? block.text : [])),
    isPublished: repeatsOneOf(account.posts.map(post => post.caption ?? '')),
  }
  const instead = 'These are simple drafts, from your topic and your measured voice.'
  const { value, shortfall } = await tryModel(context, instead, () => writeCaptions(context, commission))
  return value ?? assembleCaptions(context, commission, shortfall)
}

export const captionGenerator: ToolDefinition = {
  id: 'caption-generator',
  name: 'Caption generator',
  description: 'Three captions in your own voice',
  group: 'create',
  tier: 'basic',
  inputs: [
    {
      key: 'topic',
      label: 'Topic',
      type: 'text',
      isLong: true,
      maxLength: 500,
      placeholder: 'What the post shows, and any detail to mention',
    },
    {
      key: 'tone',
      label: 'Tone',
      type: 'choice',
      default: 'usual',
      choices: Object.entries(TONES).map(([value, { label, aliases }]) => ({ value, label, aliases })),
    },
  ],
  run,
}
