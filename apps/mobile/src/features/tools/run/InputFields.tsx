import type { ToolField } from '@iaa/contracts'
import { groupBy } from 'es-toolkit'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { useFormState, useWatch } from 'react-hook-form'

import { Column, Row } from '@/components'

import type { InputForm } from './InputField'
import { InputField } from './InputField'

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

  const sections = Object.entries(groupBy(fields, field => field.section ?? ''))
  const toOpen = sections.filter(([title, members]) => !opened.includes(title) && members.some(isInUse))
  // Once open it stays so, or emptying its last value would fold it under the cursor.
  if (toOpen.length > 0) setOpened([...opened, ...toOpen.map(([title]) => title)])

  return sections.map(([title, members]) => {
    const isOpen = !title || opened.includes(title)
    return (
      <Column key={title}>
        {title ? <Row title={title} onPress={isOpen ? undefined : () => setOpened([...opened, title])} /> : null}
        {isOpen && members.filter(isShown).map(field => <InputField key={field.key} field={field} {...form} />)}
      </Column>
    )
  })
}
