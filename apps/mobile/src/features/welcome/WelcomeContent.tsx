import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Wrench from 'lucide-react-native/icons/wrench'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Banner, Button, Column, Page, Row, StatusDot, Text } from '@/components'
import { SPACE } from '@/theme'

const styles = StyleSheet.create({
  pitch: { flexGrow: 1, justifyContent: 'center' },
  headline: { fontSize: 36, lineHeight: 40, letterSpacing: -1.2 },
  smallPrint: { textAlign: 'center', paddingHorizontal: SPACE.md },
})

interface Props {
  isDemo: boolean
  isBusy: boolean
  problem?: string
  onRetry?: () => void
  /** Absent while signing in is not possible. */
  onSignIn?: () => void
}

export function WelcomeContent({ isDemo, isBusy, problem, onRetry, onSignIn }: Props): ReactNode {
  const footer = (
    <>
      {problem ? (
        <Banner icon={CircleAlert} tone="bad" text={problem} action={onRetry && { label: 'Retry', onPress: onRetry }} />
      ) : null}
      <Button label="Continue with Google" isBusy={isBusy} disabled={!onSignIn} onPress={() => onSignIn?.()} />
      <Text kind="detail" tone="secondary" style={styles.smallPrint}>
        {isDemo
          ? 'Google and Instagram are simulated in this demo, so you need no account.'
          : "You'll need a professional Instagram account. We only read it, and never post."}
      </Text>
    </>
  )

  return (
    <Page kind="bare" actions={isDemo && <StatusDot tone="caution" label="Demo" />} footer={footer}>
      <Column gap="xl" style={styles.pitch}>
        <Column>
          <Text kind="label" tone="secondary">
            Instagram AI Assistant
          </Text>
          <Text role="heading" kind="figure" style={styles.headline}>
            Grow on numbers you can trust.
          </Text>
          <Text tone="secondary">Every figure is worked out from your own posts, and shows its work.</Text>
        </Column>
        <View>
          <Row
            icon={MessageCircle}
            title="Ask anything"
            detail="Which reels took off, when to post, who is watching."
          />
          <Row
            icon={Wrench}
            title="Get the work done"
            detail="Audits, rates, captions in your voice and pitches to brands."
          />
          <Row
            icon={CalendarClock}
            title="Hear it first"
            detail="A briefing each morning, and an alert when something moves."
          />
        </View>
      </Column>
    </Page>
  )
}
