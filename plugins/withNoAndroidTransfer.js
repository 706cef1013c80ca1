const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');

const RULES_NAME = 'data_extraction_rules';

// Excluding "root" doesn't cover the folders inside it, so every domain is named.
const DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

const excludeEverything = () => ({
  exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })),
});

async function writeRules(mod) {
  const resources = await AndroidConfig.Paths.getResourceFolderAsync(mod.modRequest.projectRoot);
  const rules = { 'cloud-backup': excludeEverything(), 'device-transfer': excludeEverything() };
  await XML.writeXMLAsync({
    path: path.join(resources, 'xml', `${RULES_NAME}.xml`),
    xml: { 'data-extraction-rules': rules },
  });
  return mod;
}

function pointToRules(mod) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
  return mod;
}

/** From Android 12, `allowBackup: false` no longer stops a transfer to a new phone. These rules do. */
module.exports = function withNoAndroidTransfer(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', writeRules]), pointToRules);
};
