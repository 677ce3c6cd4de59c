import { expectTexts, sell, signIn } from './support/actions';
import { expect, test } from './support/fixtures';
import { doubleTextSize, expectUsable } from './support/quality';

const NOON = '2025-03-23T12:00:00Z';
const LONG_NAME = 'The Northern Harbour Bakery and Delicatessen Cooperative';

test.beforeEach(({ page }) => page.clock.setFixedTime(NOON));

for (const width of [320, 390, 768]) {
  for (const text of ['usual', 'doubled']) {
    test(`huge figures fit at ${width} px with ${text} text, light and dark`, async ({
      page,
      server,
    }, testInfo) => {
      const shop = await server.addCompany({ name: LONG_NAME, currency: 'UAH' });
      await sell(
        shop,
        { total: '123456789', paidAt: NOON, paymentMethod: 'transfer' },
        { total: '98765.43', paidAt: '2025-03-22T09:00:00Z' },
        { total: '987654321', paidAt: '2025-03-21T09:00:00Z' },
        { total: '55555555', paidAt: '2024-03-21T09:00:00Z' },
      );
      if (text === 'doubled') await doubleTextSize(page);
      await page.setViewportSize({ width, height: text === 'doubled' ? 4600 : 2600 });
      await signIn(page, shop);
      await expectTexts(page, {
        'headline-total': 'UAH 123,456,789.00',
        'chart-period-current': 'UAH 123,456,789.00',
      });
      await expect(page.getByTestId('period-dates')).toHaveCSS(
        'font-size',
        text === 'doubled' ? '28px' : '14px',
      );
      for (const figure of ['headline-average', 'day-0-total', 'indicator-sales', 'chart-year-current']) {
        const { size, height } = await page.getByTestId(figure).evaluate((element) => ({
          size: parseFloat(getComputedStyle(element).fontSize),
          height: element.getBoundingClientRect().height,
        }));
        expect([size >= 11, height < 2 * size], `${figure} is legible and on one line`).toEqual([true, true]);
      }

      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.screenshot({ path: testInfo.outputPath(`${colorScheme}.png`) });
        await expectUsable(page);
      }
    });
  }
}

test('chips, headlines and the start of the donut fit the first screen', async ({ page, shop }) => {
  await sell(shop, { total: '10', paidAt: NOON });
  await signIn(page, shop);
  for (const testId of ['period-year', 'headline-total', 'headline-average', 'share-cash']) {
    await expect(page.getByTestId(testId)).toBeInViewport({ ratio: 1 });
  }
});

test('an empty Dashboard is usable at 320 px', async ({ page, shop }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await signIn(page, shop);
  await expectTexts(page, { 'indicator-sales': '$0.00' });
  await expectUsable(page);
});
