import AsyncStorage from '@react-native-async-storage/async-storage'
import { randomUUID } from 'expo-crypto'

import type { PushPermission, PushService } from './push-service'

/** Storing `denied` here makes the local version refuse, as a phone does after "Don't allow". */
const PERMISSION_KEY = 'push-permission'
const token = `local-${randomUUID()}`

async function getPermission(): Promise<PushPermission> {
  const stored = await AsyncStorage.getItem(PERMISSION_KEY)
  return stored === 'granted' || stored === 'denied' ? stored : 'undecided'
}

/** The local version. The server pushes nothing to its token, and delivers to the inbox instead. */
export const pushService: PushService = {
  isReal: false,
  getPermission,
  async requestPermission() {
    if ((await getPermission()) === 'undecided') await AsyncStorage.setItem(PERMISSION_KEY, 'granted')
    return getPermission()
  },
  getToken: async () => ({ token, platform: 'local' }),
  onReceive: () => () => {},
  onOpen: () => () => {},
}
