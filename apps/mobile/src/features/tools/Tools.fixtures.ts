import type { PlanId, Tool, ToolGroup, ToolList } from '@iaa/contracts'
import { PLANS, TOOL_TEMPLATES } from '@iaa/contracts'
import { kebabCase, noop } from 'es-toolkit'

import { defineFixtures, loaded, NOT_LOADED } from '@/gallery/fixtures'

import { ToolsContent } from './ToolsContent'

function tool(group: ToolGroup, name: string, description: string, lock: Tool['lock'] = null): Tool {
  return {
    id: kebabCase(name),
    name,
    description,
    group,
    tier: 'basic',
    isCustom: group === 'custom',
    inputs: [],
    lock,
  }
}

const needs = (plan: PlanId): Tool['lock'] => ({ kind: 'tier', plan, feature: 'This tool' })

const BUILT_IN = [
  tool('analyze', 'Profile audit', 'The three fixes that matter most, with the evidence'),
  tool('analyze', 'Best posting times', 'The days and hours when your posts do best'),
  tool('analyze', 'Post performance', 'How one post did against your usual, and why', needs('pro')),
  tool('create', 'Caption generator', 'Three captions in your own voice'),
  tool('create', 'Weekly content plan', 'Early access: what to post this week, and when', needs('elite')),
  tool('earn', 'Rate calculator', 'What to charge a brand, with a reply to send'),
  tool('earn', 'Brand outreach', 'A pitch email with your real figures, a DM and a follow-up', needs('pro')),
]

function onFree(customCount: number): ToolList {
  const limit = PLANS.free.customTools
  const custom = Object.values(TOOL_TEMPLATES)
    .slice(0, customCount)
    .map(({ name, description = '' }, index) =>
      tool('custom', name, description, index < limit ? null : { kind: 'limit', limit: 'customTools' }),
    )
  return { plan: 'free', items: [...BUILT_IN, ...custom], customTools: { used: customCount, limit } }
}

const actions = { onOpen: noop, onEdit: noop, onNew: noop, onOpenHistory: noop }

export default defineFixtures(ToolsContent, {
  free: { ...actions, tools: loaded(onFree(0)) },
  afterDowngrade: { ...actions, tools: loaded(onFree(4)) },
  notLoaded: { ...actions, tools: NOT_LOADED },
})
