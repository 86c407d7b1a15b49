import type { Span } from '@iaa/contracts'
import { textOf } from '@iaa/contracts'
import { sum } from 'es-toolkit'
import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'

import { COLUMN, SPACE, themedStyles } from '@/theme'

import { byPosition } from '../by-position'
import { Spans } from './spans'

// Geist at the detail size, in points.
const LETTER_WIDTH = 7.2
// A cell of more letters than this is a phrase, which may wrap.
const SHORT_CELL = 18

const useStyles = themedStyles(palette => ({
  row: { gap: SPACE.xs, paddingVertical: SPACE.sm, borderBottomWidth: 1, borderColor: palette.hairline },
  across: { flexDirection: 'row', gap: SPACE.sm },
  label: { flex: 2 },
  value: { flex: 5, fontVariant: ['tabular-nums'] },
}))

interface Props {
  header: Span[][]
  rows: Span[][][]
}

/** The letters that each column needs for its heading to wrap between words, and its short cells not at all. */
function lettersByColumn({ header, rows }: Props): number[] {
  return header.map((heading, column) => {
    const words = textOf(heading).split(' ')
    const cells = rows.map(row => Math.min(textOf(row[column]!).length, SHORT_CELL))
    return Math.max(2, ...words.map(word => word.length), ...cells)
  })
}

function Grid({ header, rows, letters }: Props & { letters: number[] }): ReactNode {
  const styles = useStyles()
  return (
    <View role="table">
      {byPosition([header, ...rows], (cells, row) => (
        <View role="row" style={[styles.row, styles.across]}>
          {byPosition(cells, (spans, column) => (
            <View role={row === 0 ? 'columnheader' : 'cell'} style={{ flex: letters[column] }}>
              <Spans spans={spans} kind="detail" tone={row === 0 ? 'secondary' : 'text'} />
            </View>
          ))}
        </View>
      ))}
    </View>
  )
}

function StackedRows({ header, rows }: Props): ReactNode {
  const styles = useStyles()
  return (
    <View role="list">
      {byPosition(rows, ([name = [], ...cells]) => (
        <View role="listitem" style={styles.row}>
          <Spans spans={name} kind="row" />
          {byPosition(
            cells,
            (spans, index) =>
              spans.length > 0 && (
                <View style={styles.across}>
                  <Spans spans={header[index + 1]!} kind="detail" tone="secondary" style={styles.label} />
                  <Spans spans={spans} kind="detail" style={styles.value} />
                </View>
              ),
          )}
        </View>
      ))}
    </View>
  )
}

/** A grid where the columns fit the screen. Otherwise each row is a small list, so that nothing scrolls sideways. */
export function Table(table: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions()
  const letters = lettersByColumn(table)
  const room = Math.min(width, COLUMN.maxWidth) - 2 * SPACE.lg - (letters.length - 1) * SPACE.sm
  return sum(letters) * LETTER_WIDTH * fontScale <= room ? (
    <Grid {...table} letters={letters} />
  ) : (
    <StackedRows {...table} />
  )
}
