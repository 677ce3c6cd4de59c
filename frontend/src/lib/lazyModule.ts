import { useEffect } from 'react';
import { observable, useObserved } from './observable';

export interface LazyModule<Exports> {
  load(): Promise<void>;
  /** Starts loading if need be. Unlike `React.lazy`, a failed load can be tried again. */
  useExports(): Exports | 'loading' | 'failed';
}

/** Code that the web app fetches after its first screen. Phones have it in their one bundle. */
export function lazyModule<Exports extends object>(importer: () => Promise<Exports>): LazyModule<Exports> {
  const state = observable<Exports | 'loading' | 'failed'>('loading');

  async function load(): Promise<void> {
    if (typeof state.get() === 'object') return;
    try {
      state.set(await importer());
    } catch {
      state.set('failed');
    }
  }

  return {
    load,
    useExports() {
      useEffect(() => void load(), []);
      return useObserved(state);
    },
  };
}
