import type { BlockOf } from '@iaa/contracts'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { themedStyles } from '@/theme'

import { Column } from '../../ui/stack'
import { Text } from '../../ui/text'

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun']
const HOURS = Array.from({ length: 24 }, (_, hour) => hour)
const HOUR_MARKS = ['12 am', '6 am', '12 pm', '6 pm']
const FAINTEST = 0.35
// One lucky post would otherwise outshine the slots that the answer names.
const POSTS_TO_JUDGE = 3

const useStyles = themedStyles(palette => ({
  grid: { gap: 2 },
  line: { flexDirection: 'row', gap: 2 },
  weekday: { width: 32 },
  slot: { flex: 1, borderRadius: 2, backgroundColor: palette.recessed },
  judged: { backgroundColor: palette.text },
  sparse: { boxShadow: `inset 0 0 0 1px ${palette.secondary}` },
  mark: { flex: 1 },
}))

export function Heatmap({ cells, summary }: BlockOf<'heatmap'>): ReactNode {
  const styles = useStyles()
  const highest = Math.max(0, ...cells.filter(cell => cell.posts >= POSTS_TO_JUDGE).map(cell => cell.value)) || 1
  const marks = new Map(
    cells.map(({ weekday, hour, value, posts }) => [
      `${weekday} ${hour}`,
      posts >= POSTS_TO_JUDGE
        ? [styles.judged, { opacity: FAINTEST + ((1 - FAINTEST) * value) / highest }]
        : styles.sparse,
    ]),
  )
  return (
    <Column gap="xs" accessible role="img" aria-label={summary}>
      <View style={styles.grid}>
        {WEEKDAYS.map((name, index) => (
          <View key={name} style={styles.line}>
            <Text kind="meta" tone="secondary" allowFontScaling={false} style={styles.weekday}>
              {name}
            </Text>
            {HOURS.map(hour => (
              <View key={hour} style={[styles.slot, marks.get(`${index + 1} ${hour}`)]} />
            ))}
          </View>
        ))}
        <View style={styles.line}>
          <View style={styles.weekday} />
          {HOUR_MARKS.map(mark => (
            <Text key={mark} kind="meta" tone="secondary" allowFontScaling={false} style={styles.mark}>
              {mark}
            </Text>
          ))}
        </View>
      </View>
      <Text kind="detail" tone="secondary">
        Stronger marks did better.
        {cells.some(cell => cell.posts < POSTS_TO_JUDGE) && ` Outlined hours have fewer than ${POSTS_TO_JUDGE} posts.`}
      </Text>
    </Column>
  )
}
