import { styleText } from 'node:util';
import {
  explainScore,
  formatPercent,
  STATUS_LABELS,
  TIER_EXPLANATIONS,
  type Active,
  type Dose,
  type Grade,
  type GradeItem,
  type Study,
} from '@skingrade/core';
import wrapAnsi from 'wrap-ansi';
import { printable } from '../terminal';
import { doseBar } from './dose-bar';
import { receipt } from './json';

/** A paragraph and its indent. */
type Line = readonly [indent: number, text: string];

const BLANK: Line = [0, ''];
const LETTER_COLOURS = { A: 'green', B: 'green', C: 'yellow', D: 'yellow', F: 'red', none: 'gray' } as const;
const STATUS_MARKS = {
  working: ['green', '✓'],
  underDosed: ['yellow', '↓'],
  unstable: ['yellow', '!'],
  decorative: ['red', '✗'],
  unknown: ['gray', '?'],
} as const;

const bold = (text: string) => styleText('bold', text);
const dim = (text: string) => styleText('dim', text);
const section = (title: string, lines: Line[]): Line[] =>
  lines.length > 0 ? [BLANK, [0, bold(title.toUpperCase())], ...lines] : [];
const paragraphs = (texts: string[]): Line[] => texts.map((text) => [2, printable(text)]);

function doseText({ estimatedPercent, range, basis }: Dose): string {
  if (estimatedPercent === null) return 'dose unknown';
  if (basis === 'label') return `${formatPercent(estimatedPercent)} by the label`;
  const likely = range ? `, likely ${range.map(formatPercent).join(' to ')}` : '';
  return `about ${formatPercent(estimatedPercent)}${likely}`;
}

function heading({ letter, score, verdict, category }: Grade, name: string | undefined): Line[] {
  const badge = bold(styleText(LETTER_COLOURS[letter], letter === 'none' ? 'No grade' : `Grade ${letter}`));
  const facts = [
    letter !== 'none' && `${score}/100`,
    name && bold(printable(name)),
    category !== 'other' && dim(category),
  ];
  return [[0, [badge, ...facts].filter(Boolean).join(' · ')], BLANK, [0, verdict]];
}

function itemLines(item: GradeItem, studies: readonly Study[]): Line[] {
  const { effectiveMin, effectiveMax, evidenceTier, estimatedFields } = item.thresholds;
  const [colour, mark] = STATUS_MARKS[item.status];
  const estimated = estimatedFields.includes('effectiveMin') || estimatedFields.includes('effectiveMax');
  const works = `works at ${formatPercent(effectiveMin)} to ${formatPercent(effectiveMax)}`;
  const dose = item.status === 'unknown' ? '' : ` · ${doseText(item)}`;
  return [
    BLANK,
    [
      2,
      `${styleText(colour, mark)} ${bold(item.name)}: ${styleText(colour, STATUS_LABELS[item.status])}${dose}`,
    ],
    [4, `${styleText(colour, doseBar(item))}  ${works}${estimated ? ' (estimate)' : ''}`],
    [4, printable(receipt(item))],
    ...(item.doubt === null ? [] : [[4, item.doubt] as const]),
    [4, dim(TIER_EXPLANATIONS[evidenceTier])],
    ...studies.flatMap(({ finding, title, year, url }): Line[] => [
      [4, `• ${finding}`],
      [6, dim([title, year && `(${year})`, url].filter(Boolean).join(' '))],
    ]),
  ];
}

function scoreLines(grade: Grade): Line[] {
  const { rows, totalPoints, totalWeight, score, letter } = explainScore(grade);
  if (rows.length < 2) return [];
  return [
    ...rows.map(({ name, subscore, weight, points }): Line => [
      5 - String(subscore).length,
      `${subscore} × ${weight} = ${String(points).padStart(3)}  ${name}`,
    ]),
    [
      2,
      `${totalPoints} points ÷ ${totalWeight} (stronger evidence weighs more) = ${bold(`${score}, grade ${letter}`)}`,
    ],
  ];
}

function listLines({ ingredients, lineIndex, repairs }: Grade): Line[] {
  const names = ingredients.map(({ text, activeId }) => (activeId ? bold(printable(text)) : printable(text)));
  const parts =
    lineIndex === null
      ? [names.join(', ')]
      : [
          names.slice(0, lineIndex).join(', '),
          dim('┄┄┄┄┄┄ 1% line ┄┄┄┄┄┄'),
          names.slice(lineIndex).join(', '),
        ];
  const unrecognised = ingredients
    .filter(({ name }) => name === null)
    .map(({ text, suggestions }) => (suggestions ? `${text} (${suggestions.join(' or ')}?)` : text));
  const remarks = [
    ...repairs.map(({ from, to }) => `Read “${from}” as “${to}”.`),
    ...(unrecognised.length > 0 ? [`Not recognised: ${unrecognised.join(', ')}`] : []),
  ];
  return [
    ...parts.filter(Boolean).map((part): Line => [2, part]),
    ...(remarks.length > 0 ? [BLANK, ...paragraphs(remarks)] : []),
  ];
}

interface Layout {
  name: string | undefined;
  width: number;
  /** The actives whose studies are listed. */
  actives: readonly Active[];
}

export function report(grade: Grade, { name, width, actives }: Layout): string {
  const studiesOf = (item: GradeItem) => actives.find(({ id }) => id === item.activeId)?.studies ?? [];
  const lines: Line[] = [
    ...heading(grade, name),
    ...section('Take care', paragraphs(grade.cautions.map(({ text }) => text))),
    ...section('Actives', grade.items.flatMap((item) => itemLines(item, studiesOf(item))).slice(1)),
    ...section('How the score adds up', scoreLines(grade)),
    ...section(
      'Not scored',
      paragraphs([
        ...grade.helpers.map((helper) => `${helper.name} (${doseText(helper)}): ${helper.role}.`),
        ...grade.ungraded.map((active) => `${active.name}: Recognised, but has no range to grade against.`),
      ]),
    ),
    ...section('Ingredients', listLines(grade)),
    ...section('Good to know', paragraphs(grade.notes)),
    BLANK,
    [0, dim(`For education only, not medical advice. Ruleset ${grade.rulesetVersion}.`)],
  ];
  return lines
    .map(([indent, text]) =>
      wrapAnsi(text, Math.max(width - indent, 20)).replace(/^(?=.)/gm, ' '.repeat(indent)),
    )
    .join('\n');
}
