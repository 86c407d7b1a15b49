packages:
  - apps/*
  - packages/*

onlyBuiltDependencies:
  - esbuild
  - node
  - pnpm
