import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useReference } from '../../../data/reference';
import { readListInPhoto } from '../../../platform/ocr';
import type { Photo } from '../../../platform/ocr.types';
import { withEditedPhoto, type PhotoEdit } from '../../../platform/photos';

/** Reads a photo's list, with its progress. Stopping or leaving ends the work. */
export function useReading(photo: Photo) {
  const reference = useReference();
  const [progress, setProgress] = useState(0);
  const job = useRef<AbortController>(null);
  useEffect(() => () => job.current?.abort(), []);

  const mutation = useMutation({
    mutationFn(edit: PhotoEdit) {
      const { signal } = (job.current = new AbortController());
      setProgress(0);
      // A second attempt at the photo starts its own count again.
      const onProgress = (share: number) => setProgress((shown) => Math.max(shown, share));
      const read = (edited: Photo) => readListInPhoto(edited, { reference, onProgress, signal });
      return edit.turns === 0 && !edit.crop ? read(photo) : withEditedPhoto(photo, edit, read);
    },
    meta: { showsOwnError: true },
  });
  const stop = () => {
    job.current?.abort();
    mutation.reset();
  };
  return { ...mutation, progress, stop };
}
