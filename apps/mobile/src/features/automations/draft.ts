import type { Automation, AutomationDelivery, CustomTrigger, Trigger, WatchedMetric } from '@iaa/contracts'
import { automationInputSchema, watchedMetricSchema, weekdaySchema } from '@iaa/contracts'
import { z } from 'zod'

/** Holds the fields of every kind of trigger, so that trying another kind loses nothing. */
export interface TriggerDraft {
  type: CustomTrigger['type']
  time: string
  weekday: z.infer<typeof weekdaySchema>
  metric: WatchedMetric
  op: 'above' | 'below'
  value: string
}

export interface AutomationDraft {
  name: string
  trigger: TriggerDraft
  instructions: string
  delivery: AutomationDelivery
}

export const draftSchema = z.preprocess((draft: AutomationDraft) => draft, automationInputSchema)

const triggerDraftSchema = z.object({
  type: z.enum(['daily', 'weekly', 'threshold']).catch('daily'),
  time: z.string().catch('09:00'),
  weekday: z.coerce.number().pipe(weekdaySchema).catch(1),
  metric: watchedMetricSchema.catch('followers'),
  op: z.enum(['above', 'below']).catch('above'),
  value: z.union([z.string(), z.number()]).transform(String).catch(''),
})

/** Takes what fits from a stored trigger or a link's parameters, and fills in the rest. */
function toTriggerDraft(given: Trigger | Record<string, unknown>): TriggerDraft {
  return triggerDraftSchema.parse(given)
}

export function draftOf({
  name,
  trigger,
  instructions,
  delivery,
}: Pick<Automation, 'name' | 'trigger' | 'instructions' | 'delivery'>): AutomationDraft {
  return { name, trigger: toTriggerDraft(trigger), instructions, delivery }
}

export function draftFromLink(params: Record<string, string | string[] | undefined>): AutomationDraft {
  return {
    name: String(params.name ?? ''),
    trigger: toTriggerDraft(params),
    instructions: String(params.instructions ?? ''),
    delivery: 'both',
  }
}

export const TEMPLATES: AutomationDraft[] = [
  draftOf({
    name: 'Best post of the week',
    trigger: { type: 'weekly', weekday: 1, time: '09:00' },
    instructions: 'Show my best post of the past week, and say what I should repeat from it.',
    delivery: 'both',
  }),
  draftOf({
    name: 'Idea of the day',
    trigger: { type: 'daily', time: '10:00' },
    instructions: 'Suggest one post idea with its hook, based on my top 5 posts of the last 90 days. Never repeat one.',
    delivery: 'both',
  }),
  draftOf({
    name: 'Taking off',
    trigger: { type: 'threshold', metric: 'postPace', op: 'above', value: 2 },
    instructions: 'Tell me what to do in the next few hours to make the most of it.',
    delivery: 'both',
  }),
  draftOf({
    name: 'Reach drop',
    trigger: { type: 'threshold', metric: 'reachChange', op: 'below', value: 25 },
    instructions: 'Show my last 5 posts by reach, and say what changed from the weeks before.',
    delivery: 'both',
  }),
  draftOf({
    name: 'Posting nudge',
    trigger: { type: 'threshold', metric: 'daysSincePost', op: 'above', value: 4 },
    instructions: 'Show my top 3 posts of the last 90 days, and suggest a quick follow-up to one of them.',
    delivery: 'push',
  }),
  draftOf({
    name: 'Unfollow watch',
    trigger: { type: 'threshold', metric: 'followerChange', op: 'below', value: -25 },
    instructions: 'Show my last 3 posts, and say whether one of them stands out.',
    delivery: 'both',
  }),
]
