import type { PostDetails } from '@iaa/contracts'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Inline, Text } from '@/components'
import { SPACE, themedStyles } from '@/theme'

import { toneOf } from './presentation'

const useStyles = themedStyles(palette => ({
  row: { alignItems: 'baseline', paddingVertical: 10, borderBottomWidth: 1, borderColor: palette.hairline },
  name: { flex: 5 },
  number: { flex: 4, textAlign: 'right', fontVariant: ['tabular-nums'] },
  times: { flex: 3 },
  notes: { marginTop: SPACE.sm },
}))

export function PostFigures({ figures, notes }: Pick<PostDetails, 'figures' | 'notes'>): ReactNode {
  const styles = useStyles()
  return (
    <View>
      <Inline aria-hidden style={styles.row}>
        <View style={styles.name} />
        <Text kind="label" tone="secondary" style={styles.number}>
          This post
        </Text>
        <Text kind="label" tone="secondary" style={styles.number}>
          Typical
        </Text>
        <View style={styles.times} />
      </Inline>
      {figures.map(figure => (
        <Inline
          key={figure.label}
          accessible
          role="group"
          aria-label={`${figure.label}: ${figure.display}${figure.typical ? `, typically ${figure.typical}` : ''}`}
          style={styles.row}
        >
          <Text style={styles.name}>{figure.label}</Text>
          <Text kind="row" style={styles.number}>
            {figure.display}
          </Text>
          <Text tone="secondary" style={styles.number}>
            {figure.typical ?? '–'}
          </Text>
          <Text kind="label" tone={toneOf(figure)} style={[styles.number, styles.times]}>
            {figure.times}
          </Text>
        </Inline>
      ))}
      <Text kind="detail" tone="secondary" style={styles.notes}>
        {notes.join(' ')}
      </Text>
    </View>
  )
}
