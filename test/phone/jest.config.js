const publishedAsModules = [
  '@?react-native.*',
  '@react-navigation',
  '@gorhom',
  '@maplibre',
  '@invertase',
  '@sayem314',
  '@?firebase',
  'nanoid',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  rootDir: '../..',
  roots: ['<rootDir>/test/phone'],
  cacheDirectory: '<rootDir>/.cache/jest',
  resolver: '<rootDir>/test/phone/support/resolver.js',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${publishedAsModules.join('|')})/)`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/phone/support/native.ts'],
  // The first test of a run also waits for React Native to be compiled.
  testTimeout: 420_000,
};
