import { bundledReference } from '@skingrade/core';
import { createWorker } from 'tesseract.js';
import { readListInPhoto } from '../../apps/mobile/src/platform/ocr.web';
import { renderLabel } from './render';

/** What the evaluation calls in the page. */
const tools = {
  renderLabel,
  async readAsTheAppDoes(uri: string): Promise<string> {
    const job = {
      reference: bundledReference,
      onProgress: () => undefined,
      signal: new AbortController().signal,
    };
    return (await readListInPhoto({ uri, width: 0, height: 0 }, job)).join('\n');
  },
  async readWithPlainTesseract(uri: string): Promise<string> {
    // Drawn first, so that the baseline gets the photo's EXIF orientation too.
    const image = await createImageBitmap(await (await fetch(uri)).blob());
    const canvas = new OffscreenCanvas(image.width, image.height);
    canvas.getContext('2d')?.drawImage(image, 0, 0);
    const paths = { workerPath: '/vendor/worker.min.js', corePath: '/vendor', langPath: '/vendor' };
    const worker = await createWorker('eng', undefined, { ...paths, workerBlobURL: false });
    const { data } = await worker.recognize(canvas);
    await worker.terminate();
    return data.text;
  },
};

declare global {
  interface Window {
    tools: typeof tools;
  }
}
window.tools = tools;
