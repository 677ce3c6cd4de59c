import { DATA_CHANGED, type PushEvent } from '@sales-dashboard/contract/protocol';
import type { PushChannel, PushHandler } from '@/push/PushChannel';

/** A PushChannel whose events come from the test. Mock `serverSentChannel` to return it. */
export class ScriptedChannel implements PushChannel {
  permissionRequests = 0;
  handler: PushHandler | null = null;

  async requestPermission() {
    this.permissionRequests++;
    return true;
  }
  subscribe(handler: PushHandler) {
    this.handler = handler;
  }
  unsubscribe() {
    this.handler = null;
  }
  emit(event: PushEvent = DATA_CHANGED) {
    this.handler?.(event);
  }
}
