import { hasRealData } from '@skingrade/core/testing';
import { printFigures, type Figure } from '../scripts/figures';
import { kitsSeen } from './reading/kits';
import {
  activesFound,
  cosingReadings,
  namesRecognised,
  realLists,
  sameGrade,
  shareOf,
  type Tally,
} from './reading/measures';

const sum = (tallies: Tally[]): Tally => ({
  total: tallies.reduce((total, tally) => total + tally.total, 0),
  misses: tallies.flatMap(({ misses }) => misses),
});

function share(what: string, tally: Tally, least?: number): Figure {
  const { total, misses } = tally;
  return {
    what,
    measured: `${(100 * shareOf(tally)).toFixed(2)}% (${total - misses.length} of ${total})`,
    target: least ? { text: `at least ${least}%`, met: 100 * shareOf(tally) >= least } : undefined,
  };
}

/** A figure over all its parts, and then for each. */
const breakdown = (what: string, parts: [string, Tally][], least?: number): Figure[] => [
  share(what, sum(parts.map(([, tally]) => tally)), least),
  ...parts.map(([part, tally]) => share(`${what}, ${part}`, tally)),
];

const count = (what: string, { total, misses }: Tally): Figure => ({
  what,
  measured: `${misses.length} of ${total}`,
});

if (hasRealData) {
  const sources = Object.entries(realLists());
  const bySource = (measure: (lists: string[]) => Tally) =>
    sources.map(([source, lists]): [string, Tally] => [source, measure(lists)]);
  const { actives, respelt, whole } = cosingReadings();
  printFigures([
    ...breakdown('Actives found', bySource(activesFound), 99.5),
    {
      ...count('CosIng names taken for an active that they are not', actives),
      target: { text: 'none', met: actives.misses.length === 0 },
    },
    count('CosIng names respelt as others', respelt),
    count('CosIng names not read as one ingredient', whole),
    ...breakdown('Names recognised', bySource(namesRecognised), 95),
    ...breakdown(
      'Same grade when retyped',
      Object.entries(sameGrade(sources.flatMap(([, lists]) => lists))),
      99,
    ),
    ...breakdown('Two lists seen to be two', Object.entries(kitsSeen())),
  ]);
}
