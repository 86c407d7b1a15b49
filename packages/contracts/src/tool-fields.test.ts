import * as fc from 'fast-check'
import { expect, it } from 'vitest'

import { inputsSchemaFor } from './tool-fields.ts'

const schema = inputsSchemaFor([
  { key: 'topic', label: 'Topic', type: 'text', maxLength: 5, isOptional: true },
  { key: 'budget', label: 'Budget', type: 'number', isOptional: true },
  {
    key: 'currency',
    label: 'Currency',
    type: 'choice',
    default: 'USD',
    choices: [
      { value: 'USD', label: 'US dollar' },
      { value: 'EUR', label: 'Euro', aliases: ['€'] },
    ],
    refusal: 'Not near the dollar.',
  },
])
const problems = inputs => schema.safeParse(inputs).error?.issues.map(({ path, message }) => `${path}: ${message}`)

it.each([
  ['1,200', '1200'],
  [' 1 200 ', '1200'],
  ['1’200', '1200'],
  ['1,20,000', '120000'],
  ['1.200,50', '1200.5'],
  ['1.200.000', '1200000'],
  ['1,200.50', '1200.5'],
  ['3,5', '3.5'],
  ['0,125', '0.125'],
  ['1.1K', '1100'],
  ['１２', '12'],
  ['-4', '-4'],
  ['$45', '45'],
  ['R$ 1.200,50', '1200.5'],
  ['10 %', '10'],
  [3.675, '3.6750'],
  ['3.6750', '3.6750'],
  [0, '0'],
])('reads %j as the number %s', (budget, value) => {
  expect(schema.parse({ budget }).budget).toBe(value)
})

it.each(['ten', '1,2,3', '1e400', 'Infinity', '-', '.', '9'.repeat(40)])('refuses %j as a number', budget => {
  expect(problems({ budget })).toEqual(['budget: Budget must be a number, such as 12 or 1,200.'])
})

it('asks what 1.200 means', () => {
  expect(problems({ budget: '1.200' })).toEqual([
    'budget: Budget can be read two ways. Type 1200, or 1.2 for the decimal.',
  ])
})

it('reads back any amount as several locales write it', async () => {
  await fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 1e11 }),
      fc.constantFrom('en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR'),
      (cents, locale) => {
        expect(
          Number(schema.parse({ budget: (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 }) }).budget),
        ).toBe(cents / 100)
      },
    ),
    { seed: 6 },
  )
})

it("finds a choice by value, label or alias, in any case, and otherwise refuses in the field's words", () => {
  expect([' eur ', 'EURO', '€'].map(currency => schema.parse({ currency }).currency)).toEqual(['EUR', 'EUR', 'EUR'])
  expect(problems({ currency: 'JPY' })).toEqual(['currency: Not near the dollar.'])
})

it('fills in defaults and drops empty optional inputs', () => {
  expect(schema.parse({ topic: '  ', budget: null, currency: '' })).toEqual({ currency: 'USD' })
})

it('counts text in visible characters', () => {
  expect(problems({ topic: '👩‍👩‍👧'.repeat(5) })).toBeUndefined()
  expect(problems({ topic: 'sixsix' })).toEqual(['topic: Topic can have up to 5 characters; this has 6.'])
})

it('refuses a misspelt input instead of quietly using the default', () => {
  expect(schema.parse({ Currency: 'eur' })).toEqual({ currency: 'EUR' })
  expect(problems({ curency: 'EUR' })).toEqual([
    'curency: This tool has no such input. Its inputs are: topic, budget, currency.',
  ])
})
