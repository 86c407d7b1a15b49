import { defineFixtures } from '@/gallery/fixtures'
import { CHARTS, DEAL_ADVICE, resultOf, TABLES, WORDS_AND_DRAFTS } from '@/gallery/sample-results'

import { ResultView } from './result-view'

export default defineFixtures(
  ResultView,
  {
    'linked figures and a draft': { result: resultOf(DEAL_ADVICE) },
    'tables': { result: resultOf(TABLES) },
    'cards and charts': { result: resultOf(...CHARTS) },
    'a list, a draft and an offer': { result: resultOf(...WORDS_AND_DRAFTS) },
  },
  { kind: 'detail', title: 'Result' },
)
