module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as name`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // Inlines the API keys of .env where `@env` is imported.
    ['module:react-native-dotenv', { quiet: true }],
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
