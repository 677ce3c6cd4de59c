import { readdirSync } from 'node:fs';
import { join, sep } from 'node:path';
import { COMPANY_ROUTES } from '@/companyRoutes';

test('every company screen is behind the sign-in guard', () => {
  const routes = readdirSync(join(__dirname, '../app/(company)'), { recursive: true })
    .filter((file) => file.endsWith('.tsx'))
    .map((file) => (file.startsWith('(tabs)') ? '(tabs)' : file.replaceAll(sep, '/').replace('.tsx', '')));
  expect(COMPANY_ROUTES).toEqual([...new Set(routes)].sort());
});
