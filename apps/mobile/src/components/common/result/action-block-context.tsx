import { noop } from 'es-toolkit'
import type { ReactNode } from 'react'
import { createContext } from 'react'

import type { ActionBlock } from './action-blocks'
import { ActionBlockContent } from './action-blocks'

/** How results draw these blocks. The app's root gives them their data and their effect; fixtures leave them inert. */
export const ActionBlockContext = createContext((block: ActionBlock): ReactNode => (
  <ActionBlockContent block={block} onPress={noop} />
))
