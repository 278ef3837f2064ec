import type { Page } from '@playwright/test';
import { generateCareer } from '../roster/generateCareer';
import { SAMPLE_MONTH } from '../rosterForm/sampleMonth';
import { AIR_TAXI_SETTINGS, AIRLINE_SETTINGS, createDuty, createLeg } from '../today/dutyBuilders';
import { pressControl, test, typeInto } from './appFixture';
import { captureScene } from './captureScene';
import { openAppWith } from './openAppWith';

async function openTotalsWith(page: Page, entries, settings = AIRLINE_SETTINGS) {
  await openAppWith(page, { entries, settings });
  await pressControl(page, 'Histórico');
  await pressControl(page, 'Totais');
}

test('Totals before any entry', async ({ page }) => {
  await openTotalsWith(page, [], { ...AIRLINE_SETTINGS, applicableRegulation: null });
  await captureScene(page, 'totals-needs-regulation');
  await openTotalsWith(page, []);
  await captureScene(page, 'totals-empty');
});

test('Totals of a first month, and prior hours', async ({ page }) => {
  await openTotalsWith(page, SAMPLE_MONTH);
  await captureScene(page, 'totals-incomplete');
  await captureScene(page, 'totals-incomplete-limits', { scrollTo: 'Limites de voo' });
  await pressControl(page, 'Informar horas anteriores');
  await typeInto(page, 'Voo em fev 2027', '6230');
  await typeInto(page, 'Voo em jan 2027', '45');
  await captureScene(page, 'totals-prior-hours');
});

test('Totals of the current and a past month', async ({ page }) => {
  await openTotalsWith(page, generateCareer(2));
  await captureScene(page, 'totals-current-month');
  await captureScene(page, 'totals-work-limits', { scrollTo: 'Limites de trabalho' });
  await pressControl(page, 'Mês anterior');
  await pressControl(page, 'Trabalho');
  await captureScene(page, 'totals-past-month');
  await pressControl(page, 'Dia a dia');
  await pressControl(page, 'O que entra na conta');
  await captureScene(page, 'totals-days', { scrollTo: 'Dia a dia' });
  await captureScene(page, 'totals-method', { scrollTo: 'O que entra na conta' });
});

test('Totals that would pass a limit', async ({ page }) => {
  const days = ['01', '03', '05', '08', '10', '12', '15', '17', '19', '22', '23', '24'];
  const entries = days
    .map((day) => `03-${day}`)
    .map((day) =>
      createDuty(`${day} 05:00`, [createLeg('GRU-MAO', `${day} 05:30`, `${day} 13:00`)]),
    );
  await openTotalsWith(page, entries, AIR_TAXI_SETTINGS);
  await captureScene(page, 'totals-exceeded');
  await captureScene(page, 'totals-exceeded-limits', { scrollTo: 'Limites de voo' });
});
