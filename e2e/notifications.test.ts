import { sell, signIn } from './support/actions';
import { expect, test } from './support/fixtures';
import { expectUsable } from './support/quality';

test.use({ viewport: { width: 320, height: 640 }, permissions: ['clipboard-read', 'clipboard-write'] });

const askForCode = ({ till }, id = 'void-7') =>
  till.call('POST /back-office/authorizations', { body: { id, reason: 'Void sale 7' } });

test('acceptance 10: Copy puts the code on the clipboard, and a toast says so', async ({ page, shop }) => {
  await signIn(page, shop);
  await askForCode(shop);
  await expect(page.getByTestId('bell-unread')).toHaveText('1');
  await page.getByTestId('bell').click();
  await page.getByRole('button', { name: 'Copy' }).click();
  await expect(page.getByTestId('toast')).toHaveText('Code copied');
  await expectUsable(page);

  const code = await page.evaluate(() => navigator.clipboard.readText());
  await expect(page.getByTestId('notification-code')).toHaveText(code);
  await shop.till.call('POST /back-office/authorizations/:id/verify', {
    params: { id: 'void-7' },
    body: { code },
  });
  await expect(page.getByTestId('notification-row')).toContainText('Used');
  await expect(page.getByRole('button', { name: 'Copy' })).toHaveCount(0);
});

test('what arrived while the app was closed is new for one visit', async ({ page, shop }) => {
  for (const id of ['a', 'b']) await askForCode(shop, id);
  await signIn(page, shop);
  await expect(page.getByTestId('bell')).toHaveAccessibleName('Notifications, 2 unread');
  await expectUsable(page);
  await page.getByTestId('bell').click();
  await expect.poll(() => shop.admin.call('GET /notifications/unread')).toEqual({ count: 0 });
  await expect(page.getByText('New', { exact: true })).toHaveCount(2);

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId('bell')).toHaveAccessibleName('Notifications');
  await page.getByTestId('bell').click();
  await expect(page.getByTestId('notification-row')).toHaveCount(2);
  await expect(page.getByText('New', { exact: true })).toHaveCount(0);
});

test('a large sale fills the open inbox, and opens that sale', async ({ page, shop }) => {
  await shop.admin.call('PUT /company/settings', { body: { taxRate: '0', largeSale: '500' } });
  await signIn(page, shop, '/notifications');
  await expect(page.getByText('No notifications yet')).toBeVisible();
  await expectUsable(page);
  await sell(shop, { total: '499' }, { id: 'big one', total: '1250.50' });
  await page.getByRole('button', { name: /Large sale: \$1,250\.50/ }).click();
  await expect(page).toHaveURL(/\/sale\/big%20one$/);
});

test('low stock opens the product', async ({ page, shop }) => {
  for (const stock of ['9', '2']) {
    const products = [{ id: 'tea', name: 'Tea', price: '1', stock, minStock: '5' }];
    await shop.till.call('POST /back-office/products', { body: { products } });
  }
  await signIn(page, shop, '/notifications');
  await page.getByRole('button', { name: /Low stock: Tea/ }).click();
  await expect(page.getByTestId('product-name')).toHaveValue('Tea');
});

test('a count that fails leaves the Dashboard in peace', async ({ page, shop, setFaults }) => {
  await setFaults({ route: 'GET /notifications/unread', status: 500 });
  const failed = page.waitForResponse('**/notifications/unread');
  await signIn(page, shop);
  await failed;
  await sell(shop, { total: '5' });
  await expect(page.getByTestId('headline-total')).toHaveText('$5.00');
  expect(await page.getByTestId(/^(toast|offline-banner|stale-banner|bell-unread)$/).count()).toBe(0);
});
