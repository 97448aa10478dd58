import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from './files.types';

/** Safari reads a download's address some time after the click. */
const DOWNLOAD_MS = 30_000;

export const files: Files = {
  save({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
    return Promise.resolve();
  },

  async pick(read) {
    const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (!asset?.file) return null;
    URL.revokeObjectURL(asset.uri);
    return read(asset.file);
  },

  // The browser keeps no copy.
  clear: () => undefined,
};
