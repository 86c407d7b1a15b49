import type { ToolRun } from '@iaa/contracts'
import { toPlainText } from '@iaa/contracts'
import Bookmark from 'lucide-react-native/icons/bookmark'
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import type { ReactNode } from 'react'
import { useEffect, useState } from 'react'

import {
  Button,
  Column,
  CopyButton,
  Inline,
  Notice,
  Page,
  ReportButton,
  ResultView,
  Row,
  Spinner,
  Text,
} from '@/components'
import type { PageProps } from '@/components/common/page'

import type { RunState } from './use-run'

export interface ResultActions {
  isOnline: boolean
  isSaving: boolean
  onToggleSaved: (run: ToolRun) => void
  onAsk: (run: ToolRun) => void
  onReport: (run: ToolRun) => void
}

interface Props extends ResultActions {
  page: Pick<PageProps, 'title' | 'subtitle' | 'actions' | 'backTo'>
  state: RunState
  /** The run's inputs, on one line. */
  summary?: string
  /** Absent where there is no form to go back to. */
  onChangeInputs?: () => void
  /** Retry after a failure, Regenerate after a result. Absent once the tool is gone. */
  onRepeat?: () => void
}

function Writing(): ReactNode {
  const [seconds, setSeconds] = useState(0)
  useEffect(() => {
    const timer = setInterval(() => setSeconds(passed => passed + 1), 1000)
    return () => clearInterval(timer)
  }, [])
  const label = `Writing…${seconds > 2 ? ` ${seconds} s` : ''}`
  return <Spinner label={label} detail="You can leave. The result will be in History." />
}

function Outcome({ state, isOnline, onRepeat, onAsk, onReport }: Props): ReactNode {
  switch (state.phase) {
    case 'sending':
      return <Spinner label="Reading your account…" />
    case 'running':
      return <Writing />
    case 'failed': {
      const cost = state.mayHaveRun ? 'Retry picks up the same run, and never charges twice.' : 'No credit was used.'
      return (
        <Notice
          icon={CircleAlert}
          title={state.mayHaveRun ? 'No answer yet' : 'This run failed'}
          detail={`${state.message} ${cost}`}
          action={onRepeat && { label: 'Retry', onPress: onRepeat }}
        />
      )
    }
    case 'done':
      return (
        <Column gap="sm">
          <ResultView result={state.run.result!} actions={<ReportButton onPress={() => onReport(state.run)} />} />
          <Button
            kind="secondary"
            icon={MessageCircle}
            label="Ask about this"
            disabled={!isOnline}
            onPress={() => onAsk(state.run)}
          />
        </Column>
      )
  }
}

function Footer({ run, isOnline, isSaving, onToggleSaved, onRepeat }: Props & { run: ToolRun }): ReactNode {
  const shared = { kind: 'secondary', disabled: !isOnline, sharesRow: true } as const
  return (
    <Inline wraps>
      <CopyButton sharesRow label="Copy result" text={toPlainText(run.result!)} />
      <Button
        {...shared}
        icon={run.isSaved ? BookmarkCheck : Bookmark}
        label={run.isSaved ? 'Saved' : 'Save'}
        isBusy={isSaving}
        onPress={() => onToggleSaved(run)}
      />
      {onRepeat && <Button {...shared} icon={RefreshCw} label="Regenerate" onPress={onRepeat} />}
    </Inline>
  )
}

/** A run's progress, its failure or its result, both after its form and in History. */
export function RunResultContent(props: Props): ReactNode {
  const { page, state, summary, onChangeInputs } = props
  const isOver = state.phase === 'done' || state.phase === 'failed'
  return (
    <Page kind="detail" {...page} footer={state.phase === 'done' && <Footer {...props} run={state.run} />}>
      {onChangeInputs && isOver && (
        <Row icon={SlidersHorizontal} title="Change inputs" detail={summary} onPress={onChangeInputs} />
      )}
      {!onChangeInputs && summary ? (
        <Text kind="detail" tone="secondary">
          {summary}
        </Text>
      ) : null}
      <Outcome {...props} />
    </Page>
  )
}
