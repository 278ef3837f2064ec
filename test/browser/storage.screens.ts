import { expect } from '@playwright/test';
import { createStoredTexts } from '../fakes/createStoredTexts';
import { CAREER_SETTINGS, generateCareer } from '../roster/generateCareer';
import { SAMPLE_RECORDS } from '../storage/sampleRecords';
import { pressControl, test } from './appFixture';
import { makeBackup, openBackupScreen, pickBackupFile } from './backupActions';
import { captureScene } from './captureScene';
import { openAppWith, openAppWithTexts, storeTexts } from './openAppWith';

const DAMAGED_TEXT = '{"version":1,"val';
const DATA = {
  settings: CAREER_SETTINGS,
  entries: generateCareer(1),
  records: Object.values(SAMPLE_RECORDS),
};

async function createDamagedTexts(keyPrefix) {
  const texts = await createStoredTexts(DATA);
  return texts.map(([key, text]) => [key, key.startsWith(keyPrefix) ? DAMAGED_TEXT : text]);
}

test('backup and restore', async ({ page }) => {
  await openAppWith(page, DATA);
  await pressControl(page, 'Escala');
  await captureScene(page, 'backup-reminder', { scrollTo: 'Há registros novos sem backup.' });
  await openBackupScreen(page);
  await captureScene(page, 'backup-none');
  const backupPath = await makeBackup(page);
  await expect(page.getByText(/^Backup salvo/)).toBeVisible();
  await captureScene(page, 'backup-saved');
  await pickBackupFile(page, 'package.json');
  await expect(page.getByText(/^Este arquivo não é/)).toBeVisible();
  await captureScene(page, 'restore-foreign');
  await pickBackupFile(page, backupPath);
  await expect(page.getByText('O que ele contém')).toBeVisible();
  await captureScene(page, 'restore-review');
  await pressControl(page, 'Cancelar');

  // Holds the check at the first large read.
  await page.evaluate(() => {
    const { arrayBuffer } = Blob.prototype;
    let largeReadCount = 0;
    Blob.prototype.arrayBuffer = function () {
      const isHeld = this.size > 10_000 && ++largeReadCount > 1;
      return isHeld ? new Promise(() => undefined) : arrayBuffer.call(this);
    };
  });
  await pickBackupFile(page, backupPath);
  await captureScene(page, 'restore-progress');
});

test('damaged settings', async ({ page }) => {
  await storeTexts(page, await createDamagedTexts('settings'));
  await page.goto('/');
  await expect(page.getByText('Não foi possível ler seus ajustes')).toBeVisible();
  await captureScene(page, 'settings-damaged');
});

test('a damaged month', async ({ page }) => {
  await openAppWithTexts(page, await createDamagedTexts('roster:2026-11'));
  await pressControl(page, 'Escala');
  await captureScene(page, 'roster-damaged');
});

test('a damaged record', async ({ page }) => {
  await openAppWithTexts(page, await createDamagedTexts(`calculation:${SAMPLE_RECORDS.rest.id}`));
  await pressControl(page, 'Histórico');
  await captureScene(page, 'history-damaged');
});
