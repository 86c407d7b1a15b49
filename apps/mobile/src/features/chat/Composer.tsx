import { MESSAGE_LENGTH } from '@iaa/contracts'
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Square from 'lucide-react-native/icons/square'
import type { ReactNode } from 'react'
import { ActivityIndicator, View } from 'react-native'

import { Column, IconButton, LengthCounter, Text } from '@/components'
import { useIsOnline } from '@/lib/connectivity'
import { useCreditsLeft } from '@/lib/usage'
import { SPACE, themedStyles, TOUCH_TARGET, TYPE, usePalette } from '@/theme'

import { useChatDrafts, writeDraft } from './drafts'
import { GrowingInput } from './GrowingInput'
import type { Sender } from './use-sender'

const SHOW_COUNTER_FROM = MESSAGE_LENGTH.max * 0.9
const FEW_CREDITS = 10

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

interface Props {
  sender: Sender
  placeholder: string
  /** Given while a reply is being written. */
  onStop?: () => void
}

export function Composer({ sender, placeholder, onStop }: Props): ReactNode {
  const styles = useStyles()
  const palette = usePalette()
  const isOnline = useIsOnline()
  const creditsLeft = useCreditsLeft() ?? Infinity
  const draft = useChatDrafts(drafts => drafts[sender.place] ?? '')
  const canSend = isOnline && !onStop && draft.trim() !== ''
  const send = (): void => (canSend ? sender.send(draft) : undefined)

  function edit(text: string): void {
    writeDraft(sender.place, text)
    sender.clearProblem()
  }

  function action(): ReactNode {
    if (sender.isSending)
      return <ActivityIndicator aria-label="Sending" color={palette.secondary} style={styles.spinner} />
    return onStop ? (
      <IconButton kind="primary" icon={Square} label="Stop" disabled={!isOnline} onPress={onStop} />
    ) : (
      <IconButton kind="primary" icon={ArrowUp} label="Send" disabled={!canSend} onPress={send} />
    )
  }

  return (
    <Column gap="xs">
      {sender.problem ? (
        <Text role="alert" kind="detail" tone="bad" style={styles.note}>
          {sender.problem}
        </Text>
      ) : null}
      {creditsLeft <= FEW_CREDITS && (
        <Text
          kind="detail"
          tone="caution"
          style={styles.note}
        >{`${creditsLeft} AI ${creditsLeft === 1 ? 'credit' : 'credits'} left this month`}</Text>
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
          onChangeText={edit}
          onEnter={send}
          style={styles.input}
        />
        {action()}
      </GlassView>
    </Column>
  )
}
