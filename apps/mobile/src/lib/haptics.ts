import * as Haptics from 'expo-haptics'

export function tapHaptic(): void {
  void Haptics.selectionAsync()
}

/** For Copy and Save. */
export function successHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)
}
