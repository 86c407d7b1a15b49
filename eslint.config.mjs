import { defineConfig } from 'eslint-config-hyoban'
import leaveLayoutToPrettier from 'eslint-config-prettier/flat'

const NOT_IN_HERMES = ['supportedValuesOf', 'Segmenter', 'RelativeTimeFormat', 'PluralRules']

export default defineConfig(
  {
    react: true,
    tailwindcss: false,
    stylistic: false,
    ignores: ['apps/mobile/src/api/**', 'packages/db/migrations/**', '**/*.{md,json,jsonl,yaml,yml}'],
  },
  {
    rules: {
      // Its fix turns a call for each item into one shared value.
      'e18e/prefer-array-fill': 'off',
      'e18e/prefer-static-regex': 'off',
      'react-google-translate/no-conditional-text-nodes-with-siblings': 'off',
      'ts/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'],
    rules: { 'ts/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['apps/mobile/{app,src}/**', 'packages/contracts/src/**'],
    rules: {
      // Metro inlines settings only where it sees the global `process.env`.
      'node/prefer-global/process': 'off',
      'no-restricted-properties': [
        'error',
        ...NOT_IN_HERMES.map(property => ({ object: 'Intl', property, message: 'Hermes lacks it.' })),
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              message: 'Import icons by subpath: the barrel adds 2.3 MB.',
              allowTypeImports: true,
            },
          ],
        },
      ],
    },
  },
  {
    files: [
      'scripts/**',
      'bench/**',
      'apps/*/scripts/**',
      'bin/**',
      'apps/server/src/main.ts',
      'apps/server/src/commands/**',
    ],
    rules: { 'no-console': 'off', 'antfu/no-top-level-await': 'off' },
  },
  leaveLayoutToPrettier,
)
