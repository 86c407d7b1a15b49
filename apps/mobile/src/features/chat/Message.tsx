import type { ChatMessage } from '@iaa/contracts'
import { router } from 'expo-router'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Wrench from 'lucide-react-native/icons/wrench'
import type { ReactNode } from 'react'
import { memo } from 'react'
import { ActivityIndicator, View } from 'react-native'

import { Banner, Column, CopyButton, IconButton, Inline, Markdown, ResultView, Text } from '@/components'
import { ReportAction } from '@/features/report/ReportAction'
import { CORNER, SPACE, themedStyles, usePalette } from '@/theme'

import { useStreamedText } from './reply-stream'

const useStyles = themedStyles(palette => ({
  message: { paddingVertical: SPACE.sm },
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '86%',
    marginBottom: SPACE.xs,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: CORNER.lg,
    backgroundColor: palette.fill,
  },
}))

function ReplyUnderWay({ message }: { message: ChatMessage }): ReactNode {
  const text = useStreamedText(message)
  return (
    <Column aria-busy>
      {text ? <Markdown text={text} /> : null}
      <Inline role="status">
        <ActivityIndicator aria-hidden size="small" color={usePalette().secondary} />
        <Text kind="detail" tone="secondary">
          {text ? 'Writing…' : 'Looking at your account…'}
        </Text>
      </Inline>
    </Column>
  )
}

interface Props {
  message: ChatMessage
  /** What a reply answers. */
  question?: string
  onRetry: (messageId: string) => void
}

function Reply({ message, question, onRetry }: Props): ReactNode {
  const { id, status, text, result, failure } = message
  if (status === 'sending') return <ReplyUnderWay key={id} message={message} />
  if (!result)
    return (
      <Banner
        icon={CircleAlert}
        tone="bad"
        text={failure ?? 'The reply failed.'}
        action={{ label: 'Retry', onPress: () => onRetry(id) }}
      />
    )

  const actions = (
    <>
      <CopyButton kind="icon" text={text} />
      {question ? (
        <IconButton
          kind="quiet"
          icon={Wrench}
          label="Make this a tool"
          onPress={() => router.push({ pathname: '/tools/new', params: { instructions: question } })}
        />
      ) : null}
      <ReportAction source="chat" result={result} />
    </>
  )
  return <ResultView result={result} actions={actions} />
}

export const Message = memo((props: Props): ReactNode => {
  const styles = useStyles()
  return (
    <View style={styles.message}>
      {props.message.role === 'user' ? (
        <View style={styles.bubble}>
          <Text selectable>{props.message.text}</Text>
        </View>
      ) : (
        <Reply {...props} />
      )}
    </View>
  )
})
