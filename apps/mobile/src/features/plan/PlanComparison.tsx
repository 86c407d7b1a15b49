import type { PlanId } from '@iaa/contracts'
import { PLANS } from '@iaa/contracts'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from '@/components'
import { SPACE, themedStyles } from '@/theme'

import { PLAN_FEATURES, PLAN_IDS } from './plan-features'

const useStyles = themedStyles(palette => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingVertical: 10, borderBottomWidth: 1, borderColor: palette.hairline },
  label: { flex: 1.25 },
  value: { flex: 1, textAlign: 'right' },
}))

function ComparisonRow({ label, of, current }: { label: string, of: (plan: PlanId) => string, current: PlanId }): ReactNode {
  const styles = useStyles()
  // A phone's screen reader knows no tables, so each row is read as one sentence.
  const spoken = `${label}. ${PLAN_IDS.map(plan => `${PLANS[plan].name}: ${of(plan)}`).join('. ')}`
  return (
    <View accessible role="listitem" aria-label={spoken} style={styles.row}>
      <Text kind="detail" tone="secondary" maxFontSizeMultiplier={1.3} style={styles.label}>{label}</Text>
      {PLAN_IDS.map(plan => <Text key={plan} kind={plan === current ? 'label' : 'detail'} tone={plan === current ? 'text' : 'secondary'} maxFontSizeMultiplier={1.3} style={styles.value}>{of(plan)}</Text>)}
    </View>
  )
}

export function PlanComparison({ current }: { current: PlanId }): ReactNode {
  const styles = useStyles()
  return (
    <View>
      <View aria-hidden style={styles.row}>
        <View style={styles.label} />
        {PLAN_IDS.map(plan => <Text key={plan} kind="row" tone={plan === current ? 'text' : 'secondary'} maxFontSizeMultiplier={1.3} style={styles.value}>{PLANS[plan].name}</Text>)}
      </View>
      <View role="list">{PLAN_FEATURES.map(feature => <ComparisonRow key={feature.label} {...feature} current={current} />)}</View>
    </View>
  )
}
