import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import { ActivityIndicator } from 'react-native'

import type { Tone } from '@/theme'
import { CORNER, SPACE, themedStyles, usePalette } from '@/theme'

import { Icon } from './icon'
import { Tappable } from './tappable'
import { Text } from './text'

const TONES = {
  primary: 'inverse',
  secondary: 'text',
  quiet: 'secondary',
  link: 'link',
  danger: 'bad',
} satisfies Record<string, Tone>

const useStyles = themedStyles(palette => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.md,
  },
  primary: { backgroundColor: palette.text },
  secondary: { backgroundColor: palette.fill },
  danger: { backgroundColor: palette.fill },
  quiet: { paddingHorizontal: SPACE.sm, gap: 6 },
  sharing: { flexGrow: 1, paddingHorizontal: SPACE.xs, gap: 6 },
  link: { paddingHorizontal: SPACE.xs },
  label: { flexShrink: 1, textAlign: 'center' },
}))

interface Props {
  'label': string
  'onPress': () => void
  'kind'?: keyof typeof TONES
  'icon'?: LucideIcon
  'isBusy'?: boolean
  /** For buttons side by side: they divide the row, and wrap only when their words no longer fit. */
  'sharesRow'?: boolean
  'disabled'?: boolean
  'aria-label'?: string
  'style'?: StyleProp<ViewStyle>
}

export function Button({
  label,
  kind = 'primary',
  icon,
  isBusy,
  sharesRow,
  disabled,
  style,
  ...rest
}: Props): ReactNode {
  const styles = useStyles()
  const palette = usePalette()
  const tone = TONES[kind]
  return (
    <Tappable
      {...rest}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, styles[kind], sharesRow && styles.sharing, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden size="small" color={palette[tone]} />
      ) : (
        icon && <Icon icon={icon} size={16} tone={tone} />
      )}
      <Text kind={kind === 'quiet' || kind === 'link' ? 'label' : 'row'} tone={tone} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  )
}
