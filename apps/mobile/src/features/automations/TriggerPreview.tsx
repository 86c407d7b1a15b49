import type { AutomationPreview } from '@iaa/contracts'
import { describeTrigger, triggerInputSchema } from '@iaa/contracts'
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'

import { previewAutomation } from '@/api'
import { Button, Column, Panel, Text } from '@/components'

import type { TriggerDraft } from './draft'

function Fact({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Column style={{ gap: 2, marginTop: 4 }}>
      <Text kind="label" tone="secondary">
        {label}
      </Text>
      {children}
    </Column>
  )
}

function Outlook({
  preview: { nextRuns, replay, forecast },
  isCheck,
}: {
  preview: AutomationPreview
  isCheck?: boolean
}): ReactNode {
  return (
    <>
      {nextRuns.length > 0 && (
        <Fact label={isCheck ? 'Next checks' : 'Next runs'}>
          {nextRuns.map(run => (
            <Text key={run} kind="detail">
              {run}
            </Text>
          ))}
        </Fact>
      )}
      {replay && (
        <Fact label="On your history">
          <Text kind="detail">{replay.summary}</Text>
          {replay.notes.map(note => (
            <Text key={note} kind="detail" tone="secondary">
              {note}
            </Text>
          ))}
        </Fact>
      )}
      <Fact label="Quota">
        <Text kind="detail" tone={forecast.runsOut ? 'caution' : 'text'}>
          {forecast.summary}
        </Text>
      </Fact>
    </>
  )
}

interface Props {
  draft: TriggerDraft
  /** The automation being edited, which the forecast must not count twice. */
  automationId?: string
  /** Its times are checks, which are runs only when they find something. */
  isCheck?: boolean
}

/** The trigger as a sentence, with what it would do and cost. */
export function TriggerPreview({ draft, automationId, isCheck }: Props): ReactNode {
  const trigger = triggerInputSchema.safeParse(draft).data
  const preview = useQuery({
    queryKey: [{ _id: 'previewAutomation', tags: ['automations'], trigger, automationId }],
    queryFn: trigger
      ? async () => (await previewAutomation({ body: { trigger, automationId }, throwOnError: true })).data
      : skipToken,
    placeholderData: keepPreviousData,
  })

  if (!trigger)
    return (
      <Panel>
        <Text tone="secondary">{`Enter a ${draft.type === 'threshold' ? 'number' : 'time'} to see when this would run.`}</Text>
      </Panel>
    )
  return (
    <Panel>
      <Text kind="row" aria-live="polite">
        {describeTrigger(trigger)}
      </Text>
      {preview.data && <Outlook preview={preview.data} isCheck={isCheck} />}
      {preview.isError && (
        <Button kind="quiet" label="The forecast didn't load. Retry" onPress={() => void preview.refetch()} />
      )}
    </Panel>
  )
}
