const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@reduxjs',
  'immer',
  'react-redux',
  'uuid',
  'entities',
  'country-to-currency',
  'exceljs/node_modules/uuid',
  '@exodus/bytes',
];
const transformIgnorePatterns = [
  `/node_modules/(?!${untranspiled.join('|')})`,
  '/node_modules/react-native-(reanimated|worklets)/plugin/',
];

module.exports = {
  testTimeout: 60000,
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'core',
      testEnvironment: 'node',
      // Node needs only the imports rewritten, and globals are slow to reach from Jest's sandbox.
      transform: {
        '\\.js$': [
          'babel-jest',
          {
            configFile: false,
            presets: [['@babel/preset-env', { targets: { node: 'current' } }]],
          },
        ],
      },
      sandboxInjectedGlobals: [
        'Array',
        'JSON',
        'Math',
        'Number',
        'Object',
        'String',
      ],
      testMatch: [
        '<rootDir>/src/{api,db,i18n,rules,sheets,sync,utils}/**/*.test.js',
        '<rootDir>/{scripts,server,tests/releases}/**/*.test.js',
      ],
      transformIgnorePatterns,
    },
    {
      displayName: 'phone',
      preset: 'jest-expo',
      testMatch: [
        '<rootDir>/src/{components,device,screens,store}/**/*.test.js',
        '<rootDir>/tests/app/**/*.test.js',
      ],
      setupFilesAfterEnv: ['<rootDir>/tests/native/setup.js'],
      moduleNameMapper: {
        '^lucide-react-native/icons/(.*)$':
          '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      },
      transformIgnorePatterns,
    },
  ],
};
