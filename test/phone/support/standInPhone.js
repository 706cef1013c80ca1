import fs from 'node:fs';
import vm from 'node:vm';
import { createMemoryDatabase } from '../../support/memoryDatabase';
import { createStandInScreen, WINDOW } from './standInScreen';
import { createStandInSqlite } from './standInSqlite';

const WARNING_LEVEL = 2;
const NOT_IN_THE_APP = { ExpoGo: null, ExpoUpdates: null, EXDevLauncher: null };

const withConstants = (constants) => ({ getConstants: () => constants });

const withFallback = (known, fallbackFor) =>
  new Proxy(known, { get: (target, key) => (key in target ? target[key] : fallbackFor(key)) });

function fileSystemOf(record) {
  class Entry {
    exists = true;
    constructor(uri) {
      this.uri = uri;
    }
    validatePath() {}
    delete() {
      record('FileSystem.delete', this.uri);
    }
  }
  return { cacheDirectory: 'file:///cache/', FileSystemFile: Entry, FileSystemDirectory: Entry };
}

/**
 * Starts a release bundle's JavaScript in Node. Any native call not spelled out here is recorded
 * and does nothing, so this shows that the bundle holds together, not that a phone accepts it.
 */
export async function launchOnStandInPhone(bundleFile) {
  const calls = [];
  const problems = [];
  const record = (name, ...args) => void calls.push({ name, args });
  // Not an arrow function, since libraries also extend native classes.
  const recordedAs = (name) =>
    function (...args) {
      record(name, ...args);
    };
  const recorder = (name, known = {}) =>
    withFallback(known, (method) => recordedAs(`${name}.${String(method)}`));
  const screen = createStandInScreen();

  const modules = {
    AccessibilityInfo: { isReduceMotionEnabled: (answer) => answer(false) },
    AccessibilityManager: { getCurrentReduceMotionState: (answer) => answer(false) },
    DeviceInfo: withConstants({ Dimensions: { window: WINDOW, screen: WINDOW } }),
    ExceptionsManager: { reportException: ({ message }) => problems.push(message) },
    ExpoAsset: { downloadAsync: async (address) => address },
    ExpoFontLoader: { getLoadedFonts: () => [] },
    ExponentConstants: { manifest: '{}' },
    ExpoSQLite: await createStandInSqlite(await createMemoryDatabase()),
    FileSystem: fileSystemOf(record),
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: { now: () => performance.now() },
    PlatformConstants: withConstants({ reactNativeVersion: { major: 0, minor: 86 } }),
    SourceCode: withConstants({ scriptURL: 'file:///app/main.jsbundle' }),
  };
  const nativeModules = withFallback(
    { ...NOT_IN_THE_APP, NativeReactNativeFeatureFlagsCxx: withFallback({}, () => () => false) },
    (name) => recorder(name, { ...withConstants({}), ...modules[name] }),
  );

  const globals = {
    RN$Bridgeless: true,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    RN$registerCallableModule: () => {},
    __nativeComponentRegistry__hasComponent: () => true,
    nativeModuleProxy: nativeModules,
    nativeFabricUIManager: recorder('Views', screen.viewManager),
    nativeLoggingHook: (message, level) => level >= WARNING_LEVEL && problems.push(message),
    expo: { modules: nativeModules },
    setTimeout: (run, ms) => setTimeout(run, ms).unref(),
    setInterval: (run, ms) => setInterval(run, ms).unref(),
    clearTimeout,
    clearInterval,
    requestAnimationFrame: () => 0,
    cancelAnimationFrame: () => {},
    TextEncoder,
  };
  vm.runInNewContext(fs.readFileSync(bundleFile, 'utf8'), globals, { filename: bundleFile });
  if (problems.length > 0) throw new Error(`The bundle failed to load: ${problems.join('\n')}`);
  globals.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });
  return { calls, problems, screen };
}
