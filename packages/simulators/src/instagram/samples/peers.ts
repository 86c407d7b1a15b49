import type { AccountFile } from '../account-file.ts'
import { generateAccount } from '../generate.ts'

const FOLLOWERS: Record<string, number> = { 'wildclay.works': 61_300, 'tiny.wheel.pots': 8_450 }

/** Potters who cannot be connected, only looked up for comparison. */
export function findPeer(username: string, asOf: Date): AccountFile | undefined {
  if (!Object.hasOwn(FOLLOWERS, username)) return
  const file = generateAccount({ seed: username, posts: 120, followers: FOLLOWERS[username], asOf })
  return { ...file, profile: { ...file.profile, username } }
}
