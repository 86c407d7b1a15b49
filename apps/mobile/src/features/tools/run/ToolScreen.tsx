import { useQuery } from '@tanstack/react-query'
import { router, useLocalSearchParams } from 'expo-router'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactNode } from 'react'

import { listToolRunsOptions } from '@/api/@tanstack/react-query.gen'
import { IconButton, Page, QueryPlaceholder, Section } from '@/components'

import { RunRow } from '../history/RunRow'
import { openResult } from '../history/use-history'
import { useTool } from '../queries'
import { firstValues } from './first-values'
import { RunPage } from './RunPage'
import { sendTo } from './use-run'

export function ToolScreen(): ReactNode {
  const { toolId, ...linked } = useLocalSearchParams<{ toolId: string }>()
  const query = useTool(toolId)
  const recent = useQuery(listToolRunsOptions({ query: { toolId, limit: 3 } })).data?.items ?? []
  const tool = query.data
  if (!tool)
    return (
      <Page kind="detail" backTo="/tools">
        <QueryPlaceholder query={query} />
      </Page>
    )

  return (
    <RunPage
      // An edited tool starts afresh.
      key={JSON.stringify([tool.id, tool.inputs, tool.custom])}
      tool={tool}
      values={firstValues(tool.inputs, linked, tool.lastInputs)}
      linked={linked}
      send={sendTo(tool.id)}
      runId={Object.keys(linked).length === 0 ? tool.runningId : null}
      actions={
        tool.isCustom && (
          <IconButton icon={Pencil} label="Edit tool" onPress={() => router.push(`/tools/${tool.id}/edit`)} />
        )
      }
    >
      {recent.length > 0 && (
        <Section title="Recent results">
          {recent.map(run => (
            <RunRow key={run.id} run={run} isUnderItsTool onOpen={openResult} />
          ))}
        </Section>
      )}
    </RunPage>
  )
}
