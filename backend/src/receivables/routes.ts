import { route, type Api } from '../http/route';
import { writeCompany } from '../ledger/companyWrite';
import { savePayments } from './savePayments';
import { saveReceivables } from './saveReceivables';

export function receivablesApi(api: Api): void {
  route(api, 'POST /back-office/receivables', ({ database, company, body }) =>
    writeCompany(
      database,
      company.id,
      async (write) => (await saveReceivables(write, body.receivables)).outcome,
    ),
  );

  route(api, 'POST /back-office/payments', ({ database, company, body }) =>
    writeCompany(database, company.id, async (write) => (await savePayments(write, body.payments)).outcome),
  );
}
