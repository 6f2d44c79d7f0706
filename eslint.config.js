import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

/** Each of these may import the ones after it, and none before it. */
const APP_LAYERS = ['app', 'components', 'hooks', 'context', 'utils', 'domain'];
const APP_ONLY = APP_LAYERS.slice(0, -1);

const zones = [
  ...APP_LAYERS.slice(1).map((target, index) => ({
    target,
    from: APP_LAYERS.slice(0, index + 1),
    message: `Imports run one way: ${APP_LAYERS.join(' → ')}.`,
  })),
  { target: ['index.js', ...APP_LAYERS], from: 'server', message: 'Share it through domain/.' },
  { target: 'server', from: APP_ONLY, message: 'Share it through domain/.' },
  {
    target: ['index.js', ...APP_LAYERS, 'server', 'scripts'],
    from: ['dev', 'test'],
    message: 'Test doubles are injected by dev/ and test/.',
  },
];

export default defineConfig([
  globalIgnores(['dist', 'data', '.cache', '.expo']),
  js.configs.recommended,
  expo,
  {
    rules: {
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: APP_LAYERS.map((layer) => `${layer}/**/*.{js,jsx}`),
    ignores: ['utils/api.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'axios', message: 'Call the server through utils/api.js.' },
        { name: 'lodash', message: 'Import one function, such as lodash/debounce.' },
        { name: '@expo/vector-icons', message: 'Use components/Icon.jsx.' },
      ],
    },
  },
  {
    files: ['{server,dev,test,scripts}/**/*.{js,jsx,cjs}', '*.cjs'],
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  { files: ['test/phones/**'], languageOptions: { globals: globals.jest } },
]);
