import type { Figure, MarkdownNode } from '@iaa/contracts'
import { markdownText, parseMarkdown } from '@iaa/contracts'
import type { ReactNode } from 'react'
import { useMemo, useState } from 'react'
import { View } from 'react-native'

import { SPACE, themedStyles } from '@/theme'

import { Panel } from '../../../ui/section'
import { Inline } from '../../../ui/stack'
import { Text } from '../../../ui/text'
import { byPosition } from '../by-position'
import { DraftPanel, OpenInMail } from '../draft'
import { FigureSheet } from './figure-sheet'
import type { LinkTargets } from './link-targets'
import { LinkTargetsContext } from './link-targets'
import { Spans } from './spans'
import { Table } from './table'

const useStyles = themedStyles(palette => ({
  nodes: { gap: 10 },
  heading: { marginTop: SPACE.xs },
  list: { gap: 6 },
  item: { alignItems: 'flex-start' },
  marker: { minWidth: 14, fontVariant: ['tabular-nums'] },
  itemNodes: { flex: 1, gap: 6 },
  rule: { height: 1, marginVertical: SPACE.xs, backgroundColor: palette.hairline },
}))

function Nodes({ nodes }: { nodes: MarkdownNode[] }): ReactNode {
  const styles = useStyles()
  return byPosition(nodes, node => {
    switch (node.type) {
      case 'paragraph':
        return <Spans spans={node.spans} />
      case 'heading':
        return <Spans spans={node.spans} role="heading" kind="heading" style={styles.heading} />
      case 'list':
        return (
          <View role="list" style={styles.list}>
            {byPosition(node.items, item => (
              <Inline role="listitem" style={styles.item}>
                <Text aria-hidden={item.marker === '•'} tone="secondary" style={styles.marker}>
                  {item.marker}
                </Text>
                <View style={styles.itemNodes}>
                  <Nodes nodes={item.nodes} />
                </View>
              </Inline>
            ))}
          </View>
        )
      case 'quote': {
        const text = markdownText(node.nodes)
        const [, subject, body] = /^Subject: (.+)\n+([\s\S]+)/.exec(text) ?? []
        return (
          <DraftPanel name="draft" text={text} action={subject ? <OpenInMail subject={subject} body={body!} /> : null}>
            <Nodes nodes={node.nodes} />
          </DraftPanel>
        )
      }
      case 'table':
        return <Table header={node.header} rows={node.rows} />
      case 'code':
        return (
          <Panel>
            <Text selectable kind="meta">
              {node.text}
            </Text>
          </Panel>
        )
      case 'rule':
        return <View style={styles.rule} />
    }
  })
}

/** A model's words. While they stream there are no `figures` yet, and their links read as ordinary text. */
export function Markdown({
  text,
  figures,
  knownLinks,
}: { text: string } & Pick<LinkTargets, 'figures' | 'knownLinks'>): ReactNode {
  const styles = useStyles()
  const nodes = useMemo(() => parseMarkdown(text), [text])
  const [openFigure, setOpenFigure] = useState<Figure>()
  const targets = useMemo(() => ({ figures, knownLinks, onOpenFigure: setOpenFigure }), [figures, knownLinks])
  return (
    <LinkTargetsContext value={targets}>
      <View style={styles.nodes}>
        <Nodes nodes={nodes} />
      </View>
      {openFigure && <FigureSheet figure={openFigure} onClose={() => setOpenFigure(undefined)} />}
    </LinkTargetsContext>
  )
}
