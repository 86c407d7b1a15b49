import type { Figure } from '@iaa/contracts'
import type { ReactNode } from 'react'

import { Panel } from '../../../ui/section'
import { Sheet } from '../../../ui/sheet'
import { Column } from '../../../ui/stack'
import { Text } from '../../../ui/text'
import { Step } from '../evidence'

/** What a linked figure is, in code's own words. */
export function FigureSheet({ figure, onClose }: { figure: Figure; onClose: () => void }): ReactNode {
  const { label, display, value, note, basis, working } = figure
  const exact = Math.abs(value).toLocaleString('en-US', { maximumFractionDigits: 4 })
  return (
    <Sheet isOpen title={label} onClose={onClose}>
      <Column gap="xs">
        <Text selectable kind="figure">
          {display}
        </Text>
        {note ? <Text tone="secondary">{note}</Text> : null}
      </Column>
      {!display.includes(exact) && <Step label="Exact value" detail={`${value < 0 ? '−' : ''}${exact}`} />}
      {basis ? <Step label="Based on" detail={basis} /> : null}
      {working ? (
        <Panel>
          <Text kind="label" tone="secondary">
            The working
          </Text>
          <Text selectable kind="meta">
            {working}
          </Text>
        </Panel>
      ) : null}
      <Text kind="detail" tone="secondary">
        {working
          ? "The assistant wrote and named this calculation, and it was run on your account's data."
          : "Computed from your account's data."}
      </Text>
    </Sheet>
  )
}
