import type { AutomationRun, Result, RunCause } from '@iaa/contracts'
import { toPlainText } from '@iaa/contracts'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import type { ReactNode } from 'react'

import type { Loadable } from '@/components'
import {
  Button,
  Column,
  CopyButton,
  Page,
  QueryState,
  ReportButton,
  ResultView,
  Spinner,
  StatusDot,
  Text,
} from '@/components'

import { RUN_STATUSES } from './looks'

const CAUSES: Record<RunCause, string> = {
  schedule: 'Scheduled',
  condition: 'Condition met',
  request: 'Started by you',
}

interface Props {
  run: Loadable<AutomationRun>
  banner?: ReactNode
  /** What the creator can do about a run that was skipped or failed. */
  remedy?: { label: string; onPress: () => void }
  onAsk: () => void
  onReport: (result: Result) => void
}

function Body({ run, remedy, onReport }: Pick<Props, 'remedy' | 'onReport'> & { run: AutomationRun }): ReactNode {
  const { kind, status, cause, summary, output, countsToQuota, lateFrom } = run
  const { label, tone } = RUN_STATUSES[status]
  if (status === 'queued' || status === 'running')
    return <Spinner label={status === 'queued' ? 'Getting the latest from Instagram…' : 'Working it out…'} />
  return (
    <Column>
      {(kind !== 'custom' || status !== 'done') && (
        <Text role="heading" kind={status === 'done' ? 'title' : 'heading'}>
          {summary}
        </Text>
      )}
      {lateFrom ? <Text kind="detail" tone="secondary">{`This is the run for ${lateFrom}.`}</Text> : null}
      {output && (
        <ResultView
          result={output}
          actions={
            <>
              <CopyButton kind="icon" text={toPlainText(output)} />
              <ReportButton onPress={() => onReport(output)} />
            </>
          }
        />
      )}
      <StatusDot
        tone={tone}
        label={`${label} · ${CAUSES[cause]} · ${countsToQuota ? 'Counted as a run' : 'Not counted'}`}
      />
      {remedy && <Button {...remedy} />}
    </Column>
  )
}

export function AutomationRunContent({ run, banner, onAsk, ...rest }: Props): ReactNode {
  const { name = 'Run', happenedOn, status, problem } = run.data ?? {}
  return (
    <Page
      kind="detail"
      title={name}
      subtitle={happenedOn}
      backTo="/automations"
      footer={
        status === 'done' && <Button kind="secondary" icon={MessageCircle} label="Ask about this" onPress={onAsk} />
      }
    >
      {problem === 'connection' && banner}
      <QueryState query={run}>{data => <Body run={data} {...rest} />}</QueryState>
    </Page>
  )
}
