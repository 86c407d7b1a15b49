import type { BlockOf } from '@iaa/contracts'
import ArrowRight from 'lucide-react-native/icons/arrow-right'
import Check from 'lucide-react-native/icons/check'
import NotebookPen from 'lucide-react-native/icons/notebook-pen'
import Share from 'lucide-react-native/icons/share'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Button } from '../../ui/button'
import { Icon } from '../../ui/icon'
import { Inline } from '../../ui/stack'
import { Text } from '../../ui/text'

export type ActionBlock = BlockOf<'offer' | 'noteChange' | 'mediaKit'>

interface Props {
  block: ActionBlock
  /** The offer was taken, or the change undone. */
  isDone?: boolean
  isBusy?: boolean
  disabled?: boolean
  onPress: () => void
}

const NOTE_WORDS = {
  saved: { done: 'Saved to About me', undone: 'No longer in About me' },
  removed: { done: 'Removed from About me', undone: 'Back in About me' },
}

/** A block of a result that does something when it is pressed. */
export function ActionBlockContent({ block, isDone, ...button }: Props): ReactNode {
  switch (block.type) {
    case 'mediaKit':
      return <Button icon={Share} label="Share PDF" {...button} />
    case 'offer':
      return (
        <Button
          kind="secondary"
          icon={isDone ? Check : block.opens === 'growthThreshold' ? undefined : ArrowRight}
          label={block.label}
          {...button}
          disabled={isDone}
          style={{ alignSelf: 'flex-start' }}
        />
      )
    case 'noteChange':
      return (
        <Inline style={{ gap: 12 }}>
          <Icon icon={NotebookPen} size={16} tone="secondary" />
          <View accessible aria-live="polite" style={{ flex: 1 }}>
            <Text kind="label" tone="secondary">
              {NOTE_WORDS[block.change][isDone ? 'undone' : 'done']}
            </Text>
            <Text kind="detail">{block.text}</Text>
          </View>
          {!isDone && <Button kind="link" label="Undo" aria-label={`Undo: ${block.text}`} {...button} />}
        </Inline>
      )
  }
}
