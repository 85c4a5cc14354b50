const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** A module may import from its own layer and from the layers after it. */
const IMPORT_LAYERS = [
  ['dev', 'test'],
  ['index.tsx', 'app.config.ts', 'plugins'],
  ['app'],
  ['components'],
  ['hooks'],
  ['contexts'],
  ['services/state'],
  ['services/storage', 'services/backup', 'services/input'],
  ['services/model'],
  ['services/actions'],
  ['services/constraints'],
  ['services/keys'],
  ['services/common'],
];

const layerZones = IMPORT_LAYERS.slice(1).map((target, index) => ({
  target,
  from: IMPORT_LAYERS.slice(0, index + 1).flat(),
}));

const UI_DIRECTORIES = ['app', 'components', 'hooks', 'contexts'];
const SHIPPED_FILES = ['index.tsx', `{${UI_DIRECTORIES},services,plugins}/**`];
const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_METHODS = [
  'sendBeacon',
  'downloadFileAsync',
  'downloadAsync',
  'uploadAsync',
  'createDownloadTask',
  'createUploadTask',
];
const OFFLINE_MESSAGE = 'Shipped code must not use the network.';
const ENVIRONMENT_MESSAGE = 'Shipped code must not branch on the environment. Inject a service.';

const networkModules = {
  regex: '^(expo/fetch|(node:)?(https?|http2|net|tls|dgram|dns))$',
  message: OFFLINE_MESSAGE,
};
const reactModules = {
  regex: '^(react|expo|@react-native|@expo|@gorhom|lucide|styled-components|zustand$)',
  message: 'Services must run in plain Node. Native libraries belong in services/bindings.',
};

module.exports = defineConfig([
  globalIgnores(['android', 'build', 'dev/dist', '**/.expo', '**/expo-env.d.ts']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            { target: 'services', from: ['dev', 'test', ...UI_DIRECTORIES] },
            { target: UI_DIRECTORIES, from: 'services/bindings' },
          ],
        },
      ],
      // These parse every imported package, and tsc reports the same errors.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: SHIPPED_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_APIS.map((name) => ({ name, message: OFFLINE_MESSAGE })),
        { name: '__DEV__', message: ENVIRONMENT_MESSAGE },
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_APIS, ...NETWORK_METHODS].map((property) => ({
          property,
          message: OFFLINE_MESSAGE,
        })),
        { object: 'Platform', property: 'OS', message: ENVIRONMENT_MESSAGE },
        { object: 'Platform', property: 'select', message: ENVIRONMENT_MESSAGE },
        { object: 'process', property: 'env', message: ENVIRONMENT_MESSAGE },
      ],
      'no-restricted-imports': ['error', { patterns: [networkModules] }],
    },
  },
  {
    files: ['services/**'],
    ignores: ['services/bindings/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [networkModules, reactModules] }] },
  },
]);
