// Stands in for the part of expo-file-system that the app uses, over a real folder.
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

class Entry {
  constructor(base, ...names) {
    this.path = path.join(fileURLToPath(base.uri ?? base), ...names);
    this.uri = pathToFileURL(this.path).href;
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {}

export class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }

  create({ intermediates = false, overwrite = false } = {}) {
    if (intermediates) fs.mkdirSync(path.dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }

  write(content, { append = false } = {}) {
    fs.writeFileSync(this.path, content, { flag: append ? 'a' : 'w' });
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
}

export const Paths = {};

export function startWithEmptyCache(folder) {
  fs.rmSync(folder, { recursive: true, force: true });
  fs.mkdirSync(folder);
  Paths.cache = new Directory(pathToFileURL(folder).href);
}
