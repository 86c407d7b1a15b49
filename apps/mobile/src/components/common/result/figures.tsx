import type { Figure } from '@iaa/contracts'
import TrendingDown from 'lucide-react-native/icons/trending-down'
import TrendingUp from 'lucide-react-native/icons/trending-up'
import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { TYPE } from '@/theme'

import { Icon } from '../../ui/icon'
import { Bar } from '../../ui/meter'
import { Column, Inline } from '../../ui/stack'
import { Text } from '../../ui/text'
import { byPosition } from './by-position'

// Geist's tabular digits, as a share of the font size.
const DIGIT_WIDTH = 0.6
const TREND_WIDTH = 24

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start' },
  tile: { flexGrow: 1, flexShrink: 1, minWidth: '40%', gap: 2 },
  shrinks: { flexShrink: 1 },
  bar: { gap: 6 },
  bars: { gap: 12 },
})

/** Two even columns, or one where the longest figure would not fit in half. */
export function FigureGrid({ figures }: { figures: Figure[] }): ReactNode {
  const kind = figures.length > 2 ? 'title' : 'figure'
  const digitWidth = TYPE[kind].fontSize * useWindowDimensions().fontScale * DIGIT_WIDTH
  const flexBasis = Math.max(
    0,
    ...figures.map(({ display, trend }) => display.length * digitWidth + (trend ? TREND_WIDTH : 0)),
  )
  return (
    <Inline wraps gap="md" style={styles.grid}>
      {byPosition(figures, ({ label, display, note, trend }) => (
        <View accessible style={[styles.tile, { flexBasis }]}>
          <Text kind="detail" tone="secondary">
            {label}
          </Text>
          <Inline>
            <Text kind={kind} style={styles.shrinks}>
              {display}
            </Text>
            {trend && (
              <View role="img" aria-label={trend}>
                <Icon
                  icon={trend === 'up' ? TrendingUp : TrendingDown}
                  size={16}
                  tone={trend === 'up' ? 'good' : 'bad'}
                />
              </View>
            )}
          </Inline>
          {note ? (
            <Text kind="detail" tone="secondary">
              {note}
            </Text>
          ) : null}
        </View>
      ))}
    </Inline>
  )
}

export function BarChart({ bars }: { bars: Figure[] }): ReactNode {
  // A full track reads as "all of them", so shares of the audience are drawn out of 100.
  const fullTrack = bars[0]?.measure === 'audienceShare' ? 100 : Math.max(...bars.map(bar => Math.abs(bar.value))) || 1
  return (
    <Column style={styles.bars}>
      {byPosition(bars, ({ label, display, note, value }) => (
        <View accessible style={styles.bar}>
          <Inline isSpread>
            <Text kind="detail" style={styles.shrinks}>
              {label}
              {note ? <Text kind="detail" tone="secondary">{` · ${note}`}</Text> : null}
            </Text>
            <Text kind="meta">{display}</Text>
          </Inline>
          <Bar share={Math.abs(value) / fullTrack} tone={value < 0 ? 'bad' : 'text'} />
        </View>
      ))}
    </Column>
  )
}
