import { addMinutes, toDurationMin } from '@test/duty/dutyFixtures';
import { checkRoster } from '@/domain';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { AIRPORTS } from './generatorAirports';

// Every time is São Paulo's (UTC-3), written as "day HH:MM" of March 2027. An entry's id is its start.

export function toMarchUtc(dayAndTime) {
  const [day, clockTime] = dayAndTime.split(' ');
  return addMinutes('2027-03-01T03:00:00Z', (Number(day) - 1) * 1440 + toDurationMin(clockTime));
}

/** Returns the settings of a Guarulhos base with a collective agreement. */
export function createSettings(applicableRegulation, overrides = {}) {
  const profile = { baseAirport: AIRPORTS.GRU, hasAgreementAbove12Hours: true };
  return { ...DEFAULT_SETTINGS, ...profile, applicableRegulation, ...overrides };
}

/**
 * `route` lists activities such as "GRU-BSB 06:45 08:30", "BSB-GRU 09:15 11:00 positioning" or
 * "GRU 06:00 09:00 reserve", separated by commas. Each time is the next one after the one before.
 */
export function createRouteDuty(report, route, fields = {}) {
  const day = report.split(' ')[0];
  let cursorUtc = toMarchUtc(report);
  function advanceTo(clockTime) {
    let utc = toMarchUtc(`${day} ${clockTime}`);
    while (utc < cursorUtc) utc = addMinutes(utc, 1440);
    cursorUtc = utc;
    return utc;
  }
  const activities = route.split(', ').map((activityText) => {
    const [airportText, start, end, kind] = activityText.split(' ');
    const [origin, destination] = airportText.split('-').map((code) => AIRPORTS[code]);
    const span = { startUtc: advanceTo(start), endUtc: advanceTo(end) };
    return destination
      ? { kind: 'leg', ...span, origin, destination, isPositioning: kind === 'positioning' }
      : { kind, ...span, airport: origin };
  });
  return {
    kind: 'duty',
    id: report,
    reportUtc: toMarchUtc(report),
    crewType: 'single',
    activities,
    ...fields,
  };
}

/** Returns a duty of `length` ("H:MM") from and to the base, whose one leg takes `block`. */
export function createBaseDuty(report, length, fields = {}, block = '1:00') {
  const reportUtc = toMarchUtc(report);
  const endUtc = addMinutes(reportUtc, toDurationMin(length) - 30);
  const startUtc = addMinutes(endUtc, -toDurationMin(block));
  const leg = {
    kind: 'leg',
    startUtc,
    endUtc,
    origin: AIRPORTS.GRU,
    destination: AIRPORTS.GRU,
    isPositioning: false,
  };
  return { kind: 'duty', id: report, reportUtc, crewType: 'single', activities: [leg], ...fields };
}

export function createPeriod(kind, start, end) {
  return { kind, id: start, startUtc: toMarchUtc(start), endUtc: toMarchUtc(end) };
}

export function createInterruption(start, end) {
  return { interruption: { fromUtc: toMarchUtc(start), toUtc: toMarchUtc(end) } };
}

/** Returns the result of the last duty of `entries`. */
export function getLastDuty(entries, settings) {
  return checkRoster(entries, settings).duties.at(-1);
}

/** Returns the check of `ruleCode` on the last of `entries`, if the rule applies to it. */
export function getLastCheck(ruleCode, entries, settings) {
  return checkRoster(entries, settings).checks.find(
    (check) => check.ruleCode === ruleCode && check.entryId === entries.at(-1).id,
  );
}

/** Returns that check's severity: null if it passed or the rule does not apply. */
export function getLastSeverity(ruleCode, entries, settings) {
  return getLastCheck(ruleCode, entries, settings)?.severity ?? null;
}
