import { expect } from '@playwright/test';
import { getControl, getHeadline, openApp, pressControl, test, typeInto } from './appFixture';
import { getDayCell, openRosterWith, saveEntry, typeKeys } from './rosterActions';

const FOUR_LEG_DUTIES = {
  // SDU and SSA also start four-letter codes.
  IATA: [
    '0800 0845 SDU 0945 1030 bsb 1215 1300 SSA 1455 1540 GRU 1810',
    'GRU · SDU · BSB · SSA · GRU',
  ],
  // SBR, SBB, SBS and SBG are IATA codes too.
  ICAO: [
    '0800 0845 SBRJ 0945 1030 sbbr 1215 1300 SBSV 1455 1540 SBGR 1810',
    'SBGR · SBRJ · SBBR · SBSV · SBGR',
  ],
};

for (const [codeKind, [keys, expectedRoute]] of Object.entries(FOUR_LEG_DUTIES)) {
  test(`a four-leg duty in ${codeKind} codes takes two taps besides its codes and digits`, async ({
    page,
  }) => {
    await openRosterWith(page, []);

    await getDayCell(page, 15).click();
    await typeKeys(page, keys);
    await pressControl(page, 'Salvar');

    await expect(
      getControl(page, new RegExp(`^15 de março, ${expectedRoute}, 08:00 a 18:40 · 4 etapas`)),
    ).toBeVisible();
  });
}

test('the focus leaves a code that could be longer after a pause', async ({ page }) => {
  await openRosterWith(page, []);
  await getDayCell(page, 15).click();

  await typeKeys(page, '0800 0845 SDU');

  await expect(getControl(page, 'Corte, Etapa 1')).toBeFocused();
});

test('a month entered through the screens survives a reload', async ({ page }) => {
  await openRosterWith(page, []);
  await pressControl(page, 'Adicionar à escala');
  await typeKeys(page, '0900 0945 BSB 1130 1240 REC 1520 1745 GRU 2105');
  await expect(page.getByTestId('draft-status')).toContainText('Corte até 21:30');
  await saveEntry(page);

  // The short rest shows at the fourth digit, and the repeated route offers its block time.
  await getDayCell(page, 11).click();
  await typeKeys(page, '1015');
  await expect(page.getByTestId('draft-status')).toContainText('Apresente-se a partir de 10:45');
  await typeKeys(page, '1100 BSB');
  await pressControl(page, 'Corte 12:45 · 1:45 da última vez');
  await expect(getControl(page, 'Saída, Etapa 2')).toBeFocused();
  await typeKeys(page, '1330 GRU 1515');
  await saveEntry(page);

  await getDayCell(page, 12).click();
  await pressControl(page, 'Folga');
  await pressControl(page, 'Começar em 12 mar, 03:45');
  await pressControl(page, 'Aumentar: Dias');
  await saveEntry(page);

  await getDayCell(page, 15).click();
  await pressControl(page, 'Sobreaviso');
  await typeKeys(page, '0800 1600');
  await pressControl(page, 'Aumentar: Dias');
  await saveEntry(page);

  await getDayCell(page, 17).click();
  await pressControl(page, 'Adicionar reserva');
  await typeKeys(page, '1200 1800');
  await saveEntry(page);

  await getDayCell(page, 18).click();
  await pressControl(page, 'Só apresentação e corte');
  await typeInto(page, 'Apresentação', '0800');
  await typeInto(page, 'Corte final', '1600');
  await saveEntry(page);

  await openApp(page);
  await pressControl(page, 'Escala');
  const expectedDays = {
    10: 'Voo, GRU',
    11: 'Fora do limite',
    12: 'Folga',
    13: 'Folga',
    15: 'Sobreaviso',
    16: 'Sobreaviso',
    17: 'Reserva',
    18: 'Voo',
  };
  for (const [day, text] of Object.entries(expectedDays)) {
    await expect(getDayCell(page, Number(day), text)).toBeVisible();
  }
  await expect(page.getByText('Repouso de 12:40; o mínimo é 13:10')).toBeVisible();
  await expect(page.getByTestId('stat-Voo em 28 dias')).toContainText('11:15');

  // Following the finding's advice removes it.
  await getDayCell(page, 11).click();
  await pressControl(page, 'Editar');
  await typeInto(page, 'Apresentação', '1045');
  await saveEntry(page);
  await expect(getHeadline(page)).toBeVisible();
  await pressControl(page, 'Voltar');
  await expect(page.getByText('Repouso de 13:10', { exact: true })).toBeVisible();
});
