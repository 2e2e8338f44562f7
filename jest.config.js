const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

// Workers inherit this variable, so no result depends on the machine's time zone.
process.env.TZ = 'UTC';

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

const APP_SOURCE_PATTERN = '^(?!.*node_modules)(?!.*\\.test\\.tsx$).*\\.tsx?$';

// These screens have no Android path of their own, so only the test of all routes opens them there.
const PLATFORM_NEUTRAL_FOLDERS = [
  'ads',
  'analysis',
  'chart',
  'for-you',
  'guidance',
  'horoscope',
  'interpretations',
  'journal',
  'kundli-time',
  'learn',
  'life-timeline',
  'matching',
  'muhurta',
  'printout',
  'saved',
  'transits',
];

const nodeProject = {
  testEnvironment: 'node',
  moduleNameMapper,
  // Global lookups are slow inside Jest's sandbox, and Drizzle, React and the ephemeris make many.
  sandboxInjectedGlobals: [
    'Array',
    'JSON',
    'Map',
    'Math',
    'Number',
    'Object',
    'Set',
    'String',
    'Symbol',
  ],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
        plugins: [['inline-import', { extensions: ['.sql'] }]],
      },
    ],
  },
};

function createPhoneProject(platform, { watchPlugins: _watchPlugins, ...preset }) {
  const scriptPattern = '\\.[jt]sx?$';
  const [transformer, presetOptions] = preset.transform[scriptPattern];
  const babelOptions = { ...presetOptions, plugins: ['@babel/plugin-transform-dynamic-import'] };
  // Metro sets this flag from `experiments.reactCompiler`, and babel-preset-expo reads it.
  const compilerCaller = { ...presetOptions.caller, supportsReactCompiler: true };
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    moduleNameMapper: { ...preset.moduleNameMapper, ...moduleNameMapper },
    sandboxInjectedGlobals: nodeProject.sandboxInjectedGlobals,
    setupFilesAfterEnv: ['<rootDir>/test/support/setup-phone.ts'],
    transform: {
      // The first pattern that matches a file applies.
      [APP_SOURCE_PATTERN]: [transformer, { ...babelOptions, caller: compilerCaller }],
      ...preset.transform,
      [scriptPattern]: [transformer, babelOptions],
    },
  };
}

module.exports = {
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/server/'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setup-unit.ts'],
    },
    { ...nodeProject, displayName: 'server', testMatch: ['<rootDir>/test/server/**/*.test.ts'] },
    createPhoneProject('ios', iosPreset),
    {
      ...createPhoneProject('android', androidPreset),
      testPathIgnorePatterns: PLATFORM_NEUTRAL_FOLDERS.map((name) => `/test/components/${name}/`),
    },
  ],
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  // A restarted worker loses its resolver and transformer caches, which take seconds to rebuild.
  workerIdleMemoryLimit: '2GB',
  // On a cold cache, the first screen test of each worker also compiles the app.
  testTimeout: 240_000,
};
