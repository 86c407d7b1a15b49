import { expect, it } from 'vitest'

import { failureIn } from './failure.ts'

it.each([
  ['expired', [[190], [190, 0], [190, 460], [190, 463], [190, 467], [102]]],
  ['revoked', [[190, 458]]],
  [
    'checkpoint',
    [
      [190, 459],
      [190, 464],
    ],
  ],
  ['throttled', [[4], [17], [32], [613], [80002]]],
  ['forbidden', [[10], [200], [299]]],
  ['predatesInsights', [[100, 2108006]]],
  ['gone', [[100, 33]]],
  ['refused', [[100], [100, 36008], [3], [368]]],
  ['unavailable', [[1], [2]]],
])('knows %s by its code, whatever the status and type', (kind, codes) => {
  for (const [code, error_subcode] of codes) {
    for (const status of [200, 400, 401, 403, 500])
      expect(
        failureIn(status, { error: { code, error_subcode, type: 'OAuthException', message: 'Error' } }).kind,
        `${code}/${error_subcode}`,
      ).toBe(kind)
  }
})

it('tells a personal account by the message, and retries what Meta calls transient', () => {
  expect(failureIn(400, { error: { code: 10, message: 'The account type is not Business or Creator' } }).kind).toBe(
    'personal',
  )
  expect(failureIn(400, { error: { code: 9999, is_transient: true } }).kind).toBe('unavailable')
})

it("never takes a reply without Meta's envelope for a refused token", () => {
  expect([200, 401, 403, 429, 502].map(status => failureIn(status, null)?.kind)).toEqual([
    undefined,
    'unavailable',
    'unavailable',
    'throttled',
    'unavailable',
  ])
})
