import type { Home } from '@iaa/contracts'
import { toPlainText } from '@iaa/contracts'
import ArrowRight from 'lucide-react-native/icons/arrow-right'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { useState } from 'react'

import { Icon, Inline, Panel, ResultView, Sheet, Tappable, Text } from '@/components'

interface Props {
  briefing: NonNullable<Home['overview']>['briefing']
  onOpenRun: (runId: string) => void
}

/** The briefing's opening words and its thing to do. A press shows the rest: the run's own page, or a sheet for the summary that has no run. */
export function BriefingCard({ briefing: { runId, title, isToday, createdOn, body }, onOpenRun }: Props): ReactNode {
  const kind = runId ? `${isToday ? "Today's" : 'Latest'} briefing` : 'Your account at a glance'
  const [isOpen, setIsOpen] = useState(false)
  const opening = toPlainText({
    blocks: body.blocks.filter(block => block.type === 'text' || block.type === 'prose').slice(0, 1),
  })
  const action = body.blocks.find(block => block.type === 'list')?.items.at(-1)?.title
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
          {action ? (
            <Inline>
              <Icon icon={ArrowRight} size={16} tone="secondary" />
              <Text kind="label" numberOfLines={2} style={{ flex: 1 }}>
                {action}
              </Text>
            </Inline>
          ) : null}
        </Panel>
      </Tappable>
      <Sheet title={kind} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ResultView result={body} />
      </Sheet>
    </>
  )
}
