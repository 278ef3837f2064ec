import { expect, type Page, test as unguardedTest } from '@playwright/test';
import { openConfiguredApp, pressControl, test } from './appFixture';
import { captureScene } from './captureScene';

async function openTotalsUnderLaw(page: Page) {
  await pressControl(page, 'Totais');
  await pressControl(page, 'Escolher regulamento');
  await pressControl(page, 'Táxi aéreo e outras');
  await pressControl(page, 'Lei 13.475');
  await pressControl(page, 'Salvar');
}

test('lists while loading', async ({ page }) => {
  await openConfiguredApp(page);
  // A request that never fires an event.
  await page.evaluate(() => Object.assign(IDBObjectStore.prototype, { getAllKeys: () => ({}) }));
  await pressControl(page, 'Histórico');
  await captureScene(page, 'history-loading');
  await openTotalsUnderLaw(page);
  await captureScene(page, 'totals-loading');
});

test('lists after a failed read', async ({ page }) => {
  await openConfiguredApp(page);
  await page.evaluate(() => {
    IDBObjectStore.prototype.getAllKeys = () => {
      throw new Error('Simulated read failure');
    };
  });
  await pressControl(page, 'Histórico');
  await captureScene(page, 'history-read-failed');
  await openTotalsUnderLaw(page);
  await captureScene(page, 'totals-read-failed');
});

// React logs a caught render error, which the guarded page would report.
unguardedTest('the error boundary', async ({ page }) => {
  await openConfiguredApp(page);
  await page.evaluate(() => {
    Intl.DateTimeFormat.prototype.resolvedOptions = () => {
      throw new Error('Simulated render error');
    };
  });
  await pressControl(page, 'Táxi aéreo e executiva');
  await expect(page.getByText('Algo deu errado')).toBeVisible();
  await captureScene(page, 'error-boundary');
});
