import { pushTargetSchema } from '@iaa/contracts'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import type { PushPermission, PushService } from './push-service'

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
})

function toPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  return granted ? 'granted' : canAskAgain ? 'undecided' : 'denied'
}

/** Android 13 neither asks for permission nor gives a token until a channel exists. app.json makes this one the default. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS === 'android')
    await Notifications.setNotificationChannelAsync('default', {
      name: 'Briefings and alerts',
      importance: Notifications.AndroidImportance.DEFAULT,
    })
}

export const pushService: PushService = {
  isReal: true,
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    await ensureChannel()
    return toPermission(await Notifications.requestPermissionsAsync())
  },
  async getToken() {
    await ensureChannel()
    // Apple's or Firebase's own token. An Expo token would send every push through Expo's servers.
    const device = await Notifications.getDevicePushTokenAsync().catch(() => null)
    return device && { token: device.data, platform: Platform.OS === 'ios' ? 'ios' : 'android' }
  },
  onReceive(listener) {
    const subscription = Notifications.addNotificationReceivedListener(listener)
    return () => subscription.remove()
  },
  onOpen(listener) {
    function report(response: Notifications.NotificationResponse | null): void {
      const target = pushTargetSchema.safeParse(response?.notification.request.content.data).data
      if (!target) return
      Notifications.clearLastNotificationResponse()
      listener(target)
    }
    report(Notifications.getLastNotificationResponse())
    const subscription = Notifications.addNotificationResponseReceivedListener(report)
    return () => subscription.remove()
  },
}
