import { newReportSchema, supportChannelSchema, timeZoneChoiceSchema } from '@iaa/contracts'
import type { AnyElysia } from 'elysia'
import { Elysia } from 'elysia'
import { z } from 'zod'

import { createRateLimit } from '../../http/rate-limit.ts'
import type { Runtime } from '../../runtime.ts'
import { signedInRoutes } from '../users/index.ts'
import { deleteAccount } from './deletion.ts'
import { deletionPage } from './deletion-page.ts'
import { exportData, exportPosts } from './export.ts'
import { fileReport } from './reports.ts'
import { supportChannel } from './support.ts'
import { listTimeZones } from './time-zones.ts'

export function accountRoutes(runtime: Runtime): AnyElysia {
  const limitReports = createRateLimit(runtime.settings, 10, 60)
  const limitExports = createRateLimit(runtime.settings, 6, 60)

  const forGuests = new Elysia().get('/delete-account', () => deletionPage(runtime), { detail: { hide: true } })

  const forUsers = signedInRoutes(runtime, 'users')
    .get('/account/support', ({ user }) => supportChannel(runtime.settings, user.plan), {
      response: supportChannelSchema,
      detail: { operationId: 'getSupportChannel', summary: "Read the support channel of the user's plan" },
    })
    .get('/account/time-zones', ({ user }) => listTimeZones(user.timeZone), {
      response: z.array(timeZoneChoiceSchema),
      detail: { operationId: 'listTimeZones', summary: 'List the time zones to choose from' },
    })
    .get('/account/export', ({ user }) => limitExports(user.id).then(() => exportData(runtime, user)), {
      detail: { operationId: 'exportData', summary: 'Download everything stored about the user, as JSON' },
    })
    .get('/account/export/posts', ({ user }) => limitExports(user.id).then(() => exportPosts(runtime, user)), {
      detail: { operationId: 'exportPosts', summary: 'Download the stored posts, as CSV' },
    })
    .delete('/account', ({ user }) => deleteAccount(runtime, user.id), {
      detail: { operationId: 'deleteAccount', summary: 'Delete the user and everything stored about them' },
    })
    .post(
      '/reports',
      async ({ user, body }) => {
        await limitReports(user.id)
        await fileReport(runtime, user.id, body)
      },
      {
        body: newReportSchema,
        detail: { operationId: 'fileReport', summary: 'Report AI output to the operator' },
      },
    )

  return new Elysia().use(forGuests).use(forUsers)
}
