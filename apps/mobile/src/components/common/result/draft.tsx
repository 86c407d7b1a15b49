import type { BlockOf } from '@iaa/contracts'
import Mail from 'lucide-react-native/icons/mail'
import type { ReactNode } from 'react'

import { openOutside } from '@/lib/links'
import { SPACE } from '@/theme'

import { Button } from '../../ui/button'
import { Panel } from '../../ui/section'
import { Inline } from '../../ui/stack'
import { Text } from '../../ui/text'
import { CopyButton } from '../copy-button'

interface Props {
  /** Tells its Copy from the others on the page. */
  name: string
  /** What Copy gives. */
  text: string
  action?: ReactNode
  children: ReactNode
}

/** Text to take elsewhere. */
export function DraftPanel({ name, text, action, children }: Props): ReactNode {
  return (
    <Panel>
      {children}
      <Inline wraps style={{ margin: -SPACE.sm, marginTop: -SPACE.xs }}>
        <CopyButton kind="quiet" label={`Copy ${name}`} text={text} />
        {action}
      </Inline>
    </Panel>
  )
}

function mailLink(subject: string, body: string): string {
  return `mailto:?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body.replace(/\r?\n/g, '\r\n'))}`
}

export function OpenInMail({ subject, body }: { subject: string; body: string }): ReactNode {
  return <Button kind="quiet" icon={Mail} label="Open in mail" onPress={() => openOutside(mailLink(subject, body))} />
}

export function Draft({ label, subject, text }: BlockOf<'draft'>): ReactNode {
  const openInMail = subject ? <OpenInMail subject={subject} body={text} /> : null
  return (
    <DraftPanel name={label} text={subject ? `Subject: ${subject}\n\n${text}` : text} action={openInMail}>
      <Text kind="label" tone="secondary">
        {label}
      </Text>
      {subject ? (
        <Text selectable kind="row">
          {subject}
        </Text>
      ) : null}
      <Text selectable>{text}</Text>
    </DraftPanel>
  )
}
