import { execFile } from 'node:child_process'
import { mkdtempDisposable, readFile, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import process from 'node:process'
import { promisify } from 'node:util'

import { range } from 'es-toolkit'
import { expect, it } from 'vitest'

import { readAccount } from '../../scripts/eval/account.ts'
import { POSTGRES_URL } from '../support/database.ts'
import { exportCsv, exportRow } from '../support/export-csv.ts'

const SCRIPT = join(import.meta.dirname, '../../scripts/eval.ts')

// `eval` always uses the embedded database, so the run on PostgreSQL would only repeat this.
it.skipIf(POSTGRES_URL)(
  'answers cases from a CSV export, with the follower count and zone that are given',
  async () => {
    await using folder = await mkdtempDisposable(join(tmpdir(), 'eval-'))
    const [account, cases, out] = ['posts.csv', 'cases.jsonl', 'out.jsonl'].map(name => join(folder.path, name))
    const questions = ['how many followers do I have?', 'total likes', 'how many posts were on Wednesdays?']
    await writeFile(account, exportCsv(range(2).map(number => exportRow(number * 7))))
    await writeFile(cases, questions.map((text, id) => JSON.stringify({ id, ask: [text] })).join('\n'))
    const options = { account, cases, out, followers: '12,480', zone: 'Europe/Paris' }
    const flags = Object.entries(options).map(([name, value]) => `--${name}=${value}`)
    await promisify(execFile)(process.execPath, [SCRIPT, ...flags], { env: {} })
    const [followers, likes, wednesdays] = (await readFile(out, 'utf8')).split('\n')
    expect(followers).toContain('12,480 followers')
    expect(likes).toContain('3,007')
    // Tuesday evening in California.
    expect(wednesdays).toContain('2 posts')
  },
  120_000,
)

it('names what a CSV needs besides', async () => {
  await expect(readAccount('posts.csv', {})).rejects.toThrow('--followers 12480')
  await expect(readAccount('posts.csv', { followers: '5', zone: 'Paris' })).rejects.toThrow('not a time zone')
})
