import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { averageChangeBetween, changeBetween, formatChange, formatPercent, paymentShares } from './percent';

function sharesOf([cash, card, transfer, other]) {
  const shares = paymentShares({
    cash: BigInt(cash),
    card: BigInt(card),
    transfer: BigInt(transfer),
    other: BigInt(other),
  });
  return shares && Object.values(shares).map(Number);
}

describe('payment shares', () => {
  test.each([
    [
      [100, 300, 0, 0],
      [250, 750, 0, 0],
    ],
    [
      [10, 10, 10, 0],
      [333, 333, 334, 0],
    ],
    [
      [3335, 3335, 3329, 1],
      [333, 334, 333, 0],
    ],
    [
      [100, -30, 0, 0],
      [1429, -429, 0, 0],
    ],
    [[0, 0, 0, 0], null],
    [[10, -30, 0, 0], null],
  ])('%j gives %j tenths', (totals, shares) => expect(sharesOf(totals)).toEqual(shares));

  test('they add up to 100, stay close to the truth, and never turn a positive method negative', () => {
    const total = fc.oneof(
      fc.constant(0),
      fc.integer({ min: 1, max: 5 }),
      fc.integer({ min: -500, max: 100_000 }),
    );
    fc.assert(
      fc.property(fc.tuple(total, total, total, total), (totals) => {
        const received = totals.reduce((a, b) => a + b);
        fc.pre(received > 0);
        const shares = sharesOf(totals);
        expect(shares.reduce((a, b) => a + b)).toBe(1000);
        totals.forEach((amount, index) => {
          expect(Math.abs(shares[index] - (1000 * amount) / received)).toBeLessThanOrEqual(2);
          if (amount === 0) expect(shares[index]).toBe(0);
          if (amount > 0) expect(shares[index]).toBeGreaterThanOrEqual(0);
        });
      }),
      { seed: 4, numRuns: 2000 },
    );
  });
});

describe('changes', () => {
  test.each([
    [0n, 50n, '—'],
    [50n, 0n, '−100.0%'],
    [0n, 0n, '—'],
    [-40n, 20n, '+150.0%'],
    [-900n, -1000n, '−11.1%'],
    [100_000n, 99_999n, '0.0%'],
    [1n, 20n, '+1,900.0%'],
  ])('from %s to %s is %s', (previous, current, shown) => {
    expect(formatChange(changeBetween(previous, current), 'en-US')).toBe(shown);
  });

  test('averages are compared before they are rounded', () => {
    // 0.0133… to 0.015: both would round to whole cents first, and read +100%.
    expect(averageChangeBetween({ total: 4n, count: 3 }, { total: 3n, count: 2 })).toBe(125n);
    expect(averageChangeBetween({ total: 4n, count: 3 }, { total: 0n, count: 0 })).toBeNull();
  });

  test('the locale writes the decimal', () => expect(formatPercent(333n, 'de-DE')).toBe('33,3%'));
});
