const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const PRODUCTION_CODE = [
  'index.ts',
  'register-app.tsx',
  'app',
  'components',
  'constants',
  'contexts',
  'lib',
  'modules',
];

/** These throw outside a phone, so the app reaches them only through `AppServices`. */
const DEVICE_PACKAGES = [
  '@/modules/camera-tether',
  '@react-native-ml-kit/face-detection',
  'expo-camera',
  'expo-file-system',
  'expo-location',
  'expo-media-library',
  'expo-notifications',
  'expo-secure-store',
  'expo-task-manager',
  'react-native-maps',
];

module.exports = defineConfig([
  { ignores: ['server/', '**/dist/', '**/.expo/', '**/*.d.ts', 'lib/database/migrations/'] },
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: PRODUCTION_CODE, from: ['dev', 'test', 'e2e', 'scripts'] },
            { target: [...PRODUCTION_CODE, 'dev', 'test', 'e2e'], from: 'server' },
            { target: ['components', 'contexts', 'lib', 'constants'], from: 'app' },
            { target: ['contexts', 'lib', 'constants'], from: 'components' },
            { target: 'constants', from: ['contexts', 'lib'] },
          ],
        },
      ],
      // TypeScript checks the same, without parsing every dependency again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['{app,components,contexts,lib}/**/*.{ts,tsx}'],
    ignores: ['lib/services/device/**'],
    rules: {
      'no-restricted-imports': ['error', { paths: DEVICE_PACKAGES }],
      'no-restricted-properties': [
        'error',
        { object: 'router', property: 'push', message: 'Use navigate: a double tap pushes twice.' },
      ],
    },
  },
  { files: ['dev/index.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['**/*.test.{ts,tsx}'], rules: { 'import/no-restricted-paths': 'off' } },
]);
