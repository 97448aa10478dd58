import { describe, expect, it } from 'vitest';
import { activesForGoal, goalSchema, matchGoals, skinCautions } from '.';
import { findActive, gradeProduct } from '../grade';
import { bundledReference } from '../reference';

const gradeOf = (inciText) => gradeProduct({ inciText }, bundledReference).grade;
const served = (inciText, goals) =>
  matchGoals(gradeOf(inciText), goals).map(({ actives }) =>
    actives.map(({ item, evidence }) => `${item.activeId} ${evidence}`),
  );

describe('goals', () => {
  it.each(goalSchema.options)('names for %s only graded actives of the reference', (goal) => {
    const actives = activesForGoal(goal).map(({ activeId }) => findActive(activeId, bundledReference));
    expect(actives.length).toBeGreaterThan(2);
    expect(actives.filter((active) => !active?.graded)).toEqual([]);
  });

  it('calls nothing tested that has no cited study, or evidence of the lowest tier', () => {
    const tested = goalSchema.options.flatMap(activesForGoal).filter(({ evidence }) => evidence === 'tested');
    const actives = tested.map(({ activeId }) => findActive(activeId, bundledReference));
    expect(
      actives
        .filter(({ evidenceTier, studies }) => evidenceTier === 3 || studies.length === 0)
        .map(({ id }) => id),
    ).toEqual([]);
  });

  it('tells two forms of vitamin C apart', () => {
    const goals = ['breakouts', 'tone'];
    expect(served('Aqua, Sodium Ascorbyl Phosphate, Phenoxyethanol', goals)).toEqual([
      ['sodium-ascorbyl-phosphate tested'],
      [],
    ]);
    expect(served('Aqua, Ascorbyl Glucoside, Phenoxyethanol', goals)).toEqual([
      [],
      ['ascorbyl-glucoside early'],
    ]);
  });

  it('credits no goal to an acid that only sets the pH', () => {
    expect(served('Aqua, Niacinamide, Glycerin, Phenoxyethanol, Lactic Acid', ['texture'])).toEqual([[]]);
  });
});

describe('cautions', () => {
  const peel = gradeOf('Aqua, Salicylic Acid 2%, Glycolic Acid 7%, Retinol 0.3%, Phenoxyethanol, Parfum');

  it('warns sensitive skin of acids, retinoids and fragrance, with no dose', () => {
    expect(skinCautions(peel, 'sensitive')).toEqual([
      expect.stringMatching(/^The glycolic acid, retinol and salicylic acid in this can sting\D+$/),
      expect.stringContaining('fragrance'),
    ]);
  });

  it('warns dry skin of the retinoid alone', () => {
    expect(skinCautions(peel, 'dry')).toEqual([expect.stringMatching(/^The retinol in this/)]);
  });

  it.each([null, 'normal', 'oily', 'combination'])('has none for %s skin', (skinType) => {
    expect(skinCautions(peel, skinType)).toEqual([]);
  });

  it('counts a prescription retinoid, and no gentle active or pH adjuster', () => {
    expect(skinCautions(gradeOf('Aqua, Glycerin, Tretinoin'), 'sensitive')).toHaveLength(1);
    const gentle = gradeOf('Aqua, Niacinamide, Ascorbyl Glucoside, Phenoxyethanol, Lactic Acid');
    expect(skinCautions(gentle, 'sensitive')).toEqual([]);
  });
});
