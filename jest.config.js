// Expo's own fetch is a stub under Jest, which msw cannot intercept.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1'

/** Name prefixes of the packages that are published as ES modules, Flow or TypeScript. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@noble',
  '@shopify/flash-list',
  '@open-draft',
  'color',
  'rettime',
  'until-async',
]

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  testEnvironmentOptions: { customExportConditions: ['node', 'require'] },
  testMatch: ['**/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/(server|e2e|dist|dev/dist|dev/public)/'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/dev/testing/emptyModule.ts',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')}|.*\\.mjs$)`,
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
  // The first render of a test file loads React Native's lazily required modules.
  testTimeout: 30_000,
}
