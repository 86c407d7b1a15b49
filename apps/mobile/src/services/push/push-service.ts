import type { PushDevice, PushTarget } from '@iaa/contracts'

/** While it is `undecided` the system can still be asked. Once `denied`, only the device's settings can change it. */
export type PushPermission = 'granted' | 'denied' | 'undecided'

type Unsubscribe = () => void

export interface PushService {
  /** False for the local version, which no push can reach while the app is closed. */
  isReal: boolean
  getPermission: () => Promise<PushPermission>
  requestPermission: () => Promise<PushPermission>
  /** Null when the device has none to give, as in Expo Go or on a simulator. */
  getToken: () => Promise<PushDevice | null>
  /** A push arrived while the app was open. */
  onReceive: (listener: () => void) => Unsubscribe
  /** A notification was tapped. The tap that started the app is reported too, once. */
  onOpen: (listener: (target: PushTarget) => void) => Unsubscribe
}
