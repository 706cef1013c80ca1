import { Linter } from 'eslint';
import config from '../../eslint.config';

const SCREEN = 'src/screens/student/Sample.js';

const rulesBrokenBy = (code, file) =>
  new Linter().verify(code, config, `${process.cwd()}/${file}`).map(({ ruleId }) => ruleId);

test.each([
  "fetch('a');",
  'new XMLHttpRequest();',
  "new WebSocket('a');",
  "new EventSource('a');",
  "navigator.sendBeacon('a');",
  "globalThis['fetch']('a');",
  "import { Linking as Door } from 'react-native';",
  "import * as net from 'expo/fetch';",
  "File.downloadFileAsync('a');",
  "export const address = 'https://example.invalid';",
  'export const address = (host) => `wss://${host}`;',
  'export const Logo = ({ at }) => <Image source={{ uri: at }} />;',
  "fetch('a'); // eslint-disable-line",
])('the app’s source can’t say: %s', (code) => {
  expect(rulesBrokenBy(code, SCREEN)).toContain('no-restricted-syntax');
});

test.each([
  [SCREEN, '../../services/round'],
  [SCREEN, '../../../dev/demoFamily'],
  ['src/hooks/sample.js', '../storage/repository'],
  ['src/services/sample.js', '../device/files'],
  ['src/domain/sample.js', '../services/round'],
])('%s can’t import %s', (file, module) => {
  expect(rulesBrokenBy(`import '${module}';`, file)).toContain('import/no-restricted-paths');
});

test('a screen can use hooks and the rules', () => {
  expect(
    rulesBrokenBy("import '../../hooks/useRound';\nimport '../../domain/xp';", SCREEN),
  ).toEqual([]);
});

test('a browser test can’t step around the network monitor', () => {
  expect(rulesBrokenBy("import '@playwright/test';", 'test/browser/sample.spec.js')).toContain(
    'no-restricted-imports',
  );
});
