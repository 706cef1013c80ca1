const fs = require('node:fs');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.transformerPath = require.resolve('./plugins/asciiJsonTransformer');
// Expo doesn't notice edits to a custom transformer, and would reuse its old output.
config.cacheVersion = fs.readFileSync(require.resolve('./plugins/asciiModuleFor'), 'utf8');

// Tree shaking drops App.js's bare import of the app's text, so it is run from here.
const { getModulesRunBeforeMainModule } = config.serializer;
config.serializer.getModulesRunBeforeMainModule = (entry) => [
  ...getModulesRunBeforeMainModule(entry),
  require.resolve('./src/i18n'),
];

module.exports = config;
