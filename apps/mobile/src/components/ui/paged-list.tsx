import { FlashList } from '@shopify/flash-list'
import type { ReactElement, ReactNode } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { PagedQuery } from '@/lib/use-paged-query'
import { loadNextPage, usePagedItems } from '@/lib/use-paged-query'
import { SPACE } from '@/theme'

import { Button } from './button'
import type { NoticeProps } from './notice'
import { Notice, Spinner } from './notice'
import { QueryPlaceholder } from './query-state'
import { usePullToRefresh } from './use-pull-to-refresh'

export function NextPageState<Item>({ query }: { query: PagedQuery<Item> }): ReactNode {
  if (query.isFetchingNextPage) return <Spinner />
  return (
    query.isFetchNextPageError && (
      <Button kind="quiet" label="Older items didn't load. Retry" onPress={() => void query.fetchNextPage()} />
    )
  )
}

interface Props<Item> {
  query: PagedQuery<Item>
  renderItem: (item: Item) => ReactElement
  empty: NoticeProps
  /** Scrolls with the list. */
  header?: ReactElement
  /** Makes it a grid. Each item then keeps `gap / 2` clear on both of its sides. */
  grid?: { columns: number; gap: number }
}

/** Fills a page that does not scroll itself, and fetches more as its end comes near. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  grid,
}: Props<Item>): ReactNode {
  const { bottom } = useSafeAreaInsets()
  const items = usePagedItems(query)
  return (
    <FlashList
      data={items}
      numColumns={grid?.columns}
      keyExtractor={item => item.id}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={query.data ? <Notice {...empty} /> : <QueryPlaceholder query={query} />}
      ListFooterComponent={<NextPageState query={query} />}
      onEndReached={() => void loadNextPage(query)}
      // In screens. A grid is flicked through, so its next page must be there well before its end.
      onEndReachedThreshold={grid ? 3 : 0.5}
      refreshControl={usePullToRefresh(query.refetch)}
      // New items arrive at the top, and must not be pushed out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: items.length === 0 ? 1 : 0,
        paddingHorizontal: SPACE.lg - (grid?.gap ?? 0) / 2,
        paddingBottom: bottom + SPACE.lg,
      }}
    />
  )
}
