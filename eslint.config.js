import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import typescript from 'typescript-eslint';
import { appRules } from './eslint/app.js';
import { coreRules } from './eslint/core.js';
import { messageRules } from './eslint/messages.js';
import { serverRules } from './eslint/server.js';

const reactRules = expo
  .flatMap(({ rules = {} }) => Object.keys(rules))
  .filter((name) => name.startsWith('react'));

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.node', 'data', 'test-results', 'app/ios', 'app/android']),
  expo,
  {
    // The compiler checks imports; these rules would parse every package again to do the same.
    rules: {
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{core,server,app}/src/**/*.{ts,tsx}', '{scripts,bench}/**/*.ts'],
    rules: {
      ...Object.assign({}, ...typescript.configs.recommended.slice(1).map(({ rules }) => rules)),
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true, ignoreUsingDeclarations: true },
      ],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  // They are slow, and only the app has components.
  { ignores: ['app/**'], rules: Object.fromEntries(reactRules.map((name) => [name, 'off'])) },
  coreRules,
  serverRules,
  messageRules,
  appRules,
);
