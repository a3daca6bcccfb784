const { version: runtimeVersion } = require('@babel/runtime/package.json');

const PRESET = 'module:@react-native/babel-preset';

module.exports = {
  presets: [PRESET],
  plugins: [
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
  env: {
    // Without the runtime's version, Babel copies its newer helpers into every module.
    production: { presets: [[PRESET, { enableBabelRuntime: runtimeVersion }]] },
  },
};
