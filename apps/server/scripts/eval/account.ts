import { exportDetailsSchema } from '@iaa/contracts'
import type { Creator } from '@iaa/driver/creator'
import { importPostExport } from '@iaa/driver/post-export'
import type { AccountFile } from '@iaa/simulators/instagram'
import { accountFileSchema } from '@iaa/simulators/instagram'

import { SetupProblem } from '../../src/config/settings.ts'
import { Refusal } from '../../src/http/refusal.ts'
import { readPostExport } from '../../src/modules/demo/export/posts.ts'
import { momentOf } from '../../src/modules/demo/imported-account.ts'
import { timeZoneSchema } from '../../src/modules/users/time-zones.ts'
import { readBytes, readJson } from './files.ts'

/** An account that is connected some other way than by consent. */
export interface ExportedAccount extends Pick<AccountFile, 'asOf' | 'timeZone'> {
  connect: (creator: Creator) => Promise<unknown>
}

/** An account file, or Meta's CSV of posts with what it lacks. */
export async function readAccount(
  path: string,
  { followers = '', zone = 'UTC' }: Partial<Record<string, string>>,
): Promise<AccountFile | ExportedAccount> {
  if (!/\.csv$/i.test(path)) return readJson(path, accountFileSchema)
  if (!exportDetailsSchema.safeParse({ followers }).success)
    throw new SetupProblem('A CSV has no follower count. Give it as a whole number, such as --followers 12480.')
  const timeZone = timeZoneSchema.safeParse(zone).data
  if (!timeZone) throw new SetupProblem(`"${zone}" is not a time zone. Use one such as Europe/Paris.`)
  const csv = await readBytes(path)
  try {
    const asOf = momentOf(readPostExport(csv), new Date())
    return { asOf, timeZone, connect: creator => importPostExport(creator, csv, { followers }) }
  } catch (error) {
    throw error instanceof Refusal ? new SetupProblem(`${path}: ${error.message}`) : error
  }
}
