/** On a phone, every way out of a screen goes through the router. */
export function useBrowserExitGuard(_guarding: boolean, _onBack: () => void): void {}
