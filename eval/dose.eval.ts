import { bundledReference, gradeProduct } from '@skingrade/core';
import { doseCases, hasRealData, type DoseCase } from '@skingrade/core/testing';
import { percentile, printFigures } from '../scripts/figures';

function judge(known: DoseCase) {
  const result = gradeProduct({ inciText: known.inciText }, bundledReference);
  const found = result.ok ? [...result.grade.items, ...result.grade.helpers] : [];
  const { estimatedPercent: estimate = null, range = null } =
    found.find(({ activeId }) => activeId === known.activeId) ?? {};
  return {
    ...known,
    atDose: known.percent >= known.effectiveMin,
    marked: result.ok && result.grade.lineIndex !== null,
    right: estimate !== null && estimate >= known.effectiveMin === known.percent >= known.effectiveMin,
    error: estimate === null ? Infinity : Math.max(estimate / known.percent, known.percent / estimate),
    held: range !== null && range[0] <= known.percent && known.percent <= range[1],
  };
}

function report(title: string, cases: ReturnType<typeof judge>[]) {
  const share = (test: (one: (typeof cases)[number]) => boolean) =>
    (100 * cases.filter(test).length) / cases.length;
  const [wrong, held] = [share(({ right }) => !right), share((one) => one.held)];
  const [lineRule, markerRule] = [
    share(({ baselines, atDose }) => baselines.specRule !== atDose),
    share(({ baselines, atDose }) => baselines.markerRule !== atDose),
  ];
  const error = percentile(
    cases.map((one) => one.error),
    0.5,
  );
  console.log(`${title} (${cases.length} doses, not cross-validated)`);
  printFigures([
    {
      what: 'Wrong or no verdict',
      measured: `${wrong.toFixed(1)}%`,
      baseline: `${lineRule.toFixed(1)}% for the 1% line alone, ${markerRule.toFixed(1)}% for the marker rule`,
      target: { text: 'at most 8%', met: wrong <= 8 },
    },
    {
      what: 'Median error',
      measured: `${error.toFixed(2)}x`,
      target: { text: 'at most 1.6x', met: error <= 1.6 },
    },
    {
      what: 'Range holds the dose',
      measured: `${held.toFixed(1)}%`,
      target: { text: '70 to 90%', met: held >= 70 && held <= 90 },
    },
  ]);
}

if (hasRealData) {
  const cases = doseCases().map(judge);
  report('All lists', cases);
  report(
    'Lists with a marker',
    cases.filter(({ marked }) => marked),
  );
}
