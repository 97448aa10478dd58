import TextRecognition, { type TextLine } from '@react-native-ml-kit/text-recognition';
import { isLegible, listInPhoto, readingScore, type PlacedText } from '@skingrade/core';
import type { ReadListInPhoto } from './ocr.types';
import { withEditedPhoto } from './photos';

/** ML Kit makes nonsense of print that is upside down, so each is tried until one gives a list. */
const QUARTER_TURNS = [0, 2, 1, 3];

/** The lines as they would lie had the photo been level. A tilted line's own frame overlaps its neighbours'. */
function levelled(lines: readonly TextLine[]): PlacedText[] {
  // Corners run clockwise from the top left of the text, however it is turned.
  const corners = lines.flatMap(({ cornerPoints }) => (cornerPoints ? [cornerPoints] : []));
  const angle = Math.atan2(
    corners.reduce((sum, [start, end]) => sum + end.y - start.y, 0),
    corners.reduce((sum, [start, end]) => sum + end.x - start.x, 0),
  );
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return lines.flatMap(({ text, frame, cornerPoints }) => {
    if (!cornerPoints) return frame ? [{ text, ...frame }] : [];
    const [start, end, , foot] = cornerPoints;
    const [x, y] = [(start.x + end.x) / 2, (start.y + end.y) / 2];
    const width = Math.hypot(end.x - start.x, end.y - start.y);
    const height = Math.hypot(foot.x - start.x, foot.y - start.y);
    return [{ text, left: x * cos + y * sin - width / 2, top: y * cos - x * sin, width, height }];
  });
}

export const readListInPhoto: ReadListInPhoto = async (photo, { reference, onProgress, signal }) => {
  let best: string[] = [];
  for (const [tried, turns] of QUARTER_TURNS.entries()) {
    if (signal.aborted || isLegible(best, reference)) break;
    onProgress((tried + 0.5) / QUARTER_TURNS.length);
    // Always a copy: on iOS, ML Kit places lines in the file's own pixels, before any EXIF rotation.
    const { blocks } = await withEditedPhoto(photo, { turns }, ({ uri }) => TextRecognition.recognize(uri));
    const { rows } = listInPhoto(levelled(blocks.flatMap((block) => block.lines)), reference);
    if (readingScore(rows, reference) > readingScore(best, reference)) best = rows;
  }
  return best;
};
