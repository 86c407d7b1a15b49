import type { ConnectedAccount } from '@iaa/contracts'
import type { ReactNode } from 'react'

import { Lead } from './Lead'
import { Steps } from './Steps'

// Instagram just leaves a personal account out of its list, so the steps also go with outcomes that only hint at one.
const NOT_LISTED = 'Account not listed? It may still be personal'

const SETBACKS = {
  denied: {
    title: 'Connection needed',
    text: "Access wasn't allowed, so nothing was shared. The assistant needs to read your account to answer questions about it.",
    stepsTitle: NOT_LISTED,
  },
  unfinished: {
    title: 'Connection needed',
    text: "Instagram's page closed before we heard back. Try again, and carry on until it returns you here.",
    stepsTitle: NOT_LISTED,
  },
  noAccount: {
    title: 'No account came through',
    text: "Instagram didn't pass an account on to us. That can happen even when you picked one, so try again and check that yours is ticked.",
    stepsTitle: NOT_LISTED,
  },
  personal: {
    title: 'Switch to a professional account',
    text: 'That is a personal account, and Instagram shares insights only for professional ones. Switching is free, and you keep your posts and followers.',
    stepsTitle: 'In the Instagram app',
  },
  failed: {
    title: "That didn't go through",
    text: "Instagram couldn't finish connecting your account. Nothing was changed, so please try again in a moment.",
    stepsTitle: null,
  },
}

const SWITCH_STEPS = [
  'Go to your profile and open the menu at the top right.',
  'Tap "Account type and tools".',
  'Tap "Switch to professional account", and choose Creator or Business.',
  'Come back here and tap "Try again".',
]

export function Setback({
  kind,
  account,
}: {
  kind: keyof typeof SETBACKS
  account: ConnectedAccount | null
}): ReactNode {
  const { stepsTitle, title, text } = SETBACKS[kind]
  const still = account?.status === 'active' && `@${account.username} is still connected.`
  const lead =
    still && (kind === 'denied' || kind === 'unfinished')
      ? { title: 'Nothing was changed', text: `You didn't finish on Instagram's page. ${still}` }
      : { title, text: still ? `${text} ${still}` : text }
  return (
    <>
      <Lead {...lead} />
      {stepsTitle && <Steps title={stepsTitle} steps={SWITCH_STEPS} />}
    </>
  )
}
