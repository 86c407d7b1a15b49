import { Buffer } from 'node:buffer'

import type { ServerInfo } from '@iaa/contracts'
import { SIMULATED_CREDENTIALS } from '@iaa/simulators/credentials'

import { localNetworkAddress } from './phone.ts'
import type { Settings } from './settings.ts'

/** Where the outside services are, and how to sign in to them. This is all that differs between demo and live. */
export interface Services {
  publicUrl: string
  /** Where the web app is served from: the origins that may call the API and that consent may return to. */
  appOrigins: string[]
  tokenKeys: string[]
  google: {
    authorizationEndpoint: string
    tokenEndpoint: string
    /** The token endpoint, as this process reaches it. */
    exchangeUrl: string
    keysUrl: string
    webClientSecret: string | undefined
    clientIds: { web?: string; ios?: string; android?: string }
  }
  meta: { dialogUrl: string; graphUrl: string; appId: string; appSecret: string; configId: string }
  /** Null in live mode until the operator names a model. */
  model: { baseUrl: string; name: string; isStandIn: boolean } | null
  pushGatewayUrl: string | null
  stores: { appleUrl: string; appleSandboxUrl: string; playUrl: string; playTokenUrl: string }
  /** Where this process reaches the simulators; null in live mode. */
  simulatorsUrl: string | null
}

// It only ever encrypts the simulator's tokens.
const DEMO_TOKEN_KEY = Buffer.alloc(32, 'demo').toString('base64')

function operatorModel({ AI_BASE_URL, AI_MODEL }: Settings): Services['model'] {
  return AI_BASE_URL && AI_MODEL ? { baseUrl: AI_BASE_URL, name: AI_MODEL, isStandIn: false } : null
}

// readSettings has checked that live mode has each setting asserted here.
function liveServices(settings: Settings): Services {
  return {
    publicUrl: settings.PUBLIC_URL!,
    appOrigins: [new URL(settings.PUBLIC_URL!).origin, ...settings.APP_ORIGINS],
    tokenKeys: settings.TOKEN_KEYS!,
    google: {
      authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
      tokenEndpoint: 'https://oauth2.googleapis.com/token',
      exchangeUrl: 'https://oauth2.googleapis.com/token',
      keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
      webClientSecret: settings.GOOGLE_WEB_CLIENT_SECRET,
      clientIds: {
        web: settings.GOOGLE_WEB_CLIENT_ID,
        ios: settings.GOOGLE_IOS_CLIENT_ID,
        android: settings.GOOGLE_ANDROID_CLIENT_ID,
      },
    },
    meta: {
      dialogUrl: 'https://www.facebook.com/dialog/oauth',
      graphUrl: `https://graph.facebook.com/${settings.META_API_VERSION}`,
      appId: settings.META_APP_ID!,
      appSecret: settings.META_APP_SECRET!,
      configId: settings.META_CONFIG_ID!,
    },
    model: operatorModel(settings),
    pushGatewayUrl: settings.PUSH_GATEWAY_URL ?? null,
    stores: {
      appleUrl: 'https://api.storekit.apple.com',
      appleSandboxUrl: 'https://api.storekit-sandbox.apple.com',
      playUrl: 'https://androidpublisher.googleapis.com',
      playTokenUrl: 'https://oauth2.googleapis.com/token',
    },
    simulatorsUrl: null,
  }
}

function demoServices(settings: Settings, ownUrl: string): Services {
  const { port } = new URL(ownUrl)
  const localhostUrl = `http://localhost:${port}`
  const forPhones = (): string =>
    ['0.0.0.0', '::'].includes(settings.HOST) ? `http://${localNetworkAddress()}:${port}` : ownUrl
  const publicUrl = settings.PUBLIC_URL ?? (settings.DEMO_KEY ? forPhones() : localhostUrl)
  const forBrowsers = settings.SIMULATORS_URL ?? `${publicUrl}/simulators`
  const simulatorsUrl = settings.SIMULATORS_URL ?? `${ownUrl}/simulators`
  const { googleClientId, googleClientSecret, metaAppId, metaAppSecret, metaConfigId } = SIMULATED_CREDENTIALS
  return {
    publicUrl,
    appOrigins: [new URL(publicUrl).origin, localhostUrl, ownUrl, ...settings.APP_ORIGINS],
    tokenKeys: settings.TOKEN_KEYS ?? [DEMO_TOKEN_KEY],
    google: {
      authorizationEndpoint: `${forBrowsers}/google/authorize`,
      tokenEndpoint: `${forBrowsers}/google/token`,
      exchangeUrl: `${simulatorsUrl}/google/token`,
      keysUrl: `${simulatorsUrl}/google/keys`,
      webClientSecret: googleClientSecret,
      clientIds: { web: googleClientId, ios: googleClientId, android: googleClientId },
    },
    meta: {
      dialogUrl: `${forBrowsers}/instagram/dialog/oauth`,
      graphUrl: `${simulatorsUrl}/instagram/${settings.META_API_VERSION}`,
      appId: metaAppId,
      appSecret: metaAppSecret,
      configId: metaConfigId,
    },
    model: operatorModel(settings) ?? { baseUrl: `${simulatorsUrl}/model/v1`, name: 'stand-in', isStandIn: true },
    pushGatewayUrl: settings.PUSH_GATEWAY_URL ?? `${simulatorsUrl}/push`,
    stores: {
      appleUrl: `${simulatorsUrl}/stores/apple/Production`,
      appleSandboxUrl: `${simulatorsUrl}/stores/apple/Sandbox`,
      playUrl: `${simulatorsUrl}/stores/play`,
      playTokenUrl: `${simulatorsUrl}/stores/play/token`,
    },
    simulatorsUrl,
  }
}

export function locateServices(settings: Settings, ownUrl: string): Services {
  return settings.APP_MODE === 'live' ? liveServices(settings) : demoServices(settings, ownUrl)
}

export function modelKind({ services: { model } }: { services: Services }): ServerInfo['model'] {
  return model === null ? 'none' : model.isStandIn ? 'stand-in' : 'connected'
}
