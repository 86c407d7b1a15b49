import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Column, Inline, Section, Text } from '@/components'
import { SPACE } from '@/theme'

const styles = StyleSheet.create({
  steps: { marginTop: SPACE.sm },
  step: { alignItems: 'baseline' },
  words: { flex: 1 },
})

/** Numbered things to do outside the app. */
export function Steps({ title, steps }: { title: string; steps: string[] }): ReactNode {
  return (
    <Section title={title}>
      <Column role="list" style={styles.steps}>
        {steps.map((step, index) => (
          <Inline key={step} role="listitem" gap="md" style={styles.step}>
            <Text kind="meta" tone="secondary">
              {index + 1}
            </Text>
            <Text style={styles.words}>{step}</Text>
          </Inline>
        ))}
      </Column>
    </Section>
  )
}
