/** The only client credentials that the simulators accept. They open nothing real. */
export const SIMULATED_CREDENTIALS = {
  googleClientId: 'demo.apps.googleusercontent.com',
  googleClientSecret: 'simulated-client-secret',
  metaAppId: '100000000000001',
  metaAppSecret: 'simulated-app-secret',
  metaConfigId: '200000000000002',
}
