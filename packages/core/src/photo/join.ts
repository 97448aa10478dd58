/** The longest stretch that two rows have in common, and where it starts in each. */
interface Seam {
  first: number;
  second: number;
  length: number;
}

const SHORTEST_SEAM = 4;
const LEAST_EVIDENCE = 12;

/** Where two photos show the same part of a row. Words such as "Extract" recur, so it must fill much of the overlap. */
function seamOf(first: string, second: string): Seam | null {
  const same = (a: number, b: number) =>
    first[a] !== undefined && first[a].toLowerCase() === second[b]?.toLowerCase();
  let best: Seam | null = null;
  for (let a = 0; a < first.length; a++) {
    for (let b = 0; b < second.length; b++) {
      let length = 0;
      while (same(a + length, b + length)) length++;
      const overlap = Math.min(a, b) + Math.min(first.length - a, second.length - b);
      if (length >= SHORTEST_SEAM && length * 3 >= overlap && length > (best?.length ?? 0)) {
        best = { first: a, second: b, length };
      }
    }
  }
  return best;
}

const longer = (a: string, b: string) => (b.length > a.length ? b : a);

function sew(first: string, second: string, seam: Seam): string {
  const head = longer(first.slice(0, seam.first), second.slice(0, seam.second));
  return head + longer(first.slice(seam.first), second.slice(seam.second));
}

export interface JoinedPhotos {
  rows: string[];
  /** False when the photos share no text, so that the second's rows could only be put after the first's. */
  overlapped: boolean;
}

/**
 * One list from two overlapping photos of it, in either order: the two sides of rows that run round a bottle,
 * or the top and the bottom of a long list.
 */
export function joinPhotos(first: readonly string[], second: readonly string[]): JoinedPhotos {
  // With a shift of n, the second photo's top row is the first photo's row n.
  let best = { shift: first.length, seams: new Map<number, Seam>(), evidence: LEAST_EVIDENCE - 1 };
  for (let shift = 1 - second.length; shift < first.length; shift++) {
    const seams = new Map<number, Seam>();
    let [paired, evidence] = [0, 0];
    first.forEach((row, index) => {
      const other = second[index - shift];
      if (other === undefined) return;
      paired++;
      const seam = seamOf(row, other);
      if (seam) seams.set(index, seam);
      evidence += seam?.length ?? 0;
    });
    if (seams.size * 2 >= paired && evidence > best.evidence) best = { shift, seams, evidence };
  }

  const { shift, seams } = best;
  const firstIsLeft = [...seams.values()].reduce((sum, seam) => sum + seam.first - seam.second, 0) >= 0;
  const rows: string[] = [];
  for (let index = Math.min(0, shift); index < Math.max(first.length, shift + second.length); index++) {
    const [a = '', b = '', seam] = [first[index], second[index - shift], seams.get(index)];
    rows.push(seam ? sew(a, b, seam) : (firstIsLeft ? `${a} ${b}` : `${b} ${a}`).trim());
  }
  return { rows, overlapped: seams.size > 0 };
}
