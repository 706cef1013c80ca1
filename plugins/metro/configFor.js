const fs = require('node:fs');
const { getDefaultConfig } = require('expo/metro-config');

/** Shared by the phone and the browser, so the browser tests run code that was compiled alike. */
module.exports = function configFor(projectRoot) {
  const config = getDefaultConfig(projectRoot);

  config.transformerPath = require.resolve('./asciiJsonTransformer');
  // Expo doesn't notice edits to a custom transformer, and would reuse its old output.
  config.cacheVersion = fs.readFileSync(require.resolve('./asciiModuleFor'), 'utf8');

  // With inline requires, start-up runs only the modules that the first screen uses.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
