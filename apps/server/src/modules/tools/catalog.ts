import type { PlanId, Tool, ToolDetail, ToolList } from '@iaa/contracts'
import { PLANS, tierLock } from '@iaa/contracts'
import type { UserRow } from '@iaa/db'

import type { Runtime } from '../../runtime.ts'
import { BUILT_IN_TOOLS } from './built-in/index.ts'
import { defineCustomTool } from './custom/definition.ts'
import { toolMaker } from './custom/describe.ts'
import type { OwnedTool } from './custom/store.ts'
import { listCustomTools, pickTool } from './custom/store.ts'
import type { ToolDefinition } from './definition.ts'
import { findLatestRun } from './history.ts'

/** A tool as it stands for one user. */
export type CatalogEntry = ToolDefinition & Pick<ToolDetail, 'lock' | 'custom'>

function builtInEntry(definition: ToolDefinition, plan: PlanId): CatalogEntry {
  return { ...definition, custom: null, lock: tierLock(plan, definition) }
}

export function customEntry(tool: OwnedTool): CatalogEntry {
  return {
    ...defineCustomTool(tool),
    id: tool.id,
    lock: tool.lock,
    custom: { instructions: tool.instructions, scopes: tool.scopes },
  }
}

export function toTool({ id, name, description, group, tier, inputs, lock, custom }: CatalogEntry): Tool {
  return { id, name, description, group, tier, inputs, lock, isCustom: custom !== null }
}

export async function findTool(runtime: Runtime, user: UserRow, id: string): Promise<CatalogEntry> {
  const builtIn = [...BUILT_IN_TOOLS, toolMaker].find(tool => tool.id === id)
  return builtIn ? builtInEntry(builtIn, user.plan) : customEntry(pickTool(await listCustomTools(runtime, user), id))
}

export async function listTools(runtime: Runtime, user: UserRow): Promise<ToolList> {
  const owned = await listCustomTools(runtime, user)
  return {
    items: [...BUILT_IN_TOOLS.map(tool => builtInEntry(tool, user.plan)), ...owned.map(customEntry)].map(toTool),
    plan: user.plan,
    customTools: { used: owned.length, limit: PLANS[user.plan].customTools },
  }
}

export async function readTool(runtime: Runtime, user: UserRow, id: string): Promise<ToolDetail> {
  const entry = await findTool(runtime, user, id)
  const latest = await findLatestRun(runtime, user.id, entry.id)
  return {
    ...toTool(entry),
    custom: entry.custom,
    lastInputs: latest?.inputs ?? {},
    runningId: latest?.status === 'running' ? latest.id : null,
  }
}
