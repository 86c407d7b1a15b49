// The content is at most 1,000 px tall, which fits A4 and Letter at the scales that iOS, Android and browsers print.
// Fonts are the device's own, which cover its owner's script and emoji.
export const STYLES = `
@page { size: A4; margin: 0 }
* { box-sizing: border-box; margin: 0; padding: 0; min-width: 0 }
body {
  padding: 44px 52px 0; color: #262626; background: #fff;
  font: 12px/1.4 -apple-system, Roboto, 'Segoe UI', 'Helvetica Neue', Arial, sans-serif;
  font-variant-numeric: tabular-nums; -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
a { color: inherit; text-decoration: none }
.quiet { color: #666 }
.line { overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
.lines { overflow: hidden; display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow-wrap: anywhere }
.across { display: flex; gap: 20px }
.across > * { flex: 1 }
.spread { display: flex; justify-content: space-between; align-items: baseline; gap: 8px }
.spread > :last-child { flex: none }
header { display: flex; align-items: center; gap: 24px }
header img { width: 104px; height: 104px; border-radius: 50%; object-fit: cover; flex: none }
header div { flex: 1; text-align: left }
h1 { font-size: 30px; line-height: 1.25; font-weight: 700; letter-spacing: -0.02em }
header p { font-size: 13px; margin-top: 4px }
section { margin-top: 22px; break-inside: avoid }
h2 { font-size: 14px; font-weight: 700 }
h3 { font-size: 11px; font-weight: 400; color: #666 }
.title { padding-bottom: 6px; margin-bottom: 12px; border-bottom: 1px solid #e5e5e5 }
.headline { padding: 18px 22px; border-radius: 14px; background: #1c1c1c; color: #fff }
.headline .quiet { color: #b3b3b3; font-size: 10px }
.number { font-size: 26px; line-height: 1.25; font-weight: 700; letter-spacing: -0.02em; white-space: nowrap }
.small .number { font-size: 20px }
.posts { gap: 14px }
.posts > *, .small > * { max-width: calc(25% - 10px) }
.picture { display: block; width: 100%; height: 156px; margin-bottom: 8px; border-radius: 10px; object-fit: cover; background: #f0f0f0 }
.bar { margin-top: 6px }
.track { height: 4px; margin-top: 2px; border-radius: 2px; background: #ededed }
.track div { height: 100%; border-radius: 2px; background: #262626 }
footer { margin-top: 18px; font-size: 10px }
`
