import type { Page } from '@playwright/test';
import { createStoredTexts, type StoredData } from '../fakes/createStoredTexts';
import { openApp } from './appFixture';

/** Replaces the preview's storage with `data`, then opens the app. */
export async function openAppWith(page: Page, data: StoredData) {
  await openAppWithTexts(page, await createStoredTexts(data));
}

export async function openAppWithTexts(page: Page, storedTexts: [string, string][]) {
  await storeTexts(page, storedTexts);
  await openApp(page);
}

export async function storeTexts(page: Page, storedTexts: [string, string][]) {
  // A static file has the app's origin, and runs no app that could write meanwhile.
  await page.goto('/systemDialog.css');
  await page.evaluate(async (keyTextPairs) => {
    const request = indexedDB.open('keyval-store');
    request.onupgradeneeded = () => request.result.createObjectStore('keyval');
    await new Promise((resolve) => (request.onsuccess = resolve));
    const transaction = request.result.transaction('keyval', 'readwrite');
    transaction.objectStore('keyval').clear();
    for (const [key, text] of keyTextPairs) transaction.objectStore('keyval').put(text, key);
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  }, storedTexts);
}
