import type { Tool } from '@iaa/contracts'
import { router } from 'expo-router'
import type { ReactNode } from 'react'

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
  return (
    <ToolsContent
      tools={useTools()}
      onOpen={openTool}
      onEdit={({ id }) => router.push(`/tools/${id}/edit`)}
      onNew={tools => openIfRoom(tools, '/tools/new')}
      onOpenHistory={() => router.push('/tools/history')}
    />
  )
}
