import type { BlockOf, ToolField } from '@iaa/contracts'
import { oneLine } from '@iaa/contracts'

import type { ToolDefinition } from '../definition.ts'
import { bestPostingTimes } from './best-posting-times.ts'
import { brandOutreach } from './brand-outreach.ts'
import { captionGenerator } from './caption-generator.ts'
import { postPerformance } from './post-performance.ts'
import { profileAudit } from './profile-audit.ts'
import { rateCalculator } from './rate-calculator.ts'
import { weeklyContentPlan } from './weekly-content-plan.ts'

const LONGEST_REQUEST = 600

interface Request {
  tool: ToolDefinition
  asks: RegExp[]
  /** Reads the form's text fields. Choices are found by their names. */
  read?: (text: string) => Record<string, string | undefined>
}

const WRITE = String.raw`\b(?:write|draft|make|create|generate|suggest|give me|come up with|i need|i want|help(?: me)? with)`
const UNNAMED_BRAND =
  /^(?:(?:a|an|this|that|the|some|my|new|potential) )*(?:brands?|sponsors?|compan(?:y|ies)|them|e-?mail|dm|pitch|message)$/i

function readTopic(text: string): Record<string, string | undefined> {
  const topic = /\bcaptions?\b[^:]*?(?:\b(?:about|for|on|announcing)\b|:)(.+)/i.exec(text)?.[1]
  return {
    topic: topic?.replace(
      /,? (?:in|with) an? \w+ (?:tone|voice|way)\b|,? in my (?:own )?(?:voice|style)\b|[,.] (?:keep|make) it .*/gi,
      '',
    ),
  }
}

function readPitch(text: string): Record<string, string | undefined> {
  const [target = '', offer] = text.split(
    / (?:about|offering|proposing|suggesting|for(?= (?:an?|one|two|three|\d+) )) /i,
  )
  const brand = (
    /.*\b(?:to|with|for) (.+)/i.exec(target.replace(/^.*?(?=\b(?:pitch|outreach|reach|e-?mail|dm)\b)/i, ''))?.[1] ??
    /\b(?:pitch|e-?mail|dm) (.+)/i.exec(target)?.[1]
  )?.replace(/[?.!]+$/, '')
  return { brand: brand && !UNNAMED_BRAND.test(brand) ? brand : undefined, offer }
}

// The first that fits wins. A question about past captions or the engagement rate fits none.
const REQUESTS: Request[] = [
  {
    tool: captionGenerator,
    read: readTopic,
    asks: [
      new RegExp(
        String.raw`${WRITE} (?:(?!my |the |which |what |posts? with )\S+ ){0,4}captions?\b(?! (?:length|with the|that got))`,
        'i',
      ),
      /^captions?(?: ideas?)?(?: (?:about|for)\b|:)/i,
      /\bgood captions? for\b/i,
    ],
  },
  {
    tool: brandOutreach,
    read: readPitch,
    asks: [
      /(?:^|\b(?:me|to|i|you|please|a|an|brand|collab) )pitch\b/i,
      /\boutreach\b|\breach(?:ing)? out to\b/i,
      new RegExp(String.raw`${WRITE} (?:\S+ ){0,3}(?:e-?mail|dm) (?:\S+ )*(?:to|brand|sponsor|collab)`, 'i'),
    ],
  },
  {
    tool: rateCalculator,
    asks: [
      /\b(?:i|to) (?:be )?(?:charg(?:e|ing)|quote)\b/i,
      /\b(?:my|a fair) (?:rates?|prices?)\b(?! of)|\brate (?:card|calculator)\b/i,
      /\b(?:post|reel|story) worth\b/i,
    ],
  },
  {
    tool: weeklyContentPlan,
    asks: [
      /\bcontent (?:plan|calendar|schedule)\b|\bplan (?:out )?(?:my|the|next|this) (?:week|posts|content)\b/i,
      /\bwhat (?:should i|to) post (?:this|next) week\b/i,
    ],
  },
  {
    tool: bestPostingTimes,
    asks: [
      /\b(?:best|good|ideal|optimal) (?:(?:times?|hours?|days?) (?:\S+ )*post|posting (?:time|hour|day))/i,
      /\b(?:when|what time) (?:should|to) (?:\S+ )*post\b/i,
    ],
  },
  {
    tool: profileAudit,
    asks: [
      /\baudit\b/i,
      /\b(?:review|improve|rewrite|fix|critique|roast|feedback on) my (?:instagram )?(?:profile|bio|account|page)\b/i,
    ],
  },
  {
    tool: postPerformance,
    asks: [/\b(?:analy[sz]e|break down|why did|how did|how is) my (?:last|latest|newest|most recent) post\b/i],
  },
]

function choiceNamedIn(text: string, { choices = [] }: ToolField): string | undefined {
  const words = new Set(text.toLowerCase().match(/\p{L}+|[a-z]*\p{Sc}/gu))
  // From the end, where the more specific names are: "Canadian dollars" are not USD.
  return choices.findLast(({ value, aliases = [] }) => [value, ...aliases].some(name => words.has(name.toLowerCase())))
    ?.value
}

/** The built-in tool that serves a chat message, with as much of its form as the message gives. */
export function offerTool(message: string): BlockOf<'offer'> | null {
  const text = oneLine(message.slice(0, LONGEST_REQUEST).toWellFormed())
  const request = REQUESTS.find(({ asks }) => asks.some(pattern => pattern.test(text)))
  if (!request) return null
  const { id, name, inputs } = request.tool
  const typed = request.read?.(text) ?? {}
  // A tone is looked for outside the topic: "my funny dog" asks for no jokes.
  const rest = text.replace(typed.topic ?? '', ' ')
  const values = inputs.map(field => [
    field.key,
    typed[field.key]?.trim().replace(/(?:,? please)?[?.!]*$/i, '') ?? choiceNamedIn(rest, field),
  ])
  return {
    type: 'offer',
    label: `Open ${name}`,
    opens: 'tool',
    toolId: id,
    values: Object.fromEntries(values.filter(([, value]) => value)),
  }
}
