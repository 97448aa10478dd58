import type { Print } from './print';
import {
  blur,
  clamp,
  pixel,
  quantile,
  rasterOf,
  sample,
  sampleShrunk,
  shrink,
  spread,
  type Raster,
} from './raster';

/** The height of a letter on a page, in pixels. */
export const LETTER = 36;
const MOST_PIXELS = 9_000_000;

/** The part of the photo that holds the print, and where each of its pixels lies when it is level and to size. */
function frameOf({ angle, letterHeight, letters }: Print) {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const along = letters.map(({ x, y }) => x * cos + y * sin);
  const below = letters.map(({ x, y }) => y * cos - x * sin);
  const left = Math.min(...along) - letterHeight * 8;
  const top = Math.min(...below) - letterHeight * 3;
  const width = Math.max(...along) + letterHeight * 8 - left;
  const height = Math.max(...below) + letterHeight * 3 - top;
  const step = Math.max(letterHeight / LETTER, Math.sqrt((width * height) / MOST_PIXELS));
  return {
    step,
    fill: (valueAt: (photoX: number, photoY: number, index: number) => number) => {
      const columns = Math.ceil(width / step);
      return rasterOf(columns, Math.ceil(height / step), (x, y) => {
        const u = left + x * step;
        const v = top + y * step;
        return valueAt(u * cos - v * sin, u * sin + v * cos, y * columns + x);
      });
    },
  };
}

/** Wipes unbroken ink that is several letters tall: the pack's edges, frames and a barcode's bars. */
function wipeUprights({ width, height, data }: Raster): void {
  const widened = blur({ width, height, data }, 2, 0).data;
  const runs = new Int32Array(width);
  for (let index = 0; index < width * (height + 1); index++) {
    const x = index % width;
    const run = runs[x] ?? 0;
    const inked = (widened[index] ?? 0) > 0.25;
    runs[x] = inked ? run + 1 : 0;
    if (!inked && run > LETTER * 4) for (let up = 1; up <= run; up++) data[index - up * width] = 0;
  }
}

/** The print as level ink from 0 to 1 on a clean ground, whatever the shadows, glare and colours around it. */
export function cleanPage(photo: Raster, print: Print): Raster {
  const { step, fill } = frameOf(print);
  const source = step >= 2 ? blur(photo, Math.floor(step / 2)) : photo;
  const page = fill((x, y) => -print.polarity * sample(source, x, y));

  // The ground is what remains when everything thinner than a letter is wiped away.
  const cell = LETTER / 4;
  const ground = blur(spread(spread(shrink(blur(page, 1), cell, 'highest'), 2, Math.max), 2, Math.min), 1);
  const ink = rasterOf(
    page.width,
    page.height,
    (x, y) => sampleShrunk(ground, cell, x, y) - pixel(page, x, y),
  );
  const strongest = blur(spread(shrink(ink, cell, 'highest'), 2, Math.max), 2);
  // Most of a page is ground, so its usual "ink" is grain, which matters where the print is faint.
  const grain = Math.max(
    0,
    quantile(
      ink.data.filter((_, index) => index % 97 === 0),
      0.4,
    ),
  );
  const { data } = grain > print.contrast * 0.15 ? blur(ink, 1) : ink;
  const clean = fill((x, y, index) => {
    if (x < 0 || y < 0 || x > photo.width || y > photo.height) return 0;
    const full = sampleShrunk(strongest, cell, index % page.width, Math.floor(index / page.width));
    return clamp(((data[index] ?? 0) - grain) / Math.max(full - grain, print.contrast * 0.5), 0, 1);
  });
  wipeUprights(clean);
  return clean;
}
