import { Abandoned, messageOf, Refused } from '@/api/errors';
import { observable } from '@/lib/observable';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

/** Not found, and a conflict with other records: asking again cannot help. */
const FINAL_STATUSES = [404, 409];

export const currentToast = observable<Toast | null>(null);

export function showToast(message: string, action?: Toast['action']): void {
  currentToast.set({ message, action });
}

export function showFailure(error: unknown, retry: () => void): void {
  if (error instanceof Abandoned) return;
  const final = error instanceof Refused && FINAL_STATUSES.includes(error.status);
  showToast(messageOf(error), final ? undefined : { label: 'Retry', onPress: retry });
}

export function dismissToast(): void {
  currentToast.set(null);
}
