import * as SecureStore from 'expo-secure-store';

// Keeps the secret out of backups, and so off any other phone.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export function readSecret(key: string): Promise<string | null> {
  return SecureStore.getItemAsync(key, OPTIONS);
}

export function writeSecret(key: string, value: string): Promise<void> {
  return SecureStore.setItemAsync(key, value, OPTIONS);
}

export async function removeSecret(key: string): Promise<void> {
  await SecureStore.deleteItemAsync(key, OPTIONS);
  // iOS does not report a failed delete.
  if ((await readSecret(key)) !== null) throw new Error('The keychain kept a deleted item');
}
