import type { Figure } from '@iaa/contracts'

import type { Trend } from '../formulas/trend.ts'
import type { Metric } from '../query/schema.ts'
import { figure } from './figures.ts'
import { METRIC_WORDS } from './metric-words.ts'
import type { Sentence } from './say.ts'
import { say, sayAmount } from './say.ts'

/** "Your latest 12 posts typically got 310 likes, against 240 for the 12 before", with no full stop. */
export function sayHalves(trend: Trend, metric: Metric, posts = 'posts', more?: Partial<Figure>): Sentence {
  const { name } = METRIC_WORDS[metric]
  const half = figure('posts in each half', 'posts', trend.postsEach)
  const recent = sayAmount(figure(`recent typical ${name}`, metric, trend.recent, more), metric)
  const earlier = figure(`earlier typical ${name}`, metric, trend.earlier, more)
  return say`Your latest ${half} ${posts} typically got ${recent}, against ${earlier} for the ${half} before`
}
