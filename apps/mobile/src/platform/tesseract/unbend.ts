import { LETTER } from './page';
import { blur, pixel, rasterOf, sample, sampleShrunk, shrink, type Raster } from './raster';

const CELL = 4;
/** The distance between the points at which the slope is measured, in cells. */
const STEP = (2 * LETTER) / CELL;
const SLOPES = Array.from({ length: 33 }, (_, index) => (index - 16) * 0.04);
/** Lines that stay within this slope are followed well enough as they are. */
const GENTLE = 0.1;

/** How sharply the ink around a point falls into rows when it is summed along this slope. */
function rowiness(ink: Raster, x: number, y: number, slope: number): number {
  const rows = new Float32Array(3 * STEP);
  for (let across = -STEP; across <= STEP; across++) {
    const top = Math.round(y - rows.length / 2 + across * slope);
    for (let row = 0; row < rows.length; row++)
      rows[row] = (rows[row] ?? 0) + pixel(ink, x + across, top + row);
  }
  return rows.reduce((sum, value, row) => sum + (value - (rows[row - 2] ?? value)) ** 2, 0);
}

/** The slope of the lines at each point of a coarse grid. Where there is no print, its neighbours decide. */
function slopesOf(page: Raster): { slopes: Raster; steep: boolean } {
  const ink = shrink(page, CELL, 'mean');
  const [width, height] = [Math.ceil(ink.width / STEP), Math.ceil(ink.height / STEP)];
  const weights = rasterOf(width, height, () => 0);
  let [all, steep] = [0, 0];
  const weighted = rasterOf(width, height, (column, row) => {
    const scores = SLOPES.map((slope) => rowiness(ink, (column + 0.5) * STEP, (row + 0.5) * STEP, slope));
    const best = Math.max(...scores);
    const slope = SLOPES[scores.indexOf(best)] ?? 0;
    const weight = Math.max(0, best - (2 * scores.reduce((sum, score) => sum + score)) / scores.length);
    weights.data[row * width + column] = weight;
    all += weight;
    if (Math.abs(slope) > GENTLE) steep += weight;
    return weight * slope;
  });
  // A bottle bends every line alike at one place, so slopes are shared down the page more than across it.
  const shared = (raster: Raster) => {
    const [near, wider, far] = [blur(raster, 0, 2), blur(raster, 1, 4), blur(raster, 5, 8)];
    return (x: number, y: number) => pixel(near, x, y) + 0.1 * pixel(wider, x, y) + 0.01 * pixel(far, x, y);
  };
  const [sumAt, weightAt] = [shared(weighted), shared(weights)];
  return {
    slopes: rasterOf(width, height, (x, y) => sumAt(x, y) / (weightAt(x, y) + 0.001)),
    steep: steep > all * 0.05,
  };
}

/** The page with its lines level, where a bottle has bowed them or a slanting view has fanned them out. */
export function unbend(page: Raster): Raster {
  const { slopes, steep } = slopesOf(page);
  if (!steep) return page;
  const { width } = page;
  const margin = 2 * LETTER;
  const flat = rasterOf(width, page.height + 2 * margin, () => 0);
  for (let row = 0; row < flat.height; row++) {
    for (const step of [-1, 1]) {
      for (let x = width >> 1, y = row - margin; x >= 0 && x < width; x += step) {
        if (y >= 0 && y < page.height) flat.data[row * width + x] = sample(page, x, y);
        y += step * sampleShrunk(slopes, STEP * CELL, x, y);
      }
    }
  }
  return flat;
}
