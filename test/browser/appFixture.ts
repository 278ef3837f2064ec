import { expect, type Page, test as baseTest } from '@playwright/test';

/** Wednesday 10 March 2027, 16:29 in Brasília. */
export const NOW = new Date('2027-03-10T19:29:00Z');

/**
 * A page whose clock starts at NOW, on which a console error or a request to another origin fails
 * the test. `page.clock.setSystemTime` moves the clock.
 */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') problems.push(message.text());
    });
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        problems.push(`Outside request: ${route.request().url()}`);
        return route.abort();
      },
    );
    await page.clock.setSystemTime(NOW);
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

/** Opens or reloads the app, and waits for Home. */
export async function openApp(page: Page) {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Calço' })).toBeVisible();
}

/** Finds a control by its accessibility label. Screens under the current one are ignored. */
export function getControl(page: Page, label: string | RegExp) {
  return page
    .getByLabel(label, { exact: true })
    .filter({ visible: true })
    .and(page.locator(':not([aria-hidden="true"] *)'));
}

export async function pressControl(page: Page, label: string | RegExp) {
  await getControl(page, label).click();
}

/** Replaces a field's text key by key, then leaves the field. */
export async function typeInto(page: Page, label: string, text: string) {
  const input = getControl(page, label);
  await input.fill('');
  // selectTextOnFocus selects from a timer, which must run before the first key.
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
  await input.pressSequentially(text);
  await input.blur();
}

export function getHeadline(page: Page) {
  return page.getByTestId('result-headline').filter({ visible: true });
}

/** Opens the app for the first time and sets the base to Guarulhos. */
export async function openConfiguredApp(page: Page) {
  await openApp(page);
  await pressControl(page, 'Configurar');
  await pressControl(page, /^Base contratual/);
  await page.getByRole('textbox').fill('SBGR');
  await pressControl(page, /^SBGR/);
  await pressControl(page, 'Salvar');
  await expect(getControl(page, 'Salvar')).toBeHidden();
}

export async function saveCalculation(page: Page) {
  await pressControl(page, 'Salvar');
  await expect(getControl(page, 'Salvo')).toBeVisible();
}
