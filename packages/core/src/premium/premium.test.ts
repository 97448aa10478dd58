import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../days';
import { freshUsage, gradesLeft, isPremium, mergeUsage, spendGrade } from '.';

const used = (gradesUsedMonth, quotaMonth = '2027-01') => ({ quotaMonth, gradesUsedMonth, sampleUsed: true });

describe('the free quota', () => {
  it('lasts to the end of the local month', () => {
    expect(gradesLeft(used(3), '2027-01-31')).toBe(0);
    expect(gradesLeft(used(3), '2027-02-01')).toBe(3);
    expect(gradesLeft(used(3), '2028-01-15')).toBe(3);
  });

  it('is not renewed by flying west into the month before', () => {
    expect(gradesLeft(used(2, '2027-02'), '2027-01-31')).toBe(1);
  });

  it('charges nothing for "none", and keeps the sample report for a grade with a letter', () => {
    const fresh = freshUsage('2027-01-06');
    expect(spendGrade(fresh, 'none', '2027-01-06')).toEqual({ usage: fresh, sample: false });
    expect(spendGrade(fresh, 'F', '2027-01-06')).toEqual({ usage: used(1), sample: true });
  });

  it('is never lowered by an import', () => {
    expect(mergeUsage(used(2), used(3, '2026-12'), '2027-01-06')).toEqual(used(2));
    expect(mergeUsage(freshUsage('2027-01-06'), used(3), '2027-01-06')).toEqual(used(3));
  });

  it('allows three grades a month and one sample in all, however the attempts fall', () => {
    const gaps = fc.array(fc.nat(12), { minLength: 1, maxLength: 80 });
    const property = fc.property(gaps, (waits) => {
      let [today, usage, samples] = ['2027-01-01', freshUsage('2027-01-01'), 0];
      const tried = new Map();
      for (const wait of waits) {
        today = addDays(today, wait);
        const attempt = (tried.get(today.slice(0, 7)) ?? 0) + 1;
        tried.set(today.slice(0, 7), attempt);
        expect(gradesLeft(usage, today) > 0).toBe(attempt <= 3);
        if (attempt > 3) continue;
        const spent = spendGrade(usage, 'B', today);
        usage = spent.usage;
        samples += Number(spent.sample);
      }
      expect(samples).toBe(1);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('the cached entitlement', () => {
  const checkedAt = '2027-01-01T10:00:00Z';
  const cached = { premium: true, checkedAt, seenAt: checkedAt, expiresAt: '2028-01-01T10:00:00Z' };

  it('ends seven days after the last check', () => {
    expect(isPremium(cached, new Date('2027-01-08T09:59:59Z'))).toBe(true);
    expect(isPremium(cached, new Date('2027-01-08T10:00:00Z'))).toBe(false);
  });

  it("ends at the plan's expiry when that comes first", () => {
    expect(
      isPremium({ ...cached, expiresAt: '2027-01-03T00:00:00Z' }, new Date('2027-01-03T00:00:00Z')),
    ).toBe(false);
  });

  it('survives a corrected clock, but not one that is set back', () => {
    const seen = { ...cached, seenAt: '2027-01-05T10:00:00Z' };
    expect(isPremium(seen, new Date('2027-01-05T09:55:00Z'))).toBe(true);
    expect(isPremium(seen, new Date('2027-01-02T10:00:00Z'))).toBe(false);
    expect(isPremium(cached, new Date('2026-06-01T10:00:00Z'))).toBe(false);
  });

  it('never comes back once its week was seen to end, whatever the clock says', () => {
    const minutes = (count) => new Date(Date.parse('2027-01-08T10:00:00Z') + count * 60_000);
    const property = fc.property(fc.nat(20), fc.integer({ min: -20_000, max: 20_000 }), (seen, now) => {
      expect(isPremium({ ...cached, seenAt: minutes(seen).toISOString() }, minutes(now))).toBe(false);
    });
    fc.assert(property, { seed: 1 });
  });

  it('is free when revoked or never checked', () => {
    expect(isPremium({ ...cached, premium: false }, new Date('2027-01-02'))).toBe(false);
    expect(isPremium(null, new Date('2027-01-02'))).toBe(false);
  });
});
