import AsyncStorage from '@react-native-async-storage/async-storage'
import { omit } from 'es-toolkit'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

import { onSessionEnd } from '@/lib/session'

/** After this long, the same words are a new question and deserve a new answer. */
const REPEAT_WITHIN_MS = 86_400_000

/** A message that the server may or may not have taken. */
export interface UnconfirmedSend {
  text: string
  requestId: string
  threadId: string
  sentAt: number
}

/** By the place of their draft. They are kept on the device, so that a repeat is the same request after a restart too. */
const sends = create(
  persist<Record<string, UnconfirmedSend>>(() => ({}), {
    name: 'unconfirmed-sends',
    storage: createJSONStorage(() => AsyncStorage),
  }),
)

export function findUnconfirmed(place: string, text: string): UnconfirmedSend | undefined {
  const send = sends.getState()[place]
  return send?.text === text && Date.now() - send.sentAt < REPEAT_WITHIN_MS ? send : undefined
}

/** Resolves once it is on the device. A full disk is no reason not to send. */
export async function keepUnconfirmed(place: string, send: UnconfirmedSend): Promise<void> {
  await Promise.allSettled([sends.setState({ [place]: send })])
}

export function dropUnconfirmed(place: string): void {
  sends.setState(all => omit(all, [place]), true)
}

onSessionEnd(() => sends.setState({}, true))
