import { copyFile, mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';

const app = createRequire(new URL('../apps/mobile/package.json', import.meta.url));
const tesseract = createRequire(app.resolve('tesseract.js'));
const detector = createRequire(app.resolve('barcode-detector'));

/** Copies what the label and barcode readers would otherwise fetch from a CDN to `webFolder/vendor`. */
export async function copyVendorFiles(webFolder: string): Promise<void> {
  const files = [
    app.resolve('tesseract.js/dist/worker.min.js'),
    app.resolve('@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz'),
    // A browser fetches one of these three, the fastest that it can run.
    ...['lstm', 'simd-lstm', 'relaxedsimd-lstm'].map((build) =>
      tesseract.resolve(`tesseract.js-core/tesseract-core-${build}.wasm.js`),
    ),
    detector.resolve('zxing-wasm/reader/zxing_reader.wasm'),
  ];
  const folder = join(webFolder, 'vendor');
  await mkdir(folder, { recursive: true });
  await Promise.all(files.map((file) => copyFile(file, join(folder, basename(file)))));
}
