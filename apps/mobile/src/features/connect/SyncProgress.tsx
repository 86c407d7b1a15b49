import type { ConnectedAccount } from '@iaa/contracts'
import Check from 'lucide-react-native/icons/check'
import Clock from 'lucide-react-native/icons/clock'
import Images from 'lucide-react-native/icons/images'
import User from 'lucide-react-native/icons/user'
import Users from 'lucide-react-native/icons/users'
import type { ReactNode } from 'react'
import { ActivityIndicator, View } from 'react-native'

import { Banner, Icon, Row } from '@/components'
import { sayCount } from '@/lib/say-count'
import { usePalette } from '@/theme'

import { Lead } from './Lead'

const STAGES = [
  {
    stage: 'profile',
    icon: User,
    title: 'Profile',
    result: ({ username, followers }: ConnectedAccount) => `@${username}, ${sayCount(followers, 'follower')}`,
  },
  {
    stage: 'posts',
    icon: Images,
    title: 'Latest posts',
    result: ({ postCount }: ConnectedAccount) => `${sayCount(postCount, 'post')} read`,
  },
  { stage: 'audience', icon: Users, title: 'Audience', result: () => 'Done' },
]

/** What the server has really read so far. Without an account it is still finding out whose this is. */
export function SyncProgress({ account }: { account: ConnectedAccount | null }): ReactNode {
  const palette = usePalette()
  const current = !account
    ? 0
    : account.firstSyncStage
      ? STAGES.findIndex(({ stage }) => stage === account.firstSyncStage)
      : STAGES.length
  return (
    <>
      <Lead
        title="Learning your account…"
        text="This takes a few seconds. Older posts fill in afterwards, while you look around."
      />
      <View>
        {STAGES.map(({ stage, icon, title, result }, index) => (
          <Row
            key={stage}
            icon={icon}
            title={title}
            detail={account && index < current ? result(account) : index === current ? 'Reading…' : 'Waiting'}
            trailing={
              index < current ? (
                <Icon icon={Check} tone="good" />
              ) : (
                index === current && <ActivityIndicator aria-hidden size="small" color={palette.secondary} />
              )
            }
          />
        ))}
      </View>
      {account?.problem ? <Banner icon={Clock} tone="caution" text={account.problem} /> : null}
    </>
  )
}
