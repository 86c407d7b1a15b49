import { html } from 'hono/html'

import type { Runtime } from '../../runtime.ts'

/** The public page that a store listing links to. It needs neither the app nor a session. */
export async function deletionPage({ settings }: Runtime): Promise<Response> {
  const page = await html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Delete your account</title>
        <style>
          :root {
            color-scheme: light dark;
          }
          body {
            max-width: 40rem;
            margin: 3rem auto;
            padding: 0 1.5rem;
            font:
              1rem/1.5 system-ui,
              sans-serif;
          }
        </style>
      </head>
      <body>
        <main>
          <h1>Delete your Instagram AI Assistant account</h1>
          <ol>
            <li>
              Open the app, or <a href="/settings">open it in this browser</a>, and sign in with your Google account.
            </li>
            <li>Go to Settings and choose <strong>Delete account</strong>.</li>
          </ol>
          <p>
            Everything is removed at once: your profile, the Instagram token, stored posts and audience figures, chats,
            tools, automations, inbox and usage. Your Instagram account itself is not changed. To keep a copy, choose
            <strong>Export my data</strong> first.
          </p>
          <p>Deleting the account does not cancel a subscription. Cancel that in the App Store or Google Play.</p>
          ${settings.SUPPORT_URL_FREE && html`<p>If you can't sign in, <a href="${settings.SUPPORT_URL_FREE}">contact support</a>.</p>`}
        </main>
      </body>
    </html>`
  return new Response(page.toString(), { headers: { 'content-type': 'text/html; charset=utf-8' } })
}
