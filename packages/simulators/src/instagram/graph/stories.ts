import type { AccountFile, FileStory } from '../account-file.ts'
import { DAY_MS } from '../account-file.ts'
import type { Call } from './call.ts'
import { graphTime, pageFrom } from './call.ts'
import { selectFields } from './fields.ts'

export function liveStories({ stories = [] }: AccountFile, now: Date): FileStory[] {
  return stories.filter(({ postedAt }) => {
    const age = now.getTime() - Date.parse(postedAt)
    return age >= 0 && age < DAY_MS
  })
}

export function listStories({ url, account, world }: Call): object {
  return pageFrom(url, liveStories(account, world.now()), story =>
    selectFields(url, { id: () => story.id, caption: () => story.caption, timestamp: () => graphTime(story.postedAt) }),
  )
}
