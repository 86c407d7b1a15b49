import type { ChatMessage } from '@iaa/contracts'
import { TOOL_MAKER_ID } from '@iaa/contracts'
import { takeWhile } from 'es-toolkit'
import { router } from 'expo-router'

const MOST_QUESTIONS = 4

/** A thread's first question stands alone. A later one may lean on those before it, so a tool is drafted from them all. */
export function makeTool(messages: ChatMessage[], replyId: string): void {
  const questions = takeWhile(messages, ({ id }) => id !== replyId)
    .flatMap(({ role, text }) => (role === 'user' ? text : []))
    .slice(-MOST_QUESTIONS)
  router.push(
    questions.length > 1
      ? { pathname: `/tools/${TOOL_MAKER_ID}`, params: { description: questions.join('\n') } }
      : { pathname: '/tools/new', params: { instructions: questions[0] } },
  )
}
