// What a browser lacks: a secure store, a share sheet and a file system.
import { getDocumentAsync } from 'expo-document-picker';

export const secretsUnder = (prefix) => ({
  read: async (key) => localStorage.getItem(`${prefix}.${key}`),
  write: async (key, value) => localStorage.setItem(`${prefix}.${key}`, value),
});

const leftoverUrls = [];

export const files = {
  canShare: async () => true,

  async share({ name, mimeType, chunks }) {
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
    leftoverUrls.push(link.href);
    link.click();
  },

  async pick() {
    const { canceled, assets } = await getDocumentAsync({ base64: false });
    if (canceled) return null;
    const [{ file, uri }] = assets;
    leftoverUrls.push(uri);
    return { size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) };
  },

  clearLeftovers: async () => leftoverUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
};
