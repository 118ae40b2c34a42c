// A layer may import only from itself and the layers after it.
const LAYERS = [
  ['src/navigation'],
  ['src/screens'],
  ['src/hooks', 'src/components'],
  ['src/core'],
  ['src/services', 'src/database'],
  ['src/theme', 'src/utils'],
  ['src/domain'],
  ['common'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
}));

const TEST_FILES = ['*.test.ts', '*.test.tsx', '**/test/**'];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', 'dist/', 'coverage/', 'ios/', 'vendor/'],
  settings: {
    'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js']}},
  },
  overrides: [
    {files: TEST_FILES, env: {jest: true, node: true}},
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
        '@typescript-eslint/no-explicit-any': 'error',
        'import/no-restricted-paths': [
          'error',
          {
            basePath: __dirname,
            zones: [
              ...layerZones,
              {target: [...LAYERS.flat(), 'src/App.tsx'], from: 'src/native'},
              {target: ['src', 'common', 'index.ts'], from: 'server'},
              {target: 'server', from: 'src'},
              {
                target: ['src', 'common', 'server', 'index.ts'],
                from: ['dev', 'test', 'bench'],
              },
            ],
          },
        ],
      },
    },
    {
      // These layers also run in plain Node, in tests and benchmarks.
      files: ['src/{core,database,domain}/**', 'common/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {paths: ['react'], patterns: ['react-native*', '@react-native*']},
        ],
      },
    },
  ],
};
