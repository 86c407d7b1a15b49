import type { StoredPost } from '@iaa/analytics'
import { stringify } from 'csv-stringify/sync'

const COLUMNS = [
  'postedAt',
  'mediaType',
  'caption',
  'likes',
  'comments',
  'reach',
  'saves',
  'shares',
  'views',
  'permalink',
  'watchSeconds',
  'skipRate',
  'follows',
  'profileVisits',
  'bioLinkTaps',
  'isTrial',
  'isCollab',
] satisfies (keyof StoredPost)[]

const FORMAT = {
  columns: COLUMNS,
  cast: { boolean: String },
  quoted_string: true,
  record_delimiter: 'windows',
} as const

// The library's own `escape_formulas` looks only at the first character, and spreadsheets may trim a cell first.
const FORMULA_START = /^(?=\s*[=+\-@＝＋－＠])/

/** An unknown count is an empty cell. Ids are left out, since spreadsheets round numbers that long; the link names the post. */
export function* toCsvPieces(posts: StoredPost[]): Generator<string> {
  // Without the byte order mark, Excel garbles accents and emoji.
  yield stringify([], { ...FORMAT, header: true, bom: true })
  for (const post of posts) {
    const caption = post.caption?.replace(FORMULA_START, "'")
    yield stringify([{ ...post, postedAt: new Date(post.postedAt).toISOString(), caption }], FORMAT)
  }
}
