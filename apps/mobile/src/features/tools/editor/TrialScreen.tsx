import type { CustomTool, ToolInputs } from '@iaa/contracts'
import { toToolFields } from '@iaa/contracts'
import { Redirect, router } from 'expo-router'
import type { ReactNode } from 'react'
import { create } from 'zustand'

import { tryTool } from '@/api'
import { onSessionEnd } from '@/lib/session'

import { firstValues } from '../run/first-values'
import { RunPage } from '../run/RunPage'

interface Trial {
  draft: CustomTool
  toolId?: string
}

// A draft is too long for an address, so it is handed over here. Its inputs are kept for the next try.
const useTrial = create<{ trial: Trial | null, lastInputs: ToolInputs }>(() => ({ trial: null, lastInputs: {} }))
onSessionEnd(() => useTrial.setState(useTrial.getInitialState()))

export function openTrial(trial: Trial): void {
  useTrial.setState({ trial })
  router.push('/tools/try')
}

export function TrialScreen(): ReactNode {
  const { trial, lastInputs } = useTrial()
  if (!trial)
    return <Redirect href="/tools" />

  const fields = toToolFields(trial.draft.inputs)
  return (
    <RunPage
      tool={{ ...trial.draft, id: 'trial', inputs: fields, lock: null }}
      subtitle="Trial of your unsaved draft"
      values={firstValues(fields, {}, lastInputs)}
      send={(request) => {
        useTrial.setState({ lastInputs: request.inputs })
        return tryTool({ body: { ...request, ...trial }, throwOnError: true })
      }}
    />
  )
}
