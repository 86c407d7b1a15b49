import { foldText } from '@iaa/analytics'
import type { BlockOf, CustomTrigger, Threshold } from '@iaa/contracts'
import {
  describeTrigger,
  oneLine,
  readAmount,
  readTimeOfDay,
  triggerInputSchema,
  WATCHED_METRIC_NAMES,
  WEEKDAY_NAMES,
} from '@iaa/contracts'
import { mapValues, upperFirst } from 'es-toolkit'

const WEEKDAY = WEEKDAY_NAMES.join('|')
const PART_OF_DAY = 'morning|afternoon|evening|night'
const USUAL_TIMES: Record<string, string> = { morning: '08:00', afternoon: '15:00', evening: '18:00', night: '21:00' }

const REPEAT = new RegExp(
  String.raw`\b(?:(?:every|each)\s+(?:single\s+)?(?:week\s+on\s+)?(?:${WEEKDAY}|day|week|${PART_OF_DAY})|(?:on\s+)?(?:${WEEKDAY})s|once\s+a\s+(?:day|week)|everyday)\b(?:\s+(?:${PART_OF_DAY})s?\b)?(?!['’]s)`,
  'i',
)
const REPEAT_AS_WORD = /\b(?:daily|weekly|nightly)\b/i
const TIME =
  /(?:\bat\s+|@\s*)(noon|midday|midnight|\d{1,2}(?:[:.]\d\d)?(?:\s*[ap]\.?m\b\.?)?)(?:\s*o['’]?clock)?(?![\w%]|,\d)|\b(\d{1,2}(?:[:.]\d\d)?\s*[ap]\.?m\b\.?)/i
/** Words that ask for something later. "Show me my likes on Mondays" asks for it now. */
const ASKS_FOR_LATER =
  /\b(?:(?:send|email|text|message|remind|notify|alert|ping|warn|update|brief)\s+me|let me know|(?:set up|create|make|add|schedule)\s+an?\s+(?:\w+\s+)?(?:automation|alert|reminder|report|summary|recap|briefing))\b/i
const COMMAND =
  /^(?:tell|show|give|list|write|draft|suggest|summari[sz]e|check|report|compare|review|find|send|i want|i['’]d like)\b/i
const CONDITION =
  /\b(?:(?:tell|notify|alert|ping|warn|message|text|email|remind|nudge)\s+me|let me know|(?:an?|the)\s+(?:alert|notification|reminder))(?:\s+\S+){0,3}?\s+(?:when(?:ever)?|if|once|as soon as)\b(.+)|^(?:when(?:ever)?|if|once|as soon as)\b(.+?)\b(?:(?:tell|notify|alert|ping|warn|message|send|remind|nudge)\s+me|let me know)\b/
const ASKS_ABOUT_PAST =
  /\b(?:did|was|were|had|got|have i|has|ever|should|would|could|will|is (?:good|bad|normal|enough))\b/
const FALLING = /\b(?:below|under|drops?|falls?|dips?|less than|fewer than)\b/

interface Request {
  trigger: object
  name: string
  instructions: string
}

function tidy(text: string): string {
  return oneLine(text)
    .replace(/^(?:[\s,.;:–-]|(?:hey|hi|please|and|can you|could you|would you|will you)\b)+/i, '')
    .replace(/[\s,;:–?-]+$/, '')
}

function timeOf(text: string): string | null {
  const [, afterAt, bare] = text.match(TIME) ?? []
  const typed = afterAt ?? bare
  const partOfDay = text.match(new RegExp(PART_OF_DAY, 'i'))?.[0].toLowerCase()
  if (!typed) return USUAL_TIMES[partOfDay ?? 'morning']!
  // "Every evening at 7" means 7 PM.
  return (partOfDay && partOfDay !== 'morning' && readTimeOfDay(`${typed} pm`)) || readTimeOfDay(typed)
}

function readSchedule(text: string): Request | null {
  const repeat = text.match(REPEAT) ?? text.match(REPEAT_AS_WORD)
  if (!repeat) return null
  const instructions = tidy(text.replace(REPEAT, ' ').replace(REPEAT_AS_WORD, ' ').replace(TIME, ' '))
  const leadsWithSchedule = tidy(text.slice(0, repeat.index).replace(TIME, '')) === ''
  const isPlainlyRecurring = /^(?:every|each|once)/i.test(repeat[0])
  const isRequest = ASKS_FOR_LATER.test(text)
    ? isPlainlyRecurring ||
      leadsWithSchedule ||
      TIME.test(text) ||
      REPEAT_AS_WORD.test(text) ||
      /\bremind\b/i.test(text)
    : COMMAND.test(instructions) &&
      (leadsWithSchedule ||
        /^every (?:morning|evening|night)/i.test(repeat[0]) ||
        (isPlainlyRecurring && TIME.test(text)))
  if (!isRequest || /\b(?:should i|do i|did i|if i|whether)\b/i.test(text.slice(0, repeat.index))) return null
  const weekday =
    WEEKDAY_NAMES.findIndex(name => foldText(text.match(REPEAT)?.[0] ?? '').includes(name.toLowerCase())) + 1
  const isWeekly = weekday > 0 || /week/i.test(repeat[0])
  return {
    trigger: {
      type: isWeekly ? 'weekly' : 'daily',
      weekday: weekday || 1,
      time: timeOf(`${repeat[0]} ${text.match(TIME)?.[0] ?? ''}`) ?? USUAL_TIMES.morning,
    },
    name: `${isWeekly ? WEEKDAY_NAMES[(weekday || 1) - 1] : 'Daily'} update`,
    instructions: upperFirst(instructions),
  }
}

function watchedIn(condition: string, value: number): Omit<Threshold, 'type'> | null {
  const op = FALLING.test(condition) ? 'below' : 'above'
  const postMetric = (['likes', 'comments', 'saves'] as const).find(metric => condition.includes(metric))
  if (/\b(?:haven't|have not|don't|not|without|since) .*post/.test(condition))
    return { metric: 'daysSincePost', op: 'above', value: /\bweeks?\b/.test(condition) ? value * 7 : value }
  if (condition.includes('engagement')) return { metric: 'engagementRate', op, value }
  if (postMetric) return { metric: postMetric, op, value }
  if (/\b(?:lose|gain)\b/.test(condition))
    return condition.includes('lose')
      ? { metric: 'followerChange', op: 'below', value: -value }
      : { metric: 'followerChange', op: 'above', value }
  if (condition.includes('follower')) return { metric: 'followers', op, value }
  return condition.includes('reach') ? { metric: 'reach', op, value } : null
}

function readCondition(text: string): Request | null {
  const [, after, before] = foldText(tidy(text)).match(CONDITION) ?? []
  const condition = (after ?? before)?.replace(/\ba week\b/, '1 week')
  const value = readAmount(condition?.match(/\d+(?:[.,]\d+)*(?:\s?[km]\b)?/)?.[0] ?? '')
  const watched = condition && value !== null && !ASKS_ABOUT_PAST.test(condition) && watchedIn(condition, value)
  return watched
    ? {
        trigger: { type: 'threshold', ...watched },
        name: `${WATCHED_METRIC_NAMES[watched.metric]} alert`,
        instructions: `Show ${watched.metric.startsWith('follower') ? 'my follower growth in the last 30 days' : 'my last 3 posts'}, and suggest one thing to do next.`,
      }
    : null
}

/** For a chat message that asks for something recurring, or for an alert: the automation editor, filled in. */
export function offerAutomation(text: string): BlockOf<'offer'> | null {
  const request = readCondition(text) ?? readSchedule(text)
  const trigger: CustomTrigger | undefined = triggerInputSchema.safeParse(request?.trigger).data
  if (!request || !trigger) return null
  const sentence = describeTrigger(trigger)
  return {
    type: 'offer',
    opens: 'automationEditor',
    label: `Set it up: ${sentence[0]!.toLowerCase()}${sentence.slice(1)}`,
    values: { ...mapValues(trigger, String), name: request.name, instructions: request.instructions },
  }
}
