import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Call it before the page loads. It is the browser's own text size setting. */
export async function doubleTextSize(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Page.enable');
  await devtools.send('Page.setFontSizes', { fontSizes: { standard: 32, fixed: 26 } });
}

function layoutFaults() {
  const shown = (element: Element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const label = (element: Element) => element.getAttribute('aria-label') ?? element.textContent;

  const small = [...document.querySelectorAll('button, a, input, [role=button], [role=tab]')]
    .filter(shown)
    .filter(
      (target) =>
        Math.min(target.getBoundingClientRect().width, target.getBoundingClientRect().height) < 43.9,
    )
    .map((target) => `under 44 px: ${label(target)}`);

  const cut = [...document.querySelectorAll('[dir=auto]')]
    .filter((text) => shown(text) && text.tagName !== 'INPUT' && text.tagName !== 'TEXTAREA')
    .filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      const overflows = text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + 4;
      return overflows || left < 0 || right > innerWidth + 0.5;
    })
    .map((text) => `cut off: ${label(text)}`);
  return [...small, ...cut];
}

/** What is on screen has nothing that axe calls serious, no small target and no text cut off. */
export async function expectUsable(page: Page) {
  await expect(page.getByTestId('skeleton').filter({ visible: true })).toHaveCount(0);
  await expect.poll(() => page.evaluate(layoutFaults)).toEqual([]);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`))).toEqual(
    [],
  );
}
