import { LETTER } from './page';
import { blur, clamp, pixel, quantile, rasterOf, spread, type Raster } from './raster';

/** Anything fainter is the grain of an empty stretch, which must not be darkened into letters. */
const FAINTEST_PRINT = 0.18;
const WIDEST_GLARE = LETTER * 6;
const WORD_GAP = LETTER / 3;

/** Darkens the stretches of a line that a highlight has washed out, to match the print on both sides of them. */
export function throughGlare(band: Raster): Raster {
  const soft = blur(band, 1);
  const top = (band.height - LETTER) / 2;
  const column = new Float32Array(LETTER);
  const profile = (share: number) =>
    rasterOf(band.width, 1, (x) =>
      quantile(
        column.map((_, y) => pixel(soft, x, top + y)),
        share,
      ),
    );
  const print = blur(spread(spread(profile(0.95), WORD_GAP, Math.max), WORD_GAP, Math.min), 3, 0).data;
  const ground = blur(profile(0.1), LETTER / 2, 0).data;
  const darkest = (from: number, to: number) => Math.max(...print.subarray(Math.max(0, from), to + 1));
  const around = print.map((_, x) => Math.min(darkest(x - WIDEST_GLARE, x), darkest(x, x + WIDEST_GLARE)));

  return rasterOf(band.width, band.height, (x, y) => {
    const own = print[x] ?? 0;
    const wanted = around[x] ?? 0;
    if (own >= wanted * 0.75) return pixel(band, x, y);
    const floor = Math.min(ground[x] ?? 0, own / 2);
    return clamp(((pixel(soft, x, y) - floor) * wanted) / Math.max(own - floor, FAINTEST_PRINT), 0, 1);
  });
}
