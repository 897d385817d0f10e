import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';

// Imports run one way. Each folder may import itself and the folders listed for it.
const leaves = ['domain', 'locales'];
const mayImport = {
  app: ['components', 'hooks', 'stores', 'theme', ...leaves],
  components: ['hooks', 'stores', 'repositories', 'services', 'theme', ...leaves],
  hooks: ['stores', 'repositories', 'services', 'theme', ...leaves],
  stores: ['repositories', 'services', ...leaves],
  repositories: ['services', ...leaves],
  services: leaves,
  theme: [],
  api: leaves,
  domain: ['locales'],
  locales: [],
};
const folders = [...Object.keys(mayImport), 'tests', 'bench', 'scripts'];

const impure = {
  regex: '^(react|expo|@expo/|@react-native|node:|fastify|kysely|zustand)',
  message: 'domain/ holds pure rules: no React, network, storage or platform.',
};

const layerRule = (folder) => ({
  files: [`${folder}/**`],
  ignores: ['**/*.test.*'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^@/(${folders.filter((other) => other !== folder && !mayImport[folder].includes(other)).join('|')})(/|$)`,
            message: `${folder}/ may import only: ${mayImport[folder].join(', ') || 'itself'}.`,
          },
          { regex: '^\\.\\./', message: 'Import from another folder with @/.' },
          ...(folder === 'domain' ? [impure] : []),
        ],
      },
    ],
  },
});

export default defineConfig([
  { ignores: ['dist/', '.expo/', '.cache/', 'test-results/', 'expo-env.d.ts'] },
  expo,
  {
    rules: {
      // tsc already resolves every import, and these rules parse each dependency again.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['**/*.test.*', 'tests/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  ...Object.keys(mayImport).map(layerRule),
  {
    files: ['domain/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-globals': ['error', 'fetch', 'localStorage', 'setTimeout', 'setInterval'],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'domain/ has no clock: take the time as an argument.',
        },
      ],
    },
  },
]);
