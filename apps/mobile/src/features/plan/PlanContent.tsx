import type { PlanSource, Subscription, Usage } from '@iaa/contracts'
import { PLANS } from '@iaa/contracts'
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import type { ReactNode } from 'react'

import type { Loadable } from '@/components'
import { Button, Column, Meter, Page, QueryState, Section, Text } from '@/components'
import { openOutside } from '@/lib/links'
import { SPACE } from '@/theme'

import type { DemoStore } from './DemoStoreControls'
import { DemoStoreControls } from './DemoStoreControls'
import { upgradesFrom } from './plan-features'
import { PlanComparison } from './PlanComparison'
import { UpgradeOffers } from './UpgradeOffers'
import type { Upgrading } from './use-billing'

const SUBSCRIPTION_PAGES: Partial<Record<PlanSource, string>> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
}

function describeTerm({ source, paidUntil, willRenew }: Subscription): string | null {
  if (source === 'operator') return 'Given to you, with no end date'
  return paidUntil && `${willRenew ? 'Renews' : 'Ends'} on ${paidUntil}`
}

interface Props {
  usage: Loadable<Usage>
  subscription: Subscription | undefined
  upgrading: Upgrading
  demoStore: DemoStore
  isRestoring: boolean
  onRestore: () => void
  onRefresh: () => Promise<unknown>
}

function Body({
  usage,
  subscription,
  upgrading,
  demoStore,
  isRestoring,
  onRestore,
}: Omit<Props, 'usage'> & { usage: Usage }): ReactNode {
  const term = subscription && describeTerm(subscription)
  const subscriptionPage = subscription?.source && SUBSCRIPTION_PAGES[subscription.source]
  return (
    <>
      <Column gap="xs">
        <Text kind="label" tone="secondary">
          Current plan
        </Text>
        <Text role="heading" kind="figure">
          {PLANS[usage.plan].name}
        </Text>
        {term ? (
          <Text kind="detail" tone="secondary">
            {term}
          </Text>
        ) : null}
      </Column>

      <Section title="Usage this period">
        <Column style={{ marginTop: SPACE.sm }}>
          <Meter label="AI credits" {...usage.aiCredits} />
          <Meter label="Automation runs" {...usage.automationRuns} />
          <Text
            kind="detail"
            tone="secondary"
          >{`Resets on ${usage.resetsOn}. One credit is one chat reply or one tool run.`}</Text>
        </Column>
      </Section>

      <UpgradeOffers plans={upgradesFrom(usage.plan)} upgrading={upgrading} />

      <Section title="Compare plans">
        <PlanComparison current={usage.plan} />
      </Section>

      <Column gap="sm">
        <Button kind="secondary" icon={RefreshCw} label="Restore purchases" isBusy={isRestoring} onPress={onRestore} />
        {subscriptionPage ? (
          <Button
            kind="secondary"
            icon={ArrowUpRight}
            label="Manage subscription"
            onPress={() => openOutside(subscriptionPage)}
          />
        ) : null}
      </Column>

      {upgrading.store === 'demo' && <DemoStoreControls {...demoStore} />}
    </>
  )
}

export function PlanContent(props: Props): ReactNode {
  return (
    <Page kind="root" title="Plan" onRefresh={props.onRefresh}>
      <QueryState query={props.usage}>{usage => <Body {...props} usage={usage} />}</QueryState>
    </Page>
  )
}
