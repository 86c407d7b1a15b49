import type { PlanId } from '@iaa/contracts'
import { explainPaywall, PLANS } from '@iaa/contracts'
import { useQuery } from '@tanstack/react-query'
import { useLocalSearchParams } from 'expo-router'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'
import { useEffect, useState } from 'react'

import { listAutomationsOptions } from '@/api/@tanstack/react-query.gen'
import { Notice, Page, QueryState } from '@/components'
import { offerMoreRoom } from '@/lib/paywall'

import { AutomationEditorScreen } from './AutomationEditorScreen'
import { draftFromLink } from './draft'
import { hasRoom } from './room'

function NoRoom({ plan }: { plan: PlanId }): ReactNode {
  useEffect(() => offerMoreRoom('customAutomations', plan), [plan])
  const title = explainPaywall({ kind: 'limit', limit: 'customAutomations' }, plan)
  return PLANS[plan].isFairUse ? (
    <Notice icon={Lock} title={title} detail="Delete one that you no longer need to make room." />
  ) : (
    <Notice
      icon={Lock}
      title={title}
      detail="Upgrade, and the editor opens right here."
      action={{ label: 'See plans', onPress: () => offerMoreRoom('customAutomations', plan) }}
    />
  )
}

/** Its search parameters fill in the editor, as an offer in chat does. */
export function NewAutomationScreen(): ReactNode {
  const params = useLocalSearchParams()
  const list = useQuery(listAutomationsOptions())
  // Once open, the editor stays: saving the last one that fits must not bring up the paywall.
  const [isOpen, setIsOpen] = useState(false)
  if (!isOpen && list.data && hasRoom(list.data)) setIsOpen(true)

  if (isOpen)
    return (
      <AutomationEditorScreen draftKey={`automation:new:${JSON.stringify(params)}`} initial={draftFromLink(params)} />
    )
  return (
    <Page kind="detail" title="New automation" backTo="/automations">
      <QueryState query={list}>{({ plan }) => <NoRoom plan={plan} />}</QueryState>
    </Page>
  )
}
