const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const APP_SOURCE = ['index.js', 'App.js', 'src/**/*.js'];
const OFFLINE = 'Commaback never uses the network or opens an address.';

const NETWORK_NAMES = [
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'EventSource',
  'WebTransport',
  'RTCPeerConnection',
  'sendBeacon',
  'Linking',
  'openURL',
  'Networking',
  'SvgUri',
  'SvgFromUri',
  'SvgCssUri',
  'UploadTask',
  'DownloadTask',
  'prefetch',
  'downloadFileAsync',
  'downloadAsync',
  'createDownloadTask',
  'createDownloadResumable',
  'upload',
  'uploadAsync',
  'createUploadTask',
];
const REMOTE_ADDRESS = String.raw`/(^|:)\x2f\x2f|^(https?|wss?|mailto|tel|sms):|\bwww\./i`;

const offlineSyntax = [
  `Identifier[name=/^(${NETWORK_NAMES.join('|')})$/]`,
  `Literal[value=/^(expo.)?(${NETWORK_NAMES.join('|')})$/]`,
  `Literal[value=${REMOTE_ADDRESS}]`,
  `TemplateElement[value.raw=${REMOTE_ADDRESS}]`,
  `JSXText[value=${REMOTE_ADDRESS}]`,
  'ObjectExpression > Property[key.name="uri"]',
].map((selector) => ({ selector, message: OFFLINE }));

const namedRoute = {
  selector:
    'JSXOpeningElement[name.property.name="Screen"] > JSXAttribute[name.name="name"] > Literal',
  message: 'List routes in routes.js, where the offline tour finds them.',
};

// Stored data goes one way: screen, hook, service, repository. Each folder lists what it may import.
const ANYONE = ['domain', 'content'];
const INTERFACE = ['components', 'hooks', 'styles', 'i18n', 'assets'];
const LAYERS = {
  domain: [],
  content: [],
  styles: [],
  i18n: [],
  device: [],
  storage: [],
  services: ['storage'],
  hooks: ['services'],
  components: INTERFACE,
  screens: INTERFACE,
  navigation: [...INTERFACE, 'screens'],
};
const zones = [
  ...Object.entries(LAYERS).map(([layer, allowed]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [...new Set([layer, ...ANYONE, ...allowed])],
  })),
  { target: './App.js', from: './src/device' },
  { target: ['./src', './App.js', './index.js'], from: ['./dev', './test', './scripts'] },
];

module.exports = defineConfig([
  { ignores: ['dist/', 'android/', 'ios/', 'test-results/', '**/.expo/'] },
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }], 'prefer-const': 'error' },
  },
  {
    files: APP_SOURCE,
    // A comment can't switch the offline rules off.
    linterOptions: { noInlineConfig: true },
    rules: {
      'no-restricted-syntax': ['error', ...offlineSyntax, namedRoute],
      'no-restricted-globals': [
        'error',
        ...[
          'window',
          'global',
          'globalThis',
          'self',
          'navigator',
          'document',
          'location',
          'open',
        ].map((name) => ({ name, message: OFFLINE })),
        { name: '__DEV__', message: 'The dev entry hands stand-ins in.' },
      ],
      'no-eval': 'error',
      'no-new-func': 'error',
      'no-console': 'error',
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['src/domain/**', 'src/services/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random', message: 'Take random as an argument.' },
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
      ],
    },
  },
  {
    files: ['**/*.config.js', 'plugins/**', 'scripts/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**/*.test.js'], languageOptions: { globals: globals.jest } },
  {
    files: ['test/**/*.spec.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['*playwright*'],
              message: 'Use ./support/fixture, which watches the network.',
            },
          ],
        },
      ],
    },
  },
]);
