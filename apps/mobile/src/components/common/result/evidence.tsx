import type { EvidenceStep, Result } from '@iaa/contracts'
import Sigma from 'lucide-react-native/icons/sigma'
import type { ReactNode } from 'react'
import { useState } from 'react'

import { SPACE } from '@/theme'

import { Button } from '../../ui/button'
import { Sheet } from '../../ui/sheet'
import { Column } from '../../ui/stack'
import { Text } from '../../ui/text'
import { byPosition } from './by-position'

const AUTHORSHIP: Record<Result['answeredBy'], string> = {
  'analyst': "Computed from your account's data. No AI model wrote any of it.",
  'model':
    'An AI model wrote the words. Cards, charts and underlined figures were computed from your data; ' +
    "tap a figure to see how. Other numbers are the model's own.",
  'stand-in': "The figures were computed from your account's data. No AI model is attached to this server.",
}

export function Step({ label, detail }: EvidenceStep): ReactNode {
  return (
    <Column accessible style={{ gap: 2 }}>
      <Text kind="label" tone="secondary">
        {label}
      </Text>
      <Text>{detail}</Text>
    </Column>
  )
}

/** The quiet line under a result, and the sheet that shows its work. */
export function Evidence({ result }: { result: Result }): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <Button
        kind="quiet"
        icon={Sigma}
        label="How I got this"
        onPress={() => setIsOpen(true)}
        style={{ marginLeft: -SPACE.sm }}
      />
      <Sheet title="How I got this" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {byPosition(result.evidence, step => (
          <Step {...step} />
        ))}
        <Text kind="detail" tone="secondary">
          {AUTHORSHIP[result.answeredBy]}
        </Text>
      </Sheet>
    </>
  )
}
