import type { Formula, Found } from './formula';
import type { Dose, GradeItem } from './schema';
import { INSTABILITY_PENALTY, levelOf, outcomeOf, TIER_WEIGHTS, type Level } from './score';
import { instabilitiesOf } from './stability';
import { formatPercent, midSentence } from './words';

type Thresholds = GradeItem['thresholds'];

const INVITATION = 'If the label gives a percentage, add it for a firmer answer.';

function reasonFor(level: Level, { estimatedPercent, basis }: Dose, thresholds: Thresholds): string {
  const { effectiveMin, effectiveMax, irritationMax, estimatedFields } = thresholds;
  const isEstimate = estimatedFields.includes('effectiveMin') || estimatedFields.includes('effectiveMax');
  const known = isEstimate ? 'is thought to work' : 'is shown to work';
  const range = `the ${formatPercent(effectiveMin)} to ${formatPercent(effectiveMax)} that ${known}`;
  if (estimatedPercent === null) return `There is no telling whether it reaches ${range}. ${INVITATION}`;

  const at = `At ${basis === 'label' ? '' : 'about '}${formatPercent(estimatedPercent)}, it is`;
  if (level === 'trace') return `${at} far below ${range}, so it does more for the label than for your skin.`;
  if (level === 'low') return `${at} below ${range}, so it may do less than you hope.`;
  if (level === 'irritating' && irritationMax !== null)
    return `${at} strong enough to work, but above ${formatPercent(irritationMax)} it is more likely to irritate.`;
  return estimatedPercent > effectiveMax
    ? `${at} above ${range}. That is enough, though the extra may add little.`
    : `${at} within ${range}.`;
}

/** Says which way the status could turn, where the ends of the range fall on different levels. */
function doubtAbout(level: Level, { range }: Dose, thresholds: Thresholds): string | null {
  if (range === null) return null;
  const [low, high] = range;
  const floor = formatPercent(thresholds.effectiveMin);
  let turn: string;
  if (low < thresholds.effectiveMin && high >= thresholds.effectiveMin)
    turn = level === 'effective' ? `fall short of the ${floor} it needs` : `reach the ${floor} it needs`;
  else if (levelOf(low, thresholds) === 'trace' && levelOf(high, thresholds) === 'low')
    turn = level === 'trace' ? 'be more than a trace, though still too little' : 'be only a trace';
  else if (levelOf(high, thresholds) === 'irritating') turn = 'be strong enough to irritate';
  else return null;
  return `It could be anywhere from ${formatPercent(low)} to ${formatPercent(high)}, so it may ${turn}. ${INVITATION}`;
}

/** A graded active, measured against its thresholds. */
export interface Judged {
  found: Found;
  thresholds: Thresholds;
  level: Level;
}

/** Null for an active that the reference does not grade. */
export function judge(found: Found): Judged | null {
  const { graded, effectiveMin, effectiveMax, irritationMax, evidenceTier, estimatedFields } = found.active;
  if (!graded || effectiveMin === null || effectiveMax === null || evidenceTier === null) return null;
  const thresholds = { effectiveMin, effectiveMax, irritationMax, evidenceTier, estimatedFields };
  return { found, thresholds, level: levelOf(found.dose.estimatedPercent, thresholds) };
}

export function itemFor(
  { found, thresholds, level }: Judged,
  formula: Formula,
  traceOnly = false,
): GradeItem {
  const { active, others, dose } = found;
  const instabilities = instabilitiesOf(active, formula);
  const unstable = instabilities.some(({ penalised }) => penalised);
  const { status, subscore } = outcomeOf(level, unstable);
  const penalty =
    unstable && level !== 'trace'
      ? ` It may not last in this formula, which costs it ${INSTABILITY_PENALTY} points.`
      : '';
  return {
    activeId: active.id,
    name: others.reduce((name, other) => `${name} + ${midSentence(other.name)}`, active.name),
    class: active.class,
    estimatedPercent: dose.estimatedPercent,
    range: dose.range,
    confidence: dose.confidence,
    basis: dose.basis,
    explanation: dose.explanation,
    otherActiveIds: others.map(({ id }) => id),
    status,
    subscore,
    weight: TIER_WEIGHTS[thresholds.evidenceTier],
    reason: reasonFor(level, dose, thresholds) + penalty,
    doubt: doubtAbout(level, dose, thresholds),
    traceOnly,
    instabilities,
    thresholds,
  };
}
