import { expect } from '@playwright/test';
import { createMarchDuty, SAMPLE_MONTH } from '../rosterForm/sampleMonth';
import { getControl, pressControl, test, typeInto } from './appFixture';
import { captureScene } from './captureScene';
import { getDayCell, openRosterWith, typeKeys } from './rosterActions';

test('Escala with a month', async ({ page }) => {
  await openRosterWith(page, SAMPLE_MONTH);
  await captureScene(page, 'roster-month');
  await captureScene(page, 'roster-rows', { scrollTo: 'Repouso de 12:40; o mínimo é 13:10' });
  await pressControl(page, /Escolher outro mês/);
  await captureScene(page, 'roster-month-picker');
  await pressControl(page, 'Cancelar');
  await pressControl(page, 'Mais opções');
  await captureScene(page, 'roster-menu');
});

test('Escala at the first use', async ({ page }) => {
  await openRosterWith(page, [], { applicableRegulation: null, baseAirport: null });
  await captureScene(page, 'roster-empty');
});

test('Escala without a profile', async ({ page }) => {
  await openRosterWith(page, SAMPLE_MONTH, { applicableRegulation: null, baseAirport: null });
  await captureScene(page, 'roster-needs-profile');
});

for (const state of ['loading', 'read-failed']) {
  test(`Escala in the state ${state}`, async ({ page }) => {
    // This duty is stored in a month that only March 2026 needs.
    await openRosterWith(page, [createMarchDuty(-600, '08:00', 'GRU 09:00 SDU 10:00')]);
    await page.evaluate((isLoading) => {
      const readItem = () => {
        // A request that never fires an event.
        if (isLoading) return {};
        throw new Error('Simulated read failure');
      };
      Object.assign(IDBObjectStore.prototype, { get: readItem });
    }, state === 'loading');
    await pressControl(page, /Escolher outro mês/);
    await pressControl(page, 'Ano anterior');
    await pressControl(page, 'Março de 2026');
    await expect(
      getControl(page, state === 'loading' ? 'Carregando' : 'Tentar de novo'),
    ).toBeVisible();
    await captureScene(page, `roster-${state}`);
  });
}

test('entries of each kind', async ({ page }) => {
  await openRosterWith(page, SAMPLE_MONTH);
  await getDayCell(page, 10).click();
  await captureScene(page, 'roster-duty');
  await pressControl(page, /verificações dentro do limite/);
  await pressControl(page, 'O que a escala não decide');
  await captureScene(page, 'roster-duty-checks', { scrollTo: 'Verificações' });
  await captureScene(page, 'roster-duty-end', { scrollTo: 'O que a escala não decide' });
  for (const [day, name] of [
    [9, 'reserve'],
    [8, 'standby'],
    [12, 'days-off'],
  ] as const) {
    await pressControl(page, 'Voltar');
    await getDayCell(page, day).click();
    await captureScene(page, `roster-${name}`);
  }
});

test('a split duty above its limit', async ({ page }) => {
  const duty = createMarchDuty(
    10,
    '06:30',
    'GRU 07:15 CGB 09:30',
    'CGB 15:30 MAO 18:10',
    'MAO 20:50 GRU 24:45',
  );
  const [firstLeg, ...otherLegs] = duty.activities;
  const planned = { startUtc: duty.reportUtc, endUtc: firstLeg.endUtc };
  const flownLeg = {
    ...firstLeg,
    planned,
    progress: 'arrived',
    log: { flightNumber: 'LA3456' },
  } as const;
  const interruption = { fromUtc: '2027-03-10T13:30:00.000Z', toUtc: '2027-03-10T17:30:00.000Z' };
  await openRosterWith(page, [{ ...duty, interruption, activities: [flownLeg, ...otherLegs] }]);
  await getDayCell(page, 10).click();
  await captureScene(page, 'roster-duty-exceeded');
  await captureScene(page, 'roster-duty-exceeded-checks', { scrollTo: 'Verificações' });
});

test('the entry form', async ({ page }) => {
  await openRosterWith(page, SAMPLE_MONTH);
  await getDayCell(page, 27).click();
  await captureScene(page, 'roster-form-empty');
  await pressControl(page, 'Só apresentação e corte');
  await captureScene(page, 'roster-form-summary');
  await pressControl(page, 'Só apresentação e corte');
  await pressControl(page, 'Apresentação');
  await typeKeys(page, '1900 1945 BSB 2130 2240 REC');
  await captureScene(page, 'roster-form-typing');
  await typeKeys(page, '2120 0900 QQQQ');
  await typeInto(page, 'Saída, Etapa 1', '1845');
  await captureScene(page, 'roster-form-errors');
  await pressControl(page, 'Sobreaviso');
  await typeKeys(page, '0400 1800');
  await captureScene(page, 'roster-form-standby');
  await pressControl(page, 'Folga');
  await captureScene(page, 'roster-form-days-off');
});

test('the form of a stored duty', async ({ page }) => {
  await openRosterWith(page, SAMPLE_MONTH);
  await getDayCell(page, 10).click();
  await pressControl(page, 'Editar');
  await captureScene(page, 'roster-form-edit');
  await pressControl(page, 'Detalhes de Etapa 2');
  await captureScene(page, 'roster-form-leg-details', { scrollTo: 'Etapa 1' });
  await pressControl(page, 'Tripulação, interrupção e atraso');
  await captureScene(page, 'roster-form-options', { scrollTo: '+ Etapa' });
});
