import type { ToolInputs, TypedInputs } from '@iaa/contracts'
import { noop } from 'es-toolkit'
import type { ReactNode } from 'react'
import { createElement } from 'react'
import { useForm } from 'react-hook-form'

import { defineFixtures } from '@/gallery/fixtures'

import { firstValues } from './first-values'
import type { RunFormProps } from './RunFormContent'
import { RunFormContent } from './RunFormContent'

function RunForm({ tool }: Pick<RunFormProps, 'tool'>): ReactNode {
  const { control } = useForm<TypedInputs, unknown, ToolInputs>({ defaultValues: firstValues(tool.inputs, {}, {}) })
  return createElement(RunFormContent, { tool, control, canRun: true, onSubmit: noop })
}

const DEAL_CHECK: RunFormProps['tool'] = {
  id: 'deal-check',
  name: 'Deal check',
  description: "Whether a brand's offer is fair, and what to write back",
  lock: null,
  inputs: [
    {
      key: 'message',
      label: "The brand's message",
      type: 'text',
      isLong: true,
      placeholder: 'Paste their email or DM',
    },
    { key: 'fee', label: 'Fee', type: 'number', isOptional: true, section: 'The offer, field by field' },
  ],
}

const AUDIT = { id: 'profile-audit', name: 'Profile audit', description: 'The three fixes that matter most' }

export default defineFixtures(RunForm, {
  withInputs: { tool: DEAL_CHECK },
  noInputs: { tool: { ...AUDIT, inputs: [], lock: null } },
})
