import fs from 'node:fs';
import { isLibraryFile, pathInLibrary } from './packages';

const MADE_BY_BUNDLER = /^(\0polyfill:|__prelude__$)/;

function originOf(source) {
  if (MADE_BY_BUNDLER.test(source)) return 'bundler';
  return isLibraryFile(source) ? 'library' : 'app';
}

/** Each module in an unminified bundle, with its `source` as written and its `output` as bundled. */
export function modulesIn(bundleFile) {
  const { sources, sourcesContent } = JSON.parse(fs.readFileSync(`${bundleFile}.map`));
  // The map lists modules in the bundle's order: first the polyfills, then one for each `__d(`.
  const outputs = fs
    .readFileSync(bundleFile, 'utf8')
    .split(/^__d\(/m)
    .slice(1);
  const polyfillCount = sources.length - outputs.length;

  return sources.map((file, index) => ({
    name: pathInLibrary(file).replace(/^\//, ''),
    origin: originOf(file),
    source: sourcesContent[index],
    output: outputs[index - polyfillCount] ?? '',
  }));
}
