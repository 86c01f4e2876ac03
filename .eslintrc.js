/** Each rank may import the ranks after it, and never one before it. */
const ranks = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['store'],
  ['repositories', 'services'],
  ['core', 'theme'],
];

const foldersAbove = rank =>
  ranks
    .slice(0, rank)
    .flat()
    .flatMap(folder => [`**/${folder}`, `**/${folder}/*`]);

const forbidImports = (files, group, message) => ({
  files,
  rules: {
    'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
  },
});

const oneWay = 'Imports go one way: see docs/architecture.md.';
const notOnHermes = 'Hermes lacks this, or crashes on it.';
const engineDependent = 'Engines differ in the last digits: use src/core.';
const anyReact = ['react', 'react-*', '@react-*/*', '@reduxjs/*'];

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true },
  ignorePatterns: ['/dist', '/.cache', '/coverage', '/test-results', '/vendor'],
  overrides: [
    {
      files: ['*.mts', '*.mjs'],
      parser: '@typescript-eslint/parser',
      env: { node: true },
    },
    { files: ['__tests__/**'], env: { jest: true, node: true } },
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['App.tsx', 'src/**', 'viewer/**'],
      excludedFiles: ['*.web.ts', '*.web.tsx'],
      rules: {
        'no-restricted-globals': [
          'error',
          { name: 'TextDecoder', message: notOnHermes },
          { name: 'URL', message: 'React Native parses URLs wrongly.' },
          { name: 'parseFloat', message: engineDependent },
        ],
        'no-restricted-properties': [
          'error',
          ...['toSorted', 'formatToParts', 'getRandomValues'].map(property => ({
            property,
            message: notOnHermes,
          })),
          ...['Segmenter', 'PluralRules', 'RelativeTimeFormat'].map(
            property => ({ object: 'Intl', property, message: notOnHermes }),
          ),
          ...'sin cos tan log log10 exp pow sqrt'.split(' ').map(property => ({
            object: 'Math',
            property,
            message: engineDependent,
          })),
        ],
      },
    },
    forbidImports(
      ['src/screens/**'],
      ['**/navigation/*', '!**/navigation/routes', '**/repositories/*'],
      oneWay,
    ),
    ...[2, 3, 4].map(rank =>
      forbidImports(
        ranks[rank].map(folder => `src/${folder}/**`),
        foldersAbove(rank),
        oneWay,
      ),
    ),
    forbidImports(['src/theme/**'], foldersAbove(5), oneWay),
    forbidImports(
      ['src/core/**', 'viewer/**'],
      [...foldersAbove(5), ...anyReact],
      'The core and the viewer use no React and no other layer.',
    ),
  ],
};
