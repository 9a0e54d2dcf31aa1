const drawing = ['rules', 'theme', 'assets', 'utils', 'i18n', 'components'];
const core = ['rules', 'db', 'sheets', 'api', 'sync', 'config'];

// Each folder of src, and the other folders that it may import.
const mayImport = {
  rules: [],
  config: [],
  theme: [],
  i18n: [],
  assets: [],
  db: ['rules'],
  sheets: ['rules'],
  api: ['config'],
  sync: ['rules', 'db', 'api'],
  utils: ['rules', 'i18n'],
  device: ['assets'],
  store: [...core, 'device', 'i18n', 'utils'],
  components: drawing,
  screens: [...drawing, 'store'],
  navigation: [...drawing, 'store', 'screens'],
};
const mayImportFromDevice = {
  screens: ['device/CameraView'],
  components: ['device/keys'],
  navigation: ['device/backButton'],
};
const runsInPlainNode = [...core, 'i18n'];

function importRule(allowed, { exceptions = [], plainNode, via = '..' }) {
  const others = Object.keys(mayImport).filter(name => !allowed.includes(name));
  const patterns = [
    {
      group: [
        ...others.flatMap(name => [`${via}/${name}/*`, `${via}/**/${name}/*`]),
        ...exceptions.map(path => `!../**/${path}`),
      ],
      message: 'See the import directions in docs/architecture.md.',
    },
  ];
  if (plainNode) {
    patterns.push({
      group: ['react', 'react-native*', '@react-native*', 'expo', 'expo-*'],
      message: 'This folder also runs in plain Node: pass device parts in.',
    });
  }
  const paths = [
    {
      name: 'lucide-react-native',
      message: 'The index adds 2,200 modules: import icons one by one.',
    },
  ];
  return { 'no-restricted-imports': ['error', { patterns, paths }] };
}

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true },
  globals: { TextEncoder: 'readonly', performance: 'readonly' },
  ignorePatterns: ['dist/', 'android/', 'ios/', '!.eslintrc.cjs'],
  rules: {
    'no-undef': 'error',
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
  },
  overrides: [
    ...Object.entries(mayImport).map(([folder, allowed]) => ({
      files: [`src/${folder}/**`],
      excludedFiles: ['*.test.js'],
      rules: importRule([folder, ...allowed], {
        exceptions: mayImportFromDevice[folder],
        plainNode: runsInPlainNode.includes(folder),
      }),
    })),
    {
      files: ['server/**'],
      excludedFiles: ['*.test.js'],
      rules: importRule(['rules'], { plainNode: true, via: '../**/src' }),
    },
    {
      files: ['*.cjs', '*.test.js', '{bench,scripts,server,tests}/**'],
      env: { node: true },
    },
    { files: ['*.cjs'], parserOptions: { ecmaVersion: 2022 } },
    { files: ['tests/**'], env: { jest: true } },
    {
      files: ['*.web.js', 'tests/browser/**', 'bench/**'],
      env: { browser: true },
    },
  ],
};
