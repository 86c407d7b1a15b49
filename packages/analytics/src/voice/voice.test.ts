import * as fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { prepareAccount } from '../account.ts'
import { HASHTAG_PATTERN } from '../captions.ts'
import { assembleBio, BIO_LIMIT, readBio } from '../tools/bio.ts'
import { postsAbout } from './examples.ts'
import { CAPTION_LIMITS, finishCaption, withinCaptionLimits } from './finish.ts'
import { measureVoice } from './profile.ts'

function accountOf(captions, profile = {}) {
  const posts = captions.map((caption, index) => ({
    id: `${index}`,
    caption,
    postedAt: 1e12 - index,
    likes: 10,
    comments: 1,
  }))
  return prepareAccount({ posts, profile: { biography: '', name: null, website: null, ...profile } }, 'UTC')
}

function potter(profile) {
  return accountOf(
    [
      'the glaze ran all over the shelf again 🔥\n\nsee you at the wheel\n\n#pottery #ad',
      'mixing glaze from wood ash is slower than you would think 🔥\n\nsee you at the wheel!\n\n#pottery #ad',
      'every glaze looks grey before the kiln has had its say 🔥\n\nsee you at the wheel\n\n#pottery #mugs',
      'how to start a bowl with your eyes closed\n\nwhat would you make?',
    ],
    profile,
  )
}

describe('a voice', () => {
  it('is measured from the captions, without their disclosure tags', () => {
    expect(measureVoice(potter())).toMatchObject({
      language: { code: 'en' },
      letterCase: 'lower',
      paragraphs: 2,
      emojiCount: 1,
      favouriteEmoji: ['🔥'],
      signOffs: ['see you at the wheel'],
      usualHashtags: ['pottery'],
      nicheWords: ['glaze'],
    })
  })

  it('takes no address or opening hours for a sign-off', () => {
    const captions = ['静かなカフェに行きました', '新しいカフェで休憩しました', '海辺のカフェを紹介します'].map(
      line => `${line}\nぜひ行ってみてください✨\n【営業時間】11:00〜\n【駐車場】有`,
    )
    expect(measureVoice(accountOf(captions))).toMatchObject({
      language: { name: 'Japanese' },
      letterCase: null,
      signOffs: ['ぜひ行ってみてください✨'],
      nicheWords: ['カフェ'],
    })
  })

  it('is unknown without captions', () => expect(measureVoice(accountOf([null, '#just #tags']))).toBeNull())

  it('finds posts by whole words', () => {
    expect(postsAbout(potter(), 'Bowls').map(post => post.id)).toEqual(['3'])
    expect(postsAbout(potter(), 'art')).toEqual([])
  })
})

describe('a finished caption', () => {
  const voice = measureVoice(potter())

  it("never passes Instagram's limits", async () => {
    const text = size =>
      fc
        .array(
          fc.oneof(
            fc.constantFrom('#tag', '#a#b', '＃全角', '##x', '\n', ' ', '👩‍👩‍👧‍👦', 'ß', 'word '.repeat(100)),
            fc.nat().map(number => ` #t${number}`),
            fc.string({ unit: 'grapheme' }),
          ),
          { maxLength: size, size: 'max' },
        )
        .map(parts => parts.join(''))
    await fc.assert(
      fc.property(
        text(60),
        text(10),
        fc.constantFrom(null, voice, { ...voice, hashtagCount: 30, letterCase: 'upper' }),
        (draft, topic, style) => {
          const caption = style ? finishCaption(draft, topic, style) : withinCaptionLimits(draft)
          expect(caption.length).toBeLessThanOrEqual(CAPTION_LIMITS.characters)
          expect(caption.match(HASHTAG_PATTERN)?.length ?? 0).toBeLessThanOrEqual(CAPTION_LIMITS.hashtags)
          expect(caption.isWellFormed()).toBe(true)
        },
      ),
      { seed: 5, numRuns: 300 },
    )
  })

  it('keeps the disclosure when it drops hashtags', () => {
    expect(withinCaptionLimits('New mugs\n#a #b #c #d #e #f #PR')).toBe('New mugs\n#a #b #c #d #PR')
  })
})

describe('a bio', () => {
  it('is checked for its four jobs', () => {
    expect(
      readBio(
        potter({
          biography: 'Pottery, with a new glaze test every week\nhi@studio.example',
          website: 'https://studio.example',
        }),
      ),
    ).toEqual({ niche: true, promise: true, contact: true, link: true })
    expect(readBio(potter())).toEqual({ niche: false, promise: false, contact: false, link: false })
  })

  it('is not faulted for being in another language', () => {
    expect(
      readBio(accountOf([], { biography: '鹿児島のカフェを毎週紹介しています。お問い合わせはDMへ' })),
    ).toMatchObject({ niche: null, promise: null, contact: true })
  })

  it('is rewritten within the limit', async () => {
    await fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 150, size: 'max' }), biography => {
        const account = potter({ biography })
        expect(assembleBio(account, readBio(account)).length).toBeLessThanOrEqual(BIO_LIMIT)
      }),
      { seed: 5 },
    )
  })
})
