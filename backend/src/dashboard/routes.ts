import { toIso } from '@sales-dashboard/contract/calendar';
import { toDecimal } from '@sales-dashboard/contract/money';
import { namedZone } from '@sales-dashboard/contract/namedZone';
import { route, type Api } from '../http/route';
import { receivedIn, salesSummaryOf, takingsIn, toTally } from '../ledger/figures';
import { readTotals } from '../ledger/readTotals';
import { overdueSummary } from '../receivables';
import { saleTimesBefore } from '../sales';

function isoOrNull(instant: number | null | undefined): string | null {
  return typeof instant === 'number' ? toIso(instant) : null;
}

export function dashboardApi(api: Api): void {
  route(api, 'POST /dashboard', ({ database, company, body: { today, detailed, brief } }) =>
    database.snapshot(async (trx) => {
      const read = { database, trx, company };
      const sumsFor = await readTotals(read, [...detailed, ...brief]);
      const saleTimes = await saleTimesBefore(
        read,
        detailed.map(({ to }) => to),
      );
      const overdue = await overdueSummary(trx, company.id, today);
      const { id, name, currency, timezone, scale } = company;

      return {
        company: { id, name, currency, timezone, scale },
        companyOffset: namedZone(timezone).offsetAt(Date.now()),
        firstSaleAt: isoOrNull(saleTimes[0]?.first),
        detailed: detailed.map(sumsFor).map((sums, index) => ({
          ...salesSummaryOf(sums, scale),
          income: toTally(takingsIn(sums, 'income'), scale),
          expenses: toTally(takingsIn(sums, 'expense'), scale),
          invoices: toTally(takingsIn(sums, 'invoice'), scale),
          lastSaleAt: isoOrNull(saleTimes[index]?.last),
        })),
        brief: brief.map((range) => toTally(receivedIn(sumsFor(range)), scale)),
        overdue: { total: toDecimal(overdue.total, scale), clientCount: overdue.clientCount },
      };
    }),
  );

  route(api, 'POST /dashboard/series', async ({ database, company, body: { ranges } }) => {
    const sumsFor = await database.snapshot((trx) => readTotals({ database, trx, company }, ranges));
    return { series: ranges.map((range) => toTally(receivedIn(sumsFor(range)), company.scale)) };
  });
}
