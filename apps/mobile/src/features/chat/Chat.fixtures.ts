import type { ChatMessage, ChatThread, Result } from '@iaa/contracts'
import { toPlainText } from '@iaa/contracts'
import { noop } from 'es-toolkit'
import type { ComponentProps } from 'react'
import { createElement } from 'react'

import { defineFixtures, loadedPage } from '@/gallery/fixtures'
import { sampleComposer } from '@/gallery/sample-composer'
import { DEAL_ADVICE, resultOf } from '@/gallery/sample-results'

import type { ComposerProps } from './ComposerContent'
import { NewThreadContent } from './NewThreadContent'
import { ReplyUnderWay } from './ReplyUnderWay'
import { ThreadContent } from './ThreadContent'
import { ThreadsContent } from './ThreadsContent'

const AT = '2027-01-06T09:00:00Z'

function message(role: ChatMessage['role'], changes: Partial<ChatMessage>): ChatMessage {
  const blank = { threadId: 'thread', text: '', nextDelta: 0, result: null, failure: null, createdAt: AT }
  return { ...blank, id: role, role, status: 'done', ...changes }
}

function thread(
  question: string,
  reply: Partial<ChatMessage>,
  composing: Partial<ComposerProps> = {},
): ComponentProps<typeof ThreadContent> {
  return {
    title: 'Is this offer low?',
    messages: [message('user', { text: question }), message('assistant', reply)],
    header: null,
    composer: sampleComposer({ placeholder: 'Ask a follow-up', ...composing }),
    isOnline: true,
    renderUnderWay: ({ text }) => createElement(ReplyUnderWay, { text, activity: 'Comparing your reels' }),
    onAsk: noop,
    onDelete: noop,
    onMakeTool: noop,
    onReachOldest: noop,
    onReport: noop,
    onRetry: noop,
  }
}

const finished = (result: Result): Partial<ChatMessage> => ({ result, text: toPlainText(result) })

const OFFER = 'A brand offered me $300 for a reel and 3 stories, with 6 months of usage rights. Is that low?'
const STARTERS = ['Which post got the most comments?', 'What should I post next?', 'Write a hook for my next reel']
const REMEMBERED = resultOf(
  { type: 'prose', markdown: "Noted. I'll plan your reels for Saturdays and Sundays." },
  { type: 'noteChange', change: 'saved', noteId: 'weekends', text: 'I can only film at weekends' },
  { type: 'noteChange', change: 'removed', noteId: 'mornings', text: 'I film every morning before the shop opens' },
)

const threads: ChatThread[] = ['Is this offer low?', ...STARTERS].map((title, index) => ({
  id: title,
  title,
  updatedAt: AT,
  updatedOn: `Jan ${6 - index}, 2027, 9:00 AM`,
}))
const list = { composer: sampleComposer(), isOnline: true, onStart: noop, onOpen: noop, onDelete: noop }

export default {
  ...defineFixtures(ThreadsContent, {
    'no threads': { ...list, threads: loadedPage([]) },
    'threads': { ...list, threads: loadedPage(threads) },
  }),
  ...defineFixtures(NewThreadContent, { new: { starters: STARTERS, composer: sampleComposer(), onAsk: noop } }),
  ...defineFixtures(ThreadContent, {
    'answered': thread(
      OFFER,
      finished({ ...resultOf(DEAL_ADVICE), followUps: ['What if they say no?', 'Make it warmer'] }),
    ),
    'writing': thread(
      OFFER,
      { status: 'sending', text: 'A typical reel reaches [18.4k](figure:0) people.' },
      { onStop: noop },
    ),
    'notes changed': thread('From now on I can only film at weekends', finished(REMEMBERED)),
    'failed': thread(
      OFFER,
      { status: 'failed', failure: "The AI model didn't answer. You weren't charged." },
      { draft: 'Are you there?', creditsLeft: 3, problem: "The server can't be reached. Please try again." },
    ),
  }),
}
