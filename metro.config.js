const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { FileStore } = require('metro-cache');

// React Native's transformer leaves the project's Babel config and plugins out of the cache key.
const cacheVersion = createHash('sha1')
  .update(readFileSync(path.join(__dirname, 'babel.config.js')))
  .update(require('react-native-worklets/package.json').version)
  .update(require('@babel/runtime/package.json').version)
  .digest('hex');

// Generated output, which Metro would otherwise crawl and watch.
const ignoredDirectories = [
  '\\.cache',
  '\\.dev-data',
  'dist',
  'test-results',
  'geo/pack/server',
  'geo/pack/app/tiles',
];
const escapedRoot = __dirname.replace(/[^\w/]/g, '\\$&');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  cacheStores: [new FileStore({ root: path.join(__dirname, '.cache/metro') })],
  cacheVersion,
  resolver: {
    blockList: [new RegExp(`^${escapedRoot}/(${ignoredDirectories.join('|')})/`)],
  },
  transformer: {
    // The default is an absolute path, which would tie the cache to one checkout.
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
  },
});
