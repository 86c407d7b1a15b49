import type { ReactNode } from 'react'
import { Modal, View } from 'react-native'

import { useQuestion } from '@/lib/confirm'
import { CORNER, SPACE, themedStyles } from '@/theme'

import { Button } from './button'
import { Column, Inline } from './stack'
import { Text } from './text'

const useStyles = themedStyles(palette => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.lg, backgroundColor: palette.scrim },
  dialog: { width: '100%', maxWidth: 380, padding: SPACE.lg, borderRadius: CORNER.lg, backgroundColor: palette.raised },
  buttons: { marginTop: SPACE.md },
  button: { flexGrow: 1 },
}))

export function ConfirmDialogHost(): ReactNode {
  const styles = useStyles()
  const { open } = useQuestion()
  if (!open) return null

  const answer = (isConfirmed: boolean): void => {
    useQuestion.setState({ open: null })
    open.settle(isConfirmed)
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={open.title}
      onRequestClose={() => answer(false)}
    >
      <View style={styles.scrim}>
        <Column gap="sm" style={styles.dialog}>
          <Text role="heading" kind="heading">
            {open.title}
          </Text>
          <Text tone="secondary">{open.message}</Text>
          <Inline wraps style={styles.buttons}>
            <Button
              kind="secondary"
              label={open.cancelLabel ?? 'Cancel'}
              onPress={() => answer(false)}
              style={styles.button}
            />
            <Button
              kind={open.isDestructive ? 'danger' : 'primary'}
              label={open.confirmLabel}
              onPress={() => answer(true)}
              style={styles.button}
            />
          </Inline>
        </Column>
      </View>
    </Modal>
  )
}
