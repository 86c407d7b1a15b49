import { useMutation } from '@tanstack/react-query'
import { useLocalSearchParams } from 'expo-router'
import Trash from 'lucide-react-native/icons/trash-2'
import type { ReactNode } from 'react'

import { deleteToolRunMutation } from '@/api/@tanstack/react-query.gen'
import { askToDelete, IconButton, Page, QueryPlaceholder, showToast, Text } from '@/components'
import { useIsOnline } from '@/lib/connectivity'
import { goBack } from '@/lib/navigation'
import { refreshTopics } from '@/lib/query-client'

import { runTitle } from '../appearance'
import { useTools } from '../queries'
import { RunActions } from '../run/RunActions'
import { RunOutcome } from '../run/RunOutcome'
import { sendTo, useRun } from '../run/use-run'

export function ResultScreen(): ReactNode {
  const { runId } = useLocalSearchParams<{ runId: string }>()
  const isOnline = useIsOnline()
  const tools = useTools().data?.items
  const { state, query, repeat } = useRun({
    runId,
    send: request => sendTo(query.data!.toolId!)(request),
    onRefused: ({ fields }) => fields && showToast('These inputs no longer fit. Open the tool to run it again.'),
  })
  const deleting = useMutation({
    ...deleteToolRunMutation(),
    onSuccess() {
      goBack('/tools/history')
      void refreshTopics('tools')
    },
  })

  const run = query.data
  if (!run || !state)
    return (
      <Page kind="detail" backTo="/tools/history">
        <QueryPlaceholder query={query} />
      </Page>
    )

  const runAgain = tools?.some(tool => tool.id === run.toolId) ? repeat : undefined
  const confirmDelete = async (): Promise<void> => {
    if (await askToDelete('Delete this result?', 'It will be removed from History for good.'))
      deleting.mutate({ path: { id: run.id } })
  }

  return (
    <Page
      kind="detail"
      backTo="/tools/history"
      title={runTitle(run)}
      subtitle={run.createdOn}
      actions={
        <IconButton
          kind="quiet"
          icon={Trash}
          label="Delete result"
          disabled={!isOnline || deleting.isPending || state.phase === 'sending' || state.phase === 'running'}
          onPress={() => void confirmDelete()}
        />
      }
      footer={state.phase === 'done' && <RunActions run={run} onRegenerate={runAgain} />}
    >
      {run.summary ? (
        <Text kind="detail" tone="secondary">
          {run.summary}
        </Text>
      ) : null}
      <RunOutcome state={state} onRetry={runAgain} />
    </Page>
  )
}
