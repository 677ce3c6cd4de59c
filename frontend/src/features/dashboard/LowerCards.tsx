import type { CalendarDate } from '@sales-dashboard/contract/calendar';
import type { DashboardReading } from '@sales-dashboard/contract/dashboardPlan';
import { memo, type ReactElement } from 'react';
import { IndicatorTiles } from './IndicatorTiles';
import { PeriodChart } from './PeriodChart';
import { RecentDays } from './RecentDays';
import type { ShownPeriod } from './useShownPeriod';
import { YearChart } from './YearChart';

interface LowerCardsProps extends Pick<ShownPeriod, 'found' | 'dates'> {
  overview: DashboardReading;
  onOpenDay(date: CalendarDate): void;
}

/** What lies below the first screen. */
export const LowerCards = memo(function LowerCards({
  overview,
  found,
  dates,
  onOpenDay,
}: LowerCardsProps): ReactElement {
  const period = found?.shown.period;
  const hasSales = found && found.shown.figures.count + found.shown.baseline.count > 0;
  return (
    <>
      {period && period.unit !== 'year' && hasSales ? (
        <PeriodChart
          key={`${period.unit} ${period.firstDate}`}
          unit={period.unit}
          firstDate={period.firstDate}
        />
      ) : null}
      <RecentDays reading={overview} onOpen={onOpenDay} />
      <YearChart reading={found && period?.unit === 'year' ? found.reading : overview} />
      {found ? <IndicatorTiles {...found} dates={dates} /> : null}
    </>
  );
});
