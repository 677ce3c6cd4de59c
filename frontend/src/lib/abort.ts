/** Calls `listener` when any signal aborts, or at once if one has. Returns how to stop listening. */
export function onAbort(signals: readonly (AbortSignal | undefined)[], listener: () => void): () => void {
  for (const signal of signals) signal?.addEventListener('abort', listener);
  if (signals.some((signal) => signal?.aborted)) listener();
  return () => signals.forEach((signal) => signal?.removeEventListener('abort', listener));
}

/** Resolves after `ms`, or as soon as the signal aborts. */
export function pause(ms: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) return resolve();
    const timer = setTimeout(finish, ms);
    const stopListening = onAbort([signal], finish);
    function finish(): void {
      clearTimeout(timer);
      stopListening();
      resolve();
    }
  });
}
