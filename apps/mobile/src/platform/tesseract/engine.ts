import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';

export interface Engine {
  readLine: (image: Uint8Array<ArrayBuffer>) => Promise<{ text: string; confidence: number }>;
  stop: () => Promise<unknown>;
}

/** Starts Tesseract in a web worker, from the files that the build copies to /vendor. */
export async function startEngine(): Promise<Engine> {
  const worker = await new Promise<Worker>((resolve, reject) => {
    const options = {
      workerPath: '/vendor/worker.min.js',
      corePath: '/vendor',
      langPath: '/vendor',
      workerBlobURL: false,
      cacheMethod: 'none',
      // When the language data fails to load, createWorker never settles and only this is told.
      errorHandler: reject,
    };
    // An English dictionary bends ingredients' names towards English words.
    createWorker('eng', OEM.LSTM_ONLY, options, { load_system_dawg: '0', load_freq_dawg: '0' }).then(
      resolve,
      reject,
    );
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SINGLE_LINE,
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
    debug_file: '/dev/null',
  });
  return {
    async readLine(image) {
      const { data } = await worker.recognize(new Blob([image]));
      return { text: data.text.trim(), confidence: data.confidence };
    },
    stop: () => worker.terminate(),
  };
}
