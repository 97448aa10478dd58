import type { PlacedText } from '@skingrade/core';
import { throughGlare } from './glare';
import type { Course } from './lines';
import { LETTER } from './page';
import { blur, eachPatch, pixel, quantile, rasterOf, sample, type Raster } from './raster';

/** One line of print, straightened and without its neighbours. */
export interface Strip {
  ink: Raster;
  /** The height of its small letters, or of its capitals where it has no others. */
  body: number;
  place: Omit<PlacedText, 'text'>;
}

/** The rows of a band at which a line starts and ends, and those of its letters' bodies. */
type Limits = Record<'top' | 'bodyTop' | 'bodyBottom' | 'bottom', number>;

const REACH = Math.round(LETTER * 1.5);

function limitsOf({ width, height, data }: Raster): Limits {
  const profile = Array.from({ length: height }, (_, y) =>
    data.subarray(y * width, (y + 1) * width).reduce((sum, ink) => sum + Number(ink > 0.5), 0),
  );
  const inkAt = (y: number) => profile[y] ?? 0;
  const peak = Math.max(...profile.slice(REACH - LETTER / 4, REACH + LETTER / 4));
  function outwards(step: 1 | -1): [body: number, line: number] {
    let body = REACH + (step * LETTER) / 6;
    while (inkAt(body + step) > peak * 0.45) body += step;
    let gap = body;
    for (let y = body; Math.abs(y - body) < LETTER * 0.7; y += step) if (inkAt(y) < inkAt(gap)) gap = y;
    return [body, gap + step * 2];
  }
  const [[bodyTop, top], [bodyBottom, bottom]] = [outwards(-1), outwards(1)];
  return { top, bodyTop, bodyBottom, bottom };
}

/** Wipes the tails of the neighbouring lines' letters, the label's edges, and specks. */
function ownInk(band: Raster, { top, bodyTop, bodyBottom, bottom }: Limits): Raster {
  const body = bodyBottom - bodyTop;
  const ink = rasterOf(band.width, bottom - top + 1, (x, y) => pixel(band, x, top + y));
  const own = new Float32Array(ink.data.length);
  eachPatch(ink, 0.35, (indices) => {
    let [highest, lowest, leftmost, rightmost, strength] = [Infinity, 0, Infinity, 0, 0];
    for (const index of indices) {
      const [x, y] = [index % ink.width, top + Math.floor(index / ink.width)];
      [highest, lowest] = [Math.min(highest, y), Math.max(lowest, y)];
      [leftmost, rightmost] = [Math.min(leftmost, x), Math.max(rightmost, x)];
      strength = Math.max(strength, ink.data[index] ?? 0);
    }
    const reachesBody = lowest > bodyTop + 2 && highest < bodyBottom - 2;
    const isDot = highest > top && lowest < bodyBottom + body * 0.3;
    const runsOut = leftmost === 0 || rightmost === ink.width - 1;
    const isEdge = highest === top && lowest === bottom && rightmost - leftmost < body * 0.6;
    const isStray = (runsOut && rightmost - leftmost < body * 2) || isEdge || strength < 0.5;
    if ((reachesBody || isDot) && !isStray) for (const index of indices) own[index] = 1;
  });
  const near = blur({ ...ink, data: own }, 2).data;
  return { ...ink, data: ink.data.map((value, index) => ((near[index] ?? 0) > 0 ? value : 0)) };
}

/** Null where the course follows something that is not a line of print. */
export function cutStrip(page: Raster, { left, path }: Course): Strip | null {
  const band = throughGlare(
    rasterOf(path.length, REACH * 2, (x, y) => sample(page, left + x, (path[x] ?? 0) + y - REACH)),
  );
  const limits = limitsOf(band);
  const body = limits.bodyBottom - limits.bodyTop + 1;
  if (body > LETTER * 2) return null;
  const ink = ownInk(band, limits);
  if (ink.data.reduce((sum, value) => sum + value) < (body * body) / 2) return null;
  return {
    ink,
    body,
    place: { left, top: quantile(path, 0.5) - LETTER / 2, width: ink.width, height: LETTER },
  };
}

export function turnRound({ ink, body, place }: Strip): Strip {
  return {
    ink: { ...ink, data: ink.data.slice().reverse() },
    body,
    place: { ...place, left: -place.left - place.width, top: -place.top - place.height },
  };
}
