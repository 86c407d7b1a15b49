import type { PlanId } from '@iaa/contracts'
import { PLANS } from '@iaa/contracts'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Inline, Text } from '@/components'
import { SPACE, themedStyles } from '@/theme'

import { PLAN_FEATURES, PLAN_IDS } from './plan-features'

const useStyles = themedStyles(palette => ({
  // On a narrow phone the label takes a line of its own, above the values.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
  label: { flexGrow: 1, flexBasis: 96 },
  values: { flexGrow: 3, flexBasis: 228 },
  value: { flex: 1, textAlign: 'right' },
}))

function ComparisonRow({
  label,
  of,
  current,
}: {
  label: string
  of: (plan: PlanId) => string
  current: PlanId
}): ReactNode {
  const styles = useStyles()
  // A phone's screen reader knows no tables, so each row is read as one sentence.
  const spoken = `${label}. ${PLAN_IDS.map(plan => `${PLANS[plan].name}: ${of(plan)}`).join('. ')}`
  return (
    <View accessible role="listitem" aria-label={spoken} style={styles.row}>
      <Text kind="detail" tone="secondary" maxFontSizeMultiplier={1.3} style={styles.label}>
        {label}
      </Text>
      <Inline gap="xs" style={styles.values}>
        {PLAN_IDS.map(plan => (
          <Text
            key={plan}
            kind={plan === current ? 'label' : 'detail'}
            tone={plan === current ? 'text' : 'secondary'}
            maxFontSizeMultiplier={1.3}
            style={styles.value}
          >
            {of(plan)}
          </Text>
        ))}
      </Inline>
    </View>
  )
}

export function PlanComparison({ current }: { current: PlanId }): ReactNode {
  const styles = useStyles()
  return (
    <View>
      <View aria-hidden style={styles.row}>
        <View style={styles.label} />
        <Inline gap="xs" style={styles.values}>
          {PLAN_IDS.map(plan => (
            <Text
              key={plan}
              kind="row"
              tone={plan === current ? 'text' : 'secondary'}
              maxFontSizeMultiplier={1.3}
              style={styles.value}
            >
              {PLANS[plan].name}
            </Text>
          ))}
        </Inline>
      </View>
      <View role="list">
        {PLAN_FEATURES.map(feature => (
          <ComparisonRow key={feature.label} {...feature} current={current} />
        ))}
      </View>
    </View>
  )
}
