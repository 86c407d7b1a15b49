import type { Scope } from '@iaa/contracts'
import { useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'

import { previewToolOptions } from '@/api/@tanstack/react-query.gen'
import { QueryState, ResultView } from '@/components'

export function ScopePreview({ scopes }: { scopes: Scope[] }): ReactNode {
  const query = useQuery(previewToolOptions({ query: { scopes } }))
  return <QueryState query={query}>{result => <ResultView result={result} />}</QueryState>
}
