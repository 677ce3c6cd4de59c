import { COMPANY_HEADER, ROLE_HEADER } from '@sales-dashboard/contract/protocol';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Queries } from '../db/database';
import { PLAN_ONCE } from '../db/readTogether';
import type { Callers, Session } from '../http/route';
import type { CompanyRow } from '../ledger/companyWrite';
import { Refusal } from '../refusal';
import { activeMemberships } from './memberships';
import { notAdmin, sessionEnded, unauthorized } from './refusals';
import { hashSecret } from './secrets';
import { ACCESS_TOKEN_MS } from './sessions';

export function bearerOf(request: FastifyRequest): string {
  const [, token] = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
  if (!token) throw unauthorized('Send a token in the Authorization header, as "Bearer …"');
  return token;
}

async function sessionFor(query: Queries, accessToken: string): Promise<Session> {
  return query
    .selectFrom('session_tokens')
    .innerJoin('sessions', 'sessions.id', 'session_tokens.session_id')
    .select(['sessions.id', 'user_id as userId'])
    .where('access_hash', '=', hashSecret(accessToken))
    .where('issued_at', '>', Date.now() - ACCESS_TOKEN_MS)
    .modifyEnd(PLAN_ONCE)
    .executeTakeFirstOrThrow(sessionEnded);
}

/** The company, if this session is still open and its user is an active administrator there. */
export async function administeredCompany(
  query: Queries,
  session: Session,
  companyId: string,
): Promise<CompanyRow> {
  const { role, ...company } = await query
    .selectFrom('sessions')
    .innerJoin('memberships', 'memberships.user_id', 'sessions.user_id')
    .innerJoin('companies', 'companies.id', 'memberships.company_id')
    .selectAll('companies')
    .select('role')
    .where('sessions.id', '=', session.id)
    .where('company_id', '=', companyId)
    .where('active', '=', 1)
    .where('confirmed', '=', 1)
    .modifyEnd(PLAN_ONCE)
    .executeTakeFirstOrThrow(() => notAdmin());
  if (role !== 'admin') throw notAdmin(role);
  return company;
}

async function keyHolder(query: Queries, key: string, namedCompany: unknown): Promise<Callers['key']> {
  const company = await query
    .selectFrom('company_keys')
    .innerJoin('companies', 'companies.id', 'company_keys.company_id')
    .selectAll('companies')
    .where('hash', '=', hashSecret(key))
    .executeTakeFirstOrThrow(() => unauthorized('This route needs a company key, and that is not one'));
  if (namedCompany !== undefined && namedCompany !== company.id) {
    throw new Refusal(403, { code: 'wrong_company', message: 'This key belongs to another company' });
  }
  return { company };
}

/** Runs before the body is read. A route that names no access is for the company's administrators. */
export async function checkAccess(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  const { access = 'admin' } = request.routeOptions.config;
  if (access === 'public' || request.is404) return;

  const { query } = request.server.database;
  const companyId = request.headers[COMPANY_HEADER];
  if (access === 'key') {
    request.caller = await keyHolder(query, bearerOf(request), companyId);
    return;
  }

  const session = await sessionFor(query, bearerOf(request));
  if (access === 'session') {
    const memberships = await activeMemberships(query, session.userId);
    if (!memberships.some(({ role }) => role === 'admin')) throw notAdmin();
    request.caller = { session };
  } else if (typeof companyId === 'string') {
    request.caller = { session, company: await administeredCompany(query, session, companyId) };
  } else {
    throw new Refusal(403, { code: 'no_company', message: 'Name the company in the X-Company-Id header' });
  }
  reply.header(ROLE_HEADER, 'admin');
}
