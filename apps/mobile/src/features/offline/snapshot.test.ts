import { dehydrate, QueryClient } from '@tanstack/react-query'

import { isKept, MAX_BYTES, selectSnapshot } from './snapshot'

const pagesOf = (...pages) => ({
  pages: pages.map(items => ({ items, next: null })),
  pageParams: pages.map(() => ({})),
})
const messagesOf = id => [{ _id: 'listMessages', _infinite: true, path: { id } }]
const THREADS = [{ _id: 'listThreads', _infinite: true }]

const createClient = () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity, retry: false } } })
const snapshotOf = client => selectSnapshot(dehydrate(client, { shouldDehydrateQuery: isKept }).queries)
const namesIn = snapshot => snapshot.map(({ queryKey: [request] }) => request.path?.id ?? request._id)

it('stays within its size in bytes, dropping the conversations that were read longest ago', () => {
  const client = createClient()
  const ids = ['a', 'b', 'c', 'd']
  ids.forEach((id, index) =>
    client.setQueryData(messagesOf(id), pagesOf([{ text: '茶'.repeat(MAX_BYTES / 8) }]), { updatedAt: 10 + index }),
  )
  client.setQueryData(THREADS, pagesOf(ids.map(id => ({ id }))), { updatedAt: 1 })
  client.setQueryData([{ _id: 'getHome' }], {}, { updatedAt: 1 })

  const snapshot = snapshotOf(client)
  expect(namesIn(snapshot)).toEqual(['getHome', 'listThreads', 'd', 'c'])
  expect(new TextEncoder().encode(JSON.stringify(snapshot)).length).toBeLessThan(MAX_BYTES)
})

it('keeps two pages of a list, no thread that has left it, and nothing unlisted', () => {
  const client = createClient()
  client.setQueryData(THREADS, pagesOf([{ id: 'listed' }], [], [{ id: 'third page' }]))
  for (const id of ['listed', 'third page', 'deleted']) client.setQueryData(messagesOf(id), pagesOf([]))
  client.setQueryData([{ _id: 'listTimeZones' }], [])

  const snapshot = snapshotOf(client)
  expect(namesIn(snapshot)).toEqual(['listThreads', 'listed'])
  expect(snapshot[0].state.data.pages).toHaveLength(2)
})

it.each([
  ['no_answer', ['getHome']],
  ['not_found', []],
])('after a refresh that fails with %s keeps %j', async (code, kept) => {
  const client = createClient()
  const queryKey = [{ _id: 'getHome' }]
  client.setQueryData(queryKey, {})
  await client.prefetchQuery({ queryKey, queryFn: () => Promise.reject(Object.assign(new Error(code), { code })) })
  expect(namesIn(snapshotOf(client))).toEqual(kept)
})
