import type { UserRow } from '@iaa/db'
import { pick } from 'es-toolkit'

import type { Runtime } from '../../runtime.ts'
import { exportAutomations } from '../automations/index.ts'
import { exportPurchases } from '../billing/index.ts'
import { exportChats } from '../chat/index.ts'
import { exportInbox } from '../inbox/index.ts'
import { exportInstagramData, requireAccount } from '../instagram/index.ts'
import { exportNotes } from '../notes/index.ts'
import { readUsage } from '../plans/index.ts'
import { exportTools } from '../tools/index.ts'
import { download } from './export-download.ts'
import { toJsonPieces } from './export-json.ts'
import { toCsvPieces } from './posts-csv.ts'
import { exportReports } from './reports.ts'

/** A section that can grow long is an async iterable (see `readInBatches`), which is read only as it is sent. */
export async function exportData(runtime: Runtime, user: UserRow): Promise<Response> {
  const data = {
    exportedAt: runtime.clock.now(),
    user: pick(user, ['id', 'googleSub', 'email', 'displayName', 'timeZone', 'plan', 'planRenewsAt', 'createdAt']),
    usage: await readUsage(runtime, user),
    purchases: await exportPurchases(runtime, user.id),
    instagram: exportInstagramData(runtime, user.id),
    notes: await exportNotes(runtime, user.id),
    chats: exportChats(runtime, user.id),
    tools: await exportTools(runtime, user),
    automations: await exportAutomations(runtime, user),
    inbox: exportInbox(runtime, user),
    reports: exportReports(runtime, user.id),
  }
  return download(runtime, user.id, 'my-data.json', 'application/json', toJsonPieces(data))
}

export async function exportPosts(runtime: Runtime, user: UserRow): Promise<Response> {
  const { posts } = await requireAccount(runtime, user)
  return download(runtime, user.id, 'my-posts.csv', 'text/csv', toCsvPieces(posts))
}
