import { randomUUID } from 'node:crypto';
import type { Role } from '@sales-dashboard/contract/fields';
import type { Queries } from '../db/database';
import type { CompanyWrite } from '../ledger/companyWrite';
import { notFound } from '../refusal';
import { hashPassword } from './passwords';
import { endOtherSessions } from './sessions';

export interface NewMember {
  email: string;
  displayName: string;
  role: Role;
  /** Used only if the account has no password yet. */
  passwordHash: string | null;
}

/** Gives an account, new or not, this role in the company. */
export async function addMember(
  { trx, company }: CompanyWrite,
  { email, displayName, role, passwordHash }: NewMember,
): Promise<{ userId: string; keptPassword: boolean }> {
  const user = await trx
    .insertInto('users')
    .values({ id: randomUUID(), email, password_hash: passwordHash })
    .onConflict((conflict) =>
      conflict.column('email').doUpdateSet(({ fn }) => ({
        password_hash: fn.coalesce('users.password_hash', 'excluded.password_hash'),
      })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();

  const standing = { display_name: displayName, role, active: 1 } as const;
  await trx
    .insertInto('memberships')
    .values({ user_id: user.id, company_id: company.id, joined_at: Date.now(), ...standing })
    .onConflict((conflict) => conflict.columns(['user_id', 'company_id']).doUpdateSet(standing))
    .execute();
  return { userId: user.id, keptPassword: user.password_hash !== passwordHash };
}

/** Also ends the user's sessions, except the one named. */
export async function setPassword(
  query: Queries,
  email: string,
  password: string,
  keptSessionId?: string,
): Promise<void> {
  const password_hash = await hashPassword(password);
  await query.transaction().execute(async (trx) => {
    const user = await trx
      .updateTable('users')
      .set({ password_hash })
      .where('email', '=', email)
      .returning('id')
      .executeTakeFirstOrThrow(() => notFound(`User ${email}`));
    await endOtherSessions(trx, user.id, keptSessionId);
  });
}
