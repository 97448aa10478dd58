/** Breaks lines between words, as a text editor does. */
const wrap = (text: string, columns: number): string =>
  text.replace(new RegExp(`(.{1,${columns}}|\\S+)(?: |$)`, 'g'), '$1\n').trimEnd();

/** Breaks lines wherever the column falls, as a narrow pack does, with or without a hyphen inside a word. */
const chop = (text: string, columns: number, hyphen: string): string =>
  text.replace(new RegExp(`.{${columns}}(?=.)`, 'g'), (line: string, at: number) =>
    /^[a-z]{2}$/i.test(text.slice(at + columns - 1, at + columns + 1)) ? `${line}${hyphen}\n` : `${line}\n`,
  );

const BEFORE = 'A lightweight serum for all skin types. Formulated without retinol, fragrance or parabens.';
const AFTER = 'Directions: apply morning and night. Pairs well with niacinamide, caffeine and glycolic acid.';

/** The ways in which people and packs print the same names. */
export const RETYPINGS: Record<string, (names: string[]) => string> = {
  bullets: (names) => names.join(' • '),
  semicolons: (names) => names.join('; '),
  bars: (names) => names.join(' | '),
  'ideographic commas': (names) => names.join('、'),
  'commas without spaces': (names) => names.join(','),
  'full stops': (names) => `${names.join('. ')}.`,
  capitals: (names) => names.join(', ').toUpperCase(),
  'lower case': (names) => names.join(', ').toLowerCase(),
  'a line each': (names) => names.join('\n'),
  'a dashed line each': (names) => names.map((name) => `- ${name}`).join('\r\n'),
  'wrapped at 30 columns': (names) => wrap(names.join(', '), 30),
  'full stops, wrapped at 40': (names) => wrap(`${names.join('. ')}.`, 40),
  'capitals and bullets, wrapped at 45': (names) =>
    wrap(names.join(' • ').toUpperCase(), 45).replaceAll('\n', '\r\n'),
  numbered: (names) => names.map((name, index) => `${index + 1}. ${name}`).join('\n'),
  'non-breaking spaces': (names) => `\ufeff${names.join(', ').replaceAll(' ', '\u00a0')}`,
  'a title': (names) => `Retinol Night Cream\n${names.join(', ')}`,
  'highlights above it': (names) =>
    `-Retinol, Urea, and Caffeine: Smooth the look of lines.\n\n${names.join(', ')}.`,
  'may contain': (names) => `${names.join(', ')} [+/- May Contain: Mica, CI 77491, Phenoxyethanol]`,
  'all of it wrapped with prose': (names) => wrap(`${BEFORE} Ingredients: ${names.join(', ')}. ${AFTER}`, 38),
  'broken mid-word': (names) => chop(names.join(', '), 30, ''),
  'broken with hyphens': (names) => chop(names.join(', '), 30, '-'),
  'a heading': (names) => `INGREDIENTS / INGRÉDIENTS (INCI): ${names.join(', ')}`,
  'a footnote': (names) => `${names.join('*, ')}.\n*From organic farming. **Natural source of retinol.`,
  'prose around it': (names) => `${BEFORE}\n${names.join(', ')}\n${AFTER}`,
};

/** The names of a plain comma-separated list, or null if it has any other structure. */
export function cleanNames(text: string): string[] | null {
  const body = text.trim().replace(/\.$/, '');
  const names = body.split(', ').map((name) => name.trim());
  const isPlain = (name: string): boolean =>
    /^[^()]*(?:\([^()]*\)[^()]*)*$/.test(name) && !/[:;[\]\n]|,(?!\d)|(?<!denat)\.(?!\d)|^$/i.test(name);
  return names.length >= 5 && names.every(isPlain) ? names : null;
}
