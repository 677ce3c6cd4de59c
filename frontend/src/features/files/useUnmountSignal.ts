import { useEffect, useRef } from 'react';

/** Gives a signal that is aborted when the component goes away. */
export function useUnmountSignal(): () => AbortSignal {
  const controller = useRef(new AbortController());
  useEffect(() => {
    const mounted = (controller.current = new AbortController());
    return () => mounted.abort();
  }, []);
  return () => controller.current.signal;
}
