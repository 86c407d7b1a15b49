import type { BlockOf } from '@iaa/contracts'
import { router } from 'expo-router'
import ArrowRight from 'lucide-react-native/icons/arrow-right'
import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '../../ui/button'
import { useSetGrowthThreshold } from '../use-set-growth-threshold'

const styles = StyleSheet.create({ offer: { alignSelf: 'flex-start' } })

function ThresholdOffer({ label, values }: BlockOf<'offer'>): ReactNode {
  const { save, isSaving, isSaved } = useSetGrowthThreshold()
  return (
    <Button
      kind="secondary"
      icon={isSaved ? Check : undefined}
      label={label}
      isBusy={isSaving}
      disabled={isSaved}
      onPress={() => save(values.id!, Number(values.threshold))}
      style={styles.offer}
    />
  )
}

export function Offer(offer: BlockOf<'offer'>): ReactNode {
  const { opens, label, toolId = '', values } = offer
  if (opens === 'growthThreshold') return <ThresholdOffer {...offer} />
  const pathname = {
    tool: `/tools/${encodeURIComponent(toolId)}`,
    toolEditor: '/tools/new',
    automationEditor: '/automations/new',
    chat: '/chat/new',
    plan: '/plan',
  }[opens]
  return (
    <Button
      kind="secondary"
      icon={ArrowRight}
      label={label}
      onPress={() => router.push({ pathname, params: values })}
      style={styles.offer}
    />
  )
}
