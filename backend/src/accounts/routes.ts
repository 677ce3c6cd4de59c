import { route, type Api } from '../http/route';
import { writeCompany } from '../ledger/companyWrite';
import { findAccount, listAccounts } from './readAccounts';
import { findMovement, listMovements } from './readMovements';
import { saveAccounts } from './saveAccounts';
import { saveMovements } from './saveMovements';

export function accountsApi(api: Api): void {
  route(api, 'GET /accounts', ({ database, company, query }) =>
    database.snapshot((trx) => listAccounts(trx, company, query.cursor)),
  );

  route(api, 'GET /accounts/:id/movements', ({ database, company, params, query }) =>
    database.snapshot(async (trx) => ({
      account: await findAccount(trx, company, params.id),
      ...(await listMovements(trx, company, params.id, query.cursor)),
    })),
  );

  route(api, 'GET /movements/:id', ({ database, company, params }) =>
    findMovement(database.query, company, params.id),
  );

  route(api, 'POST /back-office/accounts', ({ database, company, body }) =>
    writeCompany(database, company.id, async (write) => (await saveAccounts(write, body.accounts)).outcome),
  );

  route(api, 'POST /back-office/movements', ({ database, company, body }) =>
    writeCompany(database, company.id, async (write) => (await saveMovements(write, body.movements)).outcome),
  );
}
