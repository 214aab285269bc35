const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** Forbids imports of the given top-level directories from the files under `directory`. */
const restrictImports = (directory, forbidden, packages = []) => ({
  files: [`${directory}/**`],
  ignores: ['**/*.test.*'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          '**/dev/**',
          '**/test/**',
          ...forbidden.map((name) => `@/${name}/*`),
          ...packages,
        ],
      },
    ],
  },
});

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'server/', 'test-results/', '**/*.generated.ts'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['{src,dev,bench}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  restrictImports('src', []),
  restrictImports('src/features', ['navigation', 'providers']),
  restrictImports('src/state', ['navigation', 'providers', 'features']),
  restrictImports('src/shared', ['navigation', 'providers', 'features', 'state']),
  restrictImports(
    'src/domain',
    ['navigation', 'providers', 'features', 'state', 'shared'],
    ['react', 'react-native'],
  ),
]);
