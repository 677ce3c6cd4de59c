import { addToDate, type CalendarDate, type Zone } from '@sales-dashboard/contract/calendar';
import {
  isoRange,
  planDashboard,
  planPeriods,
  readingOf,
  requestFor,
  type DashboardPlan,
  type DashboardReading,
  type PeriodReading,
} from '@sales-dashboard/contract/dashboardPlan';
import { periodAround, slicesOf } from '@sales-dashboard/contract/periods';
import type { Tally } from '@sales-dashboard/contract/routes/sales';
import type { UseQueryResult } from '@tanstack/react-query';
import { request } from '@/api/client';
import { useCompanyQuery } from '@/api/hooks';
import { checkDeviceDay, useDeviceDay } from '@/device/deviceDay';
import { selectionAround, type Selection, type Shown } from './selection';

type Context = { companyId: string; signal: AbortSignal };

async function read(
  plan: (now: number, zone: Zone) => DashboardPlan,
  context: Context,
): Promise<DashboardReading> {
  const planned = plan(Date.now(), checkDeviceDay().zone);
  return readingOf(planned, await request('POST /dashboard', { body: requestFor(planned), ...context }));
}

/** All five chips at once. The key holds no time: the bounds are kept with the reply. */
export function useDashboard(enabled: boolean): UseQueryResult<DashboardReading> {
  return useCompanyQuery(['dashboard'], (context) => read(planDashboard, context), {
    keepOffline: true,
    enabled,
  });
}

/** A period that no chip stands for. */
export function useSteppedPeriod(
  selection: Selection,
  { unit, firstDate }: Shown,
): UseQueryResult<DashboardReading> {
  const plan = (now: number, zone: Zone): DashboardPlan =>
    planPeriods([periodAround(unit, firstDate, now, zone)], now, zone);
  return useCompanyQuery(['period', unit, firstDate], (context) => read(plan, context), {
    enabled: typeof selection !== 'string',
  });
}

/** By its dates and not its chip, so that figures read before midnight are never taken for today's. */
export function findPeriod(
  reading: DashboardReading | undefined,
  { unit, firstDate }: Shown,
): PeriodReading | undefined {
  return reading?.periods.find(({ period }) => period.unit === unit && period.firstDate === firstDate);
}

export interface Slices {
  firstDate: CalendarDate;
  /** Null for an hour or a day that had not begun. */
  current: (Tally | null)[];
  earlier: Tally[];
  /** The one under way, if the period is. */
  runningIndex: number;
}

export type Sliced = Shown & { unit: 'day' | 'week' | 'month' };

async function readSlices({ unit, firstDate }: Sliced, context: Context): Promise<Slices> {
  const { zone } = checkDeviceDay();
  const now = Date.now();
  const current = slicesOf(unit, firstDate, zone);
  const ranges = [...current, ...slicesOf(unit, addToDate(firstDate, -1, unit), zone)].map(isoRange);
  const { series } = await request('POST /dashboard/series', { body: { ranges }, ...context });
  return {
    firstDate,
    current: current.map(({ from }, index) => {
      const tally = series[index] ?? null;
      return from > now && Number(tally?.total) === 0 ? null : tally;
    }),
    earlier: series.slice(current.length),
    runningIndex: current.findIndex(({ from, to }) => from <= now && now < to),
  };
}

/** A chip's chart is stored under the chip's name, so check that its `firstDate` is the one wanted. */
export function useSlices(sliced: Sliced): UseQueryResult<Slices> {
  const selection = selectionAround(sliced.unit, sliced.firstDate, useDeviceDay().today);
  return useCompanyQuery(['slices', selection], (context) => readSlices(sliced, context), {
    keepOffline: typeof selection === 'string',
  });
}
