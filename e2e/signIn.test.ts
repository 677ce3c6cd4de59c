import { randomUUID } from 'node:crypto';
import { expectTexts, sell, signIn, submitSignIn } from './support/actions';
import { expect, test } from './support/fixtures';
import { expectUsable } from './support/quality';

test('acceptance 1: a staff-only account is refused', async ({ page, server, shop }) => {
  await server.addUser(shop.id, 'clerk@example.com', 'staff');
  await page.goto('/');
  await submitSignIn(page, 'clerk@example.com');
  await expect(page.getByRole('alert')).toHaveText('Administrator access required');
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  await expectUsable(page);
});

test('acceptance 2: the second company shows its own name and figures', async ({ page, server, shop }) => {
  const second = await server.addCompany({
    id: 'second',
    name: 'Linden Books',
    currency: 'EUR',
    email: shop.email,
  });
  await sell(shop, { total: '11' });
  await sell(second, { total: '50' });
  await page.goto('/');
  await submitSignIn(page, shop.email);
  await expectTexts(page, {
    'company-option-shop': /Corner Shop.*USD.*\$11\.00/,
    'company-option-second': /€50\.00/,
  });
  await expectUsable(page);

  await page.getByTestId('company-option-second').click();
  await expectTexts(page, { 'company-switcher': /Linden Books/, 'headline-total': '€50.00' });
  await page.getByTestId('company-switcher').click();
  await page.getByTestId('company-option-shop').click();
  await expectTexts(page, { 'company-switcher': /Corner Shop/, 'headline-total': '$11.00' });
});

test('an address that leads nowhere goes to the first screen that is open', async ({
  page,
  server,
  shop,
}) => {
  await server.addCompany({ email: shop.email });
  await page.goto('/invitation');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId('screen-sign-in')).toBeVisible();
  await page.goto('/no/such');
  await submitSignIn(page, shop.email);
  await expect(page.getByTestId('company-option-shop')).toBeVisible();
  await page.goto('/no/such');
  await page.getByTestId('company-option-shop').click();
  await expect(page.getByTestId('screen-dashboard')).toBeVisible();
  await page.goto('/no/such');
  await expect(page.getByTestId('screen-dashboard')).toBeVisible();
});

test("one company's alert does not follow to the next", async ({ page, server, shop }) => {
  await signIn(page, shop);
  await server.addCompany({ id: 'second', name: 'Linden Books', email: shop.email });
  await page.getByTestId('company-switcher').click();
  await expect(async () => {
    await shop.till.call('POST /back-office/authorizations', {
      body: { id: randomUUID(), reason: 'Refund' },
    });
    await expect(page.getByTestId('toast')).toBeVisible({ timeout: 1000 });
  }).toPass();
  await page.getByTestId('company-option-second').click();
  await expectTexts(page, { 'company-switcher': /Linden Books/ });
  expect(await page.getByTestId('toast').count()).toBe(0);
});

test('a wrong password is named, and Enter submits the right one', async ({ page, shop }) => {
  await page.goto('/');
  await submitSignIn(page, shop.email, 'not it');
  await expect(page.getByRole('alert')).toHaveText('Wrong email or password');
  await expect(
    page.locator('form input[autocomplete=username], form input[autocomplete=current-password]'),
  ).toHaveCount(2);
  await page.getByTestId('sign-in-password').fill('correct horse battery');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('screen-dashboard')).toBeVisible();
});

test('the session and the chosen appearance survive a restart', async ({ page, shop }) => {
  await signIn(page, shop, '/settings');
  await page.getByRole('button', { name: 'Dark' }).click();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', 'rgb(241, 243, 238)');
  await expectUsable(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await expectTexts(page, { 'headline-count': '0' });
});
