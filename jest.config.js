const transformed = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@dr.pogodin',
  '@iconify-icons',
  'standard-navigation',
  'immer',
  'react-redux',
];

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/{core,native}/**/*.test.ts'],
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: ['<rootDir>/__tests__/app/**/*.test.{ts,tsx}'],
      setupFiles: ['<rootDir>/__tests__/app/support/device.js'],
      moduleNameMapper: {
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
      },
      transformIgnorePatterns: [`node_modules/(?!(${transformed.join('|')})/)`],
    },
  ],
};
