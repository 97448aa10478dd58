import { describe, expect, it } from 'vitest';
import { gradeProduct } from '.';
import { bundledReference } from '../reference';

const SERUM = 'Aqua, Niacinamide, Glycerin, Phenoxyethanol';

const grade = (inciText, options = {}) => gradeProduct({ inciText, ...options }, bundledReference).grade;

describe('what a report adds', () => {
  it('shows a prescription retinoid without scoring it', () => {
    expect(grade('Aqua, Glycerin, Phenoxyethanol, Tretinoin')).toMatchObject({
      letter: 'none',
      ungraded: [{ activeId: 'tretinoin', class: 'retinoid' }],
      cautions: [{ kind: 'prescription' }, { kind: 'pregnancy' }],
    });
  });

  it('warns of irritation and pregnancy without giving a figure', () => {
    const { cautions } = grade(`${SERUM}, Retinyl Palmitate`, { name: 'Niacinamide 20%' });
    expect(cautions).toMatchObject([
      { kind: 'irritation', activeIds: ['niacinamide'] },
      { kind: 'pregnancy', activeIds: ['retinyl-esters'] },
    ]);
    expect(cautions.map(({ text }) => text).join()).not.toMatch(/\d|%/);
  });

  it.each([
    ['Clay Mask', 'leave-on use'],
    ['Retinol + Vitamin C Serum', 'the list has no vitamin C or retinol that we score'],
    ['Fluid SPF50', 'Sun protection is not graded'],
  ])('says what the grade of a %s leaves out', (name, note) => {
    expect(grade(SERUM, { name }).notes).toEqual([expect.stringContaining(note)]);
  });

  it('says when a range is an estimate', () => {
    expect(grade('Aqua, Ceramide NP 0.5%').items[0].reason).toContain('thought to work');
  });
});
