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
import { postsToCsv } from './posts-csv.ts'
import { exportReports } from './reports.ts'

function attachment(name: string, mimeType: string, text: string): Response {
  return new Response(text, {
    headers: {
      'content-type': `${mimeType}; charset=utf-8`,
      'content-disposition': `attachment; filename="${name}"`,
      'cache-control': 'no-store',
    },
  })
}

export async function exportData(runtime: Runtime, user: UserRow): Promise<Response> {
  const data = {
    exportedAt: runtime.clock.now(),
    user: pick(user, ['id', 'googleSub', 'email', 'displayName', 'timeZone', 'plan', 'planRenewsAt', 'createdAt']),
    usage: await readUsage(runtime, user),
    purchases: await exportPurchases(runtime, user.id),
    instagram: await exportInstagramData(runtime, user.id),
    notes: await exportNotes(runtime, user.id),
    chats: await exportChats(runtime, user.id),
    tools: await exportTools(runtime, user),
    automations: await exportAutomations(runtime, user),
    inbox: await exportInbox(runtime, user),
    reports: await exportReports(runtime, user.id),
  }
  return attachment('my-data.json', 'application/json', JSON.stringify(data, null, 2))
}

export async function exportPosts(runtime: Runtime, user: UserRow): Promise<Response> {
  const { posts } = await requireAccount(runtime, user)
  return attachment('my-posts.csv', 'text/csv', postsToCsv(posts))
}
