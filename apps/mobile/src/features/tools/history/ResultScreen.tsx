import { useMutation } from '@tanstack/react-query'
import { useLocalSearchParams } from 'expo-router'
import Trash from 'lucide-react-native/icons/trash-2'
import type { ReactNode } from 'react'

import { deleteToolRunMutation } from '@/api/@tanstack/react-query.gen'
import { askToDelete, IconButton, Page, QueryPlaceholder, showToast } from '@/components'
import { goBack } from '@/lib/navigation'
import { refreshTopics } from '@/lib/query-client'

import { runTitle } from '../appearance'
import { useTools } from '../queries'
import { RunResultContent } from '../run/RunResultContent'
import { useResultActions } from '../run/use-result-actions'
import { sendTo, useRun } from '../run/use-run'

export function ResultScreen(): ReactNode {
  const { runId } = useLocalSearchParams<{ runId: string }>()
  const resultActions = useResultActions()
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

  const confirmDelete = async (): Promise<void> => {
    if (await askToDelete('Delete this result?', 'It will be removed from History for good.'))
      deleting.mutate({ path: { id: run.id } })
  }

  const isUnderWay = state.phase === 'sending' || state.phase === 'running'
  const actions = (
    <IconButton
      kind="quiet"
      icon={Trash}
      label="Delete result"
      disabled={!resultActions.isOnline || deleting.isPending || isUnderWay}
      onPress={() => void confirmDelete()}
    />
  )

  return (
    <RunResultContent
      {...resultActions}
      page={{ title: runTitle(run), subtitle: run.createdOn, backTo: '/tools/history', actions }}
      state={state}
      summary={run.summary}
      onRepeat={tools?.some(tool => tool.id === run.toolId) ? repeat : undefined}
    />
  )
}
