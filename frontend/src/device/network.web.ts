// In Chromium, NetInfo listens for a change of connection type and not for these events.
const EVENTS = ['online', 'offline'];

export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  const report = (): void => onChange(navigator.onLine);
  EVENTS.forEach((event) => window.addEventListener(event, report));
  report();
  return () => EVENTS.forEach((event) => window.removeEventListener(event, report));
}
