import { sell, signIn } from './support/actions';
import { expect, test } from './support/fixtures';

const SCREENS = [
  'receivables',
  'accounts',
  'documents',
  'catalog',
  'reports',
  'team',
  'notifications',
  'settings',
];

test('every screen runs under the content security policy, and no URL holds a secret', async ({
  page,
  shop,
  baseURL,
}) => {
  const violations: string[] = [];
  await page.exposeFunction('noteViolation', (violation: string) => violations.push(violation));
  await page.addInitScript(() => {
    addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI }) =>
      noteViolation(`${violatedDirective} ${blockedURI}`),
    );
  });
  const urls: string[] = [];
  page.on('request', (request) => urls.push(decodeURIComponent(request.url())));

  await sell(shop, { total: '10' });
  const signedIn = page.waitForResponse('**/auth/sign-in');
  await signIn(page, shop);
  const { accessToken, refreshToken } = await (await signedIn).json();
  await expect(page.getByTestId('screen-dashboard').locator('svg').first()).toBeVisible();
  for (const name of SCREENS) {
    await page.goto(`/${name}`);
    await expect(page.getByTestId(`screen-${name}`)).toBeVisible();
  }
  expect(violations).toEqual([]);
  expect(urls.filter((url) => !url.startsWith(`${baseURL}/`))).toEqual([]);
  for (const secret of [accessToken, refreshToken, 'horse', shop.email])
    expect(urls.join()).not.toContain(secret);

  await page.evaluate(() => {
    document.body.append(Object.assign(document.createElement('script'), { text: 'document.title = "ran"' }));
  });
  await expect.poll(() => violations).toEqual(['script-src-elem inline']);
  await expect(page).not.toHaveTitle('ran');
});
