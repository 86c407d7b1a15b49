import AsyncStorage from '@react-native-async-storage/async-storage'
import { omit } from 'es-toolkit'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

import { onSessionEnd } from '@/lib/session'

/** The draft that Home and a new chat share. A thread's draft is kept under its id. */
export const NEW_CHAT = 'new'

export const useChatDrafts = create(
  persist<Record<string, string>>(() => ({}), { name: 'chat-drafts', storage: createJSONStorage(() => AsyncStorage) }),
)

export function readDraft(place: string): string {
  return useChatDrafts.getState()[place] ?? ''
}

export function writeDraft(place: string, text: string): void {
  useChatDrafts.setState(drafts => (text ? { ...drafts, [place]: text } : omit(drafts, [place])), true)
}

onSessionEnd(() => useChatDrafts.setState({}, true))
