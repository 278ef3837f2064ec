import { readFileSync } from 'node:fs';
import { expect, type Page } from '@playwright/test';
import { formatDuration } from '@/domain/time/typedTime';
import { createReportPdf } from '../import/createReportPdf';
import { parseTable, readSample, REPORT_CASES, toCaseEntries } from '../import/importFixtures';
import { getControl, openApp, pressControl, test } from './appFixture';
import {
  commitImport,
  getReview,
  openMenuItem,
  pasteText,
  pickFile,
  saveExport,
} from './importActions';
import { openRosterWith } from './rosterActions';

const PDF_LAYOUTS = {
  'published.txt': {
    'a landscape PDF of several pages': { rotation: 'none' },
    'a PDF with rotated pages': { rotation: 'page', alignment: 'top' },
  },
  'flown.txt': { 'a PDF with sideways text': { rotation: 'content', rowsPerPage: 7 } },
};

async function openImport(page: Page) {
  await openRosterWith(page, [], { crewRole: 'cabin', hasAgreementAbove12Hours: false });
  await openMenuItem(page, 'Importar escala');
}

/** Reloads the app, and returns the whole stored roster as a CSV export. */
async function exportRoster(page: Page) {
  await openApp(page);
  await pressControl(page, 'Escala');
  await openMenuItem(page, 'Exportar CSV');
  await pressControl(page, 'Tudo');
  return readFileSync(await (await saveExport(page)).path(), 'utf8');
}

for (const { name, entries, expected } of REPORT_CASES) {
  const expectCase = async (page: Page) => {
    const review = getReview(page);
    const { flightMin, workMin } = expected.totals;
    await expect(review.getByTestId('stat-Voo')).toHaveText(
      `Voo${formatDuration(flightMin)}arquivo ${formatDuration(flightMin)}`,
    );
    await expect(review.getByTestId('stat-Trabalho')).toContainText(
      `${formatDuration(workMin)}arquivo ${formatDuration(workMin - 1)}`,
    );
    await expect(review.getByText(/de fora/)).toBeHidden();
    await commitImport(page);
    await expect(page.getByTestId('stat-Trabalho no mês')).toContainText(formatDuration(workMin));
    expect(toCaseEntries(parseTable(await exportRoster(page)).entries)).toEqual(
      toCaseEntries(entries),
    );
  };

  test(`imports ${name} from pasted text`, async ({ page }) => {
    await openImport(page);
    await pasteText(page, readSample(name));
    await expectCase(page);
  });

  for (const [layoutName, options] of Object.entries(PDF_LAYOUTS[name])) {
    test(`imports ${name} from ${layoutName}`, async ({ page }) => {
      await openImport(page);
      await pickFile(page, 'roster.pdf', await createReportPdf(readSample(name), options));
      await expectCase(page);
    });
  }
}

test("asks about an Excel logbook once, and finds the file's export unchanged", async ({
  page,
}) => {
  const logbook = Buffer.from(readSample('logbook.csv'), 'latin1');
  await openImport(page);
  await pickFile(page, 'diario.csv', logbook);
  await expect(getControl(page, 'Função: Função')).toBeVisible();
  await pressControl(page, 'UTC');
  await pressControl(page, '9 de março de 2027');
  await pressControl(page, 'Conferir');
  await expect(getReview(page).getByTestId('stat-Voo')).toHaveText('Voo5:43');
  await commitImport(page);

  const exportedText = await exportRoster(page);
  await pressControl(page, 'Voltar');
  await openMenuItem(page, 'Importar escala');
  for (const content of [logbook, exportedText]) {
    await pickFile(page, 'diario.csv', content);
    await expect(getReview(page).getByText('Sua escala já tem tudo isto')).toBeVisible();
    await pressControl(page, 'Voltar');
  }
});
