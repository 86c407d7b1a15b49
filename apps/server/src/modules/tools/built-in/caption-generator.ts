import { CAPTION_LIMITS, exampleCaptions, finishCaption, measureVoice, note, repeatsOneOf, say } from '@iaa/analytics'
import { uniq, uniqWith } from 'es-toolkit'

import { ModelFailure, writingToResult } from '../../assistant/index.ts'
import type { ToolContext, ToolDefinition, ToolOutcome } from '../definition.ts'
import { captionsIn, wordsAround } from './captions/options.ts'
import { simpleDrafts } from './captions/simple-drafts.ts'
import type { CaptionTone } from './captions/tones.ts'
import { TONES } from './captions/tones.ts'
import { describeVoice } from './captions/voice-notes.ts'
import { briefFor } from './shared/brief.ts'
import type { Shortfall } from './shared/model-part.ts'
import { tryModel } from './shared/model-part.ts'
import { list, report, section } from './shared/report.ts'

const OPTIONS = 3
const EXAMPLES = 5

const TASK = `# This reply: captions
The creator's message is what their next post is about. Write three captions for it that their followers would take \
for theirs, in the language of their captions unless they ask for another. Labels and advice are in the language of \
their message.
Look first, for this subject and moments like it: how they put it then, any true fact about themselves that a caption \
could draw on, and, with calculate, which kind of opening or ending has got them more of what this post is for (link \
taps, saves or comments).

If they are upset, answer that first, in a line. Put each caption in one blockquote, under a bold label of two or \
three words that names its angle.
- Voice comes before cleverness. Match their warmth, rhythm, layout and amount of humour exactly: a sincere writer \
gets no puns or conceits, and a dry one gets understatement. Use a stock line of theirs only where it belongs, and \
keep a series' usual opening in every episode of it.
- The first is in the full shape of their own captions. The other two differ from it all through, in angle, first line \
and layout, and are as complete, with any block of details that they always give.
- The first line earns the tap on "more" with the most appealing true thing. Use every detail that they gave, and make \
it concrete and felt. Where it comes naturally, end on a question that people would enjoy answering, or their usual \
pointer. Give each one line that a follower would remember.
- Each is ready to paste. Invent no tastes, results, prices, dates or @names: write around what is missing, and \
mention it at the end. Leave a {blank} only where the post cannot do without it, such as the place's name, or its only \
first-hand impression.
- End with as many hashtags as they usually use, laid out as they do, but at most ${CAPTION_LIMITS.hashtags}, which is \
Instagram's limit. If they say that it is paid or gifted, disclose it in the first line; otherwise never.
Close in two or three short sentences: your pick and why, with its figure if you found a real difference, and the one \
thing that would most help this post, such as its cover text or a missing deadline. Name no posting time: a fresh \
moment goes up now.`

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
    task: briefFor(account, `${TASK}\nThe tone: ${tone.manner}.`),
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
  const { opening, closing } = wordsAround(writing)
  return { ...result, blocks: [...opening, ...captions, ...closing, ...blocks.filter(({ type }) => type === 'note')] }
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
