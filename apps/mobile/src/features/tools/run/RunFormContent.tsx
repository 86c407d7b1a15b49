import type { Tool } from '@iaa/contracts'
import type { ReactNode } from 'react'

import { Button, Notice, Page, Text } from '@/components'

import { toolIcon } from '../appearance'
import type { InputForm } from './InputField'
import { InputFields } from './InputFields'

export interface RunFormProps extends InputForm {
  tool: Pick<Tool, 'id' | 'name' | 'description' | 'inputs' | 'lock'>
  canRun: boolean
  /** Runs the tool, or offers the plan that unlocks it. */
  onSubmit: () => void
  onBack?: () => void
  subtitle?: string
  actions?: ReactNode
  banner?: ReactNode
  /** Under the form. */
  children?: ReactNode
}

export function RunFormContent({
  tool: { id, name, description, inputs: fields, lock },
  control,
  renderPostField,
  canRun,
  onSubmit,
  banner,
  children,
  ...page
}: RunFormProps): ReactNode {
  const footer = (
    <>
      <Button label={lock ? 'Unlock' : 'Run'} disabled={!canRun} onPress={onSubmit} />
      <Text kind="detail" tone="secondary" style={{ textAlign: 'center' }}>
        {lock ? "Your plan doesn't include this tool." : 'A result uses 1 AI credit.'}
      </Text>
    </>
  )
  return (
    <Page kind="detail" backTo="/tools" title={name} {...page} footer={footer}>
      {banner}
      {description && fields.length > 0 ? <Text tone="secondary">{description}</Text> : null}
      {fields.length > 0 ? (
        <InputFields fields={fields} control={control} renderPostField={renderPostField} />
      ) : (
        <Notice icon={toolIcon(id)} title={description || name} detail="There's nothing to fill in." />
      )}
      {children}
    </Page>
  )
}
