import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

const EXPORTS_FOLDER = 'exports';
// Where the picker leaves its copy of a chosen file.
const PICKED_FOLDER = 'DocumentPicker';

export const files = {
  canShare: isAvailableAsync,

  async share({ name, mimeType, chunks }) {
    const file = new File(Paths.cache, EXPORTS_FOLDER, name);
    file.create({ intermediates: true, overwrite: true });
    for (const chunk of chunks) file.write(chunk, { append: true });
    await shareAsync(file.uri, { mimeType });
  },

  // Any type can be picked, since mail and drive apps rename and retype what they carry.
  async pick() {
    const { canceled, assets } = await getDocumentAsync({ type: '*/*' });
    if (canceled) return null;
    const file = new File(assets[0].uri);
    return { size: file.size, read: () => file.bytes() };
  },

  async clearLeftovers() {
    for (const name of [EXPORTS_FOLDER, PICKED_FOLDER]) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};
