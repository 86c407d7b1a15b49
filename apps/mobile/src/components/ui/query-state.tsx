import CircleAlert from 'lucide-react-native/icons/circle-alert'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactNode } from 'react'

import { Notice, Spinner } from './notice'

interface QueryProgress {
  error: { message: string } | null
  isPaused: boolean
  isFetching: boolean
  refetch: () => Promise<unknown>
}

export interface Loadable<Data> extends QueryProgress {
  data: Data | undefined
}

/** What stands in for a query that has no data yet. */
export function QueryPlaceholder({ query }: { query: QueryProgress }): ReactNode {
  if (query.isPaused)
    return (
      <Notice icon={WifiOff} title="This needs a connection" detail="It will load as soon as you're back online." />
    )
  if (query.error && !query.isFetching)
    return (
      <Notice
        icon={CircleAlert}
        title="This didn't load"
        detail={query.error.message}
        action={{ label: 'Retry', onPress: () => void query.refetch() }}
      />
    )
  return <Spinner />
}

/** Shows a query's data whenever there is any, even if a later refresh failed. */
export function QueryState<Data>({
  query,
  children,
}: {
  query: Loadable<Data>
  children: (data: Data) => ReactNode
}): ReactNode {
  return query.data === undefined ? <QueryPlaceholder query={query} /> : children(query.data)
}
