import type { CustomToolDraft, ToolTemplateId } from '@iaa/contracts'
import { TOOL_TEMPLATES } from '@iaa/contracts'
import type { LucideIcon } from 'lucide-react-native'
import Clapperboard from 'lucide-react-native/icons/clapperboard'
import FilePen from 'lucide-react-native/icons/file-pen'
import GalleryHorizontal from 'lucide-react-native/icons/gallery-horizontal'
import IdCard from 'lucide-react-native/icons/id-card'
import Images from 'lucide-react-native/icons/images'
import Lightbulb from 'lucide-react-native/icons/lightbulb'
import MessageSquareText from 'lucide-react-native/icons/message-square-text'
import Plus from 'lucide-react-native/icons/plus'
import Repeat from 'lucide-react-native/icons/repeat'
import Reply from 'lucide-react-native/icons/reply'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { askToConfirm, IconButton, Page, Row, Section } from '@/components'

const ICONS: Record<ToolTemplateId, LucideIcon> = {
  'reel-hooks': Clapperboard,
  'carousel-outline': Images,
  'media-kit-blurb': IdCard,
  'repurpose-post': Repeat,
  'comment-replies': Reply,
  'story-sequence': GalleryHorizontal,
  'series-ideas': Lightbulb,
}

interface Props {
  unfinished: { from: string; draft: CustomToolDraft }[]
  onDescribe: () => void
  onStart: (from: string) => void
  onDiscard: (from: string) => void
}

export function StartContent({ unfinished, onDescribe, onStart, onDiscard }: Props): ReactNode {
  async function confirmDiscard(from: string): Promise<void> {
    if (
      await askToConfirm({
        title: 'Discard this draft?',
        message: "It hasn't been saved as a tool.",
        confirmLabel: 'Discard',
        isDestructive: true,
      })
    )
      onDiscard(from)
  }

  return (
    <Page kind="detail" backTo="/tools" title="New tool">
      <View>
        <Row
          icon={MessageSquareText}
          title="Describe the tool you want"
          detail="The assistant drafts it for you."
          onPress={onDescribe}
        />
        <Row
          icon={Plus}
          title="Start from scratch"
          detail="Write your own instructions."
          onPress={() => onStart('blank')}
        />
      </View>
      {unfinished.length > 0 && (
        <Section title="Unfinished">
          {unfinished.map(({ from, draft }) => {
            const name = draft.name.trim() || 'Untitled'
            const discard = (
              <IconButton kind="quiet" icon={X} label={`Discard ${name}`} onPress={() => void confirmDiscard(from)} />
            )
            return (
              <Row
                key={from}
                icon={FilePen}
                title={name}
                detail={draft.instructions}
                onPress={() => onStart(from)}
                control={discard}
              />
            )
          })}
        </Section>
      )}
      <Section title="Templates">
        {Object.entries(TOOL_TEMPLATES).map(([id, { name, description }]) => (
          <Row
            key={id}
            icon={ICONS[id as ToolTemplateId]}
            title={name}
            detail={description}
            onPress={() => onStart(id)}
          />
        ))}
      </Section>
    </Page>
  )
}
