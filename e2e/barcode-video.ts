import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

const [WIDTH, HEIGHT, ZOOM] = [640, 480, 4];

/** Writes a Y4M video for Chromium's fake camera, which shows each code in turn for a second. */
export async function writeBarcodeVideo(path: string, codes: { format: string; text: string }[]) {
  const wasm = createRequire(import.meta.url).resolve('zxing-wasm/writer/zxing_writer.wasm');
  prepareZXingModule({ overrides: { wasmBinary: await readFile(wasm) } });

  const parts = [Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\n`)];
  for (const { format, text } of codes) {
    const { data, width, height } = (await writeBarcode(text, { format })).symbol;
    const brightness = Buffer.alloc(WIDTH * HEIGHT).map((_, index) => {
      const x = Math.floor(((index % WIDTH) - WIDTH / 2) / ZOOM + width / 2);
      const y = Math.floor((Math.floor(index / WIDTH) - HEIGHT / 2) / ZOOM + height / 2);
      return x >= 0 && x < width && data[y * width + x] === 0 ? 30 : 220;
    });
    const colour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
    for (let frame = 0; frame < 5; frame++) parts.push(Buffer.from('FRAME\n'), brightness, colour);
  }
  await writeFile(path, parts);
}
