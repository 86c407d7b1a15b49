import { established } from './established.ts'
import { newcomer } from './newcomer.ts'
import type { Sample } from './sample.ts'

const personal: Sample = {
  id: '17841400000000103',
  username: 'just.for.friends',
  description: "A personal account, which Instagram won't share",
  at: () => ({ profile: { followers: 212, follows: 305, isPersonal: true }, posts: [], demographics: null }),
}

export const SAMPLES = { established, newcomer, personal }

/** By role, handle or id. */
export function findSample(name: string): Sample | undefined {
  return Object.entries(SAMPLES).find(([role, { id, username }]) => [role, id, username].includes(name))?.[1]
}
