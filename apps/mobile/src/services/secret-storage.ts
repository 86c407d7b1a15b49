import * as SecureStore from 'expo-secure-store'
import type { StateStorage } from 'zustand/middleware'

/** The Keychain or Keystore. It reads synchronously, so the first frame knows who is signed in. */
export const secretStorage: StateStorage = {
  getItem: key => SecureStore.getItem(key),
  setItem: (key, value) => SecureStore.setItem(key, value),
  removeItem: key => SecureStore.deleteItemAsync(key),
}
