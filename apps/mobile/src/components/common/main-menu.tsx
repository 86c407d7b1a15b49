import { router, usePathname } from 'expo-router'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import Gem from 'lucide-react-native/icons/gem'
import House from 'lucide-react-native/icons/house'
import Inbox from 'lucide-react-native/icons/inbox'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import Menu from 'lucide-react-native/icons/menu'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import NotebookPen from 'lucide-react-native/icons/notebook-pen'
import Settings from 'lucide-react-native/icons/settings'
import Wrench from 'lucide-react-native/icons/wrench'
import type { ReactNode } from 'react'

import { AnchoredMenu } from '../ui/anchored-menu'

const DESTINATIONS = [
  { path: '/', label: 'Home', icon: House, symbol: 'house' },
  { path: '/chat', label: 'Chat', icon: MessageCircle, symbol: 'bubble.left' },
  { path: '/posts', label: 'Posts', icon: LayoutGrid, symbol: 'square.grid.2x2' },
  { path: '/tools', label: 'Tools', icon: Wrench, symbol: 'wrench' },
  { path: '/automations', label: 'Automations', icon: CalendarClock, symbol: 'calendar.badge.clock' },
  { path: '/inbox', label: 'Inbox', icon: Inbox, symbol: 'tray' },
  { path: '/about-me', label: 'About me', icon: NotebookPen, symbol: 'person.text.rectangle' },
  { path: '/plan', label: 'Plan', icon: Gem, symbol: 'creditcard' },
  { path: '/settings', label: 'Settings', icon: Settings, symbol: 'gearshape' },
] as const

/** Home stays at the bottom of the stack, so going back from any other root screen leads there. */
function switchRoot(from: string, to: string): void {
  if (to === from) return
  if (to === '/') router.dismissTo(to)
  else if (from === '/') router.push(to)
  else router.replace(to)
}

export function MainMenu(): ReactNode {
  const here = usePathname()
  return (
    <AnchoredMenu
      label="Menu"
      icon={Menu}
      items={DESTINATIONS.map(({ path, ...item }) => ({
        ...item,
        isCurrent: path === here,
        onPress: () => switchRoot(here, path),
      }))}
    />
  )
}
