import { describe, expect, test } from 'vitest';
import { openEvents } from '../testing/openEvents';
import { sharedServer } from '../testing/sharedServer';
import { TEST_PASSWORD } from '../testing/testServer';

const server = await sharedServer();
const address = await server.listen();

const signIn = async (email, password) =>
  (await server.caller().send('POST /auth/sign-in', { body: { email, password } })).statusCode;
const statusOf = async (caller) => (await caller.send('GET /companies')).statusCode;
const changePassword = (caller, currentPassword) =>
  caller.send('POST /profile/password', { body: { currentPassword, newPassword: 'a new password' } });

async function twoPhones() {
  const company = await server.addCompany();
  return { ...company, lost: await server.addUser(company.id, company.email) };
}

describe('a lost phone', () => {
  test('is signed out with its stream, while this phone and colleagues stay', async () => {
    const { id, email, admin, lost } = await twoPhones();
    const colleague = await server.addUser(id, `other-${email}`);
    const stream = await openEvents(address, lost.headers);
    await stream.next();
    await admin.call('POST /profile/sign-out-others');
    expect(await Promise.all([admin, colleague, lost].map(statusOf))).toEqual([200, 200, 401]);
    expect(await stream.next()).toBeNull();
  });

  test('is signed out by a change of password', async () => {
    const { email, admin, lost } = await twoPhones();
    expect((await changePassword(admin, TEST_PASSWORD)).statusCode).toBe(204);
    expect([await statusOf(admin), await statusOf(lost)]).toEqual([200, 401]);
    expect([await signIn(email, TEST_PASSWORD), await signIn(email, 'a new password')]).toEqual([401, 200]);
  });

  test("gets ten guesses at the password, none a 401, and does not use up its owner's", async () => {
    const { admin, lost } = await twoPhones();
    const guesses = await Promise.all(Array.from({ length: 11 }, () => changePassword(lost, 'wrong')));
    expect(guesses.map((reply) => reply.statusCode).sort()).toEqual([...Array(10).fill(422), 429]);
    expect((await changePassword(admin, TEST_PASSWORD)).statusCode).toBe(204);
  });
});

describe('company settings', () => {
  test('start at no tax and no alert, and are saved for that company alone', async () => {
    const [mine, other] = [await server.addCompany({ currency: 'KWD' }), await server.addCompany()];
    await mine.admin.call('PUT /company/settings', { body: { taxRate: '9.975', largeSale: '1.5' } });
    expect(await mine.admin.call('GET /company/settings')).toEqual({ taxRate: '9.975', largeSale: '1.500' });
    expect(await other.admin.call('GET /company/settings')).toEqual({ taxRate: '0', largeSale: null });
  });

  test.each([
    ['taxRate', '100.001'],
    ['taxRate', '-1'],
    ['taxRate', '1.2345'],
    ['largeSale', '0'],
    ['largeSale', '1.005'],
  ])('%s of %s is refused', async (field, value) => {
    const { admin } = await server.addCompany();
    const body = { taxRate: '20', largeSale: '100', [field]: value };
    const reply = await admin.send('PUT /company/settings', { body });
    expect([reply.statusCode, Object.keys(reply.json().fields)]).toEqual([422, [field]]);
    expect(await admin.call('GET /company/settings')).toEqual({ taxRate: '0', largeSale: null });
  });
});
