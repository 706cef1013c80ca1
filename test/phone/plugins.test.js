import fs from 'node:fs';
import path from 'node:path';
import withDebugInternet from '../../plugins/withDebugInternet';
import withNoAndroidTransfer from '../../plugins/withNoAndroidTransfer';
import withNoICloudBackup from '../../plugins/withNoICloudBackup';
import { scratchFolder } from './support/expoCli';

const scratch = scratchFolder('plugins');

const modsOf = (plugin) => plugin({ name: 'App', slug: 'app' }).mods;

async function changeAppDelegate(contents) {
  const { appDelegate } = modsOf(withNoICloudBackup).ios;
  return (await appDelegate({ modRequest: {}, modResults: { contents } })).modResults.contents;
}

function androidProjectWith(...buildTypes) {
  const platformProjectRoot = path.join(scratch, buildTypes.join('-'));
  const manifestOf = (type) =>
    path.join(platformProjectRoot, 'app/src', type, 'AndroidManifest.xml');
  for (const file of buildTypes.map(manifestOf)) {
    fs.mkdirSync(path.dirname(file), { recursive: true });
    fs.writeFileSync(file, '<manifest xmlns:android="android"><application/></manifest>');
  }
  return {
    addInternet: () =>
      modsOf(withDebugInternet).android.dangerous({ modRequest: { platformProjectRoot } }),
    readDebugManifest: () => fs.readFileSync(manifestOf('debug'), 'utf8'),
  };
}

describe('a changed template stops the build', () => {
  test('when the app delegate has lost its first line', async () => {
    await expect(changeAppDelegate('class AppDelegate {}')).rejects.toThrow('Failed to match');
  });

  test('when the manifest has no application', async () => {
    const { manifest } = modsOf(withNoAndroidTransfer).android;
    await expect(manifest({ modRequest: {}, modResults: { manifest: {} } })).rejects.toThrow(
      'MainApplication',
    );
  });

  test('when a debug manifest is missing', async () => {
    await expect(androidProjectWith('debug').addInternet()).rejects.toThrow('debugOptimized');
  });
});

describe('a second prebuild changes nothing', () => {
  test('in the app delegate', async () => {
    const once = await changeAppDelegate('    let delegate = ReactNativeDelegate()');
    expect(once).toContain('isExcludedFromBackup');
    expect(await changeAppDelegate(once)).toBe(once);
  });

  test('in the debug manifests', async () => {
    const { addInternet, readDebugManifest } = androidProjectWith('debug', 'debugOptimized');
    await addInternet();
    await addInternet();
    expect(readDebugManifest().match(/INTERNET/g)).toHaveLength(1);
  });
});
