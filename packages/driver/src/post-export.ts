import { Buffer } from 'node:buffer'

import type { ExportReceipt } from '@iaa/contracts'
import { POST_EXPORT_PATH } from '@iaa/contracts'

import type { Creator } from './creator.ts'
import { waitForSync } from './instagram.ts'

/** Gives the demo a CSV of posts from Meta Business Suite, and waits until it has been read. */
export async function importPostExport(
  creator: Creator,
  csv: Uint8Array | string,
  details: { followers: string; biography?: string },
): Promise<ExportReceipt> {
  const body = { ...details, file: Buffer.from(csv).toString('base64') }
  const receipt = await creator.api<ExportReceipt>(POST_EXPORT_PATH, { method: 'POST', body })
  await waitForSync(creator)
  return receipt
}
