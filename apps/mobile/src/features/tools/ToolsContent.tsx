import type { Tool, ToolGroup, ToolList } from '@iaa/contracts'
import { PLANS } from '@iaa/contracts'
import Lock from 'lucide-react-native/icons/lock'
import Pencil from 'lucide-react-native/icons/pencil'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Button, Icon, IconButton, Inline, Row, Section, Text } from '@/components'
import { SPACE } from '@/theme'

import { toolIcon } from './appearance'

const BUILT_IN_GROUPS: [ToolGroup, string][] = [
  ['analyze', 'Understand your account'],
  ['create', 'Create'],
  ['earn', 'Work with brands'],
]

interface Props {
  tools: ToolList
  onOpen: (tool: Tool) => void
  onEdit: (tool: Tool) => void
  onNew: () => void
}

function ToolRow({ tool, onOpen, onEdit }: { tool: Tool } & Pick<Props, 'onOpen' | 'onEdit'>): ReactNode {
  const { id, name, description, lock, isCustom } = tool
  const needs = lock && (lock.kind === 'tier' ? PLANS[lock.plan].name : 'Over limit')
  return (
    <Row
      icon={toolIcon(id)}
      title={name}
      detail={description}
      onPress={() => onOpen(tool)}
      trailing={
        needs && (
          <Inline gap="xs">
            <View role="img" aria-label="Locked">
              <Icon icon={Lock} size={14} tone="secondary" />
            </View>
            <Text kind="detail" tone="secondary">
              {needs}
            </Text>
          </Inline>
        )
      }
      control={
        isCustom && <IconButton kind="quiet" icon={Pencil} label={`Edit ${name}`} onPress={() => onEdit(tool)} />
      }
    />
  )
}

export function ToolsContent({ tools: { items, customTools }, onNew, ...actions }: Props): ReactNode {
  const rowsOf = (group: ToolGroup): ReactNode =>
    items.filter(tool => tool.group === group).map(tool => <ToolRow key={tool.id} tool={tool} {...actions} />)
  return (
    <>
      {BUILT_IN_GROUPS.map(([group, title]) => (
        <Section key={group} title={title}>
          {rowsOf(group)}
        </Section>
      ))}
      <Section
        title="My tools"
        action={<Text kind="meta" tone="secondary">{`${customTools.used} of ${customTools.limit}`}</Text>}
      >
        {customTools.used === 0 && (
          <Text tone="secondary">
            Turn something that you ask for often into a tool of your own. A template takes a minute.
          </Text>
        )}
        {rowsOf('custom')}
        <Button kind="secondary" icon={Plus} label="New tool" onPress={onNew} style={{ marginTop: SPACE.md }} />
      </Section>
    </>
  )
}
