import type { Dose } from '../grade/schema';
import type { Label } from '../label/types';
import type { Reference } from '../reference/schema';
import { FITTED, type Coefficients } from './coefficients';
import * as explain from './explain';
import { Knowledge, type Profile } from './knowledge';
import { J, layoutOf, type Layout } from './layout';
import { exp, levelAtMost, LEVELS, log, LOG_LEVELS, quantile, type PerLevel } from './levels';
import { onePercentLine } from './line';
import { neighboursOf, type Neighbour } from './neighbourhood';

const unknown = (explanation: string): Dose => ({
  estimatedPercent: null,
  range: null,
  confidence: 'low',
  basis: 'unknown',
  explanation,
});

function add(total: PerLevel, values: PerLevel, weight: number): void {
  for (let level = 0; level < total.length; level++)
    total[level] = (total[level] ?? 0) + weight * (values[level] ?? 0);
}

export function estimatorWith(c: Coefficients) {
  const known = new WeakMap<Reference, Knowledge>();
  return (label: Label, declared: ReadonlyMap<string, number>, reference: Reference): Map<string, Dose> => {
    let knowledge = known.get(reference);
    if (!knowledge) known.set(reference, (knowledge = new Knowledge(reference, c.neighbourSpread)));
    const doses = new Map<string, Dose>();
    const line = onePercentLine(label, reference);
    if (line !== null) {
      const marker = label.ingredients[line]!;
      const layout: Layout = layoutOf(label.ingredients, line);
      const neighbours = neighboursOf(label.ingredients, declared, line, layout, knowledge);
      const ahead = new Float64Array(LEVELS.length);
      const behind = new Float64Array(LEVELS.length);
      for (const n of neighbours) add(behind, n.vote.behind, n.weight);
      for (const n of neighbours) {
        add(behind, n.vote.behind, -n.weight);
        const id = n.ingredient.activeId;
        const profile: Profile | null = id !== null && !declared.has(id) ? knowledge.profileOf(id) : null;
        if (id && profile) {
          const lower: Neighbour | undefined = neighbours.find(
            (o) => o.index < n.index && o.anchor !== null && o.anchor <= 1,
          );
          const cap = levelAtMost(Math.min(n.index >= line ? 1 : 100, 100 / n.position));
          const among = n.index + 1 >= layout.firstTrace ? c.weightAmongTraces : 1;
          const ceiling =
            log(c.fifthPlaceCeiling * (layout.manyGlycols ? J.kor : 1) * (layout.anhydrous ? J.dry : 1)) -
            J.r1 * log(n.position / 5);
          const score = LOG_LEVELS.map((x, g) =>
            LEVELS[g]! > cap
              ? -Infinity
              : c.neighbourWeight * (ahead[g]! + among * behind[g]!) -
                J.rw * Math.max(0, x - ceiling) ** 2 +
                J.up * x -
                J.rlo * Math.max(0, ceiling - x),
          );
          const top = Math.max(...score);
          const w = score.map((s, g) => exp(s - top) * profile.habits[g]!);
          const t = w.reduce((a, b) => a + b);
          let e = quantile(w, t, 0.5);
          const excused = lower || profile.use[1] <= 1 || layout.firstTrace < n.index || n.position >= J.far;
          if (n.index < line && !excused) e = Math.max(1, e);
          e = Math.min(e, profile.use[1], profile.active.irritationMax ?? 100);
          doses.set(id, {
            estimatedPercent: e,
            range: [Math.min(e, quantile(w, t, 0.1)), Math.max(e, quantile(w, t, 0.9))],
            confidence: 'low',
            basis: 'position',
            explanation: explain.afterTheLine(n.position, marker),
          });
        }
        add(ahead, n.vote.ahead, n.weight);
      }
    }
    for (const { activeId } of label.ingredients)
      if (activeId && !declared.has(activeId) && !doses.has(activeId)) doses.set(activeId, unknown('x'));
    return doses;
  };
}
export const estimateDoses = estimatorWith(FITTED);
