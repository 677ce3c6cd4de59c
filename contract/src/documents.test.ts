import { expect, test } from 'vitest';
import { nextStatuses, priceDocument } from './documents';
import { stockLevel } from './stock';

const USD = { currency: 'USD', scale: 2 };
const line = (qty, unitPrice, taxRate = '0') => ({ qty, unitPrice, taxRate });

test('three lines of 0.333 × 1.00 are 0.33 each, and 0.99 together', () => {
  const priced = priceDocument(Array(3).fill(line('0.333', '1.00')), USD);
  expect(priced.lines.map(({ net }) => net)).toEqual([33n, 33n, 33n]);
  expect(priced.subtotal).toBe(99n);
});

test('140.00 at 9.975% has 13.97 of tax', () => {
  expect(priceDocument([line('1', '140.00', '9.975')], USD)).toMatchObject({ tax: 1397n, total: 15397n });
});

test('tax is worked out on the rounded line, and rounded on each line', () => {
  // 0.5 × 0.09 is 0.045. Its tax would round to 0.00, where that of 0.05 rounds to 0.01.
  const priced = priceDocument(Array(2).fill(line('0.5', '0.09', '10')), USD);
  expect(priced).toMatchObject({ subtotal: 10n, tax: 2n, total: 12n });
});

test('yen are rounded to whole yen, and dinars to three decimals', () => {
  const yen = priceDocument([line('1.5', '333', '8.1')], { currency: 'JPY', scale: 2 });
  expect(yen).toMatchObject({ subtotal: 500_00n, tax: 41_00n });
  const dinars = priceDocument([line('0.5', '1.235', '5')], { currency: 'KWD', scale: 3 });
  expect(dinars).toMatchObject({ subtotal: 618n, tax: 31n });
});

test('no line or tax is more than half a cent from its exact value, and halves round up', () => {
  let seed = 7;
  const below = (limit: number) => (seed = (seed * 48271) % 2147483647) % limit;
  for (let round = 0; round < 500; round++) {
    const [thousandths, cents, rate] = [1 + below(50_000), below(100_000), below(30_001)];
    const terms = line((thousandths / 1000).toFixed(3), (cents / 100).toFixed(2), (rate / 1000).toFixed(3));
    const net = Math.floor((thousandths * cents + 500) / 1000);
    const tax = Math.floor((net * rate + 50_000) / 100_000);
    expect(priceDocument([terms], USD)).toMatchObject({ subtotal: BigInt(net), total: BigInt(net + tax) });
  }
});

test.each([
  ['quote', 'draft', ['sent']],
  ['quote', 'sent', ['accepted', 'cancelled']],
  ['quote', 'accepted', []],
  ['delivery', 'draft', ['sent']],
  ['delivery', 'sent', []],
  ['invoice', 'issued', []],
] as const)('a %s that is %s can become %j', (type, status, next) => {
  expect(nextStatuses({ type, status })).toEqual(next);
});

test.each([
  [-1, 0, 'out'],
  [0, 5, 'out'],
  [5, 5, 'low'],
  [5.001, 5, 'in'],
])('a stock of %d with a minimum of %d is %s', (stock, minStock, level) => {
  expect(stockLevel(stock, minStock)).toBe(level);
});
