import type { Figure } from '@iaa/contracts'
import TrendingDown from 'lucide-react-native/icons/trending-down'
import TrendingUp from 'lucide-react-native/icons/trending-up'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon } from '../../ui/icon'
import { Bar } from '../../ui/meter'
import { Column, Inline } from '../../ui/stack'
import { Text } from '../../ui/text'

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start' },
  tile: { flexGrow: 1, flexBasis: '40%', gap: 2 },
  shrinks: { flexShrink: 1 },
  bar: { gap: 6 },
  bars: { gap: 12 },
})

export function FigureGrid({ figures }: { figures: Figure[] }): ReactNode {
  return (
    <Inline wraps gap="md" style={styles.grid}>
      {figures.map(({ label, display, note, trend }) => (
        <View key={label} accessible style={styles.tile}>
          <Text kind="detail" tone="secondary">{label}</Text>
          <Inline>
            <Text kind={figures.length > 2 ? 'title' : 'figure'} style={styles.shrinks}>{display}</Text>
            {trend && (
              <View role="img" aria-label={trend}>
                <Icon icon={trend === 'up' ? TrendingUp : TrendingDown} size={16} tone={trend === 'up' ? 'good' : 'bad'} />
              </View>
            )}
          </Inline>
          {note ? <Text kind="detail" tone="secondary">{note}</Text> : null}
        </View>
      ))}
    </Inline>
  )
}

export function BarChart({ bars }: { bars: Figure[] }): ReactNode {
  const longest = Math.max(...bars.map(bar => Math.abs(bar.value))) || 1
  return (
    <Column style={styles.bars}>
      {bars.map(({ label, display, note, value }) => (
        <View key={label} accessible style={styles.bar}>
          <Inline isSpread>
            <Text kind="detail" style={styles.shrinks}>
              {label}
              {note ? <Text kind="detail" tone="secondary">{` · ${note}`}</Text> : null}
            </Text>
            <Text kind="meta">{display}</Text>
          </Inline>
          <Bar share={Math.abs(value) / longest} tone={value < 0 ? 'bad' : 'text'} />
        </View>
      ))}
    </Column>
  )
}
