import type { ReactNode } from 'react'

import { Page } from '@/components'

export function HomeScreen(): ReactNode {
  return <Page kind="root" title="Home" />
}
