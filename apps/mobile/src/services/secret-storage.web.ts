import type { StateStorage } from 'zustand/middleware'

/** Browsers have no keychain. */
export const secretStorage: StateStorage = localStorage
