import { toEpochMin, toUtcIso } from '@/domain/time/instant';
import type { Activity, DutyEntry, Leg, PeriodEntry } from '@/models/roster';
import { type AppSettings, DEFAULT_SETTINGS } from '@/models/settings';
import { AIRPORTS } from '../roster/generatorAirports';

type AirportCode = keyof typeof AIRPORTS;

/** Converts "09:00" (on 10 March 2027) or "03-11 09:00", in Brasília, to epoch minutes. */
export function toMin(time: string) {
  const [day, clockTime] = time.includes(' ') ? time.split(' ') : ['03-10', time];
  return toEpochMin(`2027-${day}T${clockTime}:00-03:00`);
}

export function toUtc(time: string) {
  return toUtcIso(toMin(time));
}

export function createSpan(start: string, end: string) {
  return { startUtc: toUtc(start), endUtc: toUtc(end) };
}

export function createPeriod(from: string, to: string) {
  return { fromUtc: toUtc(from), toUtc: toUtc(to) };
}

/** `route` is two IATA codes, as in "GRU-BSB". */
export function createLeg(route: string, start: string, end: string, fields = {}): Leg {
  const [originCode, destinationCode] = route.split('-') as [AirportCode, AirportCode];
  const [origin, destination] = [AIRPORTS[originCode], AIRPORTS[destinationCode]];
  const span = createSpan(start, end);
  return { kind: 'leg', origin, destination, isPositioning: false, ...span, ...fields };
}

export function createDuty(report: string, activities: Activity[], fields = {}): DutyEntry {
  const reportUtc = toUtc(report);
  return {
    kind: 'duty',
    id: `duty ${report}`,
    reportUtc,
    crewType: 'single',
    activities,
    ...fields,
  };
}

/** A duty tracked from a calculator: it has no legs and no cut-off. */
export function createOpenDuty(report: string, fields = {}) {
  const summary = { timeZone: 'America/Sao_Paulo', isInternational: false };
  return createDuty(report, [], { summary, ...fields });
}

export function createGroundDuty(kind: 'ground' | 'reserve', start: string, end: string) {
  return createDuty(start, [{ kind, airport: AIRPORTS.GRU, ...createSpan(start, end) }]);
}

export function createPeriodEntry(kind: PeriodEntry['kind'], start: string, end: string) {
  return { kind, id: `${kind} ${start}`, ...createSpan(start, end) };
}

/** Under Appendix B with an agreement its limit is 13 h, so its latest cut-off is 21:30. */
export function createThreeLegDuty(fields = {}) {
  const legs = [
    createLeg('GRU-BSB', '09:45', '11:30'),
    createLeg('BSB-REC', '12:40', '15:20'),
    createLeg('REC-GRU', '17:45', '21:05'),
  ];
  return createDuty('09:00', legs, fields);
}

/** A duty of 9 h with 8 h of flight, on a day such as "03-10". */
export function createFlightDay(day: string) {
  return createDuty(`${day} 08:00`, [createLeg('GRU-MAO', `${day} 08:30`, `${day} 16:30`)]);
}

/** An air taxi's day trip, whose crew waits in Brasília. */
export function createDayTrip(fields = {}) {
  const legs = [
    createLeg('GRU-BSB', '07:30', '09:00', { progress: 'arrived' }),
    createLeg('BSB-GRU', '15:00', '16:30'),
  ];
  return createDuty('07:00', legs, fields);
}

export const AIRLINE_SETTINGS: AppSettings = {
  ...DEFAULT_SETTINGS,
  applicableRegulation: 'B',
  baseAirport: AIRPORTS.GRU,
  isBaseTimeZoneConfirmed: true,
  hasAgreementAbove12Hours: true,
};

export const AIR_TAXI_SETTINGS: AppSettings = {
  ...AIRLINE_SETTINGS,
  applicableRegulation: 'law',
  isAirline: false,
};

/** Returns each activity's times in Brasília, as "09:45-11:30". */
export function listTimes(duty: DutyEntry) {
  const formatTime = (utc: string) => toUtcIso(toEpochMin(utc) - 180).slice(11, 16);
  return duty.activities.map(({ startUtc, endUtc }) =>
    [startUtc, endUtc].map(formatTime).join('-'),
  );
}
