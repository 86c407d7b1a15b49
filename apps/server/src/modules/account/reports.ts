import { hash } from 'node:crypto'

import type { NewReport } from '@iaa/contracts'
import { currentAccountOf, reports, users } from '@iaa/db'
import { desc, eq } from 'drizzle-orm'
import { pick } from 'es-toolkit'

import { readInBatches } from '../../database/batches.ts'
import type { Runtime } from '../../runtime.ts'

const REPORT = { createdAt: reports.createdAt, source: reports.source, reason: reports.reason, text: reports.text }

export async function fileReport(runtime: Runtime, userId: string, report: NewReport): Promise<void> {
  await runtime.db
    .insert(reports)
    .values({
      ...report,
      userId,
      connectionId: currentAccountOf(userId),
      digest: hash('sha256', report.text),
      createdAt: runtime.clock.now(),
    })
    .onConflictDoUpdate({ target: [reports.userId, reports.digest], set: report })
}

/** Everyone's, newest first. */
export function readReports(runtime: Runtime, limit: number): Promise<object[]> {
  return runtime.db
    .select({ email: users.email, ...REPORT })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.userId))
    .orderBy(desc(reports.position))
    .limit(limit)
}

export function exportReports(runtime: Runtime, userId: string): AsyncIterable<object> {
  return readInBatches(runtime, reports, {
    where: eq(reports.userId, userId),
    toItem: report => pick(report, ['createdAt', 'source', 'reason', 'text']),
  })
}
