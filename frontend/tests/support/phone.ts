/** What the phone itself holds. It outlives `jest.resetModules()`, as a phone outlives the app. */
function blankPhone() {
  return {
    keychain: new Map<string, string>(),
    keychainAccess: '',
    storage: new Map<string, string>(),
    clipboard: '',
    notificationsAllowed: true,
    permissionPrompts: 0,
    delivered: [] as { title: string; body: string }[],
    badge: 0,
    timeZone: 'America/New_York',
    /** Runs before each change to a store. A test replaces it to throw, stall or count. */
    beforeChange: (_operation: string): void | Promise<void> => {},
  };
}

export const phone: ReturnType<typeof blankPhone> = (globalThis.testPhone ??= blankPhone());

export function resetPhone() {
  Object.assign(phone, blankPhone());
}
