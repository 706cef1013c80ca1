import fs from 'node:fs';
import path from 'node:path';
import { ROOT } from './expoCli';

const NODE_MODULES = path.join(ROOT, 'node_modules');

let everyFile;

export function installedFiles(pattern) {
  everyFile ??= fs
    .readdirSync(NODE_MODULES, { recursive: true })
    .map((file) => path.join(NODE_MODULES, file).replaceAll('\\', '/'));
  return everyFile.filter((file) => pattern.test(file));
}

export const isLibraryFile = (file) => file.includes('node_modules/');

/** The path from the package's name on, which is the same however npm nests the package. */
export const pathInLibrary = (file) => file.split('node_modules/').at(-1);

export const packageOf = (file) => pathInLibrary(file).match(/^(@[^/]+\/)?[^/]+/)[0];

export const sortedUnique = (items) => [...new Set(items)].sort();
