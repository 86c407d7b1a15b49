import { randomUUID } from 'node:crypto'

import { compact } from 'es-toolkit'
import { Hono } from 'hono'
import { html } from 'hono/html'
import { LRUCache } from 'lru-cache'

import { SIMULATED_CREDENTIALS } from '../credentials.ts'
import type { Markup } from '../page.ts'
import { simulatedPage } from '../page.ts'
import { DAY_MS } from './account-file.ts'
import { issueToken, readToken } from './grants.ts'
import { refuse } from './graph/errors.ts'
import { findSample, SAMPLES } from './samples/index.ts'
import { zoneOrUtc } from './samples/sample.ts'
import type { World } from './world.ts'

const { metaAppId, metaAppSecret, metaConfigId } = SIMULATED_CREDENTIALS
const UPLOADS_OFFERED = 5

function consentForm({ accounts }: World): Markup {
  const uploads = accounts.uploaded
    .filter(({ profile }) => !profile.isUnlisted)
    .slice(-UPLOADS_OFFERED)
    .map(({ profile }) => ({ ...profile, description: 'From an account file' }))
  return html` <p>
      Instagram AI Assistant will be able to read the profile, posts, comments and insights of the sample creator that
      you choose.
    </p>
    <form method="post">
      <input type="hidden" name="timeZone" id="zone" />
      ${[...Object.values(SAMPLES), ...uploads].map(
        ({ id, username, description }) =>
          html`<button name="accounts" value="${id}">@${username}<small>${description}</small></button>`,
      )}
      <button name="deny" value="1">Deny</button>
      <details>
        <summary style="padding: 11px 0">Other ways this can go</summary>
        <div style="display: grid; gap: 8px">
          <label style="display: flex; gap: 8px; align-items: center"
            ><input type="checkbox" name="withholdsInsights" /> Withhold the insights permission</label
          >
          <label style="display: flex; gap: 8px; align-items: center"
            ><input type="checkbox" name="withholdsComments" /> Withhold the comments permission</label
          >
          <button name="accounts" value="${SAMPLES.established.id},${SAMPLES.newcomer.id}">Share both creators</button>
          <button name="accounts" value="">Share no account</button>
        </div>
      </details>
    </form>
    <script>
      document.getElementById('zone').value = Intl.DateTimeFormat().resolvedOptions().timeZone
    </script>`
}

/** Unified Login: the consent dialog, the code exchange and token inspection. */
export function loginRoutes(world: World): Hono {
  const codes = new LRUCache<string, { token: string; redirectUri: string }>({ max: 10_000, ttl: 600_000 })

  return new Hono()
    .on(['GET', 'POST'], '/dialog/oauth', async context => {
      const { client_id, config_id, redirect_uri, response_type, state = '' } = context.req.query()
      if (client_id !== metaAppId || config_id !== metaConfigId || response_type !== 'code' || !redirect_uri)
        return context.html(
          simulatedPage(
            'This link is not valid',
            html`<p>It needs an app id, a configuration id, a redirect address and response_type=code.</p>`,
          ),
          400,
        )
      if (context.req.method === 'GET') return context.html(simulatedPage('Connect Instagram', consentForm(world)))

      const form = await context.req.parseBody()
      const reply = (values: Record<string, string>): Response =>
        context.redirect(`${redirect_uri}?${new URLSearchParams({ ...values, state })}#_=_`, 303)
      if (form.deny) return reply({ error: 'access_denied', error_code: '200', error_reason: 'user_denied' })
      const code = randomUUID()
      const token = issueToken({
        accountIds: String(form.accounts ?? '')
          .split(',')
          .filter(Boolean)
          .map(name => findSample(name)?.id ?? name),
        hasInsights: !form.withholdsInsights,
        hasComments: !form.withholdsComments,
        timeZone: zoneOrUtc(form.timeZone),
        expiresAt: form.lastsDays ? world.now().getTime() + Number(form.lastsDays) * DAY_MS : null,
      })
      codes.set(code, { token, redirectUri: redirect_uri })
      return reply({ code })
    })
    .get('/:version/oauth/access_token', context => {
      const { client_id, client_secret, code = '', redirect_uri } = context.req.query()
      if (client_id !== metaAppId || client_secret !== metaAppSecret) refuse(1, 'Error validating client secret.')
      const { token, redirectUri } =
        codes.get(code) ?? refuse(100, 'This authorization code has been used or has expired.', { subcode: 36009 })
      if (redirect_uri !== redirectUri)
        refuse(
          100,
          'Error validating verification code. Please make sure your redirect_uri is identical to the one you used in the OAuth dialog request',
          { subcode: 36008 },
        )
      codes.delete(code)
      const { expiresAt } = readToken(token)!
      return context.json({
        access_token: token,
        token_type: 'bearer',
        expires_in: expiresAt ? Math.round((expiresAt - world.now().getTime()) / 1000) : undefined,
      })
    })
    .get('/:version/debug_token', context => {
      if (
        (context.req.header('authorization')?.replace('Bearer ', '') ?? context.req.query('access_token')) !==
        `${metaAppId}|${metaAppSecret}`
      )
        refuse(190, 'Invalid OAuth access token signature.')
      const grant = readToken(context.req.query('input_token') ?? '')
      return context.json({
        data: grant
          ? {
              is_valid: !world.endedAccess.of(grant, world.now()),
              type: 'SYSTEM_USER',
              user_id: grant.systemUserId,
              expires_at: Math.floor((grant.expiresAt ?? 0) / 1000),
              scopes: compact([
                'instagram_basic',
                grant.hasInsights && 'instagram_manage_insights',
                grant.hasComments && 'instagram_manage_comments',
              ]),
            }
          : { is_valid: false, scopes: [] },
      })
    })
}
