import type { PaidPlan } from '@iaa/contracts'
import { PLANS } from '@iaa/contracts'
import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'

import { Button, Column, Icon, Inline, Panel, Text } from '@/components'
import { SPACE } from '@/theme'

import { benefitsOf } from './plan-features'
import type { Upgrading } from './use-billing'

const STORE_NOTES = {
  demo: 'Upgrades are free in this demo. Nothing is charged.',
  real: 'Renews monthly until you cancel in the store.',
  none: "Purchases aren't available in this version of the app. Contact support to change your plan.",
}

export function UpgradeOffers({
  plans,
  upgrading: { store, pending, setback, onBuy },
}: {
  plans: PaidPlan[]
  upgrading: Upgrading
}): ReactNode {
  return (
    plans.length > 0 && (
      <Column gap="sm">
        {plans.map((plan, index) => (
          <Panel key={plan}>
            <Text kind="heading">{PLANS[plan].name}</Text>
            <Column role="list" gap="xs" style={{ marginBottom: SPACE.xs }}>
              {benefitsOf(plan).map(benefit => (
                <Inline key={benefit} role="listitem">
                  <Icon icon={Check} size={14} tone="secondary" />
                  <Text kind="detail" style={{ flex: 1 }}>
                    {benefit}
                  </Text>
                </Inline>
              ))}
            </Column>
            {store !== 'none' && (
              <Button
                kind={index === 0 ? 'primary' : 'secondary'}
                label={`Upgrade to ${PLANS[plan].name}`}
                isBusy={pending === plan}
                disabled={!onBuy}
                onPress={() => onBuy?.(plan)}
              />
            )}
          </Panel>
        ))}
        {setback && (
          <Text role="alert" kind="label" tone={setback.isFailure ? 'bad' : 'text'}>
            {setback.text}
          </Text>
        )}
        {store && (
          <Text kind="detail" tone="secondary">
            {STORE_NOTES[store]}
          </Text>
        )}
      </Column>
    )
  )
}
