import { Buffer } from 'node:buffer'

import { attempt, omit, range } from 'es-toolkit'
import * as fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { Refusal } from '../../src/http/refusal.ts'
import { mergePosts, readPostExport } from '../../src/modules/demo/export/posts.ts'
import { exportCsv, exportRow } from '../support/export-csv.ts'

const read = file => readPostExport(Buffer.from(file))
const ROWS = [3, 16, 20].map(number => exportRow(number))
const clean = read(exportCsv(ROWS))
const changing = (column, change) => exportCsv(ROWS.map(row => ({ ...row, [column]: change(row[column]) })))
const respelling = pattern => changing('Publish time', time => time.replace(/(\d\d)\/(\d\d)\/20(\d\d) 18:54/, pattern))
const withRow = changes => exportCsv([...ROWS, exportRow(1, changes)])

it('reads times as US Pacific, a blank as unknown, and ids as text', () => {
  const summer = exportRow(1, { 'Publish time': '07/01/2026 00:30', 'Post type': 'IG reel', 'Reach': '' })
  const { posts, username } = read(exportCsv([summer, exportRow(16)].map(row => omit(row, ['Saves']))))
  expect(username).toBe('slow.clay')
  expect(posts[0]).toEqual({
    id: '17900000000007932',
    mediaType: 'reel',
    postedAt: '2026-07-01T07:30:00.000Z',
    caption: 'Glaze test 1; "tenmoku", café 🏺\n\n#pottery',
    permalink: 'https://www.instagram.com/p/Clay1/',
    likes: 1501,
    comments: 1,
    reach: null,
    saves: null,
    shares: 34,
    views: 20944,
  })
  expect(posts[1].postedAt).toBe('2026-12-18T02:54:00.000Z')
})

it("leaves out stories and other accounts' posts, and counts them", () => {
  const others = [exportRow(1, { 'Post type': 'IG story' }), exportRow(2, { 'Account username': 'a.friend' })]
  expect(read(exportCsv([...others, ...ROWS]))).toEqual({ ...clean, leftOut: { stories: 1, ofOthers: 1 } })
})

describe('a file that went through a spreadsheet', () => {
  it.each([
    ['semicolons', exportCsv(ROWS, { delimiter: ';' })],
    ['tabs in UTF-16', Buffer.from(exportCsv(ROWS, { delimiter: '\t' }), 'utf16le')],
    ['Windows line ends', exportCsv(ROWS, { newline: '\n' }).replaceAll('\n', '\r\n')],
    ['a title and empty rows', `My posts\n\n${exportCsv(ROWS, { delimiter: ';' }).slice(1)}\n;;;\n\n`],
    ['a total', exportCsv([...ROWS, { 'Post ID': 'Total', 'Likes': '4539' }])],
    ['moved columns', exportCsv(ROWS, { columns: Object.keys(ROWS[0]).toReversed() })],
    ['grouped digits', changing('Views', () => '20.944')],
    ['the day first', respelling('$2.$1.20$3 18:54')],
    ['the year first', respelling('20$3-$1-$2 18:54:00')],
    ['a short year and PM', respelling('$1/$2/$3 6:54 PM')],
  ])('reads the same with %s', (_, file) => expect(read(file)).toEqual(clean))

  it.each([
    ['1.79E+16', () => '1.79E+16'],
    ['one and the same', () => '1790000000000010'],
    ['15 digits', id => `${id.slice(0, 15)}00`],
  ])('knows posts by their links when ids are rounded to %s', (_, round) => {
    const { posts } = read(changing('Post ID', round))
    expect(posts.map(post => post.id)).toEqual(['Clay3', 'Clay16', 'Clay20'])
    expect(mergePosts([...clean.posts, ...posts])).toEqual(clean.posts)
  })
})

it.each([
  ['reach', { Reach: '9000', Likes: '900' }],
  ['views, where reach has stopped growing', { Views: '20000', Likes: '900' }],
  ['likes, where it has no insights', { Reach: '', Views: '', Shares: '', Saves: '', Likes: '900' }],
])('tells an older export by its %s, in whichever order they come', (_, counts) => {
  const { posts: older } = read(exportCsv([exportRow(3, counts)]))
  expect(mergePosts([...clean.posts, ...older])).toEqual(clean.posts)
  expect(mergePosts([...older, ...clean.posts])).toEqual(clean.posts)
})

