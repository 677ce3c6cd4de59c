import { email, newPassword, requiredText, role } from '@sales-dashboard/contract/fields';
import { z } from 'zod';
import { checked } from '../checks';
import type { Database } from '../db/database';
import { writeCompany } from '../ledger/companyWrite';
import { invalid } from '../refusal';
import { hashPassword } from './passwords';
import { addMember, setPassword } from './users';

// What whoever runs the server may do to accounts, from its command line.

const enrolment = z.object({ email, name: requiredText(200), role, password: newPassword.optional() });

export async function enrolUser(
  database: Database,
  companyId: string,
  details: Partial<Record<keyof typeof enrolment.shape, string>>,
): Promise<{ email: string; userId: string; keptPassword: boolean }> {
  const { name, password, ...user } = checked(enrolment, details);
  const passwordHash = password === undefined ? null : await hashPassword(password);
  return writeCompany(database, companyId, async (write) => {
    const added = await addMember(write, { ...user, displayName: name, passwordHash });
    if (user.role === 'admin' && !passwordHash && !added.keptPassword) {
      throw invalid({ password: 'A new administrator needs one: add --password-stdin' });
    }
    return { email: user.email, ...added };
  });
}

export async function resetPassword(
  { query }: Database,
  details: { email: string; password: string },
): Promise<void> {
  const reset = checked(z.object({ email, password: newPassword }), details);
  await setPassword(query, reset.email, reset.password);
}
