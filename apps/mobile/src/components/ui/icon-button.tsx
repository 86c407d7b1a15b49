import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { Tone } from '@/theme'
import { CORNER, themedStyles, TOUCH_TARGET } from '@/theme'

import { Icon } from './icon'
import { Tappable } from './tappable'
import { Text } from './text'

const TONES = { outlined: 'text', quiet: 'secondary', primary: 'inverse' } satisfies Record<string, Tone>

const useStyles = themedStyles(palette => ({
  disc: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: CORNER.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { borderWidth: 1, borderColor: palette.hairline },
  quiet: {},
  primary: { backgroundColor: palette.text, transform: [{ scale: 0.82 }] },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    paddingHorizontal: 5,
    borderRadius: CORNER.round,
    alignItems: 'center',
    backgroundColor: palette.text,
  },
  count: { fontSize: 11 },
}))

interface FaceProps {
  icon: LucideIcon
  kind?: keyof typeof TONES
  /** Shown as a badge unless it is 0. */
  count?: number
}

/** The button's look alone, for a native control that handles the press itself. */
export function IconDisc({ icon, kind = 'outlined', count = 0 }: FaceProps): ReactNode {
  const styles = useStyles()
  return (
    <View style={[styles.disc, styles[kind]]}>
      <Icon icon={icon} size={kind === 'quiet' ? 17 : 20} tone={TONES[kind]} />
      {count > 0 && (
        <View style={styles.badge}>
          <Text kind="label" tone="inverse" maxFontSizeMultiplier={1.2} style={styles.count}>
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </View>
  )
}

export function IconButton({
  label,
  onPress,
  disabled,
  ...face
}: FaceProps & { label: string; onPress: () => void; disabled?: boolean }): ReactNode {
  return (
    <Tappable aria-label={label} onPress={onPress} disabled={disabled} style={{ borderRadius: CORNER.round }}>
      <IconDisc {...face} />
    </Tappable>
  )
}
