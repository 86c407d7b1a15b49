import { figure } from '../present/figures.ts'
import { say, sayAll, sayCount } from '../present/say.ts'
import type { Answer, Asked } from './selection.ts'
import { ANSWER } from './selection.ts'

const evidence = [{ label: 'Source', detail: 'Your Instagram profile' }]

export function answerFollowing({ account: { profile } }: Asked): Answer {
  const following = sayCount(figure('following', 'following', profile.follows, ANSWER), 'account')
  return {
    blocks: [
      say`You follow ${following}, and have ${sayCount(figure('followers', 'followers', profile.followers), 'follower')}.`,
    ],
    evidence,
  }
}

export function answerProfile({ account: { profile } }: Asked): Answer {
  const { username, name, biography, website, followers, follows } = profile
  const lead = sayAll(
    say`You are @${username}${name && ` (${name})`}, with ${sayCount(figure('followers', 'followers', followers), 'follower')}, following ${figure('following', 'following', follows)}.`,
    website ? `Your link is ${website}` : 'Your profile has no link.',
  )
  return {
    blocks: [lead, biography ? { type: 'draft', label: 'Your bio', text: biography } : say`Your bio is empty.`],
    evidence,
  }
}
