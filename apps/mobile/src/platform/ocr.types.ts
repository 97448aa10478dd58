import type { Reference } from '@skingrade/core';

/** An image file on this device. Its size is as it is shown, after any EXIF rotation. */
export interface Photo {
  uri: string;
  width: number;
  height: number;
}

export interface ReadingJob {
  reference: Reference;
  /** Told the share of the work that is done, from 0 to 1. */
  onProgress: (share: number) => void;
  signal: AbortSignal;
}

/** The rows of the ingredient list in a photo, read on this device. There are none if it shows no list. */
export type ReadListInPhoto = (photo: Photo, job: ReadingJob) => Promise<string[]>;
