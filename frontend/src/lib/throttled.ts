/**
 * Runs at once, then at most once per gap, and always once after the last call.
 * It reads no clock, so setting the device's time back cannot stall it.
 */
export function throttled(run: () => void, gapMs: number): { call(): void; cancel(): void } {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let calledMeanwhile = false;
  function call(): void {
    calledMeanwhile = timer !== undefined;
    if (calledMeanwhile) return;
    timer = setTimeout(() => {
      timer = undefined;
      if (calledMeanwhile) call();
    }, gapMs);
    run();
  }
  return { call, cancel: () => clearTimeout(timer) };
}
