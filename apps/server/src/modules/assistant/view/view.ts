import type { Account, Post } from '@iaa/analytics'
import { HOUR_MS, rankPosts } from '@iaa/analytics'
import { uniq } from 'es-toolkit'
import { estimateTokenCount } from 'tokenx'

import { markAsData } from '../describe.ts'
import { FigureCatalog } from '../figures/catalog.ts'
import type { ScopedAccount } from '../scoped-account.ts'
import { SECTIONS } from './sections.ts'
import { knownMetrics, postHeading, postRow } from './tables.ts'

/** What a model knows of the account before it asks for anything. */
export interface View {
  text: string
  catalog: FigureCatalog
}

const MOST_ROWS = 150
const LEADERS = 4
/** The estimate runs low on text that is mostly numbers. */
const UNDERCOUNT = 1.15

function linesWithin(lines: string[], tokens: number): string[] {
  let room = tokens
  return lines.filter(line => (room -= estimateTokenCount(line) * UNDERCOUNT + 1) >= 0)
}

function section(title: string, text: string, tokens: number): string[] {
  const lines = text.trim() ? linesWithin(markAsData(text).split('\n'), tokens) : []
  return lines.length > 0 ? [`## ${title}\n${lines.join('\n')}`] : []
}

function postTables(scoped: ScopedAccount, tokens: number): string[] {
  const recent = scoped.visiblePosts.slice(0, MOST_ROWS)
  const metrics = knownMetrics(scoped, recent)
  const table = (posts: Post[]): string =>
    posts.length > 0 ? [postHeading(metrics), ...posts.map(post => postRow(scoped, post, metrics))].join('\n') : ''
  const leaders = (['engagement', 'reach'] as const).flatMap(metric =>
    rankPosts(scoped.visiblePosts, metric, scoped.account).slice(0, LEADERS),
  )
  const records = section(
    `The top ${LEADERS} of all time by engagement (likes + comments), and by reach`,
    table(uniq(leaders.map(({ post }) => post))),
    tokens / 4,
  )
  const title =
    'The newest posts. Blank is unknown, vsTypical is engagement ÷ typical of its format, and older ones need a tool'
  return [...records, ...section(title, table(recent), tokens - estimateTokenCount(records.join()))]
}

function writeView(scoped: ScopedAccount, tokens: number): View {
  const catalog = new FigureCatalog(scoped)
  const sections = SECTIONS.flatMap(({ title, share, write }) =>
    section(title, write(scoped, catalog, tokens * share), tokens * share),
  )
  const tables = postTables(scoped, tokens - estimateTokenCount(sections.join()))
  return { text: [...sections, ...tables].join('\n'), catalog }
}

// An account object is replaced at each sync, which drops its views with it.
const views = new WeakMap<Account, { hour: number; byScopes: Map<string, View> }>()

/** Kept for an hour, which spares the work and keeps the prompt's opening the same for the model server's cache. */
export function viewOf(whole: Account, scoped: ScopedAccount, tokens: number): View {
  const hour = Math.floor(scoped.now / HOUR_MS)
  if (views.get(whole)?.hour !== hour) views.set(whole, { hour, byScopes: new Map() })
  const { byScopes } = views.get(whole)!
  const key = `${tokens} ${scoped.scopes}`
  return byScopes.get(key) ?? byScopes.set(key, writeView(scoped, tokens)).get(key)!
}
