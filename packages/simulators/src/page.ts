import { html, raw } from 'hono/html'

export type Markup = ReturnType<typeof html>

const STYLE = `
:root { color-scheme: light dark; font: 15px/22px system-ui, sans-serif;
  --text: light-dark(#262626, #f5f5f5); \
--ground: light-dark(#fff, #141414); --line: light-dark(#e0e0e0, #333) }
body { max-width: 420px; margin: 0 auto; padding: 48px 24px; color: var(--text); background: var(--ground) }
h1 { font-size: 22px; margin: 8px 0 }
p, small { color: light-dark(#666, #a3a3a3) }
form { display: grid; gap: 8px; margin-top: 24px }
input, button { box-sizing: border-box; min-height: 44px; padding: 10px 14px; font: inherit;
  color: inherit; \
background: none; border: 1px solid var(--line); border-radius: 10px }
button { cursor: pointer }
button small { display: block }
button.primary { color: var(--ground); background: var(--text) }
img { width: 100%; border-radius: 12px }`

/** The frame of every simulated page. It says what it is, so that no one takes it for the real service. */
export function simulatedPage(title: string, body: Markup): Markup {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <style>
          ${raw(STYLE)}
        </style>
      </head>
      <body>
        <main>
          <small>Simulated for the demo</small>
          <h1>${title}</h1>
          ${body}
        </main>
      </body>
    </html>`
}
