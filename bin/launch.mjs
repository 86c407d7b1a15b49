#!/usr/bin/env node
// The server needs a newer Node than the one that may be running this, so it runs on the one installed with the package.
import { spawn } from 'node:child_process'
import { createRequire } from 'node:module'
import { join } from 'node:path'
import process from 'node:process'

const require = createRequire(import.meta.url)
const node = join(require.resolve('node/package.json'), '..', require('node/package.json').bin.node)

const server = spawn(node, [require.resolve('../apps/server/dist/bundle/main.js'), ...process.argv.slice(2)], {
  stdio: 'inherit',
})

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.kill(signal))
server.on('exit', code => process.exit(code ?? 1))
