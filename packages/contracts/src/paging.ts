import { z } from 'zod'

export const PAGE_SIZE = 30

/** Lists run newest first; `before` is the previous page's `next`. */
export const pageQuerySchema = z.object({
  before: z.coerce.number().int().positive().optional(),
  limit: z.coerce.number().int().min(1).max(100).default(PAGE_SIZE),
})
export type PageQuery = z.infer<typeof pageQuerySchema>

export interface Page<Item> {
  items: Item[]
  next: number | null
}

export function pageSchema<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), next: z.int().nullable() })
}

export const MAX_SUMMARIES = 1000

/** For lists whose items are small. An app checks all that it holds in one request, by sending their `fingerprintOf`. */
export const summaryQuerySchema = pageQuerySchema.extend({
  limit: z.coerce.number().int().min(1).max(MAX_SUMMARIES).default(PAGE_SIZE),
  holding: z.coerce.number().int().optional(),
})
export type SummaryQuery = z.infer<typeof summaryQuerySchema>

export interface SummaryPage<Item> extends Page<Item> {
  /** The items are those that the request was `holding`, and are left out. */
  isUnchanged?: boolean
}

export function summaryPageSchema<Item>(item: z.ZodType<Item>): z.ZodType<SummaryPage<Item>> {
  return z.object({ items: z.array(item), next: z.int().nullable(), isUnchanged: z.boolean().optional() })
}

/** FNV-1a over the items as JSON, with sorted keys. Items must be flat. */
export function fingerprintOf(items: object[]): number {
  const text = JSON.stringify(items, Object.keys(items[0] ?? {}).sort())
  let hash = 0x811c9dc5
  for (let index = 0; index < text.length; index++) hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193)
  return hash >>> 0
}
