const ROUND_STEPS = [1, 2, 2.5, 5, 10];
const MOST_STEPS = 4;
const SUFFIXES = ['', 'K', 'M', 'B', 'T'];

/** Round values from the top of the axis down to 0, the first being at least `largest`. */
export function roundTicks(largest: number): number[] {
  if (largest <= 0) return [1, 0];
  const smallestStep = largest / MOST_STEPS;
  const magnitude = 10 ** Math.floor(Math.log10(smallestStep));
  const step = magnitude * (ROUND_STEPS.find((round) => round * magnitude >= smallestStep) ?? 10);
  const steps = Math.ceil(largest / step);
  return Array.from({ length: steps + 1 }, (_, index) => Number(((steps - index) * step).toPrecision(4)));
}

/** "2.5K". Written by hand because Hermes on iOS has no compact notation. */
export function compact(value: number, number: (value: number) => string): string {
  const thousands = value < 1000 ? 0 : Math.min(Math.floor(Math.log10(value) / 3), SUFFIXES.length - 1);
  return `${number(value / 1000 ** thousands)}${SUFFIXES[thousands]}`;
}
