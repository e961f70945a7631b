// The same aliases as `paths` in tsconfig.base.json.
const alias = { '@': './src', '@domain': './domain', '@geo': './geo' };

// Without the version, Babel copies its newer helpers into every file that uses them.
const enableBabelRuntime = require('@babel/runtime/package.json').version;

module.exports = {
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime }]],
  plugins: [
    // zod uses `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must come last.
    'react-native-worklets/plugin',
  ],
  overrides: [
    { exclude: /node_modules/, plugins: [['module-resolver', { cwd: __dirname, alias }]] },
  ],
};
