import { LETTER } from './page';
import { blur, pixel, quantile, rasterOf, shrink, type Raster } from './raster';

/** The middle of a line of print, which bends with the bottle. */
export interface Course {
  left: number;
  /** Its height on the page at each pixel from `left` on. */
  path: number[];
}

const CELL = 4;
const CELLS_A_LETTER = LETTER / CELL;

/** Where ink gathers when the letters are smeared along their lines. Rules and bars have no strokes, and so none. */
function strokeDensity(page: Raster): Raster {
  const strokes = rasterOf(page.width, page.height, (x, y) =>
    Math.max(0, Math.abs(pixel(page, x + 2, y) - pixel(page, x - 1, y)) - 0.1),
  );
  return blur(blur(shrink(strokes, CELL, 'mean'), CELLS_A_LETTER, 2), CELLS_A_LETTER, 2);
}

/** A straight line through the nearby points at each point, which smooths without flattening the ends. */
function smooth(values: readonly number[], at: number, reach: number): number {
  let [weights, sx, sy, sxx, sxy] = [0, 0, 0, 0, 0];
  for (let index = Math.max(0, Math.ceil(at - reach)); index < Math.min(values.length, at + reach); index++) {
    const x = index - at;
    const y = values[index] ?? 0;
    const weight = 1 - Math.abs(x) / reach;
    weights += weight;
    sx += weight * x;
    sy += weight * y;
    sxx += weight * x * x;
    sxy += weight * x * y;
  }
  return (sy * sxx - sx * sxy) / (weights * sxx - sx * sx);
}

/** Follows each ridge of ink across the page, the strongest first. */
export function traceLines(page: Raster): Course[] {
  const density = strokeDensity(page);
  const { width, height } = density;
  const at = (x: number, y: number) => pixel(density, x, y);
  const isRidge = (x: number, y: number) => at(x, y) >= at(x, y - 1) && at(x, y) > at(x, y + 1);
  const typical = quantile(
    density.data.filter((value) => value > 0.02),
    0.85,
  );
  const taken = new Uint8Array(width * height);

  function follow(startX: number, startY: number, step: 1 | -1): number[] {
    const rows: number[] = [];
    let [y, lost] = [startY, 0];
    for (let x = startX + step; x >= 0 && x < width && lost < CELLS_A_LETTER * 1.5; x += step) {
      const next = [y, y - 1, y + 1].find((row) => isRidge(x, row) && at(x, row) > typical * 0.12);
      lost = next === undefined ? lost + 1 : 0;
      y = next ?? y;
      if (taken[y * width + x] !== 0) break;
      rows.push(y);
    }
    return rows.slice(0, rows.length - Math.max(0, lost - CELLS_A_LETTER));
  }

  const seeds: [x: number, y: number][] = [];
  for (let x = 0; x < width; x += CELLS_A_LETTER) {
    for (let y = 0; y < height; y++) if (isRidge(x, y) && at(x, y) > typical * 0.4) seeds.push([x, y]);
  }

  const courses: Course[] = [];
  for (const [x, y] of seeds.sort((a, b) => at(...b) - at(...a))) {
    if (taken[y * width + x] !== 0) continue;
    const before = follow(x, y, -1).reverse();
    const rows = [...before, y, ...follow(x, y, 1)];
    const first = x - before.length;
    rows.forEach((row, index) => {
      for (let near = row - 5; near <= row + 5; near++) taken[near * width + first + index] = 1;
    });

    // Smearing carries the ridge past the line's ends, where it no longer says where the line is.
    const strengths = rows.map((row, index) => at(first + index, row));
    const enough = quantile(strengths, 0.5) * 0.2;
    const firm = strengths.flatMap((strength, index) => (strength > enough ? [index] : []));
    const [start = 0, end = 0] = [firm[0], firm.at(-1)];
    if (end - start < CELLS_A_LETTER * 2) continue;
    const middle = rows.slice(start, end);
    const path = Array.from(
      { length: middle.length * CELL + LETTER * 2 },
      (_, column) => (smooth(middle, (column - LETTER) / CELL, CELLS_A_LETTER * 5) + 0.5) * CELL,
    );
    courses.push({ left: (first + start) * CELL - LETTER, path });
  }
  return courses;
}
