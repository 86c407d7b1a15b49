import type { ToolRunSummary } from '@iaa/contracts'
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check'
import type { ReactNode } from 'react'

import { Icon, Inline, Row, StatusDot, Text } from '@/components'

import { runTitle, toolIcon } from '../appearance'

interface Props {
  run: ToolRunSummary
  isUnderItsTool?: boolean
  onOpen: (id: string) => void
}

/** Under its own tool, a run is named by its time instead. */
export function RunRow({ run, isUnderItsTool, onOpen }: Props): ReactNode {
  const { id, toolId, summary, status, isSaved, createdOn } = run
  const hasMarks = !isUnderItsTool || status !== 'done' || isSaved
  return (
    <Row
      icon={isUnderItsTool ? undefined : toolIcon(toolId)}
      title={isUnderItsTool ? createdOn : runTitle(run)}
      detail={summary}
      onPress={() => onOpen(id)}
    >
      {hasMarks && (
        <Inline wraps style={{ columnGap: 12 }}>
          {!isUnderItsTool && (
            <Text kind="meta" tone="secondary">
              {createdOn}
            </Text>
          )}
          {status === 'running' && <StatusDot label="Running" tone="link" />}
          {status === 'failed' && <StatusDot label="Failed" tone="bad" />}
          {isSaved && (
            <Inline gap="xs">
              <Icon icon={BookmarkCheck} size={13} tone="secondary" />
              <Text kind="detail" tone="secondary">
                Saved
              </Text>
            </Inline>
          )}
        </Inline>
      )}
    </Row>
  )
}
