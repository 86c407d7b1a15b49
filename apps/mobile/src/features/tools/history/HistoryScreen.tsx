import { router } from 'expo-router'
import Bookmark from 'lucide-react-native/icons/bookmark'
import History from 'lucide-react-native/icons/history'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { View } from 'react-native'

import { ChooseOne, Page, PagedList } from '@/components'
import { SPACE } from '@/theme'

import { RunRow } from './RunRow'
import { useHistory } from './use-history'

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'saved', label: 'Saved' },
] as const

const EMPTY = {
  all: {
    icon: History,
    title: 'No results yet',
    detail: 'Every tool that you run leaves its result here.',
    action: { label: 'Choose a tool', onPress: () => router.dismissTo('/tools') },
  },
  saved: { icon: Bookmark, title: 'Nothing saved yet', detail: 'Tap Save on a result to find it here.' },
}

export function HistoryScreen(): ReactNode {
  const [filter, setFilter] = useState<keyof typeof EMPTY>('all')
  const runs = useHistory(filter)
  return (
    <Page kind="detail" backTo="/tools" title="History" scrolls={false}>
      <View style={{ paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm }}>
        <ChooseOne label="Show" options={FILTERS} value={filter} onChange={setFilter} />
      </View>
      <PagedList key={filter} query={runs} renderItem={run => <RunRow run={run} />} empty={EMPTY[filter]} />
    </Page>
  )
}
