import { compact, minBy } from 'es-toolkit'

import type { Post, PostLabels } from './account.ts'
import { foldText } from './captions.ts'
import { DISCLOSURE_TAGS, mostCommon } from './voice/caption-text.ts'

type Captioned = Pick<Post, 'caption' | 'hashtags'>

const MOST_SUBJECTS = 10
const FEWEST_POSTS = 4
/** What runs through more of the posts is a greeting or a signature. */
const LARGEST_SHARE = { title: 1 / 3, hashtag: 1 / 2 }
/** A few words that end at a mark, a number or the line's end: "Will it survive?", or "Studio diary" before its 12. */
const TITLE = /^[^\p{L}\p{N}#@\n]{0,8}(\p{L}[\p{L}\p{M} '’&-]{5,39})(?:([?!？！])|(?=[:：|｜.#\d\n】\]」]|$))/u

function titleOf({ caption }: Captioned): string | null {
  const match = caption && TITLE.exec(caption)
  return match ? `${match[1]!.replace(/[ -]+$/, '')}${match[2] ?? ''}` : null
}

/** How many posts have each of the commonest names that could be a subject. */
function frequent(names: string[], most: number, room: number): Map<string, number> {
  const counts = new Map<string, number>()
  for (const name of names) counts.set(name, (counts.get(name) ?? 0) + 1)
  const fitting = [...counts].filter(([, count]) => count >= FEWEST_POSTS && count <= most)
  return new Map(fitting.sort((a, b) => b[1] - a[1]).slice(0, room))
}

/** Each post's series, if its opening words recur, or else the most specific of the account's frequent hashtags. */
export function subjectsFromCaptions(posts: Captioned[]): (string | null)[] {
  const spellings = new Map<string, string>()
  const titles = posts.map(post => {
    const title = titleOf(post)
    if (title === null) return null
    const key = foldText(title).replace(/[?!]$/, '')
    return spellings.get(key) ?? spellings.set(key, title).get(key)!
  })
  const series = frequent(compact(titles), posts.length * LARGEST_SHARE.title, MOST_SUBJECTS / 2)
  const isEpisode = titles.map(title => title !== null && series.has(title))
  const tags = frequent(
    posts.flatMap(({ hashtags }, index) => (isEpisode[index] ? [] : hashtags.filter(tag => !DISCLOSURE_TAGS.has(tag)))),
    posts.length * LARGEST_SHARE.hashtag,
    MOST_SUBJECTS - series.size,
  )
  return posts.map(({ hashtags }, index) => {
    if (isEpisode[index]) return titles[index]!
    const known = hashtags.filter(tag => tags.has(tag))
    return known.length > 0 ? `#${minBy(known, tag => tags.get(tag)!)}` : null
  })
}

export function declaresSponsor({ hashtags }: Captioned): boolean {
  return hashtags.some(tag => DISCLOSURE_TAGS.has(tag))
}

/** The labels in use, commonest first. */
export function labelsInUse(posts: { labels: Partial<PostLabels> }[], kind: 'subject' | 'hook'): string[] {
  return mostCommon(compact(posts.map(post => post.labels[kind])), 1)
}
