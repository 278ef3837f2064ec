import { expect, type Page } from '@playwright/test';
import { delayRemainingLegs, recordOffBlock, recordOnBlock } from '@/domain/today/legChanges';
import {
  AIR_TAXI_SETTINGS,
  AIRLINE_SETTINGS,
  createDayTrip,
  createDuty,
  createGroundDuty,
  createLeg,
  createOpenDuty,
  createPeriod,
  createPeriodEntry,
  createThreeLegDuty,
  toMin,
  toUtc,
} from '../today/dutyBuilders';
import { pressControl, test } from './appFixture';
import { captureScene } from './captureScene';
import { openAppWith } from './openAppWith';

const NEXT_DUTY = createDuty('03-11 10:15', [createLeg('GRU-CNF', '03-11 11:00', '03-11 12:15')]);
const AT_RECIFE = recordOnBlock(createThreeLegDuty(), 1, toMin('15:20'));
const ON_LAST_LEG = recordOffBlock(AT_RECIFE, 2, toMin('17:50'));

function createInterruptedTrip(from: string) {
  return createDayTrip({ interruption: createPeriod(from, '14:30'), isInterruptionOpen: true });
}

/** Each scene is its name, the time, the roster, and the settings unless they are an airline's. */
const SCENES = [
  ['upcoming', '06:40', [createThreeLegDuty()]],
  ['upcoming-standby', '16:29', [createPeriodEntry('standby', '03-13 06:00', '03-13 16:00')]],
  ['standby', '09:30', [createPeriodEntry('standby', '02:00', '14:00')]],
  ['reserve', '11:00', [createGroundDuty('reserve', '09:00', '15:00')]],
  ['ground', '11:00', [createGroundDuty('ground', '08:00', '17:00')]],
  ['next-leg', '16:29', [AT_RECIFE, NEXT_DUTY]],
  ['assumed-leg', '12:00', [createThreeLegDuty()]],
  ['overdue', '17:55', [AT_RECIFE]],
  ['in-flight', '13:30', [recordOffBlock(createThreeLegDuty(), 1, toMin('12:45'))]],
  ['last-leg', '19:00', [ON_LAST_LEG]],
  ['too-late', '16:29', [delayRemainingLegs(AT_RECIFE, 45, toMin('16:29'))]],
  ['does-not-fit', '13:30', [delayRemainingLegs(createThreeLegDuty(), 60, toMin('12:00'))]],
  ['interruption', '12:00', [createInterruptedTrip('09:30')], AIR_TAXI_SETTINGS],
  ['two-windows', '13:30', [createInterruptedTrip('13:00')], AIR_TAXI_SETTINGS],
  ['later-window', '15:45', [createInterruptedTrip('13:00')], AIR_TAXI_SETTINGS],
  ['tracked', '16:29', [createOpenDuty('10:00')], AIR_TAXI_SETTINGS],
  [
    'tracked-operator',
    '16:29',
    [createOpenDuty('10:00', { ruleProfile: 'operator' })],
    AIR_TAXI_SETTINGS,
  ],
  [
    'tracked-split',
    '12:00',
    [createOpenDuty('06:00', { interruption: createPeriod('10:00', '15:00') })],
    AIR_TAXI_SETTINGS,
  ],
  ['tracked-expired', '20:30', [createOpenDuty('10:00')], AIR_TAXI_SETTINGS],
  [
    'no-balance',
    '12:00',
    [createOpenDuty('09:00')],
    { ...AIRLINE_SETTINGS, priorHours: { '2027-03': { workMin: 176 * 60 } } },
  ],
  ['unfinished', '03-11 08:00', [createOpenDuty('10:00')], AIR_TAXI_SETTINGS],
  ['rest', '23:00', [recordOnBlock(ON_LAST_LEG, 2, toMin('21:05')), NEXT_DUTY]],
  ['rest-assumed', '21:20', [createThreeLegDuty()]],
  [
    'needs-profile',
    '12:00',
    [createThreeLegDuty()],
    { ...AIRLINE_SETTINGS, applicableRegulation: null },
  ],
] as const;

async function openHome(page: Page, now: string, entries, settings = AIRLINE_SETTINGS) {
  await page.clock.setFixedTime(toUtc(now));
  await openAppWith(page, { entries, settings });
  await expect(page.getByTestId('result-card')).toBeVisible();
}

for (const [name, now, entries, settings] of SCENES) {
  test(`Home's card: ${name}`, async ({ page }) => {
    await openHome(page, now, entries, settings);
    await captureScene(page, `today-${name}`);
  });
}

test("the dialogs of Home's card, and a new leg", async ({ page }) => {
  await page.clock.setSystemTime(toUtc('12:00'));
  await openAppWith(page, { entries: [createThreeLegDuty()], settings: AIRLINE_SETTINGS });
  await pressControl(page, 'Atraso');
  await captureScene(page, 'today-delay');
  await pressControl(page, 'Cancelar');
  await pressControl(page, 'Mais ações');
  await captureScene(page, 'today-menu');
  await pressControl(page, 'Adicionar etapa');
  await captureScene(page, 'today-add-leg');
});
