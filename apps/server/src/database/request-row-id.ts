import { nameKey } from '@iaa/contracts'
import { v4, v5 } from 'uuid'

/**
 * The id of the row that a Save creates. It is the same when that Save is sent again, as after a lost reply, so the repeat finds
 * the row. The name is part of it, so that a form which is reused for something else never overwrites what it saved before.
 */
export function rowIdFor(userId: string, name: string, requestId: string = v4()): string {
  return v5(`${requestId.toLowerCase()} ${nameKey(name)}`, userId)
}
