import { figure } from '../present/figures.ts'
import { say, sayAll, sayCount } from '../present/say.ts'
import type { Answer, Asked } from './selection.ts'
import { ANSWER } from './selection.ts'

const evidence = [{ label: 'Source', detail: 'Your Instagram profile' }]

export function answerFollowing({ account: { profile, isSnapshot } }: Asked): Answer {
  if (isSnapshot)
    return { blocks: [say`An export doesn't say how many accounts you follow.`], evidence: [], isUnavailable: true }
  const following = sayCount(figure('following', 'following', profile.follows, ANSWER), 'account')
  return {
    blocks: [
      say`You follow ${following}, and have ${sayCount(figure('followers', 'followers', profile.followers), 'follower')}.`,
    ],
    evidence,
  }
}

export function answerProfile({ account: { profile, isSnapshot } }: Asked): Answer {
  const { username, name, biography, website, followers, follows } = profile
  const bio = biography && ({ type: 'draft', label: 'Your bio', text: biography } as const)
  if (isSnapshot)
    return {
      blocks: [
        say`You are @${username}, with ${sayCount(figure('followers', 'followers', followers), 'follower')}.`,
        bio || say`An export doesn't include your bio.`,
      ],
      evidence: [{ label: 'Source', detail: 'What you gave with your export' }],
    }
  const lead = sayAll(
    say`You are @${username}${name && ` (${name})`}, with
      ${sayCount(figure('followers', 'followers', followers), 'follower')}, following
      ${figure('following', 'following', follows)}.`,
    website ? `Your link is ${website}` : 'Your profile has no link.',
  )
  return {
    blocks: [lead, bio || say`Your bio is empty.`],
    evidence,
  }
}
