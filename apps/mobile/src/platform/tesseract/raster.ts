/** One number for each pixel, row by row. */
export interface Raster {
  width: number;
  height: number;
  data: Float32Array;
}

export function rasterOf(width: number, height: number, valueAt: (x: number, y: number) => number): Raster {
  const data = new Float32Array(width * height);
  for (let y = 0; y < height; y++) for (let x = 0; x < width; x++) data[y * width + x] = valueAt(x, y);
  return { width, height, data };
}

export const clamp = (value: number, low: number, high: number) => Math.min(high, Math.max(low, value));

/** The pixel at whole coordinates; the edges go on without end. */
export const pixel = ({ width, height, data }: Raster, x: number, y: number) =>
  data[clamp(y, 0, height - 1) * width + clamp(x, 0, width - 1)] ?? 0;

/** The value between pixels, by bilinear interpolation. */
export function sample(raster: Raster, x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const right = x - column;
  const upper = pixel(raster, column, row) * (1 - right) + pixel(raster, column + 1, row) * right;
  const lower = pixel(raster, column, row + 1) * (1 - right) + pixel(raster, column + 1, row + 1) * right;
  return upper + (lower - upper) * (y - row);
}

/** Averages along each row and writes it out as a column, so that two calls blur both ways. */
function blurAndTranspose({ width, height, data }: Raster, radius: number): Raster {
  const out = new Float32Array(data.length);
  const sums = new Float64Array(width + 1);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) sums[x + 1] = (sums[x] ?? 0) + (data[y * width + x] ?? 0);
    for (let x = 0; x < width; x++) {
      const from = Math.max(0, x - radius);
      const to = Math.min(width, x + radius + 1);
      out[x * height + y] = ((sums[to] ?? 0) - (sums[from] ?? 0)) / (to - from);
    }
  }
  return { width: height, height: width, data: out };
}

export const blur = (raster: Raster, radiusX: number, radiusY = radiusX) =>
  blurAndTranspose(blurAndTranspose(raster, radiusX), radiusY);

/** One pixel for each square of `cell` pixels: their mean, or their highest. */
export function shrink(raster: Raster, cell: number, keep: 'mean' | 'highest'): Raster {
  return rasterOf(Math.ceil(raster.width / cell), Math.ceil(raster.height / cell), (column, row) => {
    let sum = 0;
    let highest = -Infinity;
    for (let y = row * cell; y < (row + 1) * cell; y++) {
      for (let x = column * cell; x < (column + 1) * cell; x++) {
        const value = pixel(raster, x, y);
        sum += value;
        if (value > highest) highest = value;
      }
    }
    return keep === 'mean' ? sum / cell ** 2 : highest;
  });
}

/** Reads a shrunken raster at the coordinates of its original. */
export const sampleShrunk = (raster: Raster, cell: number, x: number, y: number) =>
  sample(raster, (x + 0.5) / cell - 0.5, (y + 0.5) / cell - 0.5);

/** Gives each pixel the highest or the lowest value within `radius` of it. */
export function spread(raster: Raster, radius: number, pick: (a: number, b: number) => number): Raster {
  const along = (source: Raster, dx: number, dy: number) =>
    rasterOf(source.width, source.height, (x, y) => {
      let value = pixel(source, x, y);
      for (let step = -radius; step <= radius; step++) {
        value = pick(value, pixel(source, x + step * dx, y + step * dy));
      }
      return value;
    });
  return along(along(raster, 1, 0), 0, 1);
}

/** Calls `visit` with the pixel indices of each connected patch of values above `level`. */
export function eachPatch(
  { width, data }: Raster,
  level: number,
  visit: (indices: Int32Array) => void,
): void {
  const seen = new Uint8Array(data.length);
  const queue = new Int32Array(data.length);
  let size = 0;
  const add = (index: number) => {
    if (seen[index] !== 0 || (data[index] ?? 0) <= level) return;
    seen[index] = 1;
    queue[size++] = index;
  };
  for (let start = 0; start < data.length; start++) {
    size = 0;
    add(start);
    for (let next = 0; next < size; next++) {
      const index = queue[next] ?? 0;
      if (index % width > 0) add(index - 1);
      if (index % width < width - 1) add(index + 1);
      if (index >= width) add(index - width);
      if (index + width < data.length) add(index + width);
    }
    if (size > 0) visit(queue.subarray(0, size));
  }
}

export function quantile(values: ArrayLike<number>, share: number): number {
  return Float32Array.from(values).sort()[Math.floor((values.length - 1) * share)] ?? 0;
}
