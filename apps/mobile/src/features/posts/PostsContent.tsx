import type { PostTile } from '@iaa/contracts'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Column, Page, PagedList, Text } from '@/components'
import type { PagedQuery } from '@/lib/use-paged-query'
import { SPACE } from '@/theme'

import type { FiltersProps } from './Filters'
import { Filters } from './Filters'
import { EVERY_POST, GRID } from './presentation'
import { Tile } from './Tile'

const styles = StyleSheet.create({
  header: { paddingHorizontal: GRID.gap / 2, paddingBottom: SPACE.md },
  cell: { paddingBottom: SPACE.md },
})

interface Props extends FiltersProps {
  query: PagedQuery<PostTile>
  onOpen: (id: string) => void
}

export function PostsContent({ query, onOpen, ...filters }: Props): ReactNode {
  const { choices, selection, onSelect } = filters
  const measureName = choices.measures.find(({ value }) => value === selection.measure)?.label
  const hasPosts = choices.count > 0
  return (
    <Page kind="root" title="Posts" scrolls={false}>
      <PagedList
        query={query}
        grid={GRID}
        header={
          hasPosts ? (
            <Column gap="sm" style={styles.header}>
              <Filters {...filters} />
              <Text kind="detail" tone="secondary">
                1× is a typical post of the same format.
                {selection.order !== 'newest' && ' Posts without this figure are left out.'}
              </Text>
            </Column>
          ) : undefined
        }
        renderItem={tile => (
          <View style={styles.cell}>
            <Tile tile={tile} measureName={measureName} onOpen={onOpen} />
          </View>
        )}
        empty={
          hasPosts
            ? {
                icon: SearchX,
                title: 'No post fits',
                detail: 'Try another measure, format or subject.',
                action: { label: 'Show all posts', onPress: () => onSelect(EVERY_POST) },
              }
            : {
                icon: LayoutGrid,
                title: 'No posts yet',
                detail: 'Posts appear here a few hours after you publish them.',
              }
        }
      />
    </Page>
  )
}
