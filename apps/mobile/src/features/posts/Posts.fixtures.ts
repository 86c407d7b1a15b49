import type { PostChoices, PostDetails } from '@iaa/contracts'
import { noop } from 'es-toolkit'

import { defineFixtures, loadedPage } from '@/gallery/fixtures'
import { SAMPLE_TILES } from '@/gallery/sample-posts'

import { LabelContent } from './LabelContent'
import { PostContent } from './PostContent'
import { PostsContent } from './PostsContent'
import { EVERY_POST } from './presentation'

const choices: PostChoices = {
  count: 204,
  measures: [{ value: 'engagement', label: 'Likes + comments' }],
  formats: ['image', 'carousel', 'reel'],
  subjects: ['Will it survive?', 'Glazing', 'Tips for beginners', 'Shop news'],
  hooks: [],
}
const grid = { choices, selection: EVERY_POST, query: loadedPage(SAMPLE_TILES), onSelect: noop, onOpen: noop }

const reel: PostDetails = {
  tile: SAMPLE_TILES[0]!,
  caption:
    'Will it survive? Episode 12: a mug fired in the barbecue\n\nI still hold my breath at this part. Would you keep it or sell it?\n\n#willitsurvive #pottery',
  permalink: 'https://instagram.example/p/1/',
  figures: [
    { label: 'Likes', display: '7,190', typical: '1,754', times: '4.1×', verdict: 'better' },
    { label: 'Comments', display: '222', typical: '54', times: '4.1×', verdict: 'better' },
    { label: 'Reach', display: '1,204,630', typical: '31,480', times: '38.3×', verdict: 'better' },
    { label: 'Saves', display: '96', typical: '190', times: '0.51×', verdict: 'worse' },
    { label: 'Watch time', display: '9.4 s', typical: '7.8 s', times: '1.21×', verdict: null },
    { label: 'Skip rate', display: '22%', typical: '41.5%', times: '0.53×', verdict: 'better' },
  ],
  notes: ['Typical is the median of your last 12 reels.'],
  labels: { subject: 'Will it survive?', hook: 'Question', isSponsored: false },
  labelledBy: 'model',
  comments: [
    { id: '1', text: 'Will you ever teach a course?', postedOn: 'Jan 18, 2027', likes: 14, isAnswered: false },
    { id: '2', text: 'What cone was that?', postedOn: 'Jan 17, 2027', likes: 0, isAnswered: true },
  ],
  whyNoComments: '',
}
const trial: PostDetails = {
  ...reel,
  tile: SAMPLE_TILES[4]!,
  caption: null,
  figures: [{ label: 'Likes', display: '212', typical: null, times: null, verdict: null }],
  notes: ['A trial reel is shown only to non-followers, so it is not compared with your other reels.'],
  labels: { subject: null, hook: null, isSponsored: false },
  labelledBy: 'caption',
  comments: [],
  whyNoComments: 'No comments yet.',
}
const page = { isOnline: true, onCorrect: noop, onEditLabel: noop, onAnalyze: noop, onAsk: noop, onOpenOutside: noop }

export default {
  ...defineFixtures(PostsContent, {
    grid,
    noneFits: { ...grid, selection: { ...EVERY_POST, format: 'image', subject: 'Glazing' }, query: loadedPage([]) },
    empty: { ...grid, choices: { ...choices, count: 0 }, query: loadedPage([]) },
  }),
  ...defineFixtures(PostContent, { reel: { ...page, post: reel }, trial: { ...page, post: trial } }),
  ...defineFixtures(LabelContent, {
    subject: {
      kind: 'subject',
      names: choices.subjects,
      value: 'Glazing',
      isSaving: false,
      onChoose: noop,
      onClose: noop,
    },
  }),
}
