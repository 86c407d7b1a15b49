import type { ConnectedAccount } from '@iaa/contracts'
import Images from 'lucide-react-native/icons/images'
import Lock from 'lucide-react-native/icons/lock'
import Sparkles from 'lucide-react-native/icons/sparkles'
import Users from 'lucide-react-native/icons/users'
import type { ReactNode } from 'react'

import { Row, Section } from '@/components'

import { Lead } from './Lead'

function leadFor(account: ConnectedAccount | null): { title: string; text: string } {
  if (!account)
    return {
      title: 'Bring in your account',
      text: "You need a professional account, either Creator or Business. Switching is free, and you don't need a Facebook Page.",
    }
  if (account.isSnapshot)
    return {
      title: 'Add a file, or switch',
      text: `@${account.username} comes from your export. If you connect another account, its data is set aside and deleted after 30 days.`,
    }
  if (account.status === 'active')
    return {
      title: 'Connect again',
      text: `Pick @${account.username} to change what you allow, or pick another account to switch.`,
    }
  return {
    title: 'Pick up where you left off',
    text: `${account.problem} Reconnect @${account.username}, and your history and automations carry on.`,
  }
}

export function Introduction({ account }: { account: ConnectedAccount | null }): ReactNode {
  return (
    <>
      <Lead {...leadFor(account)} />
      <Section title="What we read">
        <Row
          icon={Images}
          title="Your profile and posts"
          detail="Bio, captions, pictures, stories, their figures, and recent comments without their authors."
        />
        <Row icon={Users} title="Your audience, as totals" detail="Follower counts, ages, genders and places." />
      </Section>
      <Section title="What happens to it">
        <Row
          icon={Sparkles}
          title="An AI model helps write"
          detail="Captions, pictures, comments, figures and your notes are sent to the AI model that this service's operator has chosen."
        />
        <Row
          icon={Lock}
          title="We only read"
          detail="We never post, and never see your messages or password. Disconnect at any time."
        />
      </Section>
    </>
  )
}
