import type { Home } from '@iaa/contracts'
import { toPlainText } from '@iaa/contracts'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { useState } from 'react'

import { Icon, Inline, Panel, ResultView, Sheet, Tappable, Text } from '@/components'

interface Props {
  briefing: NonNullable<Home['overview']>['briefing']
  onOpenRun: (runId: string) => void
}

/** The briefing's opening words. A press shows the rest: the run's own page, or a sheet for the summary that has no run. */
export function BriefingCard({ briefing: { runId, isToday, createdOn, body }, onOpenRun }: Props): ReactNode {
  const title = runId ? `${isToday ? 'Today\'s' : 'Latest'} briefing` : 'Your account at a glance'
  const [isOpen, setIsOpen] = useState(false)
  const opening = toPlainText({ blocks: body.blocks.filter(block => block.type === 'text' || block.type === 'prose').slice(0, 1) })
  return (
    <>
      <Tappable accessibilityHint="Opens the whole briefing" onPress={() => runId ? onOpenRun(runId) : setIsOpen(true)}>
        <Panel>
          <Inline isSpread>
            <Text kind="heading" style={{ flexShrink: 1 }}>{title}</Text>
            <Icon icon={ChevronRight} size={16} tone="secondary" />
          </Inline>
          <Text numberOfLines={5}>{opening}</Text>
          <Text kind="meta" tone="secondary">{createdOn}</Text>
        </Panel>
      </Tappable>
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}><ResultView result={body} /></Sheet>
    </>
  )
}
