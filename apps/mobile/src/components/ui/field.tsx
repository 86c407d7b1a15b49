import type { ReactNode } from 'react'

import { Column, Inline } from './stack'
import { Text } from './text'

export interface FieldProps {
  label: string
  /** For a filter that explains itself. Screen readers still get the label, from the control. */
  hidesLabel?: boolean
  hint?: string
  error?: string
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  hidesLabel,
  hint,
  error,
  aside,
  children,
}: FieldProps & { aside?: ReactNode; children: ReactNode }): ReactNode {
  return (
    <Column style={{ gap: 6 }}>
      {!hidesLabel && (
        <Inline isSpread>
          <Text kind="label" style={{ flexShrink: 1 }}>
            {label}
          </Text>
          {aside}
        </Inline>
      )}
      {children}
      {error ? (
        <Text role="alert" kind="detail" tone="bad">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text kind="detail" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  )
}
