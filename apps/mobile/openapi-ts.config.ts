import { defineConfig } from '@hey-api/openapi-ts'

export default defineConfig({
  input: '../../.cache/openapi.json',
  output: 'src/api',
  logs: { level: 'silent' },
  plugins: [
    '@hey-api/client-ofetch',
    // Query keys carry their route's tag, so a `changed` event can invalidate a whole topic.
    { name: '@tanstack/react-query', queryKeys: { tags: true }, infiniteQueryKeys: { tags: true } },
  ],
})
