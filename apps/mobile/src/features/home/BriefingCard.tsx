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
export function BriefingCard({ briefing: { runId, title, isToday, createdOn, body }, onOpenRun }: Props): ReactNode {
  const kind = runId ? `${isToday ? "Today's" : 'Latest'} briefing` : 'Your account at a glance'
  const [isOpen, setIsOpen] = useState(false)
  const opening = toPlainText({
    blocks: body.blocks.filter(block => block.type === 'text' || block.type === 'prose').slice(0, 1),
  })
  return (
    <>
      <Tappable
        accessibilityHint="Opens the whole briefing"
        onPress={() => (runId ? onOpenRun(runId) : setIsOpen(true))}
      >
        <Panel>
          <Inline isSpread>
            <Text kind="label" tone="secondary" style={{ flexShrink: 1 }}>
              {isToday ? kind : `${kind} · ${createdOn}`}
            </Text>
            <Icon icon={ChevronRight} size={16} tone="secondary" />
          </Inline>
          <Text kind="heading">{title}</Text>
          <Text numberOfLines={4}>{opening}</Text>
        </Panel>
      </Tappable>
      <Sheet title={kind} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ResultView result={body} />
      </Sheet>
    </>
  )
}
