const PUBLISHED_UNCOMPILED = [
  '.pnpm',
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@gorhom',
  '@shopify',
  'lucide-react-native',
  'ofetch',
  'marked',
]

module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map(platform => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    cacheDirectory: '<rootDir>/../../.cache/jest',
    testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
    setupFiles: ['<rootDir>/test/support/native-modules.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/real-network.js'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transform: { '\\.mjs$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${PUBLISHED_UNCOMPILED.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
}
