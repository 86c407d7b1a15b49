import type { ThreadSubject } from '@iaa/contracts'
import { threadSubjectSchema } from '@iaa/contracts'
import { useMutation, useQuery } from '@tanstack/react-query'
import { router, useLocalSearchParams } from 'expo-router'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactNode } from 'react'
import { useEffect, useEffectEvent } from 'react'

import { createThreadMutation, listStartersOptions } from '@/api/@tanstack/react-query.gen'
import { Notice, Page, Spinner } from '@/components'
import { ReconnectBanner } from '@/features/connect/ReconnectBanner'

import { Composer } from './Composer'
import { writeDraft } from './drafts'
import { NewThreadContent } from './NewThreadContent'
import { Thread } from './ThreadScreen'
import { useSender } from './use-sender'

/** The thread takes over this screen instead of sliding in over it, and a reload finds it again. */
function showThread(thread: string): void {
  router.setParams({ thread, about: undefined, id: undefined, message: undefined })
}

/** `message` waits in the composer, so nothing is charged until it is sent. */
function ThreadAbout({ kind, id, message = '' }: ThreadSubject & { message?: string }): ReactNode {
  const { mutate, error } = useMutation({ ...createThreadMutation(), meta: { showsOwnError: true } })
  const open = (): void =>
    mutate(
      { body: { about: { kind, id } } },
      {
        onSuccess: thread => {
          writeDraft(thread.id, message)
          showThread(thread.id)
        },
      },
    )
  const openOnArrival = useEffectEvent(open)
  useEffect(() => openOnArrival(), [])

  return (
    <Page kind="detail" title="New chat" backTo="/chat">
      {error ? (
        <Notice
          icon={CircleAlert}
          title="The chat didn't open"
          detail={error.message}
          action={{ label: 'Retry', onPress: open }}
        />
      ) : (
        <Spinner />
      )}
    </Page>
  )
}

function EmptyThread(): ReactNode {
  const starters = useQuery(listStartersOptions())
  const sender = useSender(undefined, ({ question }) => showThread(question.threadId))

  return (
    <NewThreadContent
      starters={starters.data?.questions ?? []}
      banner={<ReconnectBanner />}
      composer={<Composer sender={sender} placeholder="Ask about your account" />}
      onAsk={sender.send}
    />
  )
}

/** Opens empty or on a result to discuss (`about` and `id`). */
export function NewThreadScreen(): ReactNode {
  const { thread, about, id, message } = useLocalSearchParams<{
    thread?: string
    about?: string
    id?: string
    message?: string
  }>()
  const subject = threadSubjectSchema.safeParse({ kind: about, id }).data
  if (thread) return <Thread key={thread} id={thread} />
  return subject ? <ThreadAbout {...subject} message={message} /> : <EmptyThread />
}
