import type { Tool } from '@iaa/contracts'
import { router } from 'expo-router'
import History from 'lucide-react-native/icons/history'
import type { ReactNode } from 'react'

import { IconButton, Page, QueryState } from '@/components'
import { openPaywall } from '@/lib/paywall'

import { useTools } from './queries'
import { openIfRoom } from './tool-limit'
import { ToolsContent } from './ToolsContent'

function openTool({ id, lock }: Tool): void {
  const open = (): void => router.push(`/tools/${id}`)
  if (lock) openPaywall(lock, open)
  else open()
}

export function ToolsScreen(): ReactNode {
  const query = useTools()
  return (
    <Page
      kind="root"
      title="Tools"
      onRefresh={query.refetch}
      actions={<IconButton icon={History} label="History" onPress={() => router.push('/tools/history')} />}
    >
      <QueryState query={query}>
        {tools => (
          <ToolsContent
            tools={tools}
            onOpen={openTool}
            onEdit={({ id }) => router.push(`/tools/${id}/edit`)}
            onNew={() => openIfRoom(tools, '/tools/new')}
          />
        )}
      </QueryState>
    </Page>
  )
}
