import { router, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Page, Row } from '@/components'
import { AppProviders } from '@/features/shell/AppProviders'

import type { Fixtures } from '../fixtures'

const files = require.context('../..', true, /\.fixtures\.tsx?$/)

/** Every state of every fixtures file, named like "Thread/streaming". */
const STATES: Fixtures = Object.fromEntries(
  files.keys().flatMap(path => {
    const file = path.replace(/^.*\/|\.fixtures\.tsx?$/g, '')
    return Object.entries(files<{ default: Fixtures }>(path).default).map(([name, state]) => [`${file}/${name}`, state])
  }),
)

// How scripts list the states, and step through them without loading the page again.
Object.assign(globalThis, { gallery: { states: Object.keys(STATES), show } })

function show(state: string): void {
  if (!STATES[state]) throw new Error(`No fixture is called ${state}`)
  router.setParams({ state })
}

export default function Gallery(): ReactNode {
  const { state = '' } = useLocalSearchParams<{ state?: string }>()
  return (
    <AppProviders>
      <View key={state} testID={`gallery:${state}`} style={{ flex: 1 }}>
        {STATES[state] ?? (
          <Page kind="bare" title="Gallery">
            <View>
              {Object.keys(STATES).map(name => (
                <Row key={name} title={name} onPress={() => router.push({ pathname: '/', params: { state: name } })} />
              ))}
            </View>
          </Page>
        )}
      </View>
    </AppProviders>
  )
}
