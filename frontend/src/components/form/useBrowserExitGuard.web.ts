import { useEffect, useEffectEvent } from 'react';

/**
 * Guards the ways out that the router cannot stop. The browser asks before a reload, and `onBack`
 * is called in place of its Back button where it lets that be cancelled.
 */
export function useBrowserExitGuard(guarding: boolean, onBack: () => void): void {
  const askInstead = useEffectEvent(onBack);
  useEffect(() => {
    if (!guarding) return;
    const listening = new AbortController();
    const { signal } = listening;
    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    window.navigation?.addEventListener(
      'navigate',
      (event) => {
        if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
        event.preventDefault();
        askInstead();
      },
      { signal },
    );
    return () => listening.abort();
  }, [guarding]);
}
