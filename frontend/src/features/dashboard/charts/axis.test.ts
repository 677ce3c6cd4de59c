import { compact, roundTicks } from './axis';

test.each([
  [352.49, [400, 300, 200, 100, 0]],
  [9986.44, [10_000, 7500, 5000, 2500, 0]],
  [0.3, [0.3, 0.2, 0.1, 0]],
  [123_456_789, [150e6, 100e6, 50e6, 0]],
  [0, [1, 0]],
])('bars up to %d get the ticks %j', (largest, ticks) => expect(roundTicks(largest)).toEqual(ticks));

test('large ticks are shortened', () => {
  expect([0, 750, 2500, 150e6].map((value) => compact(value, String))).toEqual(['0', '750', '2.5K', '150M']);
});
