import {defineConfig, globalIgnores} from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import typescript from 'typescript-eslint';

const MAY_IMPORT = {
  core: [],
  app: ['core'],
  server: ['core'],
  dev: ['core', 'server'],
  bench: ['core', 'server', 'dev'],
  test: ['core', 'app', 'server', 'dev'],
};

const zones = Object.entries(MAY_IMPORT).flatMap(([target, allowed]) =>
  Object.keys(MAY_IMPORT)
    .filter(from => from !== target && !allowed.includes(from))
    .map(from => ({target, from})),
);

const typesOnly = (...group) => ({
  '@typescript-eslint/no-restricted-imports': [
    'error',
    {patterns: [{group, allowTypeImports: true, message: 'zod stays out of the app: take types only.'}]},
  ],
});

export default defineConfig(
  globalIgnores(['**/dist/', '**/dist-phones/', '**/.expo/', '**/.build/', 'app/android/', 'app/ios/', '**/test-results/']),
  expo,
  {
    settings: {'import/resolver': {typescript: true}, 'import/ignore': ['node_modules'], react: {version: '19.2'}},
    rules: {
      'import/no-cycle': ['error', {ignoreExternal: true}],
      'import/no-restricted-paths': ['error', {basePath: import.meta.dirname, zones}],
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: {order: 'asc', caseInsensitive: true},
        },
      ],
      // The compiler checks these, and far faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', '**/*.test.ts'],
    rules: {
      ...Object.assign({}, ...typescript.configs.recommended.map(config => config.rules)),
      '@typescript-eslint/no-unused-vars': ['error', {ignoreRestSiblings: true}],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {files: ['test/phone/*.cjs'], languageOptions: {globals: {__dirname: 'readonly'}}},
  // jest.mock factories cannot use imports.
  {files: ['test/phone/**'], rules: {'@typescript-eslint/no-require-imports': 'off'}},
  {files: ['app/**/*.{ts,tsx}'], rules: typesOnly('zod', '@saakh/core/api')},
  {files: ['core/src/*.ts'], rules: typesOnly('zod', './api')},
  {
    files: ['{server,dev,bench,test}/**'],
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'no-empty-pattern': ['error', {allowObjectPatternsAsParameters: true}],

      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
    },
  },
);
