import { execFileSync } from 'node:child_process'
import process from 'node:process'

import { Platform } from 'react-native'

/** The native settings that a prebuild would write, after every plugin. */
function resolved(variant = '') {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json']
  const env = { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }
  return JSON.parse(execFileSync(process.execPath, command, { env }))._internal.modResults[Platform.OS]
}

if (Platform.OS === 'ios') {
  it('adopts the scene life cycle, and can receive pushes', () => {
    const { infoPlist, entitlements } = resolved()
    expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toBeDefined()
    expect(Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'))).toEqual([])
    expect(Object.keys(entitlements)).toEqual(['aps-environment'])
  })

  it('needs no entitlement in the development variant', () => {
    expect(resolved('development').entitlements).toEqual({})
  })
} else {
  it('asks for no unused permission, and takes the links that return from the browser', () => {
    const { manifest } = resolved().manifest
    const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove')
    expect(asked.map(({ $ }) => $['android:name'])).toEqual([
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ])
    expect(JSON.stringify(manifest.application[0].activity[0]['intent-filter'])).toContain('"android:scheme":"iaa"')
  })
}
