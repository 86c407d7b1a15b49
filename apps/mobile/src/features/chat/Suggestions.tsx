import CornerDownRight from 'lucide-react-native/icons/corner-down-right'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Icon, Tappable, Text } from '@/components'
import { useIsOnline } from '@/lib/connectivity'
import { SPACE, themedStyles } from '@/theme'

const useStyles = themedStyles(palette => ({
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
  words: { flex: 1 },
}))

/** Questions that are sent with one press. */
export function Suggestions({
  questions,
  onAsk,
}: {
  questions: string[]
  onAsk: (question: string) => void
}): ReactNode {
  const styles = useStyles()
  const isOnline = useIsOnline()
  return (
    <View role="group" aria-label="Suggested questions">
      {questions.map(question => (
        <Tappable key={question} disabled={!isOnline} onPress={() => onAsk(question)} style={styles.suggestion}>
          <Icon icon={CornerDownRight} size={16} tone="secondary" />
          <Text style={styles.words}>{question}</Text>
        </Tappable>
      ))}
    </View>
  )
}
