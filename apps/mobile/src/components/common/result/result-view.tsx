import type { Result } from '@iaa/contracts'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { SPACE } from '@/theme'

import { Column, Inline } from '../../ui/stack'
import { BlockView } from './block-view'
import { byPosition } from './by-position'
import { Evidence } from './evidence'

interface Props {
  result: Result
  /** Small buttons on the line of "How I got this". */
  actions?: ReactNode
}

/** Draws any chat reply, tool result, briefing or alert. */
export function ResultView({ result, actions }: Props): ReactNode {
  const permalinks = result.blocks.flatMap(block =>
    block.type === 'posts' ? block.posts.map(post => post.permalink) : [],
  )
  const hasEvidence = result.evidence.length > 0
  return (
    <View>
      <Column>
        {byPosition(result.blocks, block => (
          <BlockView block={block} knownLinks={permalinks} />
        ))}
      </Column>
      {(hasEvidence || actions) && (
        <Inline wraps style={{ marginTop: 4, rowGap: 0 }}>
          {hasEvidence && <Evidence result={result} />}
          <Inline wraps style={{ gap: 0, marginLeft: 'auto', marginRight: -SPACE.sm }}>
            {actions}
          </Inline>
        </Inline>
      )}
    </View>
  )
}
