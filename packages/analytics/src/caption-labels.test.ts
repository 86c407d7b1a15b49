import { range } from 'es-toolkit'
import { expect, it } from 'vitest'

import { foldText, hashtagsOf, subjectsFromCaptions } from './index.ts'

const subjectsOf = captions =>
  subjectsFromCaptions(captions.map(caption => ({ caption, hashtags: hashtagsOf(foldText(caption ?? '')) })))
const times = (count, write) => range(count).map(write)

it('names a series however its episodes are numbered or spelled', () => {
  const episodes = ['Studio diary #3', '🎬 studio diary: kilns', 'STUDIO DIARY - 12', 'Studio diary\nToday…']
  expect(subjectsOf([...episodes, ...times(10, () => null)])).toEqual([
    ...times(4, () => 'Studio diary'),
    ...times(10, () => null),
  ])
})

it('takes the most specific frequent hashtag, and no greeting, signature or disclosure', () => {
  const tags = index => (index < 4 ? '#glaze #wheel' : index < 9 ? '#wheel' : index < 14 ? '#ad' : `#rare${index}`)
  expect(subjectsOf(times(20, index => `Hello everyone! #pottery ${tags(index)}`))).toEqual([
    ...times(4, () => '#glaze'),
    ...times(5, () => '#wheel'),
    ...times(11, () => null),
  ])
})
