packages:
  - apps/*
  - packages/*
  - bench
  - e2e

onlyBuiltDependencies:
  - esbuild
  - node
  - pnpm
