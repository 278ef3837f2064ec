import type { Page } from '@playwright/test';
import { createStoredTexts } from '../fakes/createStoredTexts';
import { createDuty, createLeg, toUtc } from '../logbook/legFixtures';
import { DECEMBER_DUTY, LOGGED_DUTY, UNLOGGED_DUTY } from '../logbook/sampleLogbook';
import { CAREER_SETTINGS } from '../roster/generateCareer';
import { AIRPORTS } from '../roster/generatorAirports';
import { pressControl, test, typeInto } from './appFixture';
import { captureScene } from './captureScene';
import { openAppWith, openAppWithTexts } from './openAppWith';
import { openRosterWith } from './rosterActions';

const NIGHT_LEG = /^9 de março, BSB a GRU/;

const ENTRIES = [
  DECEMBER_DUTY,
  UNLOGGED_DUTY,
  LOGGED_DUTY,
  createDuty(
    {
      kind: 'reserve',
      airport: AIRPORTS.GRU,
      startUtc: toUtc('2027-03-03 20:00'),
      endUtc: toUtc('2027-03-03 23:00'),
    },
    createLeg('GRU-LIS', '2027-03-04 00:10', '2027-03-04 10:05', {
      flightNumber: 'LA8146',
      takeoffUtc: toUtc('2027-03-04 00:31'),
      landingUtc: toUtc('2027-03-04 09:56'),
      registration: 'PT-MUA',
      aircraftType: 'B77W',
      role: 'copilot',
      landingCount: 3,
      remarks:
        'Desvio de 40 NM por formações na zona de convergência, e espera de 12 minutos na chegada.',
    }),
  ),
  createDuty({
    ...createLeg('LIS-GRU', '2027-03-05 12:00', '2027-03-05 22:20'),
    isPositioning: true,
  }),
  {
    kind: 'standby',
    id: 'standby',
    startUtc: toUtc('2027-03-01 09:00'),
    endUtc: toUtc('2027-03-01 21:00'),
  },
];

async function openLogbook(page: Page, entries = ENTRIES, settings = {}) {
  await openRosterWith(page, entries, settings);
  await pressControl(page, 'Diário');
}

test('Diário, empty', async ({ page }) => {
  await openLogbook(page, []);
  await captureScene(page, 'logbook-empty');
  await pressControl(page, 'Recência');
  await captureScene(page, 'recency-empty');
  await pressControl(page, 'Voltar');
  await pressControl(page, 'Carreira');
  await captureScene(page, 'career-empty');
});

test('Diário, loading', async ({ page }) => {
  // A read of a roster month never completes.
  await page.addInitScript(() => {
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (key) {
      return String(key).startsWith('roster:') ? ({} as IDBRequest) : get.call(this, key);
    };
  });
  await openAppWith(page, { settings: CAREER_SETTINGS, entries: ENTRIES });
  await pressControl(page, 'Escala');
  await pressControl(page, 'Diário');
  await captureScene(page, 'logbook-loading');
});

test('Diário, a damaged month', async ({ page }) => {
  const texts = await createStoredTexts({ settings: CAREER_SETTINGS, entries: ENTRIES });
  await openAppWithTexts(
    page,
    texts.map(([key, text]) => [key, key.startsWith('roster:2027-03') ? '{' : text]),
  );
  await pressControl(page, 'Escala');
  await pressControl(page, 'Diário');
  await captureScene(page, 'logbook-damaged');
  await pressControl(page, 'Carreira');
  await captureScene(page, 'career-damaged');
});

test('Diário, month and leg', async ({ page }) => {
  await openLogbook(page);
  await captureScene(page, 'logbook-month');
  await captureScene(page, 'logbook-long-leg', { scrollTo: 'LIS' });
  await pressControl(page, /^9 de março, GRU/);
  await captureScene(page, 'leg-form');
  await pressControl(page, 'Noturno (sol)');
  await typeInto(page, 'Tempo noturno', '010');
  await captureScene(page, 'leg-form-pilot', { scrollTo: 'Pilotagem' });
  await typeInto(page, 'Decolagem', '0950');
  await typeInto(page, 'Corte', '0940');
  await captureScene(page, 'leg-form-errors');
});

test('Diário, cabin crew and the entry form', async ({ page }) => {
  await openLogbook(page, ENTRIES, { crewRole: 'cabin' });
  await captureScene(page, 'logbook-cabin');
  await pressControl(page, NIGHT_LEG);
  await pressControl(page, 'Editar jornada');
  await captureScene(page, 'leg-log-row', { scrollTo: 'Etapa 2' });
  await pressControl(page, 'Diário de bordo');
  await captureScene(page, 'leg-form-cabin');
});

test('Career', async ({ page }) => {
  await openLogbook(page);
  await pressControl(page, 'Carreira');
  await pressControl(page, 'Adicionar saldo');
  await typeInto(page, 'Tipo', 'B738');
  await pressControl(page, 'Comandante');
  await typeInto(page, 'Horas totais', '12.450:30');
  await typeInto(page, 'Horas noturnas', '41000');
  await pressControl(page, 'Salvar');
  await captureScene(page, 'career-balance-form');
  await typeInto(page, 'Horas noturnas', '4100');
  await typeInto(page, 'Horas IFR', '11800');
  await typeInto(page, 'Pousos', '5200');
  await pressControl(page, 'Salvar');
  await captureScene(page, 'career');
});

test('Recency and payable hours', async ({ page }) => {
  await openLogbook(page);
  await pressControl(page, 'Recência');
  await captureScene(page, 'recency');
  await pressControl(page, /^C208: /);
  await captureScene(page, 'recency-class');
  await pressControl(page, 'Cancelar');
  await pressControl(page, 'Voltar');
  await pressControl(page, 'A pagar');
  await captureScene(page, 'payable');
  await pressControl(page, 'Os três noturnos');
  await captureScene(page, 'payable-nights', { scrollTo: 'Os três noturnos' });
});
