import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { Keyboard } from 'react-native'

import { Composer } from './Composer'
import { useSender } from './use-sender'

/** Starts a chat from any page, and opens it once the first message is taken. */
export function NewChatComposer(): ReactNode {
  const sender = useSender(undefined, ({ question }) => {
    Keyboard.dismiss()
    router.push(`/chat/${question.threadId}`)
  })
  return <Composer sender={sender} placeholder="Ask about your account" />
}
