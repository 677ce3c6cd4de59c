import type { Page } from '@playwright/test';
import { expectTexts, sell, signIn } from './support/actions';
import { expect, test } from './support/fixtures';
import { doubleTextSize, expectUsable } from './support/quality';

const rows = (page: Page) => page.getByTestId(/^history-row-/);
const back = (page: Page) => page.getByRole('button', { name: 'Back' }).click();

test('a headline and a payment method open histories that add up to them', async ({ page, shop }) => {
  await sell(
    shop,
    { id: 'cash', total: '100' },
    { id: 'card', total: '300', paymentMethod: 'card' },
    { id: 'void', total: '999', voided: true },
    { id: 'refund', total: '-30' },
    { id: 'old', total: '5', paidAt: '2020-01-01T12:00:00Z' },
  );
  await signIn(page, shop);
  await expectTexts(page, { 'headline-total': '$370.00', 'method-card-total': '$300.00' });
  await page.getByTestId('headline-total').click();
  await expectTexts(page, {
    'history-total': '$370.00',
    'history-count': '2 sales · 1 refund (-$30.00)',
    'history-row-void': /\$999\.00Voided/,
    'history-row-refund': /-\$30\.00Refund/,
  });
  await expect(rows(page)).toHaveCount(4);
  await expectUsable(page);

  await sell(shop, { id: 'live', total: '10' });
  await expectTexts(page, { 'history-total': '$380.00', 'history-row-live': /\$10\.00/ });

  await back(page);
  await page.getByTestId('method-card-total').click();
  await expectTexts(page, { 'history-total': '$300.00', 'history-count': '1 sale' });
  await page.getByTestId('history-method-all').click();
  await expectTexts(page, { 'history-total': '$380.00' });
});

test('a search widens to all dates, and a row opens its sale', async ({ page, shop }) => {
  const id = '2020/7 50%25 #1?';
  await shop.till.call('POST /back-office/clients', { body: { clients: [{ id: 'c', name: 'José Núñez' }] } });
  const lines = [{ productId: 'Rye loaf', qty: '2', unitPrice: '3.50' }];
  await sell(shop, {
    id,
    total: '7',
    paidAt: '2020-01-01T12:00:00Z',
    clientId: 'c',
    location: 'Quay',
    lines,
  });
  await sell(shop, { total: '1' });
  await signIn(page, shop);
  await page.getByTestId('indicator-sales').click();
  await page.getByTestId('history-search').fill('NUNEZ');
  await expect(page.getByText('Nothing matches')).toBeVisible();

  await page.getByTestId('history-all-dates').click();
  await expectTexts(page, { 'history-total': '$7.00' });
  await rows(page).click();
  await expectTexts(page, { 'sale-total': '$7.00', 'sale-line-0': /Rye loaf2 × \$3\.50\$7\.00/ });
  await expect(page.getByTestId('screen-sale')).toContainText(/Quay.*José Núñez/);
  await expectUsable(page);
  await back(page);
  await expect(page.getByTestId('history-search')).toHaveValue('NUNEZ');
});

test('rows load as the list scrolls, and never wait for the sum', async ({ page, shop }) => {
  await sell(shop, ...Array.from({ length: 70 }, (_, n) => ({ id: `s${n}`, total: '1' })));
  await signIn(page, shop);
  await page.route('**/api/history/total*', () => {});
  await page.getByTestId('indicator-sales').click();
  await expect(page.getByText('Adding up…')).toBeVisible();
  await expect(async () => {
    await page.getByTestId('history-list').evaluate((list) => list.scrollBy(0, 2000));
    await expect(page.getByTestId('history-row-s0')).toBeVisible({ timeout: 200 });
  }).toPass();
  await expect(page.getByTestId('history-total')).toHaveCount(0);
});

test.describe('in Chicago', () => {
  test.use({ timezoneId: 'America/Chicago' });

  test('a sale at 19:50 on 31 December is in that year', async ({ page, shop }) => {
    await page.clock.setFixedTime('2025-01-01T02:00:00Z');
    await sell(shop, { id: 'eve', total: '42', paidAt: '2025-01-01T01:50:00Z' });
    await signIn(page, shop);
    await page.getByTestId('period-year').click();
    await expectTexts(page, { 'headline-total': '$42.00' });
    await page.getByTestId('headline-total').click();
    await expectTexts(page, { 'history-total': '$42.00', 'history-row-eve': /Dec 31, 2024, 19:50/ });

    await page.getByTestId('history-dates-from').fill('2025-01-01');
    await expect(page.getByText('“From” must not be after “To”')).toBeVisible();
    await page.getByTestId('history-dates-to').fill('2025-12-31');
    await expect(page.getByText('No sales in this period')).toBeVisible();
    await page.reload();
    await expect(page.getByTestId('history-dates-from')).toHaveValue('2025-01-01');
    await expectTexts(page, { 'history-total': '$0.00' });
  });
});

test('the other tiles open their own records', async ({ page, shop: { till, email } }) => {
  const now = new Date().toISOString();
  const movement = { accountId: 'a', date: now };
  await till.call('POST /back-office/clients', { body: { clients: [{ id: 'c', name: 'Linden Café' }] } });
  await till.call('POST /back-office/accounts', {
    body: { accounts: [{ id: 'a', type: 'bank', name: 'Main' }] },
  });
  await till.call('POST /back-office/movements', {
    body: {
      movements: [
        { ...movement, id: 'in', kind: 'income', amount: '500', concept: 'Takings' },
        { ...movement, id: 'out', kind: 'expense', amount: '80', concept: 'Rent' },
      ],
    },
  });
  const lines = [{ description: 'Catering', qty: '1', unitPrice: '120' }];
  await till.call('POST /back-office/invoices', {
    body: { invoices: [{ id: 'i', number: 'INV-1', clientId: 'c', issuedAt: now, lines }] },
  });
  await signIn(page, { email });

  for (const [kind, total, detail, text] of [
    ['income', '$500.00', 'movement', 'Takings'],
    ['expenses', '$80.00', 'movement', 'Rent'],
    ['invoices', '$120.00', 'document', 'Catering'],
  ] as const) {
    await expectTexts(page, { [`indicator-${kind}`]: total });
    await page.getByTestId(`indicator-${kind}`).click();
    await expectTexts(page, { 'history-total': total });
    await rows(page).click();
    await expect(page.getByTestId(`screen-${detail}`)).toContainText(text);
    await back(page);
    await back(page);
  }
});

test('huge figures and large text fit at 320 px', async ({ page, shop }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await doubleTextSize(page);
  const id = '0b9f6c1e5d7a4c38b2a1f0e9d8c7b6a5';
  const lines = [{ productId: id, qty: '1', unitPrice: '123456789' }];
  await sell(shop, { id, total: '123456789', paymentMethod: 'transfer', userId: id, lines });
  await signIn(page, shop, '/history?kind=sales&from=1900-01-01&to=2199-12-31');
  await expectTexts(page, { 'history-total': '$123,456,789.00' });
  await expectUsable(page);
  await rows(page).click();
  await expectTexts(page, { 'sale-total': '$123,456,789.00' });
  await expectUsable(page);
});
