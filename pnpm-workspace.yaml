packages:
  - apps/*
  - packages/*
  - bench
  - e2e

onlyBuiltDependencies:
  - esbuild
  - node
  - pnpm
# In a browser, FlashList throws when a row is removed just after it was measured, and under another screen it
# draws every row and asks for every page.
patchedDependencies:
  '@shopify/flash-list@2.0.2': patches/@shopify__flash-list@2.0.2.patch
