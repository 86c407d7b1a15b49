import type { BlockOf } from '@iaa/contracts'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { themedStyles } from '@/theme'

import { Column } from '../../ui/stack'
import { Text } from '../../ui/text'

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun']
const HOURS = Array.from({ length: 24 }, (_, hour) => hour)
const HOUR_MARKS = ['00:00', '06:00', '12:00', '18:00']
const FAINTEST = 0.2

const useStyles = themedStyles(palette => ({
  grid: { gap: 2 },
  line: { flexDirection: 'row', gap: 2 },
  weekday: { width: 32 },
  slot: { flex: 1, borderRadius: 2, backgroundColor: palette.recessed },
  posted: { backgroundColor: palette.text },
  mark: { flex: 1 },
}))

export function Heatmap({ cells, summary }: BlockOf<'heatmap'>): ReactNode {
  const styles = useStyles()
  const highest = Math.max(...cells.map(cell => cell.value)) || 1
  const strengths = new Map(cells.map(cell => [`${cell.weekday} ${cell.hour}`, FAINTEST + (1 - FAINTEST) * cell.value / highest]))
  return (
    <Column gap="xs" accessible role="img" aria-label={summary}>
      <View style={styles.grid}>
        {WEEKDAYS.map((name, index) => (
          <View key={name} style={styles.line}>
            <Text kind="meta" tone="secondary" allowFontScaling={false} style={styles.weekday}>{name}</Text>
            {HOURS.map((hour) => {
              const opacity = strengths.get(`${index + 1} ${hour}`)
              return <View key={hour} style={[styles.slot, opacity !== undefined && [styles.posted, { opacity }]]} />
            })}
          </View>
        ))}
        <View style={styles.line}>
          <View style={styles.weekday} />
          {HOUR_MARKS.map(mark => <Text key={mark} kind="meta" tone="secondary" allowFontScaling={false} style={styles.mark}>{mark}</Text>)}
        </View>
      </View>
      <Text kind="detail" tone="secondary">Stronger marks did better. Blank hours have no posts.</Text>
    </Column>
  )
}
