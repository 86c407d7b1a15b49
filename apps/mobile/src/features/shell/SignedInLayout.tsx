import { Stack } from 'expo-router'
import type { ReactNode } from 'react'

import { useLiveUpdates } from '@/lib/socket'

import { useStackOptions } from './use-stack-options'

export function SignedInLayout(): ReactNode {
  useLiveUpdates()
  return (
    <>
      <Stack screenOptions={useStackOptions()} />
    </>
  )
}
