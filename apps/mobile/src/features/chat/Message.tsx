import type { ChatMessage, Result } from '@iaa/contracts'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Wrench from 'lucide-react-native/icons/wrench'
import type { ReactNode } from 'react'
import { memo } from 'react'
import { View } from 'react-native'

import { Banner, CopyButton, IconButton, ReportButton, ResultView, Text } from '@/components'
import { CORNER, SPACE, themedStyles } from '@/theme'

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

/** These must keep their identity between draws, or every message is drawn again. */
export interface MessageHandlers {
  renderUnderWay: (reply: ChatMessage) => ReactNode
  onRetry: (messageId: string) => void
  onMakeTool: (replyId: string) => void
  onReport: (result: Result) => void
}

interface Props extends MessageHandlers {
  message: ChatMessage
  /** False for a result that the thread started from. */
  isAsked?: boolean
}

function Reply({ message, isAsked, renderUnderWay, onRetry, onMakeTool, onReport }: Props): ReactNode {
  const { id, status, text, result, failure } = message
  if (status === 'sending') return renderUnderWay(message)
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
      {isAsked ? (
        <IconButton kind="quiet" icon={Wrench} label="Make this a tool" onPress={() => onMakeTool(id)} />
      ) : null}
      <ReportButton onPress={() => onReport(result)} />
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
