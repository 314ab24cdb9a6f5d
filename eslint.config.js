const expoConfig = require('eslint-config-expo/flat');
const {defineConfig, globalIgnores} = require('eslint/config');
const globals = require('globals');

const productionDirectories = ['components', 'constants', 'modules', 'tools'];

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    'android',
    'dist',
    'ios',
    'server/.data',
    'server/.venv',
    'server/assets',
    'tools/api/schema.d.ts',
  ]),
  expoConfig,
  {
    rules: {
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: [...productionDirectories, 'App.js', 'index.js'],
              from: ['dev', 'test'],
            },
            {target: ['constants', 'modules', 'tools'], from: 'components'},
            {target: ['constants', 'modules'], from: 'tools'},
          ],
        },
      ],
    },
  },
  {
    // These directories also run under Node.
    files: [
      'tools/uploads/**',
      'tools/slideshow/**',
      'modules/camera-link/src/**',
    ],
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: ['react', 'react-native*', 'expo', 'expo-*']},
      ],
    },
  },
  {
    files: ['**/*.config.js', 'benchmarks/**', 'scripts/**', 'test/**'],
    languageOptions: {globals: globals.node},
  },
  {files: ['test/**'], languageOptions: {globals: globals.jest}},
]);
