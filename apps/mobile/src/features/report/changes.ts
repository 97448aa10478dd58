import { STATUS_LABELS, type Grade, type GradeItem } from '@skingrade/core';
import { doseText, spanText } from '../../ui/grade/DoseBar';

export interface Change {
  title: string;
  lines: string[];
}

const facts: Record<string, (item: GradeItem) => string> = {
  Status: ({ status }) => STATUS_LABELS[status],
  Dose: doseText,
  'Effective range': ({ thresholds }) => spanText(thresholds.effectiveMin, thresholds.effectiveMax),
  Evidence: ({ thresholds }) => `tier ${thresholds.evidenceTier}`,
  Subscore: ({ subscore }) => String(subscore),
};

const moved = (what: string, before: string | number, after: string | number) =>
  before === after ? [] : [`${what}: was ${before}, now ${after}`];

function itemLines(before: GradeItem | undefined, after: GradeItem | undefined, locked: boolean): string[] {
  if (!before) return ['Now counts towards the grade'];
  if (!after) return ['No longer counts towards the grade'];
  return locked ? [] : Object.entries(facts).flatMap(([what, of]) => moved(what, of(before), of(after)));
}

/** How a new grade differs from the old one. When locked, only in what a locked report shows. */
export function changesBetween(before: Grade, after: Grade, locked: boolean): Change[] {
  const scored = !locked && before.letter !== 'none' && after.letter !== 'none';
  const names = new Map([...before.items, ...after.items].map(({ activeId, name }) => [activeId, name]));
  const itemOf = ({ items }: Grade, id: string) => items.find(({ activeId }) => activeId === id);
  const known = new Set(before.cautions.map(({ text }) => text));
  return [
    {
      title: 'Grade',
      lines: [
        ...moved('Letter', before.letter, after.letter),
        ...(scored ? moved('Score', before.score, after.score) : []),
      ],
    },
    {
      title: 'New cautions',
      lines: after.cautions.map(({ text }) => text).filter((text) => !known.has(text)),
    },
    ...[...names]
      .sort(([, a], [, b]) => a.localeCompare(b))
      .map(([id, title]) => ({ title, lines: itemLines(itemOf(before, id), itemOf(after, id), locked) })),
  ].filter(({ lines }) => lines.length > 0);
}
