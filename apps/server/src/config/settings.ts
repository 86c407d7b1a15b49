import { Buffer } from 'node:buffer'

import { attempt } from 'es-toolkit'
import proxyaddr from 'proxy-addr'
import { z } from 'zod'

import { certificateFile, missingStoreSettings, privateKeyFile, serviceAccountFile } from './store-keys.ts'

const text = z.string().optional()
const webAddress = z
  .url({ protocol: /^https?$/, error: 'must be an http or https address' })
  .transform(url => url.replace(/\/+$/, ''))
  .optional()
const whole = (fallback: number, min: number): z.ZodType<number> =>
  z.coerce.number({ error: 'must be a number' }).int().min(min).default(fallback)
const port = z.coerce.number({ error: 'must be a number' }).int().min(0).max(65_535)
const commaList = z.string().transform(list =>
  list
    .split(',')
    .map(item => item.trim())
    .filter(Boolean),
)
const jsonObject = z
  .string()
  .transform(json => attempt((): unknown => JSON.parse(json))[1])
  .pipe(z.record(z.string(), z.unknown(), { error: 'must be a JSON object, such as {"top_p": 0.9}' }))
const word = <const Words extends string[]>(words: Words, fallback: Words[number]): z.ZodType<Words[number]> =>
  z.string().toLowerCase().pipe(z.enum(words)).prefault(fallback)

const settingsSchema = z.object({
  APP_MODE: word(['demo', 'live'], 'demo'),
  ROLE: word(['all', 'api', 'worker'], 'all'),
  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(3000),
  PUBLIC_URL: webAddress,
  /** Origins besides PUBLIC_URL's that serve the web app. */
  APP_ORIGINS: commaList.default([]),
  /** With it, the demo admits only browsers that have opened the link that it prints. */
  DEMO_KEY: z.string().min(16, 'must be at least 16 characters').optional(),
  /** Whose X-Forwarded-For is believed. */
  TRUSTED_PROXIES: commaList
    .refine(list => !attempt(() => proxyaddr.compile(list))[0], 'must be addresses or ranges, such as 10.0.0.0/8')
    .default(['loopback', 'uniquelocal']),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' }).optional(),
  DATABASE_POOL_SIZE: whole(20, 4),
  LOG_LEVEL: word(['debug', 'info', 'warn', 'error', 'silent'], 'info'),
  /** Prometheus metrics are served only when this is set, and on their own port. */
  METRICS_PORT: port.optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  /** For each user; 0 lifts every rate limit. */
  REQUESTS_PER_MINUTE: whole(600, 0),
  /** The first key encrypts; any of them decrypts. */
  TOKEN_KEYS: commaList
    .refine(
      keys => keys.length > 0 && keys.every(key => Buffer.from(key, 'base64').length === 32),
      'must be 32-byte keys in base64, separated by commas',
    )
    .optional(),

  GOOGLE_WEB_CLIENT_ID: text,
  GOOGLE_WEB_CLIENT_SECRET: text,
  GOOGLE_IOS_CLIENT_ID: text,
  GOOGLE_ANDROID_CLIENT_ID: text,

  META_APP_ID: text,
  META_APP_SECRET: text,
  META_CONFIG_ID: text,
  META_API_VERSION: z
    .string()
    .regex(/^v\d+\.\d+$/, 'must look like v27.0')
    .default('v27.0'),

  AI_BASE_URL: webAddress,
  AI_API_KEY: text,
  AI_MODEL: text,
  AI_MODEL_PRO: text,
  AI_MODEL_ELITE: text,
  AI_CONTEXT_TOKENS: whole(128_000, 4000),
  AI_REASONING_EFFORT: z.string().toLowerCase().optional(),
  /** What reasoning, tool calls and figure references may take in one call, on top of what the creator reads. */
  AI_REASONING_TOKENS: whole(6000, 0),
  AI_EXTRA_BODY: jsonObject.optional(),
  AI_CONCURRENCY: whole(8, 1),
  BRIEFINGS_PER_MINUTE: whole(100, 1),
  AI_TIMEOUT_SECONDS: whole(120, 1),
  AI_DAILY_CALLS: whole(100_000, 1),

  PUSH_GATEWAY_URL: webAddress,
  APP_BUNDLE_ID: text,

  APPLE_ROOT_FILE: certificateFile,
  APPLE_KEY_FILE: privateKeyFile,
  APPLE_KEY_ID: text,
  APPLE_ISSUER_ID: text,
  PLAY_KEY_FILE: serviceAccountFile,
  /** The email addresses whose test purchases count, such as a store reviewer's. */
  SANDBOX_BUYERS: commaList.default([]),

  SUPPORT_URL_FREE: z.url().optional(),
  SUPPORT_URL_PRO: z.url().optional(),
  SUPPORT_URL_ELITE: z.url().optional(),

  /** Simulators in another process, which several demo processes can share. */
  SIMULATORS_URL: webAddress,
})

export type Settings = z.infer<typeof settingsSchema>
export type Environment = Record<string, string | undefined>

const NEEDED_IN_LIVE = [
  'PUBLIC_URL',
  'DATABASE_URL',
  'TOKEN_KEYS',
  'GOOGLE_WEB_CLIENT_ID',
  'META_APP_ID',
  'META_APP_SECRET',
  'META_CONFIG_ID',
] as const

/** Something that the operator must put right before the server can start. Shown without a stack trace. */
export class SetupProblem extends Error {}

export function readSettings(environment: Environment): Settings {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  )
  const parsed = settingsSchema.safeParse(given)
  const problems = parsed.error?.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`) ?? []
  if (given.APP_MODE?.toLowerCase() === 'live')
    problems.push(...NEEDED_IN_LIVE.filter(name => !given[name]).map(name => `${name}: live mode needs it`))
  if (parsed.data?.APP_MODE === 'live' && given.DEMO_KEY)
    problems.push('DEMO_KEY, --phone: these are for the demo only')
  problems.push(...missingStoreSettings(given))
  if (given.AI_BASE_URL && !given.AI_MODEL) problems.push('AI_MODEL: name the model that AI_BASE_URL serves')
  if (parsed.data && parsed.data.ROLE !== 'all' && !given.DATABASE_URL)
    problems.push('DATABASE_URL: separate API and worker processes need PostgreSQL')
  if (!parsed.success || problems.length > 0)
    throw new SetupProblem(`These settings need attention:\n${problems.map(problem => `  ${problem}`).join('\n')}`)
  return parsed.data
}
