const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const testFiles = ['**/*.test.ts', '**/*.test.tsx', 'e2e/**'];

function forbidImports(targets, sources) {
  return {
    target: targets.map((directory) => `./src/${directory}`),
    from: sources.map((directory) => `./src/${directory}`),
    message: 'Imports point one way: app, components, hooks, then stores, services, api, domain.',
  };
}

module.exports = defineConfig([
  globalIgnores(['.cache', '**/.expo', '**/dist', 'android', 'ios', 'server', 'src/*/generated']),
  expoConfig,
  {
    rules: {
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
      'max-lines-per-function': ['error', { max: 110, skipBlankLines: true, skipComments: true }],
      'max-params': ['error', 4],
      // tsc checks these, and the rules parse every imported package again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.tsx', 'src/**'],
    ignores: testFiles,
    rules: {
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Pass a service from dev/.' }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.tsx'], from: ['./dev', './e2e'] },
            forbidImports(['components'], ['app']),
            forbidImports(['hooks'], ['app']),
            forbidImports(['stores', 'services', 'api', 'sync'], ['app', 'components', 'hooks']),
            forbidImports(['domain'], ['app', 'components', 'hooks', 'stores', 'services', 'sync']),
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**', 'src/sync/**'],
    ignores: testFiles,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-native*', 'expo*'] }],
    },
  },
  {
    files: testFiles,
    rules: { 'max-lines-per-function': 'off' },
  },
  {
    // Playwright names a fixture's callback `use`, and requires a destructured first parameter.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
]);
