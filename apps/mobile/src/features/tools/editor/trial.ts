import type { CustomTool, ToolInputs } from '@iaa/contracts'
import { router } from 'expo-router'
import { create } from 'zustand'

import { onSessionEnd } from '@/lib/session'

interface Trial {
  draft: CustomTool
  toolId?: string
}

/** A draft is too long for an address, so it is handed over here. Its inputs are kept for the next try. */
export const useTrial = create<{ trial: Trial | null; lastInputs: ToolInputs }>(() => ({ trial: null, lastInputs: {} }))
onSessionEnd(() => useTrial.setState(useTrial.getInitialState()))

export function openTrial(trial: Trial): void {
  useTrial.setState({ trial })
  router.push('/tools/try')
}
