import { clearDeviceNotifications } from '@/push/deviceNotifications';
import { clearCopiedText } from './clipboard';
import { KEYS, removeAllItemsBut, removeItem } from './deviceStore';
import { removeFiles } from './files';
import { removeTokens } from './tokenStore';
import { stopWriters } from './writers';

const AFTER_THE_SESSION: readonly (() => Promise<void>)[] = [
  removeTokens,
  // The note that something was copied stays until the clipboard has been cleared.
  () => removeAllItemsBut(KEYS.copied),
  clearCopiedText,
  removeFiles,
  clearDeviceNotifications,
];

/**
 * Removes all that the app has put on the device. The session record goes first, because a launch
 * that finds none runs the wipe again: that finishes one that was killed or that a store refused.
 */
export async function wipeDevice(): Promise<void> {
  await stopWriters();
  await Promise.allSettled([removeItem(KEYS.session)]);
  await Promise.allSettled(AFTER_THE_SESSION.map(async (step) => step()));
}
