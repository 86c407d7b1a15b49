import type { Figure } from '@iaa/contracts'
import { createContext } from 'react'

export interface LinkTargets {
  figures?: Figure[]
  /** A model can be talked into writing an address that carries private data, so only these open. */
  knownLinks?: string[]
  onOpenFigure?: (figure: Figure) => void
}

export const LinkTargetsContext = createContext<LinkTargets>({})
