import { DAY_MS, findFindings, say } from '@iaa/analytics'

import { isOutOfDate } from '../measures/daily-change.ts'
import type { BriefingFacts } from './facts.ts'
import type { News } from './news.ts'
import { isUnsaid } from './news.ts'

const WEIGHTS = { slipped: 40, works: 20, try: 10 }
const ANY_PATTERN = 'pattern'

/** What the account's posts show in general: no event, but worth hearing once, and a few days apart. */
export function patternNews({ account, now, earlier }: BriefingFacts): News[] {
  const isRested = isUnsaid({ key: ANY_PATTERN, since: now - 3.5 * DAY_MS }, earlier)
  return findFindings(account, now)
    .filter(({ kind }) => (kind === 'slipped' ? !isOutOfDate(account, now) : isRested))
    .map(({ id, kind, title, detail, figures, action, evidence, strength }) => {
      const since = now - (kind === 'slipped' ? 31 : 90) * DAY_MS
      return {
        key: `finding:${id}`,
        covers: [ANY_PATTERN],
        since,
        weight: WEIGHTS[kind] + Math.min(strength, 9),
        title,
        sentence: { type: 'text', text: detail, figures },
        evidence,
        task: { key: `apply:${action}`, since, title: action.replace(/\.$/, ''), why: say`` },
      }
    })
}
