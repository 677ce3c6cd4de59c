/** A phone runs one copy of the app, so nothing else changes its session. */
export function watchOtherTabs(_onSessionChange: () => void): void {}
