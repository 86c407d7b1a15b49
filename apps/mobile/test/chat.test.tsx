import { randomUUID } from 'node:crypto'

import { sendMessage, startThread } from '@iaa/driver/chat'
import * as Clipboard from 'expo-clipboard'
import { AppState } from 'react-native'

import { ResultView } from '@/components'
import { queryClient } from '@/lib/query-client'
import { socket } from '@/lib/socket'

import { act, openApp, press, screen, setOnline, signInAs, typeInto, waitFor } from './support/app'

const MOST_COMMENTS = 'which post got the most comments?'

it("goes from Home's composer to an answer that shows its work, and deletes the chat", async () => {
  const creator = await signInAs()
  openApp('/')
  await screen.findByText('Engagement rate')
  await typeInto('Message', MOST_COMMENTS)
  await press('Send')

  await press('Copy')
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith(expect.stringContaining('comments'))
  await press('How I got this')
  await screen.findByText('Data age')
  await press('Close')

  await press('Delete chat')
  await press('Delete')
  await screen.findByText('Engagement rate')
  expect((await creator.api('/chat/threads')).items).toEqual([])
})

it('shows deltas in order, each once, and redraws no other message', async () => {
  const creator = await signInAs()
  const { id: threadId } = await startThread(creator)
  const when = randomUUID()
  await sendMessage(creator, threadId, MOST_COMMENTS)
  await creator.api('/simulators/model/control/script', {
    method: 'POST',
    body: { when, text: 'Roses, all red.', pausesAfter: 'Roses,' },
  })
  const { reply } = await sendMessage(creator, threadId, `Write a poem about ${when}`)
  openApp(`/chat/${threadId}`)
  await screen.findByRole('button', { name: 'Stop' })
  await screen.findByText('Roses,')
  const { nextDelta } = await creator.api(`/chat/messages/${reply.id}`)

  const receive = (step, text) =>
    act(() =>
      socket
        .listeners('delta')
        .forEach(listener => listener({ threadId, messageId: reply.id, index: nextDelta + step, text })),
    )
  const earlierReply = () => screen.UNSAFE_getByType(ResultView).props
  const before = earlierReply()
  act(() =>
    socket
      .listeners('activity')
      .forEach(listener => listener({ threadId, messageId: reply.id, label: 'Reading a post' })),
  )
  expect(screen.getByText('Reading a post…')).toBeOnTheScreen()
  receive(0, ' one')
  expect(screen.queryByText('Reading a post…')).toBeNull()
  receive(2, ' three')
  expect(screen.getByText('Roses, one')).toBeOnTheScreen()
  receive(1, ' two')
  receive(0, ' one')
  expect(screen.getByText('Roses, one two three')).toBeOnTheScreen()
  expect(earlierReply()).toBe(before)

  await press('Stop')
  await screen.findByRole('button', { name: 'Send' })
})

it('catches up on returning from the background, when the socket heard nothing', async () => {
  const creator = await signInAs()
  const { id } = await startThread(creator)
  await sendMessage(creator, id, MOST_COMMENTS)
  openApp(`/chat/${id}`)
  await screen.findByRole('button', { name: 'Copy' })
  await waitFor(() => expect([socket.connected, queryClient.isFetching()]).toEqual([true, 0]))
  jest.spyOn(socket, 'onevent').mockImplementation(() => {})

  await sendMessage(creator, id, 'how many followers do I have?')
  expect(screen.queryByText('how many followers do I have?')).toBeNull()
  AppState.addEventListener.mock.calls.forEach(([event, listener]) => event === 'change' && listener('active'))
  await screen.findByText('how many followers do I have?')
  socket.onevent.mockRestore()
})

it('keeps the draft and disables the input while offline', async () => {
  await signInAs({ account: null })
  openApp('/chat')
  await typeInto('Message', 'half a thought')
  setOnline(false)

  expect(screen.getByText("You're offline")).toBeOnTheScreen()
  expect(screen.getByLabelText('Message')).toBeDisabled()
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('half a thought')
})
