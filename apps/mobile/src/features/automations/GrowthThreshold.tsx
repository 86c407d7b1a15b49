import { growthThresholdSchema } from '@iaa/contracts'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { TextInput } from 'react-native'

import { Button, Column, Inline, Text, useInputStyles } from '@/components'
import { themedStyles } from '@/theme'

const useStyles = themedStyles(palette => ({
  // It covers the hairline of the row above, so that the two read as one.
  strip: {
    marginTop: -1,
    paddingLeft: 32,
    paddingBottom: 12,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.content,
  },
  unit: { flexGrow: 1, flexBasis: 68 },
  input: { width: 68, minHeight: 44, paddingHorizontal: 4, textAlign: 'center' },
}))

interface Props {
  threshold: number
  /** One that would fire less, when most days pass this one. */
  better: number | null
  isEditable: boolean
  onChange: (threshold: number, onFailed?: () => void) => void
}

/** Growth tracking's threshold, edited in place and saved when the field is left. */
export function GrowthThreshold({ threshold, better, isEditable, onChange }: Props): ReactNode {
  const styles = useStyles()
  const input = useInputStyles()
  const [typed, setTyped] = useState(String(threshold))
  const [error, setError] = useState<string>()

  function save(): void {
    const parsed = growthThresholdSchema.safeParse(typed)
    setError(parsed.error?.issues[0]?.message)
    if (parsed.success && parsed.data !== threshold) onChange(parsed.data, () => setTyped(String(threshold)))
  }

  return (
    <Column gap="xs" style={styles.strip}>
      <Inline wraps>
        <Text kind="detail" tone="secondary">
          Alert me past
        </Text>
        <TextInput
          aria-label="Follower change that sets off an alert"
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          editable={isEditable}
          value={typed}
          onChangeText={setTyped}
          onBlur={save}
          style={[input.box, input.text, styles.input, error !== undefined && input.invalid]}
        />
        <Text kind="detail" tone="secondary" style={styles.unit}>
          followers, up or down
        </Text>
      </Inline>
      {error ? (
        <Text role="alert" kind="detail" tone="bad">
          {error}
        </Text>
      ) : null}
      {better !== null && (
        <Inline wraps>
          <Text kind="detail" tone="caution">
            Most days pass this.
          </Text>
          <Button
            kind="link"
            label={`Raise it to ${better.toLocaleString('en-US')}`}
            disabled={!isEditable}
            onPress={() => onChange(better)}
          />
        </Inline>
      )}
    </Column>
  )
}
