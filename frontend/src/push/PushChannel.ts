import type { PushEvent } from '@sales-dashboard/contract/protocol';

export type PushHandler = (event: PushEvent) => void;

/** One company's events, while the app runs. */
export interface PushChannel {
  /** Whether events may also be shown as device notifications. */
  requestPermission(): Promise<boolean>;
  subscribe(handler: PushHandler): void;
  unsubscribe(): void;
}
