const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const { readdirSync } = require('node:fs');
const path = require('node:path');

const ALLOWED_IMPORTS_BY_LAYER = {
  domain: [],
  ui: [],
  services: ['domain'],
  platform: ['domain', 'services'],
  store: ['domain', 'services'],
  components: ['domain', 'ui'],
  features: ['domain', 'ui', 'services', 'store', 'components'],
  shell: ['domain', 'ui', 'services', 'store', 'components', 'features'],
  app: ['features', 'shell'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS_BY_LAYER).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
  message: `Layer "${layer}" may import: ${allowedLayers.join(', ') || 'no other layer'}.`,
}));

const featureZones = readdirSync(path.join(__dirname, 'src/features')).map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
  message: 'Use a route, or a prop passed by src/shell, to reach another feature.',
}));

const releaseZone = {
  target: ['./src', './index.ts'],
  from: ['./dev', './test'],
  message: 'Only tests may import dev/ and test/.',
};

const NATIVE_MODULES = [
  '@react-native-community/datetimepicker',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-localization',
  'expo-notifications',
  'expo-print',
  'expo-sharing',
  'react-native-blob-util',
  'react-native-mmkv',
].map((name) => ({ name, message: 'Only src/platform may import this module; use a service.' }));

const BARREL_MODULES = ['lucide-react-native', '@expo-google-fonts/inter'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the single module: Metro bundles the whole barrel.',
}));

const HERMES_MESSAGE = 'Hermes lacks this API or implements it unreliably.';
const HERMES_MISSING_PROPERTIES = [
  ...[
    'toSorted',
    'union',
    'intersection',
    'difference',
    'symmetricDifference',
    'isSubsetOf',
    'isSupersetOf',
    'isDisjointFrom',
    'toBase64',
    'fromBase64',
    'formatRange',
    'formatToParts',
  ].map((property) => ({ property })),
  { object: 'Array', property: 'fromAsync' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'Intl', allowProperties: ['Collator', 'NumberFormat', 'DateTimeFormat'] },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'build', 'dev/preview/dist', '**/.expo']),
  expoConfig,
  {
    // These rules parse every imported package, and tsc already reports the same errors.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones, releaseZone] },
      ],
      'no-restricted-imports': ['error', { paths: [...BARREL_MODULES, ...NATIVE_MODULES] }],
      'no-restricted-properties': ['error', ...HERMES_MISSING_PROPERTIES],
    },
  },
  {
    files: ['src/platform/**'],
    rules: { 'no-restricted-imports': ['error', { paths: BARREL_MODULES }] },
  },
]);
