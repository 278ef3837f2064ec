import { expect } from '@playwright/test';
import { CAREER_SETTINGS, generateCareer } from '../roster/generateCareer';
import { SAMPLE_RECORDS } from '../storage/sampleRecords';
import { getControl, openApp, pressControl, test } from './appFixture';
import { makeBackup, openBackupScreen, pickBackupFile } from './backupActions';
import { openAppWith, openAppWithTexts } from './openAppWith';

const RECORDS = Object.values(SAMPLE_RECORDS);

async function readMonthCard(page) {
  await pressControl(page, 'Escala');
  const card = page.getByTestId('result-card').filter({ visible: true, hasText: 'Folgas' });
  await expect(card).toContainText(/\d:\d\d/);
  return card.textContent();
}

test('a backup carries the roster, History and settings to another phone', async ({ page }) => {
  await openAppWith(page, {
    settings: { ...CAREER_SETTINGS, postFlightDomesticMin: 40 },
    entries: generateCareer(1),
    records: RECORDS,
  });
  const monthCardText = await readMonthCard(page);
  await openBackupScreen(page);
  const backupPath = await makeBackup(page);
  await expect(page.getByText('Backup salvo: calco-backup-2027-03-10.zip')).toBeVisible();

  await openAppWithTexts(page, []);
  await openBackupScreen(page);
  await pickBackupFile(page, backupPath);
  await expect(page.getByTestId('figure-Cálculos salvos')).toHaveText(/7$/);
  await pressControl(page, 'Restaurar');
  await expect(page.getByText('Backup restaurado.')).toBeVisible();

  await openApp(page);
  expect(await readMonthCard(page)).toBe(monthCardText);
  await pressControl(page, 'Histórico');
  await expect(getControl(page, /^SBBE – SBMQ, /)).toBeVisible();
  await pressControl(page, 'Ajustes');
  await expect(getControl(page, 'Voo doméstico: 40 min')).toBeVisible();
  await expect(getControl(page, 'Backup e restauração: 10 mar')).toBeVisible();
});

test('the snackbar covers neither the tab bar, a floating button nor an action bar', async ({
  page,
}) => {
  async function expectSnackbarAbove(label) {
    await expect(async () => {
      const undo = await page.getByRole('button', { name: 'Desfazer' }).boundingBox();
      const control = await getControl(page, label).boundingBox();
      const gap = control.y - (undo.y + undo.height);
      expect(gap).toBeGreaterThan(0);
      expect(gap).toBeLessThan(48);
    }).toPass({ timeout: 2000 });
  }

  await openAppWith(page, { records: RECORDS });
  await pressControl(page, 'Histórico');
  await pressControl(page, /^Táxi aéreo, /);
  await pressControl(page, 'Excluir');
  await expect(page.getByText('Cálculo excluído')).toBeVisible();
  await expectSnackbarAbove('Escala');
  await pressControl(page, /^Apêndice E, /);
  await expectSnackbarAbove('Duplicar');
  await pressControl(page, 'Excluir');
  await expect(page.getByText('Cálculo excluído (2)')).toBeVisible();
  await pressControl(page, 'Biblioteca');
  await expectSnackbarAbove('Importar PDF');

  await page.getByRole('button', { name: 'Desfazer' }).click();
  await pressControl(page, 'Histórico');
  await expect(getControl(page, /^(Táxi aéreo|Apêndice E), /)).toHaveCount(2);
});
