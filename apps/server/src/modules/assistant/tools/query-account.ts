import type { Filter, Query } from '@iaa/analytics'
import { listOf, METRIC_WORDS, querySchema, refusalOf } from '@iaa/analytics'

import type { FigureCatalog } from '../figures/catalog.ts'
import { defineAssistantTool, showResult } from './definition.ts'

function withRealIds(query: Query, catalog: FigureCatalog): Query {
  const resolve = (filter: Filter): Filter =>
    filter.postIds ? { ...filter, postIds: filter.postIds.map(id => catalog.post(id)?.id ?? id) } : filter
  const { filter, among, compare } = query
  return {
    ...query,
    ...(filter && { filter: resolve(filter) }),
    ...(among && { among: resolve(among) }),
    ...(compare && { compare: compare.map(resolve) }),
  }
}

/** A query cannot name an account: it reads the one that the reply is about. */
export const queryAccount = defineAssistantTool<Query>({
  description: "The app's own figures, cards and charts, over all of the account's history.",
  input: querySchema,
  isLookUp: true,
  activity: ({ metrics = [] }) =>
    `Looking at your ${listOf(metrics.map(name => METRIC_WORDS[name].name)) || 'figures'}`,
  run(query, workspace) {
    const refusal = refusalOf(query)
    if (refusal) return refusal
    const result = workspace.scoped.read(withRealIds(query, workspace.catalog))
    return result ? showResult(result, workspace) : 'That data is outside what this request may read.'
  },
})
