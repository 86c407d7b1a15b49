import type { ToolInputs, TypedInputs } from '@iaa/contracts'
import { customToolSchema, inputsSchemaFor, TOOL_TEMPLATES, toToolFields } from '@iaa/contracts'
import { noop } from 'es-toolkit'
import type { ReactNode } from 'react'
import { createElement } from 'react'

import { defineFixtures, loadedPage } from '@/gallery/fixtures'
import { SAMPLE_TILES } from '@/gallery/sample-posts'
import { useSampleForm } from '@/gallery/use-sample-form'

import { firstValues } from './first-values'
import { PostFieldContent } from './PostFieldContent'
import { PostPickerContent } from './PostPickerContent'
import type { RunFormProps } from './RunFormContent'
import { RunFormContent } from './RunFormContent'

const renderPostField: RunFormProps['renderPostField'] = props =>
  createElement(PostFieldContent, { ...props, onOpen: noop })

interface State extends Pick<RunFormProps, 'tool'> {
  values?: Record<string, string>
  isSubmitted?: boolean
}

function RunForm({ tool, values = {}, isSubmitted }: State): ReactNode {
  const { control } = useSampleForm<TypedInputs, ToolInputs>(
    inputsSchemaFor(tool.inputs),
    firstValues(tool.inputs, values, {}),
    isSubmitted,
  )
  return createElement(RunFormContent, { tool, control, renderPostField, canRun: true, onSubmit: noop })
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
    ...['Reels', 'Posts', 'Stories', 'Fee'].map(label => ({
      key: label,
      label,
      type: 'number' as const,
      isOptional: true,
      section: 'The offer, field by field',
    })),
  ],
}

const AUDIT = { id: 'profile-audit', name: 'Profile audit', description: 'The three fixes that matter most' }

const REPURPOSE: RunFormProps['tool'] = {
  ...TOOL_TEMPLATES['repurpose-post'],
  id: 'repurpose',
  inputs: toToolFields(customToolSchema.parse(TOOL_TEMPLATES['repurpose-post']).inputs),
  lock: null,
}

const posts = SAMPLE_TILES.slice(0, 5).map(tile => ({ ...tile, permalink: '', figures: [] }))
const picker = { onType: noop, onPick: noop, onClose: noop }

export default {
  ...defineFixtures(RunForm, {
    withInputs: { tool: DEAL_CHECK },
    sectionOpen: { tool: DEAL_CHECK, values: { Reels: '1', Fee: '300' } },
    noInputs: { tool: { ...AUDIT, inputs: [], lock: null } },
    refused: { tool: REPURPOSE, isSubmitted: true },
  }),
  ...defineFixtures(PostPickerContent, {
    choosingPost: { ...picker, posts: loadedPage(posts), typed: '', isFiltered: false },
  }),
}
