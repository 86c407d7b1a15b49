import type { AutomationDelivery, WatchedMetric } from '@iaa/contracts'
import { isShiftMetric, WATCHED_METRIC_NAMES, WEEKDAY_NAMES, weekdaySchema } from '@iaa/contracts'
import type { ReactNode } from 'react'
import type { Control } from 'react-hook-form'
import { useController } from 'react-hook-form'
import type { KeyboardTypeOptions } from 'react-native'
import { Platform } from 'react-native'

import { ChooseOne, Column, Select, TextField } from '@/components'

import type { AutomationDraft, TriggerDraft } from './draft'
import { TimeField } from './TimeField'

const TRIGGER_TYPES = [
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'threshold', label: 'Threshold' },
] as const
const DIRECTIONS = [
  { value: 'above', label: 'Above' },
  { value: 'below', label: 'Below' },
] as const
const WEEKDAYS = Array.from(weekdaySchema.values, value => ({ value, label: WEEKDAY_NAMES[value - 1]! }))
const SHIFTS = [
  { value: 'above', label: 'Rises' },
  { value: 'below', label: 'Falls' },
] as const
const METRICS = Object.entries(WATCHED_METRIC_NAMES).map(([value, label]) => ({ value: value as WatchedMetric, label }))
const SHIFT_FIELD = {
  label: 'By more than (%)',
  hint: "Your last week's posts against the four weeks before, format by format.",
}
const VALUE_FIELDS: Partial<
  Record<WatchedMetric, { label: string; hint?: string; keyboardType?: KeyboardTypeOptions }>
> = {
  postPace: {
    label: 'Times your usual',
    hint: 'Likes + comments in its first two days, against earlier posts at the same age.',
    keyboardType: 'decimal-pad',
  },
  reachChange: SHIFT_FIELD,
  engagementChange: SHIFT_FIELD,
  engagementRate: { label: 'Percent', keyboardType: 'decimal-pad' },
  daysSincePost: { label: 'Days' },
  followerChange: {
    label: 'Number',
    hint: 'For a loss, choose Below and use a minus sign.',
    // Only these keypads have a minus sign.
    keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' }),
  },
}
const DELIVERIES: { value: AutomationDelivery; label: string }[] = [
  { value: 'push', label: 'Push' },
  { value: 'inapp', label: 'In-app' },
  { value: 'both', label: 'Both' },
]

const DELIVERY_HINTS: Record<AutomationDelivery, string> = {
  push: "A notification, kept in the run history. If it can't be sent, it goes to your inbox.",
  inapp: 'In your inbox, with no notification.',
  both: 'A notification, and a copy in your inbox.',
}

interface ConditionProps {
  trigger: TriggerDraft
  error?: string
  onChange: (change: Partial<TriggerDraft>) => void
}

function ConditionFields({ trigger: { metric, op, value }, error, onChange }: ConditionProps): ReactNode {
  const isShift = isShiftMetric(metric)
  return (
    <>
      <Select
        label="Watch"
        options={METRICS}
        value={metric}
        onChange={metric => onChange(metric === 'postPace' ? { metric, op: 'above' } : { metric })}
      />
      {metric !== 'postPace' && (
        <ChooseOne
          label={isShift ? 'When it' : 'When it goes'}
          options={isShift ? SHIFTS : DIRECTIONS}
          value={op}
          onChange={op => onChange({ op })}
        />
      )}
      <TextField
        label="Number"
        keyboardType="number-pad"
        {...VALUE_FIELDS[metric]}
        value={value}
        error={error}
        onChangeText={value => onChange({ value })}
      />
    </>
  )
}

interface FormProps<Output> {
  control: Control<AutomationDraft, unknown, Output>
}

/** A built-in keeps its kind of trigger, so `isFixed` leaves out that choice. */
export function TriggerFields<Output>({ control, isFixed }: FormProps<Output> & { isFixed?: boolean }): ReactNode {
  const {
    field: { value: trigger, onChange },
    formState: { errors },
  } = useController({ control, name: 'trigger' })
  const change = (part: Partial<TriggerDraft>): void => onChange({ ...trigger, ...part })
  return (
    <Column>
      {!isFixed && (
        <ChooseOne label="Trigger" options={TRIGGER_TYPES} value={trigger.type} onChange={type => change({ type })} />
      )}
      {trigger.type === 'weekly' && (
        <Select label="Day" options={WEEKDAYS} value={trigger.weekday} onChange={weekday => change({ weekday })} />
      )}
      {trigger.type === 'threshold' ? (
        <ConditionFields trigger={trigger} error={errors.trigger?.value?.message} onChange={change} />
      ) : (
        <TimeField value={trigger.time} error={errors.trigger?.time?.message} onChange={time => change({ time })} />
      )}
    </Column>
  )
}

export function DeliveryField<Output>({ control }: FormProps<Output>): ReactNode {
  const { value, onChange } = useController({ control, name: 'delivery' }).field
  return (
    <ChooseOne label="Delivery" options={DELIVERIES} hint={DELIVERY_HINTS[value]} value={value} onChange={onChange} />
  )
}
