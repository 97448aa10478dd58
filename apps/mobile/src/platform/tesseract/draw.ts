import { blur, clamp, pixel, rasterOf, sample, type Raster } from './raster';
import type { Strip } from './strip';

/** A way to draw a strip for the recogniser. */
export interface Rendering {
  /** The least distance between upright strokes, in bodies: narrower print is stretched to it. */
  pitch: number;
  /** The ink levels that become white and black. Higher ones thin the letters. */
  levels: readonly [white: number, black: number];
  /** How far to undo the sideways blur that runs narrow letters together. */
  sharpen: number;
}

/** How many pixels lie between upright strokes around each column. */
function strokePitch(ink: Raster, body: number): Raster {
  const columns = (count: (x: number, y: number) => number) =>
    rasterOf(ink.width, 1, (x) => {
      let sum = 0;
      for (let y = 0; y < ink.height; y++) sum += count(x, y);
      return sum / body;
    });
  const strokes = columns((x, y) => Number(pixel(ink, x, y) > 0.6 && pixel(ink, x - 1, y) <= 0.6));
  const inked = columns((x, y) => pixel(ink, x, y));
  const lettered = blur(
    rasterOf(ink.width, 1, (x) => Number(pixel(inked, x, 0) > 0.1)),
    2,
    0,
  );
  const widely = (raster: Raster) => blur(blur(raster, body, 0), body, 0);
  const count = widely(strokes);
  const room = widely({ ...lettered, data: lettered.data.map(Math.ceil) });
  return rasterOf(ink.width, 1, (x) => (pixel(room, x, 0) + 0.01) / (pixel(count, x, 0) + 0.0001));
}

/**
 * The strip in black on white, as a PGM file. Condensed type, and type that turns away round a bottle, is
 * widened to the proportions that the recogniser was trained on.
 */
export function drawStrip(
  strip: Strip,
  { pitch, levels: [white, black], sharpen }: Rendering,
): Uint8Array<ArrayBuffer> {
  const { body } = strip;
  const soft = blur(strip.ink, 3, 0).data;
  const sharpened = (by: number) => ({
    ...strip.ink,
    data: strip.ink.data.map((value, index) => value + by * (value - (soft[index] ?? 0))),
  });
  const ink = sharpened(sharpen);
  const pitches = strokePitch(sharpened(3), body);
  const columns: number[] = [];
  for (let x = 0; x < ink.width; x += clamp(pixel(pitches, Math.floor(x), 0) / (pitch * body), 0.25, 1))
    columns.push(x);

  const margin = 12;
  const width = columns.length + margin * 2;
  const height = ink.height + margin * 2;
  const header = new TextEncoder().encode(`P5 ${width} ${height} 255\n`);
  const file = new Uint8Array(header.length + width * height).fill(255);
  file.set(header);
  for (let y = 0; y < ink.height; y++) {
    const start = header.length + (y + margin) * width + margin;
    columns.forEach((x, column) => {
      file[start + column] = 255 * clamp((black - sample(ink, x, y)) / (black - white), 0, 1);
    });
  }
  return file;
}
