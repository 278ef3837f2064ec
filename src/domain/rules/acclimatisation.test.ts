import {
  createBaseDuty,
  createRouteDuty,
  createSettings,
  getLastDuty,
  getLastSeverity,
  toMarchUtc,
} from '@test/roster/ruleFixtures';

const SETTINGS = createSettings('B');
const AUGMENTED = { crewType: 'augmented' };
/** Reports on day 1 at 08:00, and ends in Lisbon at 18:45. */
const TO_LISBON = createRouteDuty('1 08:00', 'GRU-LIS 09:00 18:00', AUGMENTED);
const createLisbonDuty = (report) => createRouteDuty(report, 'LIS-LIS 23:00 23:30');

it.each([
  ['2 19:59', 'America/Sao_Paulo', true],
  ['2 20:00', 'America/Sao_Paulo', false],
  ['3 15:44', 'America/Sao_Paulo', false],
  ['3 15:45', 'Europe/Lisbon', true],
])('three zones east, a report on %s is in %s with isKnown %s', (report, timeZone, isKnown) => {
  expect(getLastDuty([TO_LISBON, createLisbonDuty(report)], SETTINGS).acclimatisation).toEqual({
    timeZone,
    isKnown,
  });
});

it.each([
  ['3 19:44', false],
  ['3 19:45', true],
])('five zones west, a report on %s has isKnown %s', (report, isKnown) => {
  const entries = [
    createRouteDuty('1 08:00', 'GRU-LAX 09:00 19:00', AUGMENTED),
    createRouteDuty(report, 'LAX-LAX 21:00 22:00'),
  ];

  expect(getLastDuty(entries, SETTINGS).acclimatisation.isKnown).toBe(isKnown);
});

it.each([
  [['2 21:00', '3 21:00'], null],
  [['2 21:00', '3 21:00', '4 21:00'], 'violation'],
])('gives the last of the unknown-state duties %j the severity %s', (reports, severity) => {
  // The night's work leaves no local night to shorten the adaptation.
  const duties = reports.map((report) => createRouteDuty(report, 'LIS-LIS 22:00 01:00'));
  const entries = [createRouteDuty('1 08:00', 'GRU-LIS 12:00 23:00', AUGMENTED), ...duties];

  expect(getLastSeverity('unknownAcclimatisation', entries, SETTINGS)).toBe(severity);
});

it('keeps the 12 h floor under Appendix C, also in the unknown state', () => {
  const summary = {
    timeZone: 'America/Sao_Paulo',
    cutoffUtc: toMarchUtc('1 16:00'),
    isInternational: false,
    acclimatisation: { timeZone: 'America/Sao_Paulo', isKnown: false },
  };
  const entry = createBaseDuty('1 08:00', '8:30', { summary });

  expect(getLastDuty([entry], createSettings('C')).restMin).toBe(720);
});
