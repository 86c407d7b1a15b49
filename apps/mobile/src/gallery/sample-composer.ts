import { noop } from 'es-toolkit'
import type { ReactElement } from 'react'
import { createElement } from 'react'

import type { ComposerProps } from '@/features/chat/ComposerContent'
import { ComposerContent } from '@/features/chat/ComposerContent'

export function sampleComposer(changes: Partial<ComposerProps> = {}): ReactElement {
  const idle = { draft: '', placeholder: 'Ask about your account', isOnline: true, isSending: false, creditsLeft: 180 }
  return createElement(ComposerContent, { ...idle, onEdit: noop, onSend: noop, ...changes })
}
