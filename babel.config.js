// The same aliases as `paths` in tsconfig.json.
const alias = { '@': './src', '@domain': './domain', '@geo': './geo' };

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { cwd: __dirname, alias }],
    // zod uses `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must come last.
    'react-native-worklets/plugin',
  ],
};
