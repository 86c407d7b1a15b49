import { fingerprintOf } from '@iaa/contracts'
import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query'
import { range } from 'es-toolkit'

import { readSummaryPages } from './summary-pages'

const rowAt = position => ({ id: `row ${position}`, position, isRead: false })

/** A list of 700 rows, of which 20 pages are loaded. */
async function scrolledList() {
  const rows = range(700, 0, -1).map(rowAt)
  const sent = []
  async function read({ before = Infinity, limit = 30, holding = 0 }) {
    const rest = rows.filter(row => row.position < before)
    const items = rest.slice(0, limit).map(row => ({ ...row }))
    const isUnchanged = holding === fingerprintOf(items)
    sent.push(isUnchanged ? 0 : items.length)
    const next = rest.length > limit ? items.at(-1).position : null
    return { data: { items: isUnchanged ? [] : items, next, isUnchanged } }
  }
  const list = new InfiniteQueryObserver(new QueryClient(), {
    queryKey: ['list'],
    queryFn: readSummaryPages(read),
    initialPageParam: {},
    getNextPageParam: page => page.next,
    gcTime: Infinity,
  })
  for (let page = 0; page < 20; page++) await list.fetchNextPage()
  sent.length = 0
  return { rows, sent, list }
}

it.each([
  ['nothing new', () => {}, [30, 0]],
  ['a new row', rows => rows.unshift(rowAt(701)), [30, 0]],
  ['a recent row read', rows => (rows[3].isRead = true), [30, 0]],
  ['an old row read elsewhere', rows => (rows[500].isRead = true), [30, 570]],
  ['an old row deleted', rows => rows.splice(500, 1), [30, 570]],
  ['more new rows than a page', rows => rows.unshift(...range(750, 700, -1).map(rowAt)), [30, 600]],
])('a refresh after %s shows what the server has, in two requests', async (_, change, expected) => {
  const { rows, sent, list } = await scrolledList()
  change(rows)
  const { data } = await list.refetch()
  expect(data.pages.flatMap(page => page.items)).toEqual(rows.slice(0, 600))
  expect(sent).toEqual(expected)
  expect((await list.fetchNextPage()).data.pages.at(-1).items).toEqual(rows.slice(600, 630))
})
