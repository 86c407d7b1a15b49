import { registerRootComponent } from 'expo'
import { ExpoRoot } from 'expo-router'

const routes = require.context('./routes')

registerRootComponent(() => <ExpoRoot context={routes} />)
