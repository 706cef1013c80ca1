import en from '../../src/i18n/locales/en.json';
import { BUNDLED_PACKAGES } from './reviewed/bundledPackages';
import { MAY_LOSE_A_BARE_IMPORT } from './reviewed/droppedImports';
import { NETWORK_MODULES } from './reviewed/networkModules';
import { modulesIn } from './support/bundledModules';
import { BUILD_TIMEOUT_MS, exportBundles, scratchFolder } from './support/expoCli';
import { packageOf, sortedUnique } from './support/packages';
import { launchOnStandInPhone } from './support/standInPhone';

const NETWORK_NAMES = [
  'fetch',
  'ExpoFetchModule',
  'XMLHttpRequest',
  '(RCT)?Networking',
  'WebSocket(Module)?',
  'EventSource',
  'WebTransport',
  'RTCPeerConnection',
  'sendBeacon',
  'Linking',
  'openURL',
  'prefetch(Image)?',
  'Svg(Css|From)?Uri',
  '(download|upload)(File)?Async',
  '(create)?(Download|Upload)(Task|Resumable)',
];
const NETWORK_API = new RegExp(`\\b(${NETWORK_NAMES.join('|')})\\b`);
const COMMENT_LINES = /^\s*(\/\/.*|\/\*[^]*?\*\/)/gm;

const folder = scratchFolder('bundle');
let bundles;
let modules;

const namesWhere = (matches) => sortedUnique(modules.filter(matches).map(({ name }) => name));
const countOf = (pattern, text) => text.match(pattern)?.length ?? 0;

// This is the JavaScript that Hermes compiles. The bytecode's own map omits modules with no code.
beforeAll(async () => {
  bundles = await exportBundles(folder, '--source-maps', '--no-bytecode', '--no-minify');
  modules = Object.values(bundles).flatMap(modulesIn);
}, BUILD_TIMEOUT_MS);

test('the packages inside are the reviewed ones', () => {
  const packages = namesWhere(({ origin }) => origin === 'library').map(packageOf);
  expect(sortedUnique(packages)).toEqual(sortedUnique(BUNDLED_PACKAGES));
});

test('the modules that name a network API are the reviewed ones', () => {
  const found = namesWhere(({ source }) => NETWORK_API.test(source.replace(COMMENT_LINES, '')));
  expect(found).toEqual(NETWORK_MODULES.flatMap((entry) => entry.modules).sort());
});

test('nothing comes from dev/, test/ or scripts/', () => {
  const outsideSrc = namesWhere(({ origin, name }) => origin === 'app' && !name.startsWith('src/'));
  expect(outsideSrc).toEqual(['App.js', 'index.js']);
});

test('tree shaking drops no import that matters', () => {
  const losers = namesWhere(
    ({ source, output }) => countOf(/^import ['"]/gm, source) > countOf(/^ {2}require\(/gm, output),
  );
  expect(losers).toEqual(Object.keys(MAY_LOSE_A_BARE_IMPORT).sort());
});

describe.each(['android', 'ios'])('the %s bundle, started on a stand-in phone', (platform) => {
  let phone;
  const callsTo = (pattern) => phone.calls.filter(({ name }) => pattern.test(name));

  beforeAll(async () => {
    phone = await launchOnStandInPhone(bundles[platform]);
    await phone.screen.waitFor(en.welcome.start);
  });

  test('shows the welcome screen, with no warning or error', () => {
    expect(phone.problems).toEqual([]);
    expect(phone.screen.texts()).toContain(en.welcome.promise);
  });

  test('clears old exports through the real expo-file-system', () => {
    expect(callsTo(/^FileSystem\.delete$/).flatMap(({ args }) => args)).toEqual([
      'file:///cache/exports',
      'file:///cache/DocumentPicker',
    ]);
  });

  test('takes its fonts from inside the app, and calls no network module', () => {
    const fontAddresses = callsTo(/^ExpoFontLoader\.loadAsync$/).map(({ args }) => args[1]);
    expect(sortedUnique(fontAddresses.map((address) => new URL(address).protocol))).toEqual([
      'file:',
    ]);
    expect(callsTo(/^(Networking|WebSocketModule|ExpoFetchModule|ImageLoader)\.|openURL/)).toEqual(
      [],
    );
  });
});
