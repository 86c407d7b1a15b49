import { execSync } from 'node:child_process'
import process from 'node:process'

// npm runs this for `npm pack` and for an install from git. pnpm runs it after every install, which needs no build.
if (!process.env.npm_config_user_agent?.startsWith('pnpm'))
  execSync('npm run -s setup && npm run -s build && npm exec -c "node scripts/bundle-server.ts"', {
    stdio: ['ignore', process.stderr, process.stderr],
  })
