import { rmSync } from 'node:fs'

import { build } from 'esbuild'

const outdir = 'apps/server/dist/bundle'

rmSync(outdir, { recursive: true, force: true })
await build({
  entryPoints: ['apps/server/src/main.ts'],
  outdir,
  bundle: true,
  // The simulators and the embedded database stay in chunks that live mode never loads.
  splitting: true,
  platform: 'node',
  target: 'node24',
  format: 'esm',
  // It finds its WebAssembly files beside itself.
  external: ['@electric-sql/pglite'],
  banner: {
    js: "import { createRequire as createBundleRequire } from 'node:module'; const require = createBundleRequire(import.meta.url);",
  },
})
