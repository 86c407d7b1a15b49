import process from 'node:process'

import type { ConfigContext, ExpoConfig } from 'expo/config'
import { withEntitlementsPlist } from 'expo/config-plugins'

/** `app.json`, and with APP_VARIANT=development no push entitlement, which a free Apple ID cannot sign. */
export default function configure(context: ConfigContext): ExpoConfig {
  const config = context.config as ExpoConfig
  if (process.env.APP_VARIANT !== 'development') return config
  // Added before the plugins in `app.json`, so it runs after them.
  return withEntitlementsPlist(config, entitlements => {
    delete entitlements.modResults['aps-environment']
    return entitlements
  })
}
