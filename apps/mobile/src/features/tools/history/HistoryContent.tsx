import type { ToolRunSummary } from '@iaa/contracts'
import Bookmark from 'lucide-react-native/icons/bookmark'
import History from 'lucide-react-native/icons/history'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { ChooseOne, Page, PagedList } from '@/components'
import type { PagedQuery } from '@/lib/use-paged-query'
import { SPACE } from '@/theme'

import { RunRow } from './RunRow'

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'saved', label: 'Saved' },
] as const

export type HistoryFilter = (typeof FILTERS)[number]['value']

interface Props {
  filter: HistoryFilter
  runs: PagedQuery<ToolRunSummary>
  onFilter: (filter: HistoryFilter) => void
  onOpen: (id: string) => void
  onChooseTool: () => void
}

export function HistoryContent({ filter, runs, onFilter, onOpen, onChooseTool }: Props): ReactNode {
  const empty = {
    all: {
      icon: History,
      title: 'No results yet',
      detail: 'Every tool that you run leaves its result here.',
      action: { label: 'Choose a tool', onPress: onChooseTool },
    },
    saved: { icon: Bookmark, title: 'Nothing saved yet', detail: 'Tap Save on a result to find it here.' },
  }
  return (
    <Page kind="detail" backTo="/tools" title="History" scrolls={false}>
      <View style={{ paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm }}>
        <ChooseOne label="Show" hidesLabel options={FILTERS} value={filter} onChange={onFilter} />
      </View>
      <PagedList
        key={filter}
        query={runs}
        renderItem={run => <RunRow run={run} onOpen={onOpen} />}
        empty={empty[filter]}
      />
    </Page>
  )
}
