import { readFileSync } from 'node:fs'

import { PGlite } from '@electric-sql/pglite'
import { expect, it, onTestFinished } from 'vitest'

const migration = name =>
  readFileSync(new URL(`../../../../packages/db/migrations/${name}.sql`, import.meta.url), 'utf8')
const day = number => `'2027-01-${number} 12:00Z'`
const id = name => `md5('${name}')::uuid`

// One user went A, B on the 10th. The other went A, B on the 10th, A, and B again on the 20th.
const stored = (user, replacedOn) => {
  const connection = (name, createdOn, replacedAt) => `
    insert into ig_connections (id, user_id, ig_user_id, meta_ids, is_current, profile, has_insights_permission, status,
      created_at, connected_at, refresh_due_at, replaced_at)
    values (${id(user + name)}, ${id(user)}, '${name}', '{}', ${replacedAt} is null, '{"username":"${name}"}', true,
      'active', ${day(createdOn)}, now(), now(), ${replacedAt});`
  const thread = (title, days) => `
    insert into chat_threads (id, user_id, title, updated_at) values (${id(user + title)}, ${id(user)}, '${title}', now());
    insert into chat_messages (user_id, thread_id, role, status, text, created_at)
    values ${days.map(on => `(${id(user)}, ${id(user + title)}, 'user', 'done', '${on}', ${day(on)})`)};`
  const made = (on, username) => `
    insert into tool_runs (user_id, request_id, tool_name, username, inputs, summary, status, created_at)
    values (${id(user)}, gen_random_uuid(), '${on}', '${username}', '{}', '', 'done', ${day(on)});
    insert into inbox_items (user_id, occasion, kind, title, preview, body, created_at)
    values (${id(user)}, '${on}', 'notice', '${on}', '', '{}', ${day(on)});
    insert into automations (user_id, kind, name, trigger, time_zone, last_check)
    values (${id(user)}, 'custom', '${on}', '{}', 'UTC', '{"at":${Date.UTC(2027, 0, on)},"finding":"x"}');`
  return `
    insert into users (id, google_sub, email, display_name, time_zone, created_at)
    values (${id(user)}, '${user}', '', '', 'UTC', now());
    ${connection('A', 1, day(replacedOn))} ${connection('B', 10, 'null')}
    ${thread('early', [5])} ${thread('carried', [6, 25])} ${thread('middle', [15])}
    ${made(5, 'A')} ${made(15, 'B')} ${made(25, 'renamed')}`
}

it('gives the rows of 0.1.0 their account, and keeps those in doubt', { timeout: 60_000 }, async () => {
  const database = await PGlite.create()
  onTestFinished(() => database.close())
  await database.exec(`${migration('0000_initial')}; ${stored('once', 10)} ${stored('thrice', 20)}`)
  await database.exec(migration('0002_rows_belong_to_an_account'))

  async function owners(user, table, label) {
    const { rows } = await database.query(`
      select ${label} || ' ' || coalesce((select ig_user_id from ig_connections where id = connection_id), 'none') as line
      from ${table} made where user_id = ${id(user)}`)
    return rows.map(row => row.line).sort()
  }
  const messages = `title || ' ' || (select string_agg(text, ',') from chat_messages where thread_id = made.id)`
  const sure = ['carried 25 B', 'carried 6 A', 'early 5 A']
  expect(await owners('once', 'chat_threads', messages)).toEqual([...sure, 'middle 15 B'])
  expect(await owners('thrice', 'chat_threads', messages)).toEqual([...sure, 'middle 15 none'])
  expect(await owners('once', 'inbox_items', 'title')).toEqual(['15 B', '25 B', '5 A'])
  expect(await owners('thrice', 'inbox_items', 'title')).toEqual(['15 none', '25 B', '5 A'])
  expect(await owners('thrice', 'tool_runs', 'tool_name')).toEqual(['15 B', '25 B', '5 A'])
  const checked = await database.query(
    `select name from automations where user_id = ${id('once')} and last_check is not null order by 1`,
  )
  expect(checked.rows).toEqual([{ name: '15' }, { name: '25' }])
})

it('forgets only the insights that 0.1.0 read past 700 days', { timeout: 60_000 }, async () => {
  const database = await PGlite.create()
  onTestFinished(() => database.close())
  await database.exec(`${migration('0000_initial')}; ${stored('once', 10)}
    update ig_connections set last_sync_at = ${day(10)} where ig_user_id = 'B';
    insert into posts (connection_id, id, media_type, posted_at, permalink, likes, reach, predates_insights, listed_in_pass)
    select ${id('onceB')}, age, 'image', timestamptz ${day(10)} - age * interval '1 day', '', 5, 90, false, 1
    from unnest(array[699, 701]) age`)
  await database.exec(migration('0001_instagram_extras'))
  expect((await database.query('select id, likes::int, reach::int from posts order by id')).rows).toEqual([
    { id: '699', likes: 5, reach: 90 },
    { id: '701', likes: 5, reach: null },
  ])
})
