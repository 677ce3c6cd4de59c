import { watchNetwork } from '@/device/network';
import { pause } from '@/lib/abort';
import { observable, useObserved } from '@/lib/observable';
import { readJson, send, serverAnswers } from './transport';

const PROBE_MS = 3000;

/** False with no network, or when the server did not answer the latest request. */
export const online = observable(true);

let connected = true;
const update = (): void => online.set(connected && serverAnswers.get());

serverAnswers.subscribe(update);
watchNetwork((isConnected) => {
  const regained = isConnected && !connected;
  connected = isConnected;
  if (regained) serverAnswers.set(true);
  update();
});

/** Asks after a server that stopped answering, until it is back. Returns how to stop. */
export function followConnection(): () => void {
  const following = new AbortController();
  const { signal } = following;
  async function probe(): Promise<void> {
    while (!signal.aborted) {
      await pause(PROBE_MS, signal);
      if (connected && !serverAnswers.get())
        await send('GET /health', { signal }, readJson).catch(() => undefined);
    }
  }
  void probe();
  return () => following.abort();
}

export function useOnline(): boolean {
  return useObserved(online);
}
