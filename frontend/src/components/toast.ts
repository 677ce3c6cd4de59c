import { Abandoned, messageOf } from '@/api/errors';
import { observable } from '@/lib/observable';

export interface Toast {
  message: string;
  retry?: () => void;
}

export const currentToast = observable<Toast | null>(null);

export function showToast(message: string): void {
  currentToast.set({ message });
}

export function showFailure(error: unknown, retry: () => void): void {
  if (!(error instanceof Abandoned)) currentToast.set({ message: messageOf(error), retry });
}

export function dismissToast(): void {
  currentToast.set(null);
}
