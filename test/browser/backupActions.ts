import type { Page } from '@playwright/test';
import { pressControl } from './appFixture';

export async function openBackupScreen(page: Page) {
  await pressControl(page, 'Ajustes');
  await pressControl(page, /^Backup e restauração: /);
}

/** Resolves to the path of the saved file. */
export async function makeBackup(page: Page) {
  await pressControl(page, 'Fazer backup');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Usar esta pasta' }).click();
  return (await download).path();
}

export async function pickBackupFile(page: Page, filePath: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Restaurar');
  await (await fileChooser).setFiles(filePath);
}
