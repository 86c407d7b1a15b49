import { modelUsage } from '@iaa/db'
import { eq, lt, sql, sum } from 'drizzle-orm'

import type { Runtime } from '../../../runtime.ts'
import { ModelFailure } from './failure.ts'

export interface Tokens {
  promptTokens: number
  replyTokens: number
}

/** Counts a call against the operator's daily ceiling, which all processes share. Returns the day that it was counted on. */
export async function countCall({ db, settings }: Runtime): Promise<string> {
  const [counted] = await db
    .insert(modelUsage)
    .values({ day: new Date().toISOString().slice(0, 10) })
    .onConflictDoUpdate({
      target: modelUsage.day,
      set: { calls: sql`${modelUsage.calls} + 1` },
      setWhere: lt(modelUsage.calls, settings.AI_DAILY_CALLS),
    })
    .returning({ day: modelUsage.day })
  if (!counted) throw new ModelFailure('ceiling')
  return counted.day
}

export async function countTokens({ db }: Runtime, day: string, { promptTokens, replyTokens }: Tokens): Promise<void> {
  await db
    .update(modelUsage)
    .set({
      promptTokens: sql`${modelUsage.promptTokens} + ${promptTokens}`,
      replyTokens: sql`${modelUsage.replyTokens} + ${replyTokens}`,
    })
    .where(eq(modelUsage.day, day))
}

/** Everything asked of the model since the database was made. */
export async function readModelUsage({ db }: Runtime): Promise<{ calls: number; promptTokens: number }> {
  const [total] = await db
    .select({ calls: sum(modelUsage.calls), promptTokens: sum(modelUsage.promptTokens) })
    .from(modelUsage)
  return { calls: Number(total!.calls), promptTokens: Number(total!.promptTokens) }
}
