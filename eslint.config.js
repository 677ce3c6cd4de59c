import { readdirSync } from 'node:fs';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**', 'frontend/tests/**'];
const SHARED_BACKEND = ['db', 'http', 'ledger', 'files', 'testing', 'cli'];

function foldersIn(path) {
  return readdirSync(new URL(path, import.meta.url), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);
}

/** Other features reach a feature through its index alone. */
function featureWalls(root, shared = []) {
  const folders = foldersIn(root);
  return folders
    .filter((name) => !shared.includes(name))
    .map((name) => ({
      from: `${root}/${name}`,
      except: ['./index.ts'],
      target: folders.filter((other) => other !== name).map((other) => `${root}/${other}`),
      message: `Use what ${name}/index.ts exports.`,
    }));
}

const DEVICE_STORAGE = [
  '@react-native-async-storage/async-storage',
  'expo-secure-store',
  'expo-file-system',
  'expo-clipboard',
];
const STORAGE_MESSAGE = 'Go through src/storage, so that sign-out wipes it.';

export default defineConfig([
  { ignores: ['dist', '**/.expo', 'frontend/{dist,ios,android}', 'frontend/expo-env.d.ts', 'test-results'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: 'frontend/tsconfig.json' } } },
    rules: {
      // The compiler checks these, and far faster.
      'import/namespace': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            { target: 'frontend', from: 'backend' },
            { target: 'backend', from: 'frontend' },
            { target: 'contract', from: ['backend', 'frontend'] },
            ...featureWalls('backend/src', SHARED_BACKEND),
            ...featureWalls('frontend/src/features'),
          ],
        },
      ],
    },
  },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['e2e/**', 'backend/**', 'bench/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  // It imports the built server, which a fresh clone does not have yet.
  { files: ['bin/**'], rules: { 'import/no-unresolved': 'off' } },
  { files: ['frontend/tests/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['frontend/{app,src}/**'],
    ignores: ['frontend/src/storage/**', ...TESTS],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ group: DEVICE_STORAGE, message: STORAGE_MESSAGE }],
          paths: [
            {
              name: 'expo-router',
              importNames: ['useLocalSearchParams', 'useGlobalSearchParams'],
              message: 'It decodes ids twice. Use lib/screenParams.',
            },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...['localStorage', 'sessionStorage', 'indexedDB', 'caches'].map((name) => ({
          name,
          message: STORAGE_MESSAGE,
        })),
      ],
    },
  },
]);
