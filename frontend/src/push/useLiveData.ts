import { useEffect, useMemo } from 'react';
import { followConnection, online } from '@/api/connection';
import { refreshCompany } from '@/api/refresh';
import { deviceDay, followDeviceDay } from '@/device/deviceDay';
import { inForeground } from '@/device/foreground';
import { useObserved } from '@/lib/observable';
import { throttled } from '@/lib/throttled';
import { useLaunched } from '@/lib/useFramesDrawn';
import { sessionChanged, store } from '@/session/store';
import { serverSentChannel } from './serverSentChannel';

const POLL_MS = 60_000;
/** Short enough that a sale which just misses one refetch is still on screen within a second. */
const BURST_GAP_MS = 850;

/** Keeps a company's data fresh while the app is in the foreground. Nothing runs in the background. */
export function useLiveData(companyId: string): void {
  // The stream's first event refetches everything, which can wait until the first screen is drawn.
  const launched = useLaunched();
  const active = useObserved(inForeground) && launched;
  const channel = useMemo(() => serverSentChannel(companyId), [companyId]);

  useEffect(() => {
    if (store.getState().session?.askedToNotify) return;
    store.dispatch(sessionChanged({ askedToNotify: true }));
    channel.requestPermission().catch(() => false);
  }, [channel]);

  useEffect(() => {
    const refresh = (): void => void refreshCompany(companyId);
    return inForeground.subscribe(() => inForeground.get() && refresh());
  }, [companyId]);

  useEffect(() => {
    if (!active) return;
    const refresh = (): void => void refreshCompany(companyId);
    const onEvent = throttled(refresh, BURST_GAP_MS);
    const poll = setInterval(refresh, POLL_MS);
    const stops = [
      followDeviceDay(),
      followConnection(),
      deviceDay.subscribe(refresh),
      online.subscribe(() => online.get() && refresh()),
    ];
    channel.subscribe(onEvent.call);

    return () => {
      channel.unsubscribe();
      onEvent.cancel();
      clearInterval(poll);
      stops.forEach((stop) => stop());
    };
  }, [active, channel, companyId]);
}
