packages:
  - apps/*
  - packages/*
  - bench
  - e2e

onlyBuiltDependencies:
  - esbuild
  - node
  - pnpm
patchedDependencies:
  '@shopify/flash-list@2.0.2': patches/@shopify__flash-list@2.0.2.patch
