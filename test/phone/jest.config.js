const publishedAsModules = [
  '@?react-native.*',
  '@react-navigation',
  '@gorhom',
  '@maplibre',
  '@invertase',
  '@sayem314',
  '@?firebase',
  'nanoid',
  'react-error-boundary',
  'standard-navigation',
];

module.exports = {
  displayName: 'ios',
  // The Android run has the same id, and so the same transform cache.
  id: 'phone',
  preset: '@react-native/jest-preset',
  rootDir: '../..',
  roots: ['<rootDir>/test/phone'],
  cacheDirectory: '<rootDir>/.cache/jest',
  resolver: '<rootDir>/test/phone/support/resolver.js',
  transform: { '\\.(m?js|tsx?)$': '<rootDir>/test/phone/support/transformer.js' },
  transformIgnorePatterns: [`node_modules/(?!(${publishedAsModules.join('|')})/)`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/phone/support/native.ts'],
  // It registers its hooks when it loads, which inline requires would defer into a test.
  setupFilesAfterEnv: ['@testing-library/react-native'],
  // The first test of a run also waits for React Native to be compiled.
  testTimeout: 420_000,
};
