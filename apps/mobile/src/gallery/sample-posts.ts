import type { MediaType, PostTile } from '@iaa/contracts'

type Row = [picture: string, MediaType, display: string | null, times: string | null, PostTile['verdict']?]

const ROWS: Row[] = [
  ['mug-celadon', 'reel', '7,412', '4.1×', 'better'],
  ['vase-cobalt', 'carousel', '1,338', '1.08×'],
  ['bowl-rust', 'image', '1,046', '0.94×'],
  ['jug-honey', 'reel', '2,871', '1.59×', 'better'],
  ['bowl-tenmoku', 'reel', '212', null],
  ['planter-rose', 'image', '640', '0.58×', 'worse'],
  ['vase-seafoam', 'carousel', '1,204', '0.97×'],
  ['mug-rust', 'reel', '1,950', '1.08×'],
  ['bowl-celadon', 'image', null, null],
  ['bottle-moss', 'carousel', '2,605', '2.1×', 'better'],
  ['vase-celadon', 'reel', '1,733', '0.96×'],
  ['bottle-seafoam', 'image', '1,120', '1.01×'],
]

/** Each id names the picture that the gallery's scripts draw for it. */
export const SAMPLE_TILES: PostTile[] = ROWS.map(([id, mediaType, display, times, verdict = null], index) => ({
  id,
  excerpt: `Kiln opening! Wait for the ${id.split('-').reverse().join(' ')} on the bottom shelf`,
  mediaType,
  postedOn: `Jan ${17 - index}, 2027`,
  display,
  times,
  verdict,
  isTrial: mediaType === 'reel' && times === null,
  isCollecting: false,
}))
