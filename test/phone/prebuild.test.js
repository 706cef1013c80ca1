import fs from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';
import { NATIVE_LIBRARIES, PERMISSIONS_THROUGH_ANDROIDX } from './reviewed/nativeLibraries';
import { BUILD_TIMEOUT_MS, copyProjectTo, prebuild, scratchFolder } from './support/expoCli';
import { installedFiles, packageOf, sortedUnique } from './support/packages';

const INTERNET = 'android.permission.INTERNET';

const project = scratchFolder('prebuild');
const androidFile = (name) => path.join(project, 'android/app/src', name);
const iosFile = (name) => path.join(project, 'ios/Commaback', name);

const readText = (file) => fs.readFileSync(file, 'utf8');
const readPlist = (file) => plist.parse(readText(file));
const readXml = (file) => XML.parseXMLAsync(readText(file));
const manifestFile = (buildType) => androidFile(`${buildType}/AndroidManifest.xml`);
const readApplication = async () => (await readXml(manifestFile('main'))).manifest.application[0];

async function permissionsIn(file) {
  const { manifest } = await readXml(file);
  const entries = Object.keys(manifest)
    .filter((tag) => tag.startsWith('uses-permission'))
    .flatMap((tag) => manifest[tag].map((element) => element.$));
  const namesWhere = (matches) => entries.filter(matches).map((entry) => entry['android:name']);
  return {
    asked: namesWhere((entry) => entry['tools:node'] !== 'remove'),
    removed: namesWhere((entry) => entry['tools:node'] === 'remove'),
  };
}

beforeAll(() => {
  copyProjectTo(project);
  return prebuild(project);
}, BUILD_TIMEOUT_MS);

// Native code is linked once it is installed, even if no JavaScript imports it.
test('the libraries with native code are the reviewed ones', () => {
  const installed = installedFiles(/(\/AndroidManifest\.xml|\.podspec)$/).map(packageOf);
  expect(sortedUnique(installed)).toEqual(sortedUnique(NATIVE_LIBRARIES));
});

describe('Android', () => {
  test('the release build asks for no permission', async () => {
    expect(fs.readdirSync(androidFile('.')).sort()).toEqual(['debug', 'debugOptimized', 'main']);
    expect((await permissionsIn(manifestFile('main'))).asked).toEqual([]);
  });

  test('every permission in a library’s own manifest is removed', async () => {
    const manifests = installedFiles(/\/AndroidManifest\.xml$/);
    const wanted = (await Promise.all(manifests.map(permissionsIn))).flatMap(({ asked }) => asked);
    expect(wanted).toEqual(expect.arrayContaining([INTERNET, 'android.permission.VIBRATE']));

    const { removed } = await permissionsIn(manifestFile('main'));
    expect(wanted.filter((name) => !removed.includes(name))).toEqual([]);
  });

  test.each(Object.entries(PERMISSIONS_THROUGH_ANDROIDX))(
    'the permissions that come through %s are removed',
    async (dependency, wanted) => {
      const gradleFiles = installedFiles(/\/android\/build\.gradle(\.kts)?$/);
      expect(gradleFiles.filter((file) => readText(file).includes(dependency))).not.toEqual([]);

      const { removed } = await permissionsIn(manifestFile('main'));
      expect(wanted.filter((name) => !removed.includes(name))).toEqual([]);
    },
  );

  test.each(['debug', 'debugOptimized'])('a %s build can reach Metro', async (buildType) => {
    expect((await permissionsIn(manifestFile(buildType))).asked).toContain(INTERNET);
  });

  test('updates are off', async () => {
    expect((await readApplication())['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });

  test('backup is off', async () => {
    const attributes = (await readApplication()).$;
    expect(attributes['android:allowBackup']).toBe('false');
    expect(attributes['android:fullBackupContent']).toBeUndefined();
  });

  test.each(['cloud-backup', 'device-transfer'])('%s takes nothing', async (route) => {
    const resource = (await readApplication()).$['android:dataExtractionRules'];
    expect(resource).toMatch(/^@xml\//);
    const rules = await readXml(androidFile(`main/res/${resource.slice(1)}.xml`));

    const folders = ['root', 'file', 'database', 'sharedpref'];
    const domains = [...folders, 'external', ...folders.map((folder) => `device_${folder}`)];
    expect(rules['data-extraction-rules'][route]).toEqual([
      { exclude: domains.map((domain) => ({ $: { domain, path: '.' } })) },
    ]);
  });
});

describe('iOS', () => {
  test('there is no usage string, background mode or file sharing', () => {
    const keys = Object.keys(readPlist(iosFile('Info.plist')));
    expect(keys).toContain('CFBundleIdentifier');
    const access = /Usage|Background|^BGTask|Bonjour|FileSharing|DocumentsInPlace|Ubiquitous/;
    expect(keys.filter((key) => access.test(key))).toEqual([]);
  });

  test('there is no entitlement, such as iCloud or push', () => {
    expect(readPlist(iosFile('Commaback.entitlements'))).toEqual({});
  });

  test('no arbitrary loads are allowed', () => {
    expect(readPlist(iosFile('Info.plist')).NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      // Debug builds share this file, and reach Metro through it.
      NSAllowsLocalNetworking: true,
    });
  });

  test('updates are off', () => {
    expect(readPlist(iosFile('Supporting/Expo.plist')).EXUpdatesEnabled).toBe(false);
  });

  test('the privacy manifest ships, and declares no tracking and no collected data', () => {
    expect(readText(iosFile('../Commaback.xcodeproj/project.pbxproj'))).toContain(
      'PrivacyInfo.xcprivacy in Resources',
    );
    expect(readPlist(iosFile('PrivacyInfo.xcprivacy'))).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('the privacy manifest gives exactly the API reasons that the libraries need', () => {
    const reasonsIn = (file) =>
      (readPlist(file).NSPrivacyAccessedAPITypes ?? []).flatMap((api) =>
        api.NSPrivacyAccessedAPITypeReasons.map((why) => `${api.NSPrivacyAccessedAPIType} ${why}`),
      );
    const needed = sortedUnique(installedFiles(/\.xcprivacy$/).flatMap(reasonsIn));
    expect(needed).toContain('NSPrivacyAccessedAPICategoryFileTimestamp C617.1');
    expect(reasonsIn(iosFile('PrivacyInfo.xcprivacy')).sort()).toEqual(needed);
  });

  test('the database’s folder is excluded from iCloud before the app starts', () => {
    const [sqliteModule] = installedFiles(/\/expo-sqlite\/ios\/SQLiteModule\.swift$/);
    expect(readText(sqliteModule)).toContain('documentDirectory?.appendingPathComponent("SQLite")');

    const steps = [
      /didFinishLaunchingWithOptions/,
      /\.documentDirectory/,
      /appendingPathComponent\("SQLite"/,
      /createDirectory/,
      /isExcludedFromBackup = true/,
      /setResourceValues/,
      /startReactNative/,
    ];
    const inOrder = new RegExp(steps.map(({ source }) => source).join('.*'), 's');
    expect(readText(iosFile('AppDelegate.swift'))).toMatch(inOrder);
  });
});
