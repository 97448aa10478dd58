import { blur, eachPatch, pixel, quantile, rasterOf, sampleShrunk, shrink, type Raster } from './raster';

/** How the small print lies in a photo. */
export interface Print {
  /** 1 for light letters on a dark ground, -1 for dark on light. */
  polarity: 1 | -1;
  /** The direction of its lines, in radians. It may be upside down. */
  angle: number;
  letterHeight: number;
  /** How far the ink's brightness is from the ground's. */
  contrast: number;
  letters: { x: number; y: number }[];
}

/** A patch of ink: its centre, second moments and strength. */
interface Mark {
  x: number;
  y: number;
  xx: number;
  xy: number;
  yy: number;
  size: number;
  contrast: number;
}

const MOST_MARKS = 4000;
const FAINTEST_INK = 10;

/** The side of a bar with this variance. */
const extent = (variance: number) => Math.sqrt(12 * Math.max(0, variance));

/** Each pixel's distance from its surroundings' brightness, or 0 where that is within their usual spread. */
function standingOut(photo: Raster): Raster {
  const cell = Math.ceil(Math.max(photo.width, photo.height) / 200);
  const around = (raster: Raster) => blur(shrink(raster, cell, 'mean'), 4);
  const mean = around(photo);
  const offset = rasterOf(
    photo.width,
    photo.height,
    (x, y) => pixel(photo, x, y) - sampleShrunk(mean, cell, x, y),
  );
  const variance = around({ ...offset, data: offset.data.map((value) => value * value) });
  return rasterOf(photo.width, photo.height, (x, y) => {
    const value = pixel(offset, x, y);
    return value * value > 0.7 * pixel(variance, Math.floor(x / cell), Math.floor(y / cell)) ? value : 0;
  });
}

function marksIn(ink: Raster): Mark[] {
  const marks: Mark[] = [];
  eachPatch(ink, FAINTEST_INK, (indices) => {
    const area = indices.length;
    if (area < 12) return;
    let [x, y, xx, xy, yy, contrast] = [0, 0, 0, 0, 0, 0];
    for (const index of indices) {
      const column = index % ink.width;
      const row = (index - column) / ink.width;
      x += column / area;
      y += row / area;
      xx += (column * column) / area;
      xy += (column * row) / area;
      yy += (row * row) / area;
      contrast = Math.max(contrast, ink.data[index] ?? 0);
    }
    [xx, xy, yy] = [xx - x * x, xy - x * y, yy - y * y];
    marks.push({ x, y, xx, xy, yy, size: extent(xx + yy), contrast });
  });
  return marks.sort((a, b) => b.contrast - a.contrast).slice(0, MOST_MARKS);
}

/** Each pair of nearby marks of like size and strength, with the direction between them in whole degrees. */
function eachPair(marks: readonly Mark[], visit: (a: Mark, b: Mark, degrees: number) => void): void {
  for (const a of marks) {
    for (const b of marks) {
      if (b.size <= a.size || b.size > a.size * 2) continue;
      const distance = (b.x - a.x) ** 2 + (b.y - a.y) ** 2;
      if (distance > (a.size * 5) ** 2 || Math.abs(Math.log(a.contrast / b.contrast)) > 0.5) continue;
      visit(a, b, Math.round((Math.atan2(b.y - a.y, b.x - a.x) * 180) / Math.PI + 360) % 180);
    }
  }
}

const degreesApart = (a: number, b: number) => Math.min(Math.abs(a - b), 180 - Math.abs(a - b));

function describe(marks: readonly Mark[], polarity: Print['polarity']) {
  // Letters have most of their neighbours along their own line, however the page is curved or cut.
  const votes = new Array<number>(180).fill(0);
  eachPair(marks, (a, _, degrees) => (votes[degrees] = (votes[degrees] ?? 0) + a.contrast));
  const support = votes.map((_, degrees) =>
    votes.reduce((sum, count, other) => sum + count * Math.max(0, 6 - degreesApart(degrees, other)), 0),
  );
  const direction = support.indexOf(Math.max(...support));

  const inLine = new Map<Mark, number>();
  eachPair(marks, (a, b, degrees) => {
    if (degreesApart(degrees, direction) > 6) return;
    for (const mark of [a, b]) inLine.set(mark, (inLine.get(mark) ?? 0) + 1);
  });
  const aligned = marks.filter((mark) => (inLine.get(mark) ?? 0) >= 3);

  const angle = ((direction > 90 ? direction - 180 : direction) * Math.PI) / 180;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const heightOf = ({ xx, xy, yy }: Mark) => extent(xx * sin * sin - 2 * xy * sin * cos + yy * cos * cos);
  const contrast = quantile(
    aligned.map((mark) => mark.contrast),
    0.6,
  );
  const strong = aligned.filter((mark) => mark.contrast > contrast / 2);
  const letterHeight = quantile(strong.map(heightOf), 0.6);
  const letters = strong.filter((mark) => Math.abs(Math.log(heightOf(mark) / letterHeight)) < 0.7);
  const evidence = letters.reduce((sum, mark) => sum + mark.contrast ** 2 * Math.sqrt(mark.size), 0);
  return { polarity, angle, letterHeight, contrast, letters, evidence };
}

/** The photo's print taken as dark on light and as light on dark, the likelier first. */
export function findPrint(photo: Raster): Print[] {
  const light = standingOut(photo);
  const dark = { ...light, data: light.data.map((value) => -value) };
  return [describe(marksIn(dark), -1), describe(marksIn(light), 1)]
    .filter(({ letters }) => letters.length >= 8)
    .sort((a, b) => b.evidence - a.evidence);
}
