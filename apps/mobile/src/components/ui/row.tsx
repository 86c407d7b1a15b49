import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { Tone } from '@/theme'
import { SPACE, themedStyles } from '@/theme'

import { Icon } from './icon'
import { Tappable } from './tappable'
import { Text } from './text'

const useStyles = themedStyles(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14, minHeight: 56, paddingVertical: 12 },
  words: { flex: 1, gap: 2 },
  // A right-to-left title stays above its detail.
  title: { textAlign: 'left' },
}))

interface Props {
  'title': string
  'detail'?: string
  'icon'?: LucideIcon
  'tone'?: Tone
  /** Under the detail, such as a status. */
  'children'?: ReactNode
  /** In place of the chevron, and part of the row's target. */
  'trailing'?: ReactNode
  /** A switch or button of its own, beside the row's target. */
  'control'?: ReactNode
  'onPress'?: () => void
  'disabled'?: boolean
  'aria-label'?: string
}

export function Row({ title, detail, icon, tone, children, trailing, control, onPress, ...rest }: Props): ReactNode {
  const styles = useStyles()
  const face = (
    <>
      {icon && <Icon icon={icon} tone={tone ?? 'secondary'} />}
      <View style={styles.words}>
        <Text kind="row" tone={tone} numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {detail ? (
          <Text kind="detail" tone="secondary" numberOfLines={3}>
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing ?? (onPress && !control && <Icon icon={ChevronRight} size={16} tone="secondary" />)}
    </>
  )
  return (
    <View style={styles.row}>
      {onPress ? (
        <Tappable {...rest} onPress={onPress} style={styles.main}>
          {face}
        </Tappable>
      ) : (
        <View style={styles.main}>{face}</View>
      )}
      {control}
    </View>
  )
}
