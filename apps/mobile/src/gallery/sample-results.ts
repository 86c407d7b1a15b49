import type { Block, Figure, Result } from '@iaa/contracts'

export function figure(label: string, value: number, more: Partial<Figure> = {}): Figure {
  return { label, measure: 'likes', value, display: value.toLocaleString('en-US'), ...more }
}

export function resultOf(...blocks: Block[]): Result {
  return { blocks, evidence: [{ label: 'Data age', detail: 'Synced 12 minutes ago' }], answeredBy: 'model' }
}

const PAST_90_DAYS = 'The 14 reels of the past 90 days'

/** An answer about a brand's offer: linked figures in a paragraph, a list and a draft. */
export const DEAL_ADVICE: Block = {
  type: 'prose',
  markdown: [
    'Yes, $300 is low. A typical reel of yours reaches [18.4k](figure:0) people, and **[$620](figure:1)** is a fair start.',
    '- Ask extra for the 6 months of usage rights\n- Lead with your [3.4%](figure:2) engagement rate',
    '> Hi there,\n> Thanks for thinking of me! My reels reach about [18k](figure:0) people.\n>\n> For a reel and ' +
      '3 stories my rate is $620, plus $230 for the usage rights.',
  ].join('\n\n'),
  figures: [
    figure('Median reach of a reel', 18_412, { measure: 'reach', basis: PAST_90_DAYS }),
    figure('Price of a reel and three stories', 619.75, {
      measure: 'price',
      display: '$620',
      basis: 'Your 12,480 followers and your last 12 posts',
      working: 'const total = prices.reel + 3 * prices.story\nreturn { total }',
    }),
    figure('Engagement rate', 3.42, { measure: 'engagementRate', display: '3.42%', basis: 'Your last 12 posts' }),
  ],
}

/** A table that fits a phone, and one that does not. */
export const TABLES: Block = {
  type: 'prose',
  markdown: [
    '| Format | Posts | Median reach | Saves |\n|---|---|---|---|\n| Reels | 14 | [18,412](figure:0) | 96 |\n| Carousels | 9 | 7,950 | 141 |',
    '## This week',
    'Use 3~5 hashtags and 15~30 seconds.',
    '| Day | Format | Idea | Why |\n|---|---|---|---|\n| Tuesday | Reel | Scoring a rye loaf in one take |' +
      ' Process reels reach [18.4k](figure:0) people |\n| Friday | Carousel |' +
      ' Five signs of an underproofed dough | Guides get saved |',
  ].join('\n\n'),
  figures: [figure('Median reach of a reel', 18_412, { measure: 'reach', basis: PAST_90_DAYS })],
}

export const CHARTS: Block[] = [
  { type: 'text', text: 'Reels do best: 1,840 likes each.' },
  {
    type: 'figures',
    figures: [
      figure('Likes', 1840, { trend: 'up', note: '+12% on last month' }),
      figure('Saves', 96, { trend: 'down' }),
    ],
  },
  {
    type: 'posts',
    posts: [
      {
        id: 'rye',
        excerpt: 'Three days for one rye loaf, and worth every hour',
        mediaType: 'reel',
        postedOn: 'Jan 4, 2027',
        permalink: 'https://www.instagram.com/p/abc/',
        figures: [figure('Likes', 1840)],
      },
    ],
  },
  {
    type: 'bars',
    title: 'Likes by format',
    bars: [figure('Reels', 1840, { note: '12 posts' }), figure('Photos', 610)],
  },
  {
    type: 'line',
    title: 'Followers',
    summary: 'From 90 to 120',
    points: [90, 96, 95, 108, 120].map((value, day) => ({ label: `Jan ${day + 1}`, value, isEstimate: day < 2 })),
  },
  {
    type: 'heatmap',
    title: 'By day and hour',
    summary: 'Best on Tuesday at 18:00',
    cells: [
      { weekday: 2, hour: 18, value: 5, posts: 4 },
      { weekday: 6, hour: 9, value: 2, posts: 3 },
    ],
  },
]

export const WORDS_AND_DRAFTS: Block[] = [
  { type: 'heading', text: 'What to try' },
  {
    type: 'list',
    isRanked: true,
    items: [{ title: 'Post on Tuesdays', detail: 'They beat every other day.' }, { title: 'Open with a question' }],
  },
  { type: 'draft', label: 'Email', subject: 'A collaboration', text: 'Hello,\nI bake bread.' },
  { type: 'note', tone: 'caution', text: 'Two posts are left out.' },
  {
    type: 'offer',
    label: 'Open the caption generator',
    opens: 'tool',
    toolId: 'caption-generator',
    values: { topic: 'rye & oats' },
  },
]
