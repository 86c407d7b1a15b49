import { Linking } from 'react-native'

import { showToast } from '@/lib/toast'

/** Opens a web or mail address outside the app. */
export function openOutside(url: string): void {
  const opening = /^(?:https?|mailto):/i.test(url)
    ? Linking.openURL(url)
    : Promise.reject(new Error('Not a web or mail address'))
  opening.catch(() => showToast('No app on this device can open that.'))
}
