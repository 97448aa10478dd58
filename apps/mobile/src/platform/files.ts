import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from './files.types';

const SHARED = 'Shared';
/** The folders of the cache into which Expo's modules copy what the user picks. */
const PICKED = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];

function removeFolder(name: string): void {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

export const files: Files = {
  // Android's sheet closes before the chosen app has read the file, so it stays until the next one replaces it.
  async save({ name, mimeType, text }) {
    removeFolder(SHARED);
    const file = new File(Paths.cache, SHARED, name);
    file.create({ intermediates: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  // Any type is offered, since Android's providers give a JSON file several, and would grey it out.
  async pick(read) {
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    const copy = new File(assets[0].uri);
    return read(copy).finally(() => copy.delete());
  },

  clear: () => [SHARED, ...PICKED].forEach(removeFolder),
};
