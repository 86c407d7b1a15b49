import type { Tool, ToolGroup, ToolList } from '@iaa/contracts'
import { PLANS } from '@iaa/contracts'
import History from 'lucide-react-native/icons/history'
import Lock from 'lucide-react-native/icons/lock'
import Pencil from 'lucide-react-native/icons/pencil'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { Loadable } from '@/components'
import { Button, Icon, IconButton, Inline, Page, QueryState, Row, Section, StatusDot, Text } from '@/components'
import { SPACE } from '@/theme'

import { toolIcon } from './appearance'

const BUILT_IN_GROUPS: [ToolGroup, string][] = [
  ['analyze', 'Understand your account'],
  ['create', 'Create'],
  ['earn', 'Work with brands'],
]

interface Props {
  tools: Loadable<ToolList>
  onOpen: (tool: Tool) => void
  onEdit: (tool: Tool) => void
  onNew: (tools: ToolList) => void
  onOpenHistory: () => void
}

function ToolRow({ tool, onOpen, onEdit }: { tool: Tool } & Pick<Props, 'onOpen' | 'onEdit'>): ReactNode {
  const { id, name, description, lock, isCustom } = tool
  const needs = lock?.kind === 'tier' ? PLANS[lock.plan].name : undefined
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
    >
      {lock?.kind === 'limit' && <StatusDot tone="caution" label="Locked until your plan has room" />}
    </Row>
  )
}

function Groups({
  tools,
  onNew,
  ...actions
}: { tools: ToolList } & Pick<Props, 'onOpen' | 'onEdit' | 'onNew'>): ReactNode {
  const { items, customTools } = tools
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
        <Button
          kind="secondary"
          icon={Plus}
          label="New tool"
          onPress={() => onNew(tools)}
          style={{ marginTop: SPACE.md }}
        />
      </Section>
    </>
  )
}

export function ToolsContent({ tools, onOpenHistory, ...actions }: Props): ReactNode {
  return (
    <Page
      kind="root"
      title="Tools"
      onRefresh={tools.refetch}
      actions={<IconButton icon={History} label="History" onPress={onOpenHistory} />}
    >
      <QueryState query={tools}>{list => <Groups tools={list} {...actions} />}</QueryState>
    </Page>
  )
}
