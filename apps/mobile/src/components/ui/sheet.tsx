import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet'
import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useEffect, useRef } from 'react'
import { Keyboard, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { COLUMN, CORNER, SPACE, themedStyles } from '@/theme'

import { IconButton } from './icon-button'
import { Inline } from './stack'
import { Text } from './text'
import { useDismissKey } from './use-dismiss-key'
import { useFocusTrap } from './use-focus-trap'

const useStyles = themedStyles(palette => ({
  scrim: { backgroundColor: palette.scrim },
  ground: {
    // Not `raised`, on which a panel can't be seen in the dark.
    backgroundColor: palette.content,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.hairline,
    borderTopLeftRadius: CORNER.lg,
    borderTopRightRadius: CORNER.lg,
    pointerEvents: 'none',
  },
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACE.sm,
    borderRadius: 2,
    backgroundColor: palette.outline,
  },
  body: { ...COLUMN, gap: SPACE.md, paddingHorizontal: SPACE.lg },
  header: { marginRight: -12, marginTop: SPACE.xs },
  title: { flex: 1 },
}))

// The library's own parts announce themselves as sliders and buttons; Close is the accessible way out.
function Scrim({ style, ...rest }: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...rest}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      opacity={1}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      style={[style, useStyles().scrim]}
    />
  )
}

function Ground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().ground]} />
}

function Grip(): ReactNode {
  return <View style={useStyles().grip} />
}

interface Props {
  title: string
  onClose: () => void
  children: ReactNode
}

function Dialog({ title, onClose, children }: Props): ReactNode {
  const styles = useStyles()
  const { bottom } = useSafeAreaInsets()
  const dialogRef = useFocusTrap()
  return (
    <View
      ref={dialogRef}
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[styles.body, { paddingBottom: bottom + SPACE.lg }]}
    >
      <Inline style={styles.header}>
        <Text role="heading" kind="heading" style={styles.title}>
          {title}
        </Text>
        <IconButton icon={X} kind="quiet" label="Close" onPress={onClose} />
      </Inline>
      {children}
    </View>
  )
}

function OpenSheet({ title, onClose, children }: Props): ReactNode {
  const insets = useSafeAreaInsets()
  const sheetRef = useRef<BottomSheetModal>(null)
  useDismissKey(onClose)
  useEffect(() => {
    Keyboard.dismiss()
    const sheet = sheetRef.current
    sheet?.present()
    // Left to itself, an unmounted sheet closes in a way that a late layout can interrupt, and then stays open for good.
    return () => sheet?.dismiss()
  }, [])

  return (
    <BottomSheetModal
      ref={sheetRef}
      // It also reports the end of the slide that follows unmounting, when the next sheet may be open already.
      onDismiss={() => sheetRef.current && onClose()}
      stackBehavior="push"
      topInset={insets.top + SPACE.lg}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={Scrim}
      backgroundComponent={Ground}
      handleComponent={Grip}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Dialog title={title} onClose={onClose}>
          {children}
        </Dialog>
      </BottomSheetScrollView>
    </BottomSheetModal>
  )
}

/** A bottom sheet as tall as its content. The content is drawn at the app's root, outside the screen's own contexts. */
export function Sheet({ isOpen, ...rest }: Props & { isOpen: boolean }): ReactNode {
  return isOpen && <OpenSheet {...rest} />
}
