import { z } from 'zod'

/** Ids go into request paths, so they may hold nothing that means something there. */
export const graphId = z.string().regex(/^[\w-]{1,64}$/)

/** PostgreSQL refuses NUL and lone surrogates. */
export const storableText = z.string().transform(text => text.replaceAll('\0', '').toWellFormed())

export const optionalText = storableText.nullable().catch(null)

/** Meta writes its offset without a colon, which strict parsers refuse. */
export const graphTime = z
  .string()
  .transform(text => new Date(text))
  .pipe(z.date())

export const followerCount = z.int32().nonnegative()

/** Missing or nonsensical is unknown, never zero. */
export const optionalCount = z.int().nonnegative().nullable().catch(null)

/** The cursor of the next page. Cursors also come on the last one, and `next` itself can hold the token. */
export const nextCursor = z
  .object({ next: z.string().optional(), cursors: z.object({ after: storableText.optional() }).optional() })
  .refine(({ next, cursors }) => !next || cursors?.after)
  .optional()
  .transform(paging => (paging?.next ? paging.cursors!.after! : null))
