import { Temporal } from 'temporal-polyfill'
import { z } from 'zod'

/** An IANA zone in any letter case, stored in its proper spelling. */
export const timeZoneSchema = z
  .string()
  .trim()
  .max(64)
  .transform((name, context) => {
    try {
      return Temporal.Now.zonedDateTimeISO(name.replaceAll(' ', '_')).timeZoneId
    } catch {
      context.addIssue('That is not a time zone. Use a name such as Europe/London.')
      return z.NEVER
    }
  })
