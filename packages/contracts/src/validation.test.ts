import * as fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { messageTextSchema } from './chat.ts'
import { replaceReferences } from './custom-tools.ts'
import { formatTimeOfDay, readAmount, readingsOf, readTimeOfDay } from './typed-input.ts'
import { nameKey, nameSchema, visibleLength } from './validation.ts'

const SEEDED = { seed: 20, numRuns: 300 }
const bytesOf = text => new TextEncoder().encode(text).length
const problemWith = (schema, text) => schema.safeParse(text).error?.issues[0].message

describe('the size of a text', () => {
  it.each([
    ['Hindi', 'स्त्रियों की राष्ट्रीय संस्कृति '],
    ['Burmese', 'ကျွန်ုပ်တို့ကြောင့်'],
    ['Tibetan', 'བསྒྲུབས་བརྒྱུད་'],
    ['Thai', 'น้ำที่นี่'],
    ['Korean in parts', '한글날'.normalize('NFD')],
    ['Arabic with vowels and a blessing', 'قَالَ رَسُولُ اللَّهِ ﷺ إِنَّمَا الْأَعْمَالُ بِالنِّيَّاتِ وَإِنَّمَا لِكُلِّ امْرِئٍ مَا نَوَى '],
    ['fancy letters and emoji', '𝓷𝓮𝔀 𝓻𝓮𝓮𝓵… 👩🏽‍🎨🇧🇷'],
  ])('lets a message of full length through in %s', (_, phrase) => {
    expect(problemWith(messageTextSchema, phrase.repeat(2000 / visibleLength(phrase)))).toBeUndefined()
  })

  it('lets a name be 40 of the longest emoji', () => {
    expect(problemWith(nameSchema, '👩🏻‍❤️‍💋‍👨🏿'.repeat(40))).toBeUndefined()
  })

  it.each([
    [messageTextSchema, 'ﷺ'.repeat(700)],
    [messageTextSchema, `a${'\u0301'.repeat(60_000)}`],
    [nameSchema, `a${'\u0301'.repeat(40)}`.repeat(40)],
  ])('refuses few characters that are large (%#)', (schema, text) => {
    expect(problemWith(schema, text)).toContain('takes too much room')
  })

  it("keeps every accepted name's key within what an index can hold", async () => {
    const heavy = fc.constantFrom('ﷺ', 'İ', '㌀', '\u0344', '\u0F77', '\u{1D160}', '\u0301', '\u200D', 'a')
    const piled = fc.tuple(heavy, heavy, fc.nat(30)).map(([base, mark, count]) => base + mark.repeat(count))
    const names = fc.array(piled, { maxLength: 40, size: 'max' }).map(parts => parts.join(''))
    const accepted = (await fc.sample(names, { ...SEEDED, numRuns: 2000 })).filter(
      name => !problemWith(nameSchema, name),
    )
    expect(accepted.length).toBeGreaterThan(100)
    expect(Math.max(...accepted.map(name => bytesOf(nameKey(name))))).toBeLessThan(2600)
  })
})

describe('typed input', () => {
  const nearMiss = fc.string({ unit: fc.constantFrom(...'0123456789０９.,:-−+ %kmaph'), maxLength: 8 })
  const anything = fc.oneof({ arbitrary: nearMiss, weight: 9 }, fc.string({ unit: 'binary' }))

  it('reads every time of day as it is shown', async () => {
    const time = fc.tuple(fc.nat(23), fc.nat(59)).map(parts => parts.map(part => `${part}`.padStart(2, '0')).join(':'))
    await fc.assert(
      fc.property(time, given => readTimeOfDay(formatTimeOfDay(given)) === given),
      SEEDED,
    )
  })

  it('gives a real time, a finite number or nothing, whatever is typed', async () => {
    await fc.assert(
      fc.property(anything, typed => {
        expect(readTimeOfDay(typed) ?? '00:00').toMatch(/^(?:[01]\d|2[0-3]):[0-5]\d$/)
        expect([...readingsOf(typed), readAmount(typed) ?? 0].every(Number.isFinite)).toBe(true)
      }),
      { ...SEEDED, numRuns: 3000 },
    )
  })

  it('never reads a filled-in value as another reference', async () => {
    const braces = fc.string({ unit: fc.constantFrom('{', '}', '{A}', '$&', 'A', '\n') })
    await fc.assert(
      fc.property(braces, value => replaceReferences('x {A} y', () => value) === `x ${value} y`),
      SEEDED,
    )
  })
})
