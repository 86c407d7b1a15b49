import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useState } from 'react'

import type { HistoryFilter } from './HistoryContent'
import { HistoryContent } from './HistoryContent'
import { openResult, useHistory } from './use-history'

export function HistoryScreen(): ReactNode {
  const [filter, setFilter] = useState<HistoryFilter>('all')
  const runs = useHistory(filter)
  return (
    <HistoryContent
      filter={filter}
      runs={runs}
      onFilter={setFilter}
      onOpen={openResult}
      onChooseTool={() => router.dismissTo('/tools')}
    />
  )
}
