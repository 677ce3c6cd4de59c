import { divideRounded, toDecimal } from '@sales-dashboard/contract/money';
import { route, type Api } from '../http/route';
import { writeCompany } from '../ledger/companyWrite';
import { receivedIn, salesSummaryOf } from '../ledger/figures';
import { totalsFor } from '../ledger/readTotals';
import { noteLargeSales } from '../notifications';
import { saveSales } from './saveSales';

export function salesApi(api: Api): void {
  route(api, 'POST /sales', ({ database, company, body }) =>
    writeCompany(database, company.id, async (write) => {
      const { changes, outcome } = await saveSales(write, body.sales);
      await noteLargeSales(write, changes);
      return outcome;
    }),
  );

  route(api, 'GET /sales/summary', async ({ database, company, query }) => {
    const sums = await database.snapshot((trx) => totalsFor({ database, trx, company }, query));
    const { count, total } = receivedIn(sums);
    const average = count === 0 ? null : toDecimal(divideRounded(total, BigInt(count)), company.scale);
    return { ...salesSummaryOf(sums, company.scale), average };
  });
}
