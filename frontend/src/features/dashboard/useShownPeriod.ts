import { addToDate } from '@sales-dashboard/contract/calendar';
import type { DashboardReading, PeriodReading } from '@sales-dashboard/contract/dashboardPlan';
import { useMemo } from 'react';
import type { Loading } from '@/components/Loaded';
import { useDeviceDay } from '@/device/deviceDay';
import { useFormats } from '@/format/useFormats';
import { findPeriod, useDashboard, useSteppedPeriod } from './queries';
import { shownBy, type Selection } from './selection';
import { periodDates } from './wording';

export interface ShownPeriod {
  /** The five chips, the recent days and the months, from one request. */
  overview: DashboardReading | undefined;
  /** The selected period's figures and the reading that they are from, where they are known. */
  found: { shown: PeriodReading; reading: DashboardReading } | undefined;
  /** The request whose age and failure the screen reports. */
  query: Loading;
  dates: string;
}

/** Until `mayFetch`, it gives what is stored. */
export function useShownPeriod(selection: Selection, mayFetch: boolean): ShownPeriod {
  const { today } = useDeviceDay();
  const formats = useFormats();
  const wanted = shownBy(selection, today);
  const dashboard = useDashboard(mayFetch);
  const stepped = useSteppedPeriod(selection, wanted);

  const own = typeof selection === 'string' ? dashboard : stepped;
  // Offline after midnight, a day that is no longer a chip can still be in the last overview.
  const reading = own.data ?? dashboard.data;
  const shown = findPeriod(reading, wanted);
  const found = useMemo(() => reading && shown && { shown, reading }, [reading, shown]);
  const dated = own.data ? own : dashboard;

  const lastDate = addToDate(addToDate(wanted.firstDate, 1, wanted.unit), -1, 'day');
  return {
    overview: dashboard.data,
    found,
    query: {
      data: dated.data,
      dataUpdatedAt: dated.dataUpdatedAt,
      error: own.error ?? dashboard.error,
      refetch: own.refetch,
    },
    dates: found
      ? periodDates(found.shown.period, found.reading, today, formats)
      : formats.dates(wanted.firstDate, lastDate < today ? lastDate : today),
  };
}
