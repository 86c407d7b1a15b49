import { defineFixtures } from '@/gallery/fixtures'
import { CHARTS, DEAL_ADVICE, resultOf, TABLES } from '@/gallery/sample-results'

import { ResultView } from './result-view'

export default defineFixtures(
  ResultView,
  {
    'linked figures and a draft': { result: resultOf(DEAL_ADVICE) },
    'tables': { result: resultOf(TABLES) },
    'cards and charts': { result: resultOf(...CHARTS) },
  },
  { kind: 'detail', title: 'Result' },
)
