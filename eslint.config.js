const js = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const {defineConfig, globalIgnores} = require('eslint/config');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];
const NOT_SHIPPED = ['dev', 'test'];
const NOT_IN_APP = [...NOT_SHIPPED, 'server', 'native'];
const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks', 'context'];
const REACT_PACKAGES = ['react', 'react-native', 'react-redux', 'react-i18next'];

/** Forbids `files` to import `packages`, or any of `directories` by relative path. */
function restrictImports(files, directories, packages = []) {
  const pattern = {
    regex: `^(\\.\\.?/)+(src/)?(${directories.join('|')})/`,
    message: 'Imports run one way; see docs/architecture.md.',
  };
  return {
    files,
    ignores: TEST_FILES,
    rules: {'no-restricted-imports': ['error', {paths: packages, patterns: [pattern]}]},
  };
}

module.exports = defineConfig(
  globalIgnores(['android/', 'build/']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', {ignoreRestSiblings: true}],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {globals: {module: 'writable', require: 'readonly', __dirname: 'readonly'}},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: ['{src,domain,server,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: {'react-hooks': reactHooks},
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {'react-hooks/rules-of-hooks': 'error'},
  },
  restrictImports(['src/**'], NOT_IN_APP),
  restrictImports(['src/redux/**'], [...NOT_IN_APP, ...UI_LAYERS]),
  restrictImports(['src/services/**'], [...NOT_IN_APP, ...UI_LAYERS, 'redux'], REACT_PACKAGES),
  restrictImports(
    ['src/{database,api,capabilities}/**'],
    [...NOT_IN_APP, ...UI_LAYERS, 'redux', 'services'],
  ),
  restrictImports(['server/**'], [...NOT_SHIPPED, 'src']),
  restrictImports(['domain/**'], [...NOT_SHIPPED, 'src', 'server'], REACT_PACKAGES),
);
