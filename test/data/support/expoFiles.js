// Stands in for expo-document-picker, expo-file-system and expo-sharing, after their documentation.

/** What a test sets up and looks at. `cache` holds each file's bytes by path. */
export const phone = {};

export const resetPhone = () =>
  Object.assign(phone, { cache: new Map(), sharedPaths: [], canShare: true, fileToPick: null });

export const Paths = { cache: 'cache' };

export class File {
  constructor(...parts) {
    this.uri = parts.join('/');
  }
  get size() {
    return phone.cache.get(this.uri).length;
  }
  create() {
    phone.cache.set(this.uri, Buffer.alloc(0));
  }
  write(chunk, { append } = {}) {
    phone.cache.set(this.uri, Buffer.concat(append ? [phone.cache.get(this.uri), chunk] : [chunk]));
  }
  async bytes() {
    return new Uint8Array(phone.cache.get(this.uri));
  }
}

export class Directory {
  constructor(...parts) {
    this.paths = [...phone.cache.keys()].filter((path) => path.startsWith(`${parts.join('/')}/`));
  }
  get exists() {
    return this.paths.length > 0;
  }
  delete() {
    for (const path of this.paths) phone.cache.delete(path);
  }
}

// A file whose type was not asked for is greyed out, so the parent can only cancel.
export async function getDocumentAsync({ type = '*/*' } = {}) {
  const { name, mimeType, bytes } = phone.fileToPick;
  if (![type].flat().some((asked) => asked === '*/*' || asked === mimeType)) {
    return { canceled: true, assets: null };
  }
  const uri = `cache/DocumentPicker/${name}`;
  phone.cache.set(uri, bytes);
  return { canceled: false, assets: [{ uri, name, mimeType, size: bytes.length }] };
}

export const isAvailableAsync = async () => phone.canShare;

export const shareAsync = async (path) => phone.sharedPaths.push(path);
