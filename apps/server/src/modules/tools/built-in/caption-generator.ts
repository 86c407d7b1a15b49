import type { Post, Voice } from '@iaa/analytics'
import {
  bodyOf,
  CAPTION_LIMITS,
  exampleCaptions,
  finishCaption,
  fitWithin,
  measureVoice,
  note,
  repeatsOneOf,
  say,
  withoutBorrowedLines,
} from '@iaa/analytics'
import { uniq, uniqWith } from 'es-toolkit'

import { ModelFailure } from '../../assistant/index.ts'
import type { ToolContext, ToolDefinition, ToolOutcome } from '../definition.ts'
import { simpleDrafts } from './captions/simple-drafts.ts'
import type { Tone } from './captions/tones.ts'
import { TONES } from './captions/tones.ts'
import { describeVoice } from './captions/voice-notes.ts'
import { splitOptions } from './shared/model-text.ts'
import { cards, list, report, section } from './shared/report.ts'

const OPTIONS = 3
const EXAMPLES = 3
const EXAMPLE_LENGTH = 400
const MOST_CALLS = 2

const TASK = `You write Instagram captions as the creator, in the first person. Follow the style of their old captions, never their words or facts.
Invent no facts, prices, names or places.`

// A small model follows what it read last, so the form of the reply goes after the data.
const FORM = `Make them different: a hook, a little story, and a question. Write only the captions, starting each with "Option 1:", "Option 2:" or "Option 3:".`

interface Commission {
  topic: string
  tone: Tone
  voice: Voice | null
  examples: Post[]
  /** Whether a caption has been published, or was offered by the last run. */
  isUsed: (caption: string) => boolean
}

/** Up to three new and distinct captions. A reply that gives fewer is followed by one more call. */
async function writeCaptions(
  { write }: ToolContext,
  { topic, tone, voice, examples, isUsed }: Commission,
): Promise<string[]> {
  const old = examples.map(post => post.caption!)
  const isOnlySignOff = repeatsOneOf(voice?.signOffs ?? [])
  let captions: string[] = []
  for (let calls = 0; calls < MOST_CALLS && captions.length < OPTIONS; calls++) {
    const { text, isCut } = await write({
      task: TASK,
      request: `My new post is about: ${topic}\n\nWrite 3 new Instagram captions for it${voice?.language ? ` in ${voice.language.name}` : ''}, ${tone.manner}. ${FORM}`,
      material: {
        ...(voice && {
          'my style': describeVoice(voice)
            .filter(({ title }) => title !== 'Subjects')
            .map(({ title, detail }) => `${title}: ${detail}`)
            .join('. '),
        }),
        'my old captions': old.map(caption => fitWithin(bodyOf(caption), EXAMPLE_LENGTH)),
      },
    })
    // The last option of a reply that hit the cap stops in mid-sentence.
    const fresh = splitOptions(text)
      .slice(0, isCut ? -1 : undefined)
      .filter(option => !isUsed(option))
      .map(option => finishCaption(withoutBorrowedLines(option, old, voice), topic, voice))
      .filter(caption => /\p{L}/u.test(bodyOf(caption)) && !isUsed(caption) && !isOnlySignOff(caption))
    captions = uniqWith([...captions, ...fresh], (a, b) => repeatsOneOf([a])(b)).slice(0, OPTIONS)
  }
  if (captions.length === 0) throw new ModelFailure('empty')
  return captions
}

async function run(context: ToolContext): Promise<ToolOutcome> {
  const { account, inputs, model } = context
  const topic = inputs.topic!
  const tone = TONES[inputs.tone as keyof typeof TONES]
  const voice = measureVoice(account)
  const examples = exampleCaptions(account, topic, EXAMPLES)
  const offered =
    (await context.previous())?.result.blocks.flatMap(block => (block.type === 'draft' ? [block.text] : [])) ?? []
  const isPublished = repeatsOneOf(account.posts.map(post => post.caption ?? ''))

  const written =
    model === 'stand-in'
      ? []
      : await writeCaptions(context, {
          topic,
          tone,
          voice,
          examples,
          isUsed: caption => offered.includes(caption) || isPublished(caption),
        })
  const simple =
    written.length < OPTIONS ? simpleDrafts(topic, tone, voice).map(draft => finishCaption(draft, topic, voice)) : []
  // Regenerate moves on to the drafts that the last run did not show.
  const spare = uniq([...simple.filter(draft => !offered.includes(draft)), ...simple])
    .values()
    .filter(draft => !isPublished(draft))
    .take(OPTIONS - written.length)
  const captions = [...written, ...spare]

  return report(context, {
    answer: [
      model === 'stand-in' &&
        note(
          'Simple drafts, put together from your topic and your measured voice, because this demo has no AI model. Connect one with AI_BASE_URL and AI_MODEL for written captions.',
          'caution',
        ),
      ...captions.map((text, index) => ({
        type: 'draft' as const,
        label: `Option ${index + 1}${index < written.length ? '' : ' (simple draft)'}`,
        text,
      })),
      captions.length === 0 &&
        say`Every draft that I can put together repeats one of your captions. Try a different topic.`,
    ],
    sample: voice?.sample ?? [],
    detail: voice
      ? section(
          'What I learned from',
          list(describeVoice(voice)),
          say`Your closest recent captions, topped up with those that did best:`,
          cards(account, examples),
        )
      : [
          note(
            'You have no captions yet, so these are in a plain voice. They will sound more like you with every post.',
          ),
        ],
    nextStep: captions.some(caption => caption.includes('['))
      ? 'Pick one, fill in the brackets, and copy it.'
      : 'Pick one, add a detail that only you know, and copy it.',
    evidence: [
      {
        label: 'Checks',
        detail: `Each option has at most ${CAPTION_LIMITS.characters.toLocaleString('en-US')} characters and ${CAPTION_LIMITS.hashtags} hashtags, and differs from every caption that you have published`,
      },
    ],
    answeredBy: model === 'stand-in' ? 'stand-in' : 'model',
    followUps: ['When should I post?'],
  })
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
