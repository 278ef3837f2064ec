import { expect } from '@playwright/test';
import { getControl, getHeadline, openApp, pressControl, test, typeInto } from './appFixture';
import { getDayCell, openRosterWith, saveEntry, typeKeys } from './rosterActions';

const AIR_TIMES = ['0855 0940', '1040 1210', '1310 1450', '1550 1805'];

test('a four-leg day is logged, corrected and found in the Diário after a restart', async ({
  page,
}) => {
  await openRosterWith(page, []);
  await getDayCell(page, 9).click();
  await typeKeys(page, '0800 0845 SDU 0945 1030 BSB 1215 1300 SSA 1455 1540 GRU 1810');
  await saveEntry(page);
  await pressControl(page, 'Diário');
  await expect(getHeadline(page).last()).toHaveText('7:10');

  await pressControl(page, /^9 de março, GRU a SDU/);
  await typeInto(page, 'Matrícula', 'przza');
  await typeInto(page, 'Tipo', 'c25b');
  await pressControl(page, 'Comandante');
  for (const [index, keys] of AIR_TIMES.entries()) {
    await expect(page.getByRole('heading', { name: `Etapa ${index + 1} de 4` })).toBeVisible();
    await pressControl(page, 'Decolagem');
    await typeKeys(page, keys);
    await pressControl(page, 'Aumentar: Decolagens');
    await pressControl(page, 'Aumentar: Pousos');
    await pressControl(page, index < 3 ? 'Salvar e próxima' : 'Salvar');
  }
  await expect(page.getByTestId('day-subtotal')).toContainText('4 etapas · 6:10 no ar');

  await pressControl(page, /^9 de março, BSB a SSA/);
  await typeInto(page, 'Corte', '1505');
  await pressControl(page, 'Salvar');
  await expect(getControl(page, 'Salvar')).toBeHidden();

  await openApp(page);
  await pressControl(page, 'Escala');
  await pressControl(page, 'Diário');
  await expect(getHeadline(page).last()).toHaveText('7:20');
  await expect(getControl(page, /^9 de março, BSB a SSA/)).toHaveAccessibleName(
    '9 de março, BSB a SSA, Partida 13:00, Decolagem 13:10, Pouso 14:50, Corte 15:05, ' +
      '2:05 calço a calço, 1:40 no ar, PR-ZZA · C25B · Comandante · 1 pouso',
  );
  await pressControl(page, 'Recência');
  await expect(page.getByText(/^Diurna: vale até 7 jun/)).toBeVisible();
});
