import { createReadStream } from 'node:fs';
import { getSystemErrorMap } from 'node:util';
import { LIST_LIMITS } from '@skingrade/core';

/** A few lists. Larger pieces, and their answers, outlive the young heap and pile up until a full collection. */
const PIECE_BYTES = 4096;

/** The text of a file, or of standard input for `-`, piece by piece. With `fatal`, all of it must be UTF-8. */
async function* pieces(file: string, fatal = false): AsyncGenerator<string> {
  const bytes: AsyncIterable<Uint8Array> = file === '-' ? process.stdin : createReadStream(file);
  const decoder = new TextDecoder('utf-8', { fatal });
  try {
    for await (const chunk of bytes) {
      for (let from = 0; from < chunk.length; from += PIECE_BYTES)
        yield decoder.decode(chunk.subarray(from, from + PIECE_BYTES), { stream: true });
    }
    yield decoder.decode();
  } catch (cause) {
    const { errno = 0, message } = cause as NodeJS.ErrnoException;
    throw new Error(`Cannot read ${file}: ${getSystemErrorMap().get(errno)?.[1] ?? message}.`, { cause });
  }
}

/** Stops once the text is past the limit, which is enough for the reader to refuse it. */
export async function readList(file: string): Promise<string> {
  let text = '';
  for await (const piece of pieces(file, true)) {
    text += piece;
    if (text.length > LIST_LIMITS.characters) break;
  }
  return text;
}

/**
 * The lines of a file, as many at a time as have arrived. One longer than `limit` is cut to just over it.
 * Node's readline would hold such a line whole, and also ends a line at characters that JSON allows.
 */
export async function* readLines(file: string, limit: number): AsyncGenerator<string[]> {
  let unfinished = '';
  for await (const piece of pieces(file)) {
    const lines = (unfinished + piece).split('\n');
    unfinished = (lines.pop() ?? '').slice(0, limit + 1);
    yield lines;
  }
  if (unfinished !== '') yield [unfinished];
}
