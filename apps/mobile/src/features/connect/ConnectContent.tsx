import type { ConnectedAccount, ConsentOutcome, InstagramStatus } from '@iaa/contracts'
import Archive from 'lucide-react-native/icons/archive'
import AtSign from 'lucide-react-native/icons/at-sign'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Banner, Button, Page, Row, Text } from '@/components'
import { SPACE } from '@/theme'

import { Introduction } from './Introduction'
import { Lead } from './Lead'
import { Setback } from './Setback'
import { SyncProgress } from './SyncProgress'

/** Unfinished: the browser closed with no answer. */
export type ConnectStep = 'intro' | 'unfinished' | 'syncing' | ConsentOutcome

const styles = StyleSheet.create({
  smallPrint: { textAlign: 'center', paddingHorizontal: SPACE.md },
})

interface Props {
  step: ConnectStep
  status: InstagramStatus
  /** False while the status may still describe the account that is being replaced. */
  isNewAccountKnown: boolean
  isWaitingForConsent: boolean
  problem?: string
  /** These two are absent while offline. */
  onConnect?: () => void
  onChoose?: (accountId: string) => void
  onSkipWait: () => void
  /** Only in the demo. */
  onUseExport?: () => void
}

function describeSwitch({ username, purgesOnIfReplaced }: ConnectedAccount): string {
  return (
    `If you pick another account, @${username}'s data, chats, results, notes and inbox are set aside, and deleted ` +
    `on ${purgesOnIfReplaced} unless you switch back.`
  )
}

function Body({ step, status: { account, choices }, isNewAccountKnown, onChoose }: Props): ReactNode {
  switch (step) {
    case 'intro':
      return <Introduction account={account} />
    case 'syncing':
      return <SyncProgress account={isNewAccountKnown && account?.status === 'active' ? account : null} />
    case 'choosing':
      return (
        <>
          <Lead
            title="Which account?"
            text="You shared more than one. Pick the one that you want to grow; you can switch later in Settings."
          />
          <View>
            {choices.map(({ id, username }) => (
              <Row key={id} icon={AtSign} title={username || id} disabled={!onChoose} onPress={() => onChoose?.(id)} />
            ))}
          </View>
        </>
      )
    default:
      return <Setback kind={step} account={account} />
  }
}

function Actions({
  step,
  status: { account },
  isNewAccountKnown,
  isWaitingForConsent,
  onConnect,
  onSkipWait,
  onUseExport,
}: Props): ReactNode {
  if (step === 'syncing')
    return isNewAccountKnown && account?.problem ? (
      <Button kind="secondary" label="Go to Home" onPress={onSkipWait} />
    ) : null
  const firstLabel = account && account.status !== 'active' ? 'Reconnect Instagram' : 'Connect Instagram'
  return (
    <>
      <Button
        kind={step === 'choosing' ? 'secondary' : 'primary'}
        label={step === 'intro' ? firstLabel : step === 'choosing' ? 'Share other accounts' : 'Try again'}
        isBusy={isWaitingForConsent}
        disabled={!onConnect}
        onPress={() => onConnect?.()}
      />
      {onUseExport && <Button kind="secondary" label="Use my own export" onPress={onUseExport} />}
      <Text kind="detail" tone="secondary" style={styles.smallPrint}>
        {isWaitingForConsent
          ? "Finish on Instagram's page, and you'll come back here."
          : "By connecting, you agree that your account's data is sent to this service's AI model to write your answers."}
      </Text>
    </>
  )
}

export function ConnectContent(props: Props): ReactNode {
  const { step, status, problem } = props
  const footer = (
    <>
      {status.account && step !== 'syncing' && <Banner icon={Archive} text={describeSwitch(status.account)} />}
      {problem && step !== 'syncing' ? <Banner icon={CircleAlert} tone="bad" text={problem} /> : null}
      <Actions {...props} />
    </>
  )
  return (
    <Page kind={status.account && step !== 'syncing' ? 'detail' : 'root'} subtitle="Connect Instagram" footer={footer}>
      <Body {...props} />
    </Page>
  )
}
