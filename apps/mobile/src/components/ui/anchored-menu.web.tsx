import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { useRef, useState } from 'react'
import { Modal, StyleSheet, View } from 'react-native'

import { CORNER, SPACE, themedStyles } from '@/theme'

import type { AnchoredMenuProps } from './anchored-menu'
import { Icon } from './icon'
import { IconButton } from './icon-button'
import { Tappable } from './tappable'
import { Text } from './text'

const useStyles = themedStyles(palette => ({
  menu: {
    position: 'absolute',
    minWidth: 232,
    padding: 6,
    borderRadius: CORNER.lg,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.raised,
    boxShadow: '0 8px 28px rgba(0, 0, 0, 0.12)',
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 12, borderRadius: CORNER.md },
  label: { flex: 1 },
}))

export function AnchoredMenu({ label, icon, items }: AnchoredMenuProps): ReactNode {
  const styles = useStyles()
  const anchorRef = useRef<View>(null)
  const [place, setPlace] = useState<{ left: number; top: number } | null>(null)
  const open = (): void =>
    anchorRef.current?.measureInWindow((left, top, _width, height) => setPlace({ left, top: top + height + SPACE.xs }))
  const close = (): void => setPlace(null)

  return (
    <View ref={anchorRef}>
      <IconButton icon={icon} label={label} onPress={open} />
      {place && (
        <Modal transparent aria-label={label} onRequestClose={close}>
          <View onPointerUp={close} style={StyleSheet.absoluteFill} />
          <View role="menu" style={[styles.menu, place]}>
            {items.map(item => (
              <Tappable
                key={item.label}
                role="menuitem"
                style={styles.item}
                onPress={() => {
                  close()
                  item.onPress()
                }}
              >
                <Icon icon={item.icon} tone="secondary" />
                <Text kind="row" style={styles.label}>
                  {item.label}
                </Text>
                {item.isCurrent && <Icon icon={Check} size={16} />}
              </Tappable>
            ))}
          </View>
        </Modal>
      )}
    </View>
  )
}
