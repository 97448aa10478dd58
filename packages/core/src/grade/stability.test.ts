import { describe, expect, it } from 'vitest';
import { gradeProduct } from '.';
import { bundledReference } from '../reference';

describe('stability', () => {
  it.each([
    ['Aqua, Ascorbic Acid 15%, Sodium Hydroxide', 100, 'working'],
    ['Squalane, Ascorbic Acid 15%', 100, 'working'],
    ['Rosa Damascena Flower Water, Ascorbic Acid 15%', 80, 'unstable'],
    ['Aqua, Ascorbic Acid 15%, Hydrogen Peroxide', 80, 'unstable'],
    ['Aqua, Ascorbic Acid 25%', 50, 'unstable'],
    ['Aqua, Ascorbic Acid 2%', 20, 'underDosed'],
    ['Aqua, Ascorbic Acid 1%', 0, 'decorative'],
    ['Aqua, Retinol', 30, 'unstable'],
    ['Aqua, Retinol 0.3%, Tocopherol', 100, 'working'],
    ['Aqua, Retinol 0.3%, Tocopheryl Acetate', 80, 'unstable'],
    ['Aqua, Glycolic Acid 7%', 100, 'working'],
    ['Aqua, Sodium Ascorbyl Phosphate 5%, Glycolic Acid, Phenoxyethanol', 80, 'unstable'],
    ['Aqua, Sodium Ascorbyl Phosphate 5%, Phenoxyethanol, Lactic Acid', 100, 'working'],
  ])('scores the first active of %s at %i', (list, subscore, status) => {
    expect(gradeProduct({ inciText: list }, bundledReference).grade.items[0]).toMatchObject({
      subscore,
      status,
    });
  });
});
