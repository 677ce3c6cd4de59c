import { setTimeout } from 'node:timers/promises';
import type { Api } from '../../http/route';
import { finishImports } from './finishing';

const LOOK_EVERY_MS = 2000;

export interface Background {
  /** Aborts when the server starts to close. */
  signal: AbortSignal;
  /** Has the server work on its unfinished imports now. */
  wake(): void;
}

/** Finishes the imports that this server accepts, and those of any process that stopped halfway. */
export function finishInBackground(api: Api): Background {
  const closing = new AbortController();
  const { signal } = closing;
  let woken = new AbortController();
  let working: Promise<void> | undefined;

  async function work(): Promise<void> {
    let idleMs: number | undefined;
    while (!signal.aborted) {
      woken = new AbortController();
      await finishImports(api.database, { idleMs, signal }).catch((error: Error) => {
        if (!signal.aborted) api.log.error({ stack: error.stack }, 'an import will be tried again');
      });
      idleMs = await setTimeout(LOOK_EVERY_MS, LOOK_EVERY_MS, { signal: woken.signal, ref: false }).catch(
        () => undefined,
      );
    }
  }

  api.addHook('onReady', async () => void (working = work()));
  api.addHook('preClose', async () => {
    closing.abort();
    woken.abort();
    await working;
  });
  return { signal, wake: () => woken.abort() };
}
