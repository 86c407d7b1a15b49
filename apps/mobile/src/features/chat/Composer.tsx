import type { ReactNode } from 'react'

import { useIsOnline } from '@/lib/connectivity'
import { useCreditsLeft } from '@/lib/usage'

import type { ComposerProps } from './ComposerContent'
import { ComposerContent } from './ComposerContent'
import { useChatDrafts, writeDraft } from './drafts'
import type { Sender } from './use-sender'

/** Owns the draft, so that typing redraws nothing else. */
export function Composer({
  sender,
  ...rest
}: { sender: Sender } & Pick<ComposerProps, 'placeholder' | 'onStop'>): ReactNode {
  const draft = useChatDrafts(drafts => drafts[sender.place] ?? '')

  function edit(text: string): void {
    writeDraft(sender.place, text)
    sender.clearProblem()
  }

  return (
    <ComposerContent
      {...rest}
      draft={draft}
      isOnline={useIsOnline()}
      creditsLeft={useCreditsLeft() ?? Infinity}
      isSending={sender.isSending}
      problem={sender.problem}
      onEdit={edit}
      onSend={() => sender.send(draft)}
    />
  )
}
