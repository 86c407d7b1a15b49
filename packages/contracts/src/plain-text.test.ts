import * as fc from 'fast-check'
import { expect, it } from 'vitest'

import { parseMarkdown } from './markdown.ts'
import { toPlainText } from './plain-text.ts'

const plain = markdown => toPlainText({ blocks: [{ type: 'prose', markdown }] })

it.each([
  '3~5 hashtags and 15~30 seconds',
  'It takes ~3 weeks, or ~20 days',
  'Thank @_name_ and @__other__ today',
  'Use #my_tag_ and #_陶芸_ and #_one #two_',
  '#sourdough #rye\n#bread',
  '3*50 and 2*$20',
  'Hi <brand>, it is <b>me</b> & my shop',
  '[Name]: hello',
  'One\n.\n.\nTwo',
  'Write to first_last_@example.com or see https://example.com/a_b_c',
])('keeps %j as it is', text => {
  expect(plain(text)).toBe(text)
})

it.each([
  ['## Next\n\n**Bold**, *slanted*, _too_, ~~gone~~ and `code`', 'Next\n\nBold, slanted, too, gone and code'],
  ['You reached **[50.5k](figure:2)** people', 'You reached 50.5k people'],
  ['[A link](https://example.com/?secret=1) ![a chart](https://example.com/a.png)', 'A link a chart'],
  ['**@_name_** has 5\\* reviews', '@_name_ has 5* reviews'],
  [
    '> Rye day\n> is here\n>\n> #rye #my_tag_\n\n---\n\nDone',
    '────────\nRye day\nis here\n\n#rye #my_tag_\n────────\n\nDone',
  ],
  ['> Only a draft', 'Only a draft'],
  ['3. Film\n   - close up\n4. Post', '3. Film\n   • close up\n4. Post'],
  ['- [ ] Film\n- [x] Post', '☐ Film\n☑ Post'],
  ['- [ ] Film\n\n- [x] Post', '☐ Film\n☑ Post'],
  [
    '| Format | Likes | Saves |\n|---|--:|--:|\n| **Reel** | [1,840](figure:0) | 96 |\n| Photo | 610 | |',
    'Format | Likes | Saves\nReel | 1,840 | 96\nPhoto | 610 | –',
  ],
  ['one<br>two', 'one\ntwo'],
])('takes the marks out of %j', (markdown, text) => {
  expect(plain(markdown)).toBe(text)
})

it.each(['>', '> ', '- ', '1. ', '*a ', '*a\n', '~~a ', '[a](', '> - a\nb\n'])(
  'keeps a runaway of %j as typed',
  mark => {
    const line = `${mark.repeat(2000)}end`
    expect(plain(`**Hi**\n\n${line}`)).toBe(`Hi\n\n${line}`)
  },
)

it('reads any repeated marks into a result no deeper or larger than a phone can draw', () => {
  const mark = fc.constantFrom(...'* ** _ ~~ > - 1. [ ]( ) ` |a |- a'.split(' '), ' ', '  ', '\n', '\n\n')
  const run = fc.tuple(fc.array(mark, { minLength: 1, maxLength: 4 }), fc.integer({ min: 1, max: 1500 }))
  const depthOf = value => (typeof value === 'object' ? 1 + Math.max(0, ...Object.values(value).map(depthOf)) : 0)
  fc.assert(
    fc.property(fc.array(run, { maxLength: 3 }), runs => {
      const text = `**Hi**\n\n${runs.map(([marks, times]) => marks.join('').repeat(times)).join('\n')}`
      const nodes = parseMarkdown(text)
      expect(nodes[0]).toEqual({ type: 'paragraph', spans: [{ text: 'Hi', isBold: true }] })
      expect(depthOf(nodes)).toBeLessThan(200)
      expect(JSON.stringify(nodes).length).toBeLessThan(100 * text.length)
    }),
    {
      seed: 13,
      numRuns: 150,
      examples: [
        [
          [
            [['|a'], 500],
            [['|-'], 500],
            [['a', '\n'], 1000],
          ],
        ],
      ],
    },
  )
})

it('takes a long, dense reply for no runaway', () => {
  const item = '- **[1,840](figure:0)** likes (_up_)\n  - on [a reel](post:1)\n'
  const table = `|a|b|c|d|\n|-|-|-|-|\n${'|1|2|3|4|\n'.repeat(100)}`
  const types = parseMarkdown(`${item.repeat(100)}\n${table}\n> ${'#tag_one '.repeat(30)}`).map(({ type }) => type)
  expect(types).toEqual(['list', 'table', 'quote'])
})

it('gives a linked figure as one span, whatever marks it holds', () => {
  expect(parseMarkdown('[**4.2**%](figure:0)')).toEqual([
    { type: 'paragraph', spans: [{ text: '4.2%', href: 'figure:0' }] },
  ])
})

it('never loses a word among marks', async () => {
  const mark = fc.constantFrom(...'* ** _ ~ ~~ # @ > - ` [ ] < \\ 1. --- <br>'.split(' '), ' ', '\n', '\n\n')
  await fc.assert(
    fc.property(fc.array(mark), fc.array(mark), (before, after) => {
      expect(plain(`${before.join('')} loaf ${after.join('')}`.replace(/`{3,}|~{3,}/g, ''))).toContain('loaf')
    }),
    { seed: 13, numRuns: 500 },
  )
})

it('reads bold around Japanese brackets', () => {
  expect(toPlainText({ blocks: [{ type: 'prose', markdown: '**「12,000円」**で3~5枚' }] })).toBe('「12,000円」で3~5枚')
})
