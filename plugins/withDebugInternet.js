const fs = require('node:fs');
const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const { ensureToolsAvailable, readAndroidManifestAsync, writeAndroidManifestAsync } =
  AndroidConfig.Manifest;

const INTERNET = 'android.permission.INTERNET';
const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];

async function grantInternet(manifestFile) {
  if (!fs.existsSync(manifestFile)) throw new Error(`The template has no ${manifestFile}`);
  const xml = ensureToolsAvailable(await readAndroidManifestAsync(manifestFile));
  const others = (xml.manifest['uses-permission'] ?? []).filter(
    (permission) => permission.$['android:name'] !== INTERNET,
  );
  // "replace" overrules the main manifest's "remove" for this build type alone.
  const internet = { $: { 'android:name': INTERNET, 'tools:node': 'replace' } };
  xml.manifest['uses-permission'] = [...others, internet];
  await writeAndroidManifestAsync(manifestFile, xml);
}

/** app.json blocks INTERNET, but a debug build needs it to load its code from Metro. */
module.exports = function withDebugInternet(config) {
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const sources = path.join(mod.modRequest.platformProjectRoot, 'app/src');
      for (const buildType of DEBUG_BUILD_TYPES) {
        await grantInternet(path.join(sources, buildType, 'AndroidManifest.xml'));
      }
      return mod;
    },
  ]);
};
