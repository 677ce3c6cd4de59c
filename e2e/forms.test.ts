import { signIn } from './support/actions';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, shop }) => {
  await shop.till.call('POST /back-office/clients', {
    body: { clients: [{ id: 'inn', name: 'Harbour Inn' }] },
  });
  await signIn(page, shop, '/clients');
  await page.getByText('Harbour Inn').click();
  await page.getByRole('button', { name: /^Edit/ }).click();
  await page.getByRole('textbox', { name: 'Name' }).click();
  await page.keyboard.type(' and Spa');
});

test("the browser's Back asks before it discards what was typed", async ({ page, context }) => {
  const devtools = await context.newCDPSession(page);
  const { currentIndex, entries } = await devtools.send('Page.getNavigationHistory');
  await devtools.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Harbour Inn and Spa');
  await expect(page).toHaveURL(/client-form/);
});

test('a reload asks too', async ({ page }) => {
  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  expect((await asked).type()).toBe('beforeunload');
  await (await asked).dismiss();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Harbour Inn and Spa');
});
