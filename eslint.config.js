const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const PURE_DIRECTORIES = ['astrology', 'zones', 'readings', 'contract', 'diagram'];
const toRelativePaths = (directories) => directories.map((directory) => `./${directory}`);

// Each zone forbids files in `target` from importing files in `from`. See docs/architecture.md.
const importZones = [
  {
    target: ['./index.ts', './app', './components', './content', './lib', './server', './scripts'],
    from: ['./dev', './test', './bench'],
  },
  { target: ['./index.ts', './app', './components', './content', './lib'], from: './server' },
  { target: ['./components', './content', './lib', './server'], from: './app' },
  { target: ['./content', './lib', './server'], from: './components' },
  { target: './server', from: './content' },
  { target: './server', from: './lib', except: ['./contract'] },
  {
    target: ['./content', ...PURE_DIRECTORIES.map((directory) => `./lib/${directory}`)],
    from: './lib',
    except: toRelativePaths(PURE_DIRECTORIES),
  },
  {
    target: ['./lib/platform/services', './lib/platform/storage'],
    from: './lib',
    except: toRelativePaths([...PURE_DIRECTORIES, 'services', 'storage']),
  },
];

module.exports = defineConfig([
  { ignores: ['dist/', 'dist-native/', '**/.expo/', '**/migrations/', 'test-results/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: PURE_DIRECTORIES.map((directory) => `lib/${directory}/**`),
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(react|expo|i18next|zustand)', message: 'Pure modules run in plain Node.' },
          ],
        },
      ],
    },
  },
  {
    files: ['*.js', 'dev/**', 'scripts/**', 'bench/**', 'server/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
