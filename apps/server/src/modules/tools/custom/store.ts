import type { CustomTool, PaywallReason, PlanId } from '@iaa/contracts'
import { nameKey, PLANS, toToolFields } from '@iaa/contracts'
import type { CustomToolRow, UserRow } from '@iaa/db'
import { customTools } from '@iaa/db'
import { eq } from 'drizzle-orm'

import { rowIdFor } from '../../../database/request-row-id.ts'
import { invalidFields, notFound } from '../../../http/refusal.ts'
import type { Runtime } from '../../../runtime.ts'
import { noRoomFor } from '../../plans/index.ts'
import { lockUser } from '../../users/index.ts'

export type OwnedTool = CustomToolRow & { lock: PaywallReason | null }

/** Oldest first. Those past the plan's limit, as after a downgrade, are locked. */
export async function listCustomTools(runtime: Runtime, user: UserRow): Promise<OwnedTool[]> {
  const rows = await runtime.db
    .select()
    .from(customTools)
    .where(eq(customTools.userId, user.id))
    .orderBy(customTools.position)
  return rows.map((row, index) => ({
    ...row,
    lock: index < PLANS[user.plan].customTools ? null : { kind: 'limit', limit: 'customTools' },
  }))
}

export function pickTool(owned: OwnedTool[], id: string): OwnedTool {
  const tool = owned.find(tool => tool.id === id)
  if (!tool) throw notFound('tool')
  return tool
}

/** Refuses unless the plan allows working on the tool with this id, or on a new one. */
export function checkRoom(owned: OwnedTool[], plan: PlanId, id?: string): void {
  const isBarred = id === undefined ? owned.length >= PLANS[plan].customTools : pickTool(owned, id).lock
  if (isBarred) throw noRoomFor('customTools', plan)
}

/** Creates the tool, or replaces the one with this `id` or from this request. The user's lock makes the limit and the name hold under simultaneous saves. */
export function saveCustomTool(
  runtime: Runtime,
  userId: string,
  tool: CustomTool,
  target: { id?: string; requestId?: string },
): Promise<OwnedTool> {
  return runtime.transaction(async () => {
    const user = await lockUser(runtime, userId)
    const owned = await listCustomTools(runtime, user)
    const newId = rowIdFor(userId, tool.name, target.requestId)
    const id = target.id ?? owned.find(other => other.id === newId)?.id
    checkRoom(owned, user.plan, id)
    const values = { ...tool, nameKey: nameKey(tool.name), inputs: toToolFields(tool.inputs) }
    const namesake = owned.find(other => other.nameKey === values.nameKey && other.id !== id)
    if (namesake) throw invalidFields({ name: `You already have a tool called “${namesake.name}”.` })

    const [row] =
      id === undefined
        ? await runtime.db
            .insert(customTools)
            .values({ ...values, id: newId, userId, createdAt: runtime.clock.now() })
            .returning()
        : await runtime.db.update(customTools).set(values).where(eq(customTools.id, id)).returning()
    runtime.realtime.changed(userId, 'tools')
    return { ...row!, lock: null }
  })
}

export function deleteCustomTool(runtime: Runtime, userId: string, id: string): Promise<void> {
  return runtime.transaction(async () => {
    const tool = pickTool(await listCustomTools(runtime, await lockUser(runtime, userId)), id)
    await runtime.db.delete(customTools).where(eq(customTools.id, tool.id))
    runtime.realtime.changed(userId, 'tools')
  })
}
