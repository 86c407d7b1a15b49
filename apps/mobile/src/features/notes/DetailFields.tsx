import type { NoteDraft } from '@iaa/contracts'
import type { ReactNode } from 'react'
import type { Control } from 'react-hook-form'
import { useController } from 'react-hook-form'

import { ChooseOne, FormTextField } from '@/components'

import { DateField } from './DateField'
import type { TypedNote } from './note-form'

const KINDS = [
  { value: 'none', label: 'Note' },
  { value: 'followerGoal', label: 'Goal' },
  { value: 'rate', label: 'Rate' },
  { value: 'commitment', label: 'Date' },
  { value: 'dollarValue', label: 'Currency' },
] as const

const HINTS: Record<TypedNote['detail']['kind'], string> = {
  none: 'The assistant keeps it in mind when it advises or writes.',
  followerGoal: 'Your briefings track your progress towards it.',
  rate: 'What you really charge. Deal check starts from it.',
  commitment: 'Your briefing reminds you as it comes near.',
  dollarValue: 'What one US dollar is worth in your currency, for prices.',
}

const DELIVERABLES = [
  { value: 'post', label: 'Post' },
  { value: 'reel', label: 'Reel' },
  { value: 'story', label: 'Story' },
]

/** The part of a note that tools and automations compute with. */
export function DetailFields({ control }: { control: Control<TypedNote, unknown, NoteDraft> }): ReactNode {
  const { field: kind } = useController({ control, name: 'detail.kind' })
  const { field: deliverable } = useController({ control, name: 'detail.deliverable' })
  const { field: date, fieldState: dateState } = useController({ control, name: 'detail.date' })
  const dateField = (label: string): ReactNode => (
    <DateField label={label} value={date.value} error={dateState.error?.message} onChange={date.onChange} />
  )

  return (
    <>
      <ChooseOne label="Kind" hint={HINTS[kind.value]} options={KINDS} value={kind.value} onChange={kind.onChange} />
      {kind.value === 'followerGoal' && (
        <>
          <FormTextField
            control={control}
            name="detail.followers"
            label="Followers"
            placeholder="20,000"
            inputMode="numeric"
          />
          {dateField('By (optional)')}
        </>
      )}
      {kind.value === 'rate' && (
        <ChooseOne label="For one" options={DELIVERABLES} value={deliverable.value} onChange={deliverable.onChange} />
      )}
      {(kind.value === 'rate' || kind.value === 'dollarValue') && (
        <>
          <FormTextField
            control={control}
            name="detail.amount"
            label={kind.value === 'rate' ? 'Amount' : 'One US dollar is'}
            placeholder="450"
            inputMode="decimal"
          />
          <FormTextField
            control={control}
            name="detail.currency"
            label="Currency"
            placeholder="USD"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </>
      )}
      {kind.value === 'commitment' && dateField('Date')}
    </>
  )
}
