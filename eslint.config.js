const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer of lib/ imports only from itself and the layers before it.
const LAYERS = ['./lib/contract', './lib/domain', './lib/platform', './lib/features'];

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
  { target: './content', from: './lib' },
  {
    target: ['./index.ts', './app', './components', './lib', './scripts', './dev'],
    from: './content',
    except: ['./languages.ts', './interpolation.ts'],
    message: 'Load text through the Locale, so that it follows the language.',
  },
  ...LAYERS.slice(0, -1).map((target, index) => ({ target, from: LAYERS.slice(index + 1) })),
];

module.exports = defineConfig([
  { ignores: ['dist/', 'dist-native/', '**/.expo/', '**/migrations/', 'test-results/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      // tsc reports these errors, and the rules would parse every imported module a second time.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['lib/contract/**', 'lib/domain/**'],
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
    files: ['app/**', 'components/**', 'lib/features/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: 'i18n/i18n$', message: 'Take a Locale, or call useLocale().' }] },
      ],
    },
  },
  {
    // The React Compiler silently skips a function that breaks one of these rules.
    files: ['app/**', 'components/**', 'lib/**'],
    rules: {
      'react-hooks/capitalized-calls': 'error',
      'react-hooks/hooks': 'error',
      'react-hooks/invariant': 'error',
      'react-hooks/rule-suppression': 'error',
      'react-hooks/syntax': 'error',
      'react-hooks/todo': 'error',
    },
  },
  {
    files: ['app/**', 'components/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          // Prettier inserts these, and neither the web build nor Jest rejects them.
          selector:
            ':matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/]) > JSXExpressionContainer > Literal[value=" "]',
          message: 'React Native cannot render a space outside Text.',
        },
      ],
    },
  },
  {
    files: ['*.js', 'dev/**', 'scripts/**', 'bench/**', 'server/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  // CI neither runs nor type-checks the benchmarks, so only this rule reports a renamed import.
  { files: ['bench/**'], rules: { 'import/named': 'error' } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['test/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.name="waitFor"] MemberExpression[property.name=/^(toBeNull|toHaveLength)$/][object.arguments.0.callee.object.name="screen"]',
          message:
            'Each failed poll would print the React fibers, which takes seconds. Use not.toBeOnTheScreen(), or compare .length.',
        },
      ],
    },
  },
]);
