import type { Block, BlockOf } from '@iaa/contracts'
import type { ReactNode } from 'react'
import { use } from 'react'
import { StyleSheet, View } from 'react-native'

import { SPACE } from '@/theme'

import { Column, Inline } from '../../ui/stack'
import { Text } from '../../ui/text'
import { ActionBlockContext } from './action-block-context'
import { byPosition } from './by-position'
import { Draft } from './draft'
import { BarChart, FigureGrid } from './figures'
import { Heatmap } from './heatmap'
import { LineChart } from './line-chart'
import { Markdown } from './markdown/markdown'
import { PostCard } from './post-card'

const styles = StyleSheet.create({
  heading: { marginTop: SPACE.sm },
  item: { alignItems: 'baseline' },
  marker: { minWidth: 14 },
  itemWords: { flex: 1, gap: 2 },
})

function List({ items, isRanked }: BlockOf<'list'>): ReactNode {
  return (
    <Column role="list" style={{ gap: 12 }}>
      {byPosition(items, ({ title, detail }, index) => (
        <Inline role="listitem" style={styles.item}>
          {items.length > 1 && (
            <Text aria-hidden={!isRanked} kind={isRanked ? 'meta' : 'row'} tone="secondary" style={styles.marker}>
              {isRanked ? index + 1 : '•'}
            </Text>
          )}
          <View style={styles.itemWords}>
            <Text selectable kind={detail ? 'row' : 'body'}>
              {title}
            </Text>
            {detail ? (
              <Text selectable kind="detail" tone="secondary">
                {detail}
              </Text>
            ) : null}
          </View>
        </Inline>
      ))}
    </Column>
  )
}

function Chart({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      <Text kind="label" tone="secondary">
        {title}
      </Text>
      {children}
    </Column>
  )
}

export function BlockView({ block, knownLinks }: { block: Block; knownLinks: string[] }): ReactNode {
  const renderAction = use(ActionBlockContext)
  switch (block.type) {
    case 'text':
      return <Text selectable>{block.text}</Text>
    case 'prose':
      return <Markdown text={block.markdown} figures={block.figures} knownLinks={knownLinks} />
    case 'heading':
      return (
        <Text role="heading" kind="heading" style={styles.heading}>
          {block.text}
        </Text>
      )
    case 'note':
      return (
        <Text selectable kind="detail" tone={block.tone === 'caution' ? 'caution' : 'secondary'}>
          {block.text}
        </Text>
      )
    case 'list':
      return <List {...block} />
    case 'figures':
      return <FigureGrid figures={block.figures} />
    case 'posts':
      return (
        <Column gap="sm">
          {block.posts.map(post => (
            <PostCard key={post.id} post={post} />
          ))}
        </Column>
      )
    case 'bars':
      return (
        <Chart title={block.title}>
          <BarChart bars={block.bars} />
        </Chart>
      )
    case 'line':
      return (
        <Chart title={block.title}>
          <LineChart {...block} />
        </Chart>
      )
    case 'heatmap':
      return (
        <Chart title={block.title}>
          <Heatmap {...block} />
        </Chart>
      )
    case 'draft':
      return <Draft {...block} />
    case 'noteChange':
    case 'mediaKit':
    case 'offer':
      return renderAction(block)
  }
}
