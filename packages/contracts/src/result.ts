import { z } from 'zod'

export const mediaTypeSchema = z.enum(['image', 'video', 'carousel', 'reel'])
export type MediaType = z.infer<typeof mediaTypeSchema>

/** The parts of an account that a tool may read. */
export const scopeSchema = z.enum(['profile', 'posts', 'insights', 'demographics'])
export type Scope = z.infer<typeof scopeSchema>

export const postMetricSchema = z.enum(['likes', 'comments', 'engagement', 'reach', 'saves', 'shares', 'views'])
export type PostMetric = z.infer<typeof postMetricSchema>

/** What a figure measures. */
export const measureSchema = z.enum([
  ...postMetricSchema.options,
  'posts',
  'followers',
  'following',
  'followerChange',
  'engagementRate',
  'audienceShare',
  'price',
  'ratio',
  'percent',
  'days',
  'hashtags',
  'characters',
  'watchSeconds',
  'skipRate',
  'follows',
  'profileVisits',
  'bioLinkTaps',
  'other',
])
export type Measure = z.infer<typeof measureSchema>

/** A number that code computed. Rates and shares are in percent. */
export const figureSchema = z
  .object({
    label: z.string(),
    measure: measureSchema,
    value: z.number(),
    /** The value as it is shown, with its unit or sign. */
    display: z.string(),
    note: z.string().optional(),
    trend: z.enum(['up', 'down']).optional(),
    postId: z.string().optional(),
    /** It answers the question, as opposed to giving context. */
    isAnswer: z.boolean().optional(),
    /** For a linked figure: the posts and period behind it, in code's own words. */
    basis: z.string().optional(),
    /** For a figure from the sandbox: the code that computed it. */
    working: z.string().optional(),
  })
  .meta({ id: 'Figure' })
export type Figure = z.infer<typeof figureSchema>

export const postCardSchema = z
  .object({
    id: z.string(),
    /** The caption's opening, on one line. */
    excerpt: z.string(),
    mediaType: mediaTypeSchema,
    /** The date in the creator's zone, ready to show. */
    postedOn: z.string(),
    permalink: z.string(),
    figures: z.array(figureSchema),
  })
  .meta({ id: 'PostCard' })
export type PostCard = z.infer<typeof postCardSchema>

export const MOST_KIT_POSTS = 4

/** What a media kit's page shows, as it stood on the day that it was made. */
export const mediaKitSchema = z
  .object({
    name: z.string(),
    username: z.string(),
    biography: z.string(),
    contacts: z.array(z.string()),
    datedOn: z.string(),
    headline: z.array(figureSchema),
    /** Typical, by format. */
    reach: z.array(figureSchema),
    audience: z.array(z.object({ title: z.string(), bars: z.array(figureSchema) })),
    posts: z.array(postCardSchema).max(MOST_KIT_POSTS),
    rates: z.array(figureSchema),
  })
  .meta({ id: 'MediaKit' })
export type MediaKit = z.infer<typeof mediaKitSchema>

export const blockSchema = z
  .discriminatedUnion('type', [
    /** Computed words, shown as plain text. `figures` are the numbers that they state. */
    z.object({ type: z.literal('text'), text: z.string(), figures: z.array(figureSchema).optional() }),
    /** A model's words, in markdown. A link such as `[50.5k](figure:2)` ties a number to `figures[2]`. */
    z.object({ type: z.literal('prose'), markdown: z.string(), figures: z.array(figureSchema).optional() }),
    z.object({ type: z.literal('heading'), text: z.string() }),
    z.object({ type: z.literal('note'), text: z.string(), tone: z.enum(['quiet', 'caution']) }),
    z.object({
      type: z.literal('list'),
      isRanked: z.boolean(),
      items: z.array(
        z.object({ title: z.string(), detail: z.string().optional(), figures: z.array(figureSchema).optional() }),
      ),
    }),
    z.object({ type: z.literal('figures'), figures: z.array(figureSchema) }),
    /** `isNamedInText` marks cards for posts that a model's words already name, which plain text leaves out. */
    z.object({ type: z.literal('posts'), posts: z.array(postCardSchema), isNamedInText: z.boolean().optional() }),
    z.object({ type: z.literal('bars'), title: z.string(), bars: z.array(figureSchema) }),
    z.object({
      type: z.literal('line'),
      title: z.string(),
      /** The chart in words, for screen readers and Copy. */
      summary: z.string(),
      points: z.array(z.object({ label: z.string(), value: z.number(), isEstimate: z.boolean().optional() })),
    }),
    z.object({
      type: z.literal('heatmap'),
      title: z.string(),
      summary: z.string(),
      /** Weekday runs from 1 (Monday) to 7, hour from 0 to 23. Slots with no posts have no cell. */
      cells: z.array(z.object({ weekday: z.int(), hour: z.int(), value: z.number(), posts: z.int() })),
    }),
    /** Text to take elsewhere, with its own Copy. With a subject it can also open in mail. */
    z.object({ type: z.literal('draft'), label: z.string(), text: z.string(), subject: z.string().optional() }),
    /** An offer to open a form, an editor or a chat, filled in, or to change a threshold. Nothing has been done yet. */
    z.object({
      type: z.literal('offer'),
      label: z.string(),
      opens: z.enum(['tool', 'automationEditor', 'toolEditor', 'chat', 'plan', 'growthThreshold']),
      toolId: z.string().optional(),
      values: z.record(z.string(), z.string()),
    }),
    /** A button that shares the kit as a PDF. */
    z.object({ type: z.literal('mediaKit'), kit: mediaKitSchema }),
    /** The assistant saved or removed one of the creator's notes, which the reply offers to undo. */
    z.object({
      type: z.literal('noteChange'),
      change: z.enum(['saved', 'removed']),
      noteId: z.uuid(),
      text: z.string(),
    }),
  ])
  .meta({ id: 'Block' })
export type Block = z.infer<typeof blockSchema>
export type BlockOf<Type extends Block['type']> = Extract<Block, { type: Type }>
export type ListItem = BlockOf<'list'>['items'][number]

/** One line of "How I got this", such as the filter, the formula, the sample or the data's age. */
export const evidenceStepSchema = z.object({ label: z.string(), detail: z.string() })
export type EvidenceStep = z.infer<typeof evidenceStepSchema>

/** What a chat reply, a tool run and an automation run all produce. */
export const resultSchema = z
  .object({
    blocks: z.array(blockSchema),
    evidence: z.array(evidenceStepSchema),
    answeredBy: z.enum(['analyst', 'model', 'stand-in']),
    /** It says that the data asked for does not exist. */
    isUnavailable: z.boolean().optional(),
    /** The model's words stopped at the token cap. */
    isCut: z.boolean().optional(),
    /** Questions to ask next. */
    followUps: z.array(z.string()).optional(),
  })
  .meta({ id: 'Result' })
export type Result = z.infer<typeof resultSchema>

/** What a linked figure's address starts with; its index in the block's `figures` follows. */
export const FIGURE_LINK = 'figure:'

export function listItem(title: string, { text, figures }: Pick<BlockOf<'text'>, 'text' | 'figures'>): ListItem {
  return { title, detail: text, figures }
}

export function figuresOf(block: Block): Figure[] {
  switch (block.type) {
    case 'text':
    case 'prose':
    case 'figures':
      return block.figures ?? []
    case 'list':
      return block.items.flatMap(item => item.figures ?? [])
    case 'posts':
      return block.posts.flatMap(post => post.figures.map(figure => ({ ...figure, postId: post.id })))
    case 'bars':
      return block.bars
    default:
      return []
  }
}
