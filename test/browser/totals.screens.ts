import { createDutyRecord, createFlightRecord } from '../totals/workRecords';
import { pressControl, test } from './appFixture';
import { captureScene } from './captureScene';
import { openTotalsWith } from './totalsFixture';

/** Report time, duty length, departure time and flight time. */
const DUTY_PATTERNS = [
  ['07:00', '8:40', '08:00', '4:35'],
  ['13:30', '7:50', '15:10', '5:20'],
  ['09:15', '5:30', '10:00', '2:45'],
  ['04:30', '7:10', '05:10', '3:50'],
  ['15:00', '6:45', '17:20', '3:15'],
];

function createRoster(month: string, days: number[]) {
  return days.flatMap((day, dayIndex) => {
    const [report, duty, departure, flight] = DUTY_PATTERNS[dayIndex % DUTY_PATTERNS.length];
    const date = `${month}-${String(day).padStart(2, '0')}`;
    return [
      createDutyRecord(`${date} ${report}`, duty),
      createFlightRecord(`${date} ${departure}`, flight),
    ];
  });
}

test('Totals before any record', async ({ page }) => {
  await openTotalsWith(page, [], { applicableRegulation: null });
  await captureScene(page, 'totals-needs-regulation');
  await pressControl(page, 'Escolher regulamento');
  await pressControl(page, 'Lei 13.475');
  await captureScene(page, 'totals-empty');
});

test('Totals of the current and a past month', async ({ page }) => {
  await openTotalsWith(page, [
    ...createRoster('02', [1, 2, 3, 6, 7, 10, 11, 12, 13, 17, 18, 21, 22, 23, 26]),
    ...createRoster('03', [1, 2, 5, 6, 8, 9]),
  ]);
  await captureScene(page, 'totals-current-month');
  await captureScene(page, 'totals-madrugadas', { scrollTo: 'Madrugadas' });
  await pressControl(page, 'Mês anterior');
  await captureScene(page, 'totals-past-month');
  await captureScene(page, 'totals-flight-chart', { scrollTo: 'Por dia' });
  await pressControl(page, 'Jornada');
  await pressControl(page, 'Dia a dia');
  await pressControl(page, 'O que entra na conta');
  await captureScene(page, 'totals-duty-chart', { scrollTo: 'Por dia' });
  await captureScene(page, 'totals-method', { scrollTo: 'O que entra na conta' });
});

test('Totals above a limit, with every notice', async ({ page }) => {
  const longDays = ['02-25', '02-26', '02-27', '02-28', '03-01', '03-08', '03-09', '03-10'];
  const records = [
    ...longDays.map((date) => createDutyRecord(`${date} 03:00`, '12:30')),
    createFlightRecord('03-08 05:00', '8:00', { basis: 'air' }),
    createFlightRecord('03-10 16:00', '2:00'),
  ];
  await openTotalsWith(page, records, { applicableRegulation: 'B', aircraftCategory: 'turboprop' });
  await captureScene(page, 'totals-exceeded');
  await captureScene(page, 'totals-exceeded-flight', { scrollTo: 'Horas de voo' });
  await captureScene(page, 'totals-exceeded-duty', { scrollTo: '7 dias' });
});
