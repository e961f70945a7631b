// Compiles as Metro does: the project's Babel config, then inline requires.
const { createTransformer } = require('babel-jest');
const { inlineRequiresPlugin } = require('metro-transform-plugins');
const { overrides, plugins, presets } = require('../../../babel.config');

const ignoredRequires = ['react', 'react/jsx-dev-runtime', 'react/jsx-runtime', 'react-native'];
// Jest's `require` is slow, so each module is looked up only at its first use.
const inlineRequiresPreset = {
  plugins: [[inlineRequiresPlugin, { ignoredRequires, memoizeCalls: true }]],
};

const transformer = createTransformer({
  configFile: false,
  plugins,
  // Babel applies presets last to first.
  presets: [inlineRequiresPreset, ...presets],
  // Source maps of the libraries would take a third of a first run's compile time.
  overrides: [...overrides, { test: /node_modules/, sourceMaps: false, inputSourceMap: false }],
});

module.exports = {
  ...transformer,
  // The output is the same for Android and iOS, so Jest's config stays out of the cache key.
  getCacheKey: (source, file, options) =>
    transformer.getCacheKey(source, file, { ...options, configString: '' }),
};
