import { MESSAGE_LENGTH } from '@iaa/contracts'
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Square from 'lucide-react-native/icons/square'
import type { ReactNode } from 'react'
import { useEffect, useState } from 'react'
import { ActivityIndicator, View } from 'react-native'

import { Column, IconButton, LengthCounter, Text } from '@/components'
import { sayCount } from '@/lib/say-count'
import { SPACE, themedStyles, TOUCH_TARGET, TYPE, usePalette } from '@/theme'

import { GrowingInput } from './GrowingInput'

const SHOW_COUNTER_FROM = MESSAGE_LENGTH.max * 0.9
const FEW_CREDITS = 10
const DOUBLE_TAP_MS = 800

const useStyles = themedStyles(palette => ({
  box: { flexDirection: 'row', alignItems: 'flex-end', padding: 3, borderRadius: 26 },
  withoutGlass: { borderWidth: 1, borderColor: palette.hairline, backgroundColor: palette.recessed },
  input: {
    ...TYPE.input,
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 154,
    paddingVertical: 11,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    color: palette.text,
  },
  note: { paddingHorizontal: SPACE.md },
  spinner: { width: TOUCH_TARGET, height: TOUCH_TARGET },
}))

/** It appears under the finger that pressed Send, so it sits out the second half of a double tap. */
function StopButton({ isOnline, onPress }: { isOnline: boolean; onPress: () => void }): ReactNode {
  const [isArmed, setIsArmed] = useState(false)
  useEffect(() => {
    const timer = setTimeout(setIsArmed, DOUBLE_TAP_MS, true)
    return () => clearTimeout(timer)
  }, [])
  return <IconButton kind="primary" icon={Square} label="Stop" disabled={!isOnline || !isArmed} onPress={onPress} />
}

export interface ComposerProps {
  draft: string
  placeholder: string
  isOnline: boolean
  isSending: boolean
  creditsLeft: number
  /** Why the last message was not taken. */
  problem?: string
  onEdit: (text: string) => void
  onSend: () => void
  /** Given while a reply is being written. */
  onStop?: () => void
}

export function ComposerContent({
  draft,
  placeholder,
  isOnline,
  isSending,
  creditsLeft,
  problem,
  onEdit,
  onSend,
  onStop,
}: ComposerProps): ReactNode {
  const styles = useStyles()
  const palette = usePalette()
  const canSend = isOnline && !onStop && draft.trim() !== ''
  const send = (): void => (canSend ? onSend() : undefined)

  function action(): ReactNode {
    if (isSending) return <ActivityIndicator aria-label="Sending" color={palette.secondary} style={styles.spinner} />
    return onStop ? (
      <StopButton isOnline={isOnline} onPress={onStop} />
    ) : (
      <IconButton kind="primary" icon={ArrowUp} label="Send" disabled={!canSend} onPress={send} />
    )
  }

  return (
    <Column gap="xs">
      {problem ? (
        <Text role="alert" kind="detail" tone="bad" style={styles.note}>
          {problem}
        </Text>
      ) : null}
      {creditsLeft <= FEW_CREDITS && (
        <Text
          kind="detail"
          tone="caution"
          style={styles.note}
        >{`${sayCount(creditsLeft, 'AI credit')} left this month`}</Text>
      )}
      {draft.length > SHOW_COUNTER_FROM && (
        <View style={styles.note}>
          <LengthCounter text={draft} limit={MESSAGE_LENGTH.max} />
        </View>
      )}
      <GlassView style={[styles.box, !isLiquidGlassAvailable() && styles.withoutGlass]}>
        <GrowingInput
          aria-label="Message"
          value={draft}
          editable={isOnline}
          placeholder={isOnline ? placeholder : "You're offline"}
          placeholderTextColor={palette.secondary}
          onChangeText={onEdit}
          onEnter={send}
          style={styles.input}
        />
        {action()}
      </GlassView>
    </Column>
  )
}
