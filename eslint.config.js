const reactNativeConfig = require('@react-native/eslint-config/flat');

/** The directories of src/, from the highest layer to the lowest. A layer imports only lower ones. */
const LAYERS = [
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  ['services'],
  ['api', 'database', 'demo', 'documents'],
  ['platform'],
  ['accounting'],
];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const DEVELOPMENT_IMPORTS = {
  regex: '^(\\.{1,2}/)+(dev|test|bench)(/|$)',
  message: 'Release code must not import from dev/, test/ or bench/.',
};
const ADAPTER_IMPORTS = {
  regex: '/platform/android(/|$)',
  message: 'Only an entry point imports the Android adapters.',
};
const ICON_ROOT_IMPORT = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message:
    'Import lucide-react-native/icons/NAME: the root import bundles every icon.',
};
const REACT_IMPORTS = {
  regex: '^react(-native|-redux|-i18next)?$',
  message: 'This layer also runs in headless tasks and in Node.',
};

function createLayerConfig(directory, layerIndex) {
  const higherDirectories = LAYERS.slice(0, layerIndex).flat();
  const patterns = [DEVELOPMENT_IMPORTS, ADAPTER_IMPORTS, ICON_ROOT_IMPORT];
  if (higherDirectories.length > 0) {
    patterns.push({
      regex: `^(\\.\\./)+(${higherDirectories.join('|')})/`,
      message: `src/${directory} must not import from a higher layer.`,
    });
  }
  if (higherDirectories.includes('hooks') && directory !== 'platform') {
    patterns.push(REACT_IMPORTS);
  }
  return {
    files: [`src/${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = [
  { ignores: ['**/dist/', '**/build/', 'coverage/'] },
  ...reactNativeConfig,
  {
    files: ['test/**/*.js'],
    languageOptions: { globals: { jest: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.js', '{src,workbook,exporter,server}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS] }],
    },
  },
  ...LAYERS.flatMap((directories, layerIndex) =>
    directories.map(directory => createLayerConfig(directory, layerIndex)),
  ),
];
