import type { ToolField } from '@iaa/contracts'
import { groupBy } from 'es-toolkit'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { useFormState, useWatch } from 'react-hook-form'
import type { DimensionValue } from 'react-native'
import { View } from 'react-native'

import { Column, Inline, Row } from '@/components'

import type { InputForm } from './InputField'
import { InputField } from './InputField'

const LONGEST_NARROW_LABEL = 24

/** In a section, which is long, these stand two to a row. */
function isNarrow({ section, type, label }: ToolField): boolean {
  return Boolean(section) && type === 'number' && label.length <= LONGEST_NARROW_LABEL
}

/** A section stays folded until it is pressed, or one of its fields has an error or a value of its own. */
export function InputFields({ fields, ...form }: InputForm & { fields: ToolField[] }): ReactNode {
  const { control } = form
  const values = useWatch({ control })
  const { errors } = useFormState({ control })
  const [opened, setOpened] = useState<string[]>([])
  const valueOf = (key: string): string => String(values[key] ?? '')
  const isShown = ({ key, hiddenWhile }: ToolField): boolean =>
    key in errors || !hiddenWhile?.values.includes(valueOf(hiddenWhile.key))
  const isInUse = (field: ToolField): boolean => field.key in errors || valueOf(field.key) !== (field.default ?? '')

  // An error needs the whole row to be read.
  const widthOf = (field: ToolField): DimensionValue => (isNarrow(field) && !(field.key in errors) ? 144 : '100%')

  const sections = Object.entries(groupBy(fields, field => field.section ?? ''))
  const toOpen = sections.filter(([title, members]) => !opened.includes(title) && members.some(isInUse))
  // Once open it stays so, or emptying its last value would fold it under the cursor.
  if (toOpen.length > 0) setOpened([...opened, ...toOpen.map(([title]) => title)])

  return sections.map(([title, members]) => {
    const isOpen = !title || opened.includes(title)
    return (
      <Column key={title}>
        {title ? <Row title={title} onPress={isOpen ? undefined : () => setOpened([...opened, title])} /> : null}
        {isOpen && (
          <Inline wraps gap="md" style={{ alignItems: 'flex-start' }}>
            {members.filter(isShown).map(field => (
              <View key={field.key} style={{ flexGrow: 1, flexShrink: 1, flexBasis: widthOf(field) }}>
                <InputField field={field} {...form} />
              </View>
            ))}
          </Inline>
        )}
      </Column>
    )
  })
}
