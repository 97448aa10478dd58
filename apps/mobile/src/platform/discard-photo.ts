import { File, Paths } from 'expo-file-system';
import type { Photo } from './ocr.types';

/** Deletes the app's own copy of a photo, and never one in the user's library. */
export function discardPhoto({ uri }: Photo): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}
