import type { CustomTool, CustomToolDraft } from '@iaa/contracts'
import { TOOL_TEMPLATES } from '@iaa/contracts'
import { noop } from 'es-toolkit'
import type { ReactNode } from 'react'
import { createElement } from 'react'
import { useForm } from 'react-hook-form'

import { defineFixtures } from '@/gallery/fixtures'

import { BLANK_TOOL } from './drafts'
import { EditorContent } from './EditorContent'

function Editor({ draft }: { draft: CustomToolDraft }): ReactNode {
  const form = useForm<CustomToolDraft, unknown, CustomTool>({ defaultValues: draft })
  return createElement(EditorContent, { form, onPreview: noop })
}

export default defineFixtures(
  Editor,
  { blank: { draft: BLANK_TOOL }, withInputs: { draft: TOOL_TEMPLATES['repurpose-post'] } },
  { kind: 'detail', title: 'New tool' },
)
