const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TOOLING_DIRECTORIES = ['dev', 'test', 'scripts'];

/** Forbids files in `directories` from importing tooling or any of `forbiddenDirectories`. */
function restrictImports(directories, forbiddenDirectories, forbiddenPackages = []) {
  const alternatives = [...forbiddenDirectories, ...TOOLING_DIRECTORIES].join('|');
  return {
    files: directories.map((directory) => `${directory}{,/**/*}.{ts,tsx}`),
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: forbiddenPackages,
          patterns: [
            {
              regex: `^@/(${alternatives})/`,
              message: 'Imports point one way: app → components → store → domain.',
            },
            { regex: '^\\.\\./', message: 'Use the @/ alias for other directories.' },
          ],
        },
      ],
    },
  };
}

module.exports = defineConfig([
  { ignores: ['generated/', 'build/', 'ios/', 'android/', '.expo/'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXElement[openingElement.name.name!=/Text$/] > JSXExpressionContainer > Literal',
          message: 'React Native renders a string only inside a Text component.',
        },
      ],
    },
  },
  {
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      // These parse every imported module again, packages included. TypeScript checks imports.
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    // These search each file for components, which need JSX.
    files: ['**/*.ts'],
    rules: {
      'react/display-name': 'off',
      'react/no-direct-mutation-state': 'off',
      'react/no-this-in-sfc': 'off',
      'react/require-render-return': 'off',
    },
  },
  restrictImports(['index', 'app'], []),
  restrictImports(['components', 'hooks'], ['app']),
  restrictImports(['store'], ['app', 'components', 'hooks']),
  restrictImports(['services', 'python-runtime'], ['app', 'components', 'hooks', 'store']),
  restrictImports(
    ['domain', 'constants', 'types'],
    ['app', 'components', 'hooks', 'store', 'services'],
    ['react', 'react-native'],
  ),
  { files: ['*.js', 'plugins/**', 'scripts/**'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
