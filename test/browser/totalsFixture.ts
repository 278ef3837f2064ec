import type { Page } from '@playwright/test';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { openApp, pressControl } from './appFixture';

/** Writes `records` and `settings` into the preview's storage, reloads, and opens Totals. */
export async function openTotalsWith(page: Page, records, settings = {}) {
  const storedSettings = {
    ...DEFAULT_SETTINGS,
    isBaseTimeZoneConfirmed: true,
    applicableRegulation: 'law',
    ...settings,
  };
  const entries = [
    ['settings', storedSettings],
    ...records.map((record) => [`calculation:${record.id}`, record]),
  ];
  await openApp(page);
  await page.evaluate(async (keyValuePairs) => {
    const request = indexedDB.open('keyval-store');
    await new Promise((resolve) => (request.onsuccess = resolve));
    const transaction = request.result.transaction('keyval', 'readwrite');
    for (const [key, value] of keyValuePairs) {
      transaction.objectStore('keyval').put(JSON.stringify({ version: 1, value }), key);
    }
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  }, entries);
  await openApp(page);
  await openTotals(page);
}

export async function openTotals(page: Page) {
  await pressControl(page, 'Histórico');
  await pressControl(page, 'Totais');
}
