import { toToolFields } from '@iaa/contracts'
import { Redirect } from 'expo-router'
import type { ReactNode } from 'react'

import { tryTool } from '@/api'

import { firstValues } from '../run/first-values'
import { RunPage } from '../run/RunPage'
import { useTrial } from './trial'

export function TrialScreen(): ReactNode {
  const { trial, lastInputs } = useTrial()
  if (!trial) return <Redirect href="/tools" />

  const fields = toToolFields(trial.draft.inputs)
  return (
    <RunPage
      tool={{ ...trial.draft, id: 'trial', inputs: fields, lock: null }}
      subtitle="Trial of your unsaved draft"
      values={firstValues(fields, {}, lastInputs)}
      send={request => {
        useTrial.setState({ lastInputs: request.inputs })
        return tryTool({ body: { ...request, ...trial }, throwOnError: true })
      }}
    />
  )
}
