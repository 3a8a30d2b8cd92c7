module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module:react-native-dotenv',
      { allowlist: ['EAVESLINE_SERVER_URL'], quiet: true },
    ],
    'react-native-worklets/plugin',
  ],
};
