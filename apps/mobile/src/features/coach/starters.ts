import { conflictsBetween, type CoachContext } from '@skingrade/core';

const SHOWN = 4;
const FOR_ANYONE = [
  'What is a good basic routine?',
  'How do I start using retinol?',
  'Can I use vitamin C with niacinamide?',
  'How much sunscreen should I use?',
];

function pairQuestion({ shelf }: CoachContext) {
  const active = shelf.flatMap(({ id, name, traits }) =>
    id && traits?.classes.length ? { id, name, traits } : [],
  );
  const clashing = active.find((a) => active.some((b) => conflictsBetween(a, b).length > 0));
  const first = clashing ?? active[0];
  const second = clashing ? active.find((b) => conflictsBetween(clashing, b).length > 0) : active[1];
  return first && second && `Can I use ${first.name} with ${second.name}?`;
}

function gradeQuestion({ shelf }: CoachContext) {
  const [weakest] = shelf
    .flatMap(({ name, grade }) => (grade && grade.letter !== 'none' ? { name, ...grade } : []))
    .sort((a, b) => a.score - b.score);
  return (
    weakest && `Why did ${weakest.name} get ${'AF'.includes(weakest.letter) ? 'an' : 'a'} ${weakest.letter}?`
  );
}

/** Questions that the user's own data can answer, then ones for anyone. */
export const startersFor = (summary: CoachContext): string[] =>
  [
    !!summary.days[0]?.PM.length && 'What do I use tonight?',
    summary.titration?.state === 'active' && 'Should I step up my retinoid?',
    pairQuestion(summary),
    gradeQuestion(summary),
    summary.checkIns.length >= 4 && 'Is my irritation getting worse?',
    (summary.goals.length > 0 || summary.shelf.length > 0) && 'What is my routine missing?',
    ...FOR_ANYONE,
  ]
    .filter((question) => typeof question === 'string')
    .slice(0, SHOWN);
