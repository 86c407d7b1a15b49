import { router } from 'expo-router'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import type { ReactNode } from 'react'
import { useEffect, useState } from 'react'

import { Button, Column, Notice, ResultView, Spinner } from '@/components'
import { ReportAction } from '@/features/report/ReportAction'
import { useIsOnline } from '@/lib/connectivity'

import type { RunState } from './use-run'

function Writing(): ReactNode {
  const [seconds, setSeconds] = useState(0)
  useEffect(() => {
    const timer = setInterval(() => setSeconds(passed => passed + 1), 1000)
    return () => clearInterval(timer)
  }, [])
  return (
    <Spinner label={`Writing…${seconds > 2 ? ` ${seconds} s` : ''}\nYou can leave. The result will be in History.`} />
  )
}

/** A run's progress, its failure or its result. */
export function RunOutcome({ state, onRetry }: { state: RunState; onRetry?: () => void }): ReactNode {
  const isOnline = useIsOnline()
  switch (state.phase) {
    case 'sending':
      return <Spinner label="Reading your account…" />
    case 'running':
      return <Writing />
    case 'failed':
      return (
        <Notice
          icon={CircleAlert}
          title={state.mayHaveRun ? 'No answer yet' : 'This run failed'}
          detail={`${state.message} ${state.mayHaveRun ? 'Retry picks up the same run, and never charges twice.' : 'No credit was used.'}`}
          action={onRetry && { label: 'Retry', onPress: onRetry }}
        />
      )
    case 'done': {
      const { id, result } = state.run
      return (
        <Column gap="sm">
          <ResultView result={result!} actions={<ReportAction source="tool" result={result!} />} />
          <Button
            kind="secondary"
            icon={MessageCircle}
            label="Ask about this"
            disabled={!isOnline}
            onPress={() => router.push({ pathname: '/chat/new', params: { about: 'toolRun', id } })}
          />
        </Column>
      )
    }
  }
}
