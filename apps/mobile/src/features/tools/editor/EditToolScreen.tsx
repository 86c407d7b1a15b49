import { useMutation } from '@tanstack/react-query'
import { Redirect, router, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { deleteToolMutation } from '@/api/@tanstack/react-query.gen'
import { askToDelete, Page, QueryPlaceholder } from '@/components'
import { dropDraft } from '@/lib/drafts'
import { refreshTopics } from '@/lib/query-client'

import { useTool, useTools } from '../queries'
import { openIfRoom } from '../tool-limit'
import { draftOf } from './drafts'
import { ToolEditor } from './ToolEditor'

export function EditToolScreen(): ReactNode {
  const { toolId } = useLocalSearchParams<{ toolId: string }>()
  const query = useTool(toolId)
  const tools = useTools().data
  const draftKey = `tool:${toolId}`
  const deleting = useMutation({
    ...deleteToolMutation(),
    onSuccess() {
      dropDraft(draftKey)
      router.dismissTo('/tools')
      void refreshTopics('tools')
    },
  })

  const tool = query.data
  if (!tool)
    return (
      <Page kind="detail" backTo="/tools" title="Edit tool">
        <QueryPlaceholder query={query} />
      </Page>
    )
  if (!tool.isCustom) return <Redirect href={`/tools/${tool.id}`} />

  const confirmDelete = async (): Promise<void> => {
    if (await askToDelete(`Delete “${tool.name}”?`, 'Its results stay in History.'))
      deleting.mutate({ path: { id: tool.id } })
  }

  return (
    <ToolEditor
      key={tool.id}
      draftKey={draftKey}
      initial={draftOf(tool)}
      saved={tool}
      savedActions={{
        isDeleting: deleting.isPending,
        onDuplicate: tools && (() => openIfRoom(tools, { pathname: '/tools/new', params: { copy: tool.id } })),
        onDelete: () => void confirmDelete(),
      }}
    />
  )
}
