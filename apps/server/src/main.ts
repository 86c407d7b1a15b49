import process from 'node:process'
import { styleText } from 'node:util'

import { program } from 'commander'
import { renderUnicodeCompact } from 'uqr'

import manifest from '../../../package.json' with { type: 'json' }
import type { OperatorCommand } from './commands/command.ts'
import { runDoctor } from './commands/doctor/index.ts'
import { OPERATOR_COMMANDS } from './commands/index.ts'
import { readPhoneSettings } from './config/phone.ts'
import type { Settings } from './config/settings.ts'
import { readSettings, SetupProblem } from './config/settings.ts'
import { linkWithKey } from './http/demo-key.ts'
import { startServer } from './server.ts'

const SETTINGS_HELP = `
Settings come from the environment. With none, it serves a demo on sample data.
  PORT, HOST              where to listen (3000, 127.0.0.1)
  DATA_DIR                where the embedded database lives (.data in this folder)
  DATABASE_URL            use PostgreSQL instead
  AI_BASE_URL, AI_MODEL   an OpenAI-compatible model
  APP_MODE=live           real Google and Instagram; lists what else it needs
docs/settings.md has them all.`

function invitation(link: string): string {
  // White on black whatever the terminal's theme, since the code's light squares are the drawn ones.
  const code = renderUnicodeCompact(link, { border: 2 }).replace(/.+/g, line =>
    styleText(['whiteBright', 'bgBlack'], line),
  )
  return `${code}\nScan this with a phone on the same network, or open ${link}\nAnyone who has the link can sign in.`
}

async function serve({ phone }: { phone?: boolean }): Promise<void> {
  const settings = phone ? readPhoneSettings(process.env) : readSettings(process.env)
  const { runtime, stop } = await startServer(settings)
  let stopping: Promise<void> | undefined
  // A signal can arrive twice, from the terminal and from npm, and must not cut the shutdown short.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stop().then(() => process.exit())))
  if (settings.DEMO_KEY) console.log(invitation(linkWithKey(runtime.services.publicUrl, settings.DEMO_KEY)))
  console.log(`Instagram AI Assistant (${runtime.settings.APP_MODE}) is ready at ${runtime.services.publicUrl}`)
}

/** A command takes no jobs and none of the running server's ports. */
function commandSettings(): Settings {
  return { ...readSettings(process.env), ROLE: 'api', HOST: '127.0.0.1', PORT: 0, METRICS_PORT: undefined }
}

async function doctor(): Promise<void> {
  process.exitCode = (await runDoctor(commandSettings(), console.log)) ? 0 : 1
}

async function operate(command: OperatorCommand, values: string[]): Promise<void> {
  const { runtime, stop } = await startServer(commandSettings())
  console.log(await command.run(runtime, ...values).finally(stop))
}

program
  .name(manifest.name)
  .description(manifest.description)
  .version(manifest.version)
  .option('--phone', 'open the demo to a phone on this network, through a QR code')
  .addHelpText('after', SETTINGS_HELP)
  .action(serve)
program
  .command('doctor')
  .description('try the model, the database, Meta and the push gateway, and say what to change')
  .action(doctor)
for (const command of OPERATOR_COMMANDS) {
  const subcommand = program.command(command.usage).description(command.description)
  subcommand.action(() => operate(command, subcommand.args))
}

await program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof SetupProblem ? error.message : error)
  process.exit(1)
})
