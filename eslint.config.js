const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer may import only the layers after it.
const LAYERS = ['views', 'components', 'hooks', 'stores', 'api', 'services', 'theme', 'config'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  message: `Imports run one way: ${LAYERS.join(' → ')}.`,
}));

const releaseZone = {
  target: ['./src', './index.tsx'],
  from: ['./dev', './e2e', './src/testing'],
  message: 'The release must build without development and test code.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'server', 'test-results', 'src/api/schema.d.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'max-lines': ['error', 250],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['index.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'src/testing/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, releaseZone] }],
      'no-console': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage'],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'src/testing/**', 'src/api/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'axios', message: 'Call the server through src/api.' },
        { name: 'date-fns', message: 'Import date-fns/<function> to keep the bundle small.' },
        { name: '@expo/vector-icons', message: 'Use the Icon component.' },
      ],
    },
  },
]);
