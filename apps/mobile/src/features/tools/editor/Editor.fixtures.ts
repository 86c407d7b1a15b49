import type { CustomToolDraft } from '@iaa/contracts'
import { customToolSchema, TOOL_TEMPLATES } from '@iaa/contracts'
import { noop } from 'es-toolkit'
import type { ComponentProps, ReactNode } from 'react'
import { createElement } from 'react'

import { defineFixtures } from '@/gallery/fixtures'
import { useSampleForm } from '@/gallery/use-sample-form'

import { BLANK_TOOL } from './drafts'
import { EditorContent } from './EditorContent'

const IDLE = { isOnline: true, isReady: true, isRestored: false, isSaving: false }
const ACTIONS = { onSave: noop, onTry: noop, onDiscard: noop, onPreview: noop, onUpgrade: noop }

type State = Partial<ComponentProps<typeof EditorContent>> & { draft: CustomToolDraft; isSubmitted?: boolean }

function Editor({ draft, isSubmitted, ...changes }: State): ReactNode {
  const form = useSampleForm(customToolSchema, draft, isSubmitted)
  return createElement(EditorContent, { ...IDLE, ...ACTIONS, form, ...changes })
}

export default defineFixtures(Editor, {
  blank: { draft: BLANK_TOOL },
  refused: { draft: BLANK_TOOL, isSubmitted: true },
  notSaved: {
    draft: TOOL_TEMPLATES['repurpose-post'],
    saved: { lock: null },
    savedActions: { isDeleting: false, onDuplicate: noop, onDelete: noop },
    isRestored: true,
    failure: "The server can't be reached.",
  },
})
