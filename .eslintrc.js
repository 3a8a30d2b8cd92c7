const SHIPPED_PATHS = [
  './index.js',
  './App.js',
  './src',
  './web',
  './domain',
  './server',
];

const PHONE_ONLY_PACKAGES = [
  '@notifee/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  'react-native-biometrics',
  'react-native-file-access',
  'react-native-geolocation-service',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-maps',
  'react-native-permissions',
  'react-native-share',
];

const IMPORT_ZONES = [
  { target: SHIPPED_PATHS, from: ['./dev', './test', './bench', './drill'] },
  { target: './domain', from: ['./src', './server', './web'] },
  { target: './server', from: ['./src', './web'] },
  { target: './src', from: ['./server', './web'] },
  {
    target: './src/services',
    from: ['./src/hooks', './src/components', './src/screens'],
  },
  { target: './src/hooks', from: ['./src/components', './src/screens'] },
  { target: './src/components', from: './src/screens' },
  {
    target: [
      './App.js',
      './web',
      './src/components',
      './src/hooks',
      './src/navigation',
      './src/screens',
      './src/services',
    ],
    from: './src/device',
  },
  {
    target: './server/**/!(*Routes|*Pages).js',
    from: './server/**/*Routes.js',
  },
];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['build/', 'android/', 'ios/'],
  rules: {
    'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    'prefer-const': 'error',
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    { files: ['test/app/**'], env: { jest: true } },
    {
      files: [
        'server/**',
        'dev/server/**',
        'test/**',
        'bench/**',
        'drill/**',
        '*.mjs',
      ],
      env: { node: true },
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    {
      files: ['web/**', 'dev/web/**', 'test/browser/**', 'bench/**'],
      env: { browser: true },
    },
    {
      // Playwright names its fixture callback parameter `use`, and the runner is not Jest.
      files: ['test/browser/**'],
      rules: {
        'react-hooks/rules-of-hooks': 'off',
        'no-empty-pattern': 'off',
        'jest/valid-expect': 'off',
      },
    },
    {
      files: ['App.js', 'src/**'],
      excludedFiles: ['src/device/**', 'src/constants/theme.js'],
      rules: {
        'no-restricted-globals': [
          'error',
          'window',
          'document',
          'navigator',
          'Intl',
          'crypto',
          'structuredClone',
        ],
        'no-restricted-imports': [
          'error',
          {
            patterns: PHONE_ONLY_PACKAGES,
            paths: [
              {
                name: 'react-native',
                importNames: ['Alert'],
                message: 'Use confirmAction.',
              },
              {
                name: 'react-native',
                importNames: ['StatusBar'],
                message: 'Use the statusBarStyle screen option.',
              },
            ],
          },
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
            message: 'Colors belong in src/constants/theme.js.',
          },
          {
            selector:
              "JSXElement[openingElement.name.name!='Text'] > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type=/Literal$/])",
            message: 'React Native renders text only inside <Text>.',
          },
        ],
      },
    },
    {
      files: ['App.js', 'src/**', 'domain/**'],
      rules: {
        'no-restricted-properties': [
          'error',
          {
            property: 'toSorted',
            message: 'Hermes does not implement toSorted.',
          },
          {
            property: 'absoluteFillObject',
            message: 'React Native has only absoluteFill.',
          },
        ],
      },
    },
  ],
};
