import { z } from 'zod'

/** Lists run newest first; `before` is the previous page's `next`. */
export const pageQuerySchema = z.object({
  before: z.coerce.number().int().positive().optional(),
  limit: z.coerce.number().int().min(1).max(100).default(30),
})
export type PageQuery = z.infer<typeof pageQuerySchema>

export interface Page<Item> {
  items: Item[]
  next: number | null
}

export function pageSchema<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), next: z.int().nullable() })
}
