import type { Grade, GradeItem } from '../grade/schema';
import type { Goal } from './profile';

/**
 * `tested`: a controlled study of that active alone, in people, measured this goal.
 * `early`: only lab work, a maker's data, a regulator's list, a mixture or a study with no control did.
 */
export type GoalEvidence = 'tested' | 'early';

// By active and not by class, since sodium ascorbyl phosphate was tested on spots and ascorbic acid on tone.
// Prescription retinoids are left out: the app never steers anyone towards one.
const SERVING: Record<Goal, Record<GoalEvidence, string>> = {
  lines: {
    tested: `retinol retinal retinyl-retinoate bakuchiol palmitoyl-pentapeptide-4 acetyl-hexapeptide-8
      adenosine`,
    early: `hydroxypinacolone-retinoate retinyl-esters l-ascorbic-acid lactobionic-acid
      palmitoyl-tripeptide-1-tetrapeptide-7`,
  },
  tone: {
    tested: `niacinamide l-ascorbic-acid retinol bakuchiol glycolic-acid thiamidol butylresorcinol
      hexylresorcinol acetyl-glucosamine`,
    early: `retinal ethyl-ascorbic-acid ascorbyl-glucoside magnesium-ascorbyl-phosphate
      tetrahexyldecyl-ascorbate tranexamic-acid alpha-arbutin arbutin kojic-acid phenylethyl-resorcinol`,
  },
  breakouts: {
    tested: `salicylic-acid benzoyl-peroxide azelaic-acid adapalene sodium-ascorbyl-phosphate gluconolactone
      capryloyl-salicylic-acid`,
    early: 'mandelic-acid betaine-salicylate sulfur',
  },
  texture: { tested: 'glycolic-acid lactic-acid retinal', early: '' },
  hydration: { tested: 'hyaluronic-acid urea ceramides panthenol', early: '' },
  calm: { tested: 'panthenol colloidal-oatmeal ectoin azelaic-acid', early: '' },
};

/** The actives whose studies bear on a goal, best evidence first. */
export const activesForGoal = (goal: Goal): { activeId: string; evidence: GoalEvidence }[] =>
  (['tested', 'early'] as const).flatMap((evidence) =>
    (SERVING[goal][evidence].match(/\S+/g) ?? []).map((activeId) => ({ activeId, evidence })),
  );

export interface GoalMatch {
  goal: Goal;
  /** In an order that says nothing of the product's doses. Empty where nothing in it serves the goal. */
  actives: { item: GradeItem; evidence: GoalEvidence }[];
}

/** For each goal, the product's scored actives that were studied for it, whatever their dose. */
export const matchGoals = ({ items }: Pick<Grade, 'items'>, goals: readonly Goal[]): GoalMatch[] =>
  goals.map((goal) => ({
    goal,
    actives: activesForGoal(goal).flatMap(({ activeId, evidence }) =>
      items.filter((item) => item.activeId === activeId).map((item) => ({ item, evidence })),
    ),
  }));
