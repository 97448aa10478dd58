import { isLegible, listInPhoto, readingScore, rereadDoubts } from '@skingrade/core';
import type { ReadingJob, ReadListInPhoto } from '../ocr.types';
import { decodePhoto } from './decode';
import { drawStrip, type Rendering } from './draw';
import { startEngine, type Engine } from './engine';
import { traceLines } from './lines';
import { cleanPage } from './page';
import { findPrint } from './print';
import type { Raster } from './raster';
import { cutStrip, turnRound, type Strip } from './strip';
import { unbend } from './unbend';

const FIRST_LOOK: Rendering = { pitch: 0.45, levels: [0.25, 0.9], sharpen: 1 };
/** For rows in doubt: wider and thinner, as printed and bolder, and much sharper. */
const FURTHER_LOOKS: Rendering[] = [
  { pitch: 0.58, levels: [0.3, 1.1], sharpen: 2.5 },
  { pitch: 0.35, levels: [0.1, 0.75], sharpen: 0 },
  { pitch: 0.5, levels: [0, 1.2], sharpen: 5 },
];
const MOST_LINES = 90;
/** Below this, Tesseract is guessing at something that is not print, or is upside down. */
const LEAST_CONFIDENCE = 30;
const SURE_CONFIDENCE = 70;
/** A guess of up to this many characters is grain or an edge, and not worth a second look. */
const LONGEST_SPECK = 8;

type ReadStrip = (strip: Strip, rendering: Rendering) => ReturnType<Engine['readLine']>;

/** The strips the right way up, which is the way that the longest of them read best. */
async function upright(strips: Strip[], read: ReadStrip): Promise<Strip[]> {
  const confidenceIn = async (candidates: Strip[]) => {
    const probes = candidates.slice(0, 3);
    let sum = 0;
    for (const strip of probes) sum += (await read(strip, FIRST_LOOK)).confidence;
    return sum / probes.length;
  };
  const asFound = await confidenceIn(strips);
  if (asFound >= SURE_CONFIDENCE) return strips;
  const turned = strips.map(turnRound);
  const asTurned = await confidenceIn(turned);
  if (Math.max(asFound, asTurned) < LEAST_CONFIDENCE) return [];
  return asTurned > asFound ? turned : strips;
}

async function readPage(
  page: Raster,
  read: ReadStrip,
  { reference, onProgress }: ReadingJob,
): Promise<string[]> {
  const found = traceLines(page)
    .flatMap((course) => cutStrip(page, course) ?? [])
    .sort((a, b) => b.ink.width - a.ink.width)
    .slice(0, MOST_LINES);
  const strips = await upright(found, read);

  const pieces = [];
  for (const [index, strip] of strips.entries()) {
    const { text, confidence } = await read(strip, FIRST_LOOK);
    if (confidence >= LEAST_CONFIDENCE || text.length > LONGEST_SPECK)
      pieces.push({ ...strip.place, text, strip });
    onProgress(0.2 + (0.5 * (index + 1)) / strips.length);
  }

  const ways = FURTHER_LOOKS.map((rendering) => async (row: { strip: Strip }[]) => {
    const parts = await Promise.all(row.map(({ strip }) => read(strip, rendering)));
    return parts.map(({ text }) => text).join(' ');
  });
  return rereadDoubts(listInPhoto(pieces, reference), ways, reference, (share) =>
    onProgress(0.7 + 0.3 * share),
  );
}

/**
 * Tesseract expects a flat, evenly lit page. So the lines are found, straightened and cleaned here, and it is
 * handed one at a time.
 */
export const readWithTesseract: ReadListInPhoto = async ({ uri }, job) => {
  const { reference, signal } = job;
  const photo = await decodePhoto(uri);
  const engine = await startEngine();
  const read: ReadStrip = (strip, rendering) => {
    signal.throwIfAborted();
    return engine.readLine(drawStrip(strip, rendering));
  };
  try {
    job.onProgress(0.1);
    let best: string[] = [];
    for (const print of findPrint(photo)) {
      const rows = await readPage(unbend(cleanPage(photo, print)), read, job);
      if (readingScore(rows, reference) > readingScore(best, reference)) best = rows;
      if (isLegible(best, reference)) break;
    }
    return best;
  } finally {
    await engine.stop();
  }
};
