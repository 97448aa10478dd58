import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';

const SPELLINGS = ['y M d', 'd M y', 'M d y', 'd MMMM y', 'MMMM d y', 'y MMMM d', 'yyyyMMdd'];
const SHORT_SPELLINGS = ['d M yy', 'M d yy', 'yy M d', 'd MMMM yy', 'MMMM d yy'];
const SPREADSHEET_EPOCH = new Date(1899, 11, 30);

/** Every day that a cell can mean, as YYYY-MM-DD: `01/02/2024` gives two, and `soon` none. */
export function possibleDays(cell: string): string[] {
  const written = (day: Date) => lightFormat(day, 'yyyy-MM-dd');
  if (/^\d{4}-\d\d-\d\d$/.test(cell)) return [cell];
  if (/^[34]\d{4}$/.test(cell)) return [written(addDays(SPREADSHEET_EPOCH, Number(cell)))];

  const words = cell
    .slice(0, 60)
    .replace(/(?<=\d)[T ,]+\d\d?:\d\d.*$/, '')
    .replace(/^\p{L}+day,? |(?<=\d)(st|nd|rd|th)\b/giu, '')
    .replace(/[\s,./-]+/g, ' ')
    .trim();
  // Those who write dates with full stops put the day first.
  const dotted = /^\d\d?\. ?\d/.test(cell);
  const days = (/\d{4}/.test(words) ? SPELLINGS : SHORT_SPELLINGS)
    .filter((spelling) => !dotted || spelling.startsWith('d'))
    .map((spelling) => parse(words, spelling, new Date(2030, 0)))
    .filter((day) => day.getFullYear() >= 1990);
  return [...new Set(days.map(written))];
}