it.each([
  ["Facebook's export", 'Post ID,Page ID,Page name,Publish time,Post type\n1,2,Clay,12/17/2026 18:54,Photos'],
  ['daily totals', Buffer.from('\uFEFFsep=,\n"Instagram follows"\n"Date","Primary"\n"2026-12-01","4"\n', 'utf16le')],
  ['in English', 'Beitrags-ID,Konto-ID,Beschreibung\n1,2,3'],
  ['no column called Publish time', exportCsv(ROWS.map(row => omit(row, ['Publish time'])))],
  ['UTF-8', Buffer.from(exportCsv(ROWS).slice(1), 'latin1')],
  ["doesn't look like", ''],
  ['no posts', Object.keys(ROWS[0]).join()],
  ['only stories', changing('Post type', () => 'IG story')],
  ['Row 4 has 14 cells', exportCsv(ROWS).replace(/(,[^,]*){4}$/, '')],
  ['quotation mark', exportCsv(ROWS).replace(/#pottery"[^#]*$/, '')],
  ['row 5, Likes is "many"', withRow({ Likes: 'many' })],
  ['row 5, Post type is "IG live"', withRow({ 'Post type': 'IG live' })],
  ['rounded or missing', withRow({ 'Post ID': '1.79E+16', 'Permalink': '' })],
  ['not a possible date', withRow({ 'Publish time': '02/30/2026 10:00' })],
  ['not a date and time', withRow({ 'Publish time': '12/17/2026' })],
  ['with the day first, but row 3', withRow({ 'Publish time': '17/12/2026 10:00' })],
  ['spelled unlike row 2', withRow({ 'Publish time': '2026-05-12 10:00' })],
  ['whether the day or the month', exportCsv([exportRow(1, { 'Publish time': '02.03.2026 10:00' })])],
  ['up to 10,000 posts', exportCsv(range(10_001).map(number => exportRow(number)))],
  ['up to 20 MB', Buffer.alloc(20 * 1024 * 1024 + 1, 'a')],
])('refuses a file with a message that says %s', (cause, file) => {
  expect(() => read(file)).toThrow(cause)
})

describe('any file', () => {
  const count = fc.option(fc.nat(2_000_000_000))
  const caption = fc
    .string({
      unit: fc.oneof(fc.constantFrom(...',;"\t\n\'#=', 'Post ID'), fc.string({ unit: 'grapheme', maxLength: 2 })),
    })
    .map(text => text.trim())
  const post = fc.record({ caption, likes: count, reach: count, minute: fc.nat(59) })
  const columns = Object.keys(ROWS[0])
  const layout = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n'),
    quotes: fc.boolean(),
    columns: fc.shuffledSubarray(columns, { minLength: columns.length }),
  })
  const locale = fc.constantFrom(undefined, 'en-US', 'de-DE', 'fr-FR')
  const check = property => fc.assert(property, { seed: 19, numRuns: 300 })

  it('gives back the posts that were written, however it is laid out', () =>
    check(
      fc.property(fc.array(post, { minLength: 1, maxLength: 6 }), layout, locale, (posts, layout, locale) => {
        const spell = count => (count === null ? '' : locale ? count.toLocaleString(locale) : String(count))
        const rows = posts.map(({ caption, likes, reach, minute }, number) =>
          exportRow(number, {
            'Description': caption,
            'Likes': spell(likes),
            'Reach': spell(reach),
            'Publish time': `12/20/2026 10:${String(minute).padStart(2, '0')}`,
          }),
        )
        expect(read(exportCsv(rows, layout)).posts).toMatchObject(
          posts.map(({ caption, likes, reach, minute }) => ({
            caption: caption || null,
            likes,
            reach,
            postedAt: new Date(Date.UTC(2026, 11, 20, 18, minute)).toISOString(),
          })),
        )
      }),
    ))

  it('is read or refused with a cause, wherever it is damaged', () => {
    const file = Buffer.from(exportCsv(ROWS))
    const noise = fc.oneof(
      fc.uint8Array({ maxLength: 4 }),
      fc.constantFrom(...',;"\n/:-9').map(text => Buffer.from(text)),
    )
    return check(
      fc.property(fc.nat(file.length), fc.nat(40), noise, (at, cut, bytes) => {
        const [error, result] = attempt(() =>
          read(Buffer.concat([file.subarray(0, at), bytes, file.subarray(at + cut)])),
        )
        if (error) expect(error).toBeInstanceOf(Refusal)
        else expect(result.posts.filter(({ id, postedAt }) => !id || Number.isNaN(Date.parse(postedAt)))).toEqual([])
      }),
    )
  })
})
