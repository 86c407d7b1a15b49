import type { MenuAction } from '@expo/ui/community/menu'
import { MenuView } from '@expo/ui/community/menu'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { TOUCH_TARGET } from '@/theme'

import { IconDisc } from './icon-button'

interface MenuItem {
  label: string
  icon: LucideIcon
  /** The system's own icon, for the native menu on iOS. */
  symbol: MenuAction['image']
  isCurrent: boolean
  onPress: () => void
}

export interface AnchoredMenuProps {
  label: string
  icon: LucideIcon
  items: MenuItem[]
}

export function AnchoredMenu({ label, icon, items }: AnchoredMenuProps): ReactNode {
  return (
    <MenuView
      actions={items.map(item => ({
        id: item.label,
        title: item.label,
        image: item.symbol,
        state: item.isCurrent ? 'on' : undefined,
      }))}
      onPressAction={({ nativeEvent }) => items.find(item => item.label === nativeEvent.event)?.onPress()}
      style={{ width: TOUCH_TARGET, height: TOUCH_TARGET }}
    >
      <View accessible role="button" aria-label={label}>
        <IconDisc icon={icon} />
      </View>
    </MenuView>
  )
}
