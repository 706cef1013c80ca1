const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const asciiModuleFor = require('./asciiModuleFor');

const expoTransformer = require(getDefaultConfig(path.join(__dirname, '../..')).transformerPath);

/** Expo's Metro transformer, except that JSON files reach it as smaller JavaScript modules. */
function transform(config, projectRoot, filename, data, options) {
  const [name, source] = filename.endsWith('.json')
    ? [`${filename}.js`, Buffer.from(asciiModuleFor(data.toString()))]
    : [filename, data];
  return expoTransformer.transform(config, projectRoot, name, source, options);
}

module.exports = { ...expoTransformer, transform };
