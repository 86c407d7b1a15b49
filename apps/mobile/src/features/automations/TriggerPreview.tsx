import type { AutomationPreview } from '@iaa/contracts'
import { describeTrigger, triggerInputSchema } from '@iaa/contracts'
import type { ReactNode } from 'react'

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
  preview: { hindrance, nextRuns, replay, forecast },
  isCheck,
}: {
  preview: AutomationPreview
  isCheck?: boolean
}): ReactNode {
  return (
    <>
      {hindrance ? (
        <Text kind="detail" tone="caution">
          {hindrance}
        </Text>
      ) : null}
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
      {!hindrance && (
        <Fact label="Quota">
          <Text kind="detail" tone={forecast.runsOut ? 'caution' : 'text'}>
            {forecast.summary}
          </Text>
        </Fact>
      )}
    </>
  )
}

export interface PreviewState {
  data?: AutomationPreview
  isError: boolean
  onRetry: () => void
}

interface Props {
  draft: TriggerDraft
  preview: PreviewState
  /** Its times are checks, which are runs only when they find something. */
  isCheck?: boolean
}

/** The trigger as a sentence, with what it would do and cost. */
export function TriggerPreview({ draft, preview, isCheck }: Props): ReactNode {
  const trigger = triggerInputSchema.safeParse(draft).data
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
      {preview.isError && <Button kind="quiet" label="The forecast didn't load. Retry" onPress={preview.onRetry} />}
    </Panel>
  )
}
