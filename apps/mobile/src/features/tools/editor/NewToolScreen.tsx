import type { CustomToolDraft, ToolList } from '@iaa/contracts'
import { PLANS, TOOL_MAKER_ID, TOOL_TEMPLATES } from '@iaa/contracts'
import { router, useLocalSearchParams } from 'expo-router'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'
import { useEffect, useEffectEvent, useState } from 'react'

import { Notice, Page, QueryPlaceholder } from '@/components'
import { dropDraft, useDrafts } from '@/lib/drafts'
import { explainLimit, offerMoreRoom } from '@/lib/paywall'

import { useTool, useTools } from '../queries'
import { hasRoom } from '../tool-limit'
import { asNewTool, BLANK_TOOL, draftOf, NEW_TOOL_DRAFTS, toolFromMessage, toolFromOffer } from './drafts'
import { StartContent } from './StartContent'
import { ToolEditor } from './ToolEditor'

function Frame({ children }: { children: ReactNode }): ReactNode {
  return (
    <Page kind="detail" backTo="/tools" title="New tool">
      {children}
    </Page>
  )
}

function AtLimit({ tools }: { tools: ToolList }): ReactNode {
  const offer = useEffectEvent(() => offerMoreRoom('customTools', tools.plan))
  useEffect(() => offer(), [])
  const action = PLANS[tools.plan].isFairUse
    ? undefined
    : { label: 'See plans', onPress: () => offerMoreRoom('customTools', tools.plan) }
  return (
    <Frame>
      <Notice
        icon={Lock}
        title="No room for another tool"
        detail={explainLimit('customTools', tools.plan)}
        action={action}
      />
    </Frame>
  )
}

function Start(): ReactNode {
  const unfinished = Object.entries(useDrafts(state => state.drafts))
    .filter(([key]) => key.startsWith(NEW_TOOL_DRAFTS))
    .map(([key, draft]) => ({ from: key.slice(NEW_TOOL_DRAFTS.length), draft: draft as CustomToolDraft }))
  return (
    <StartContent
      unfinished={unfinished}
      onDescribe={() => router.push(`/tools/${TOOL_MAKER_ID}`)}
      onStart={from => router.push({ pathname: '/tools/new', params: { from } })}
      onDiscard={from => dropDraft(NEW_TOOL_DRAFTS + from)}
    />
  )
}

function NewEditor({ from, draft, tools }: { from: string; draft: CustomToolDraft; tools: ToolList }): ReactNode {
  return <ToolEditor key={from} draftKey={NEW_TOOL_DRAFTS + from} initial={asNewTool(draft, tools.items)} />
}

function Duplicate({ toolId, tools }: { toolId: string; tools: ToolList }): ReactNode {
  const query = useTool(toolId)
  return query.data ? (
    <NewEditor from={toolId} draft={draftOf(query.data)} tools={tools} />
  ) : (
    <Frame>
      <QueryPlaceholder query={query} />
    </Frame>
  )
}

/**
 * Opens on the templates, or in the editor when the link gives a template or draft (`from`), a tool to `copy`,
 * `instructions` from chat, or a whole tool that the assistant offers.
 */
export function NewToolScreen(): ReactNode {
  const params = useLocalSearchParams<{ from?: string; copy?: string; instructions?: string }>()
  const { from, copy, instructions } = params
  const query = useTools()
  const tools = query.data
  // Once in, the creator stays in: saving the last tool that fits must not bring up the paywall.
  const [isAdmitted, setIsAdmitted] = useState(false)
  if (!isAdmitted && tools && hasRoom(tools)) setIsAdmitted(true)

  if (!tools)
    return (
      <Frame>
        <QueryPlaceholder query={query} />
      </Frame>
    )
  if (!isAdmitted && !hasRoom(tools)) return <AtLimit tools={tools} />
  if (copy) return <Duplicate toolId={copy} tools={tools} />
  if (instructions)
    return (
      <NewEditor
        from={`chat:${[...instructions].slice(0, 200).join('')}`}
        draft={toolFromOffer(params) ?? toolFromMessage(instructions)}
        tools={tools}
      />
    )
  if (from)
    return (
      <NewEditor
        from={from}
        draft={Object.entries(TOOL_TEMPLATES).find(([id]) => id === from)?.[1] ?? BLANK_TOOL}
        tools={tools}
      />
    )
  return <Start />
}
