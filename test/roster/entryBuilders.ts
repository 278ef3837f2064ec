import { toEpochMin, toUtcIso } from '@/domain/time/instant';
import { AIRPORTS } from './generatorAirports';

/** Takes UTC times such as "2027-03-10T11:00". */
export const toUtc = (time) => `${time}:00.000Z`;

export function createLeg(start, end, fields = {}) {
  return {
    kind: 'leg',
    startUtc: toUtc(start),
    endUtc: toUtc(end),
    origin: AIRPORTS.GRU,
    destination: AIRPORTS.SDU,
    isPositioning: false,
    ...fields,
  };
}

export function createDuty(id, report, activities = [], fields = {}) {
  return { kind: 'duty', id, reportUtc: toUtc(report), crewType: 'single', activities, ...fields };
}

/** A duty from 10:00 UTC on `date`, with one leg from 11:00 to 12:00. */
export function createOneLegDuty(id, date) {
  return createDuty(id, `${date}T10:00`, [createLeg(`${date}T11:00`, `${date}T12:00`)]);
}

export function createSummary(cutoff) {
  const summary = { timeZone: 'America/Sao_Paulo', isInternational: false };
  return cutoff ? { ...summary, cutoffUtc: toUtc(cutoff) } : summary;
}

/** The stored entry of a flight saved in History. */
export function createSavedFlight(id, leg, savedAt = '2027-04-01T00:00') {
  return {
    ...createDuty(id, '', [{ progress: 'arrived', ...leg }]),
    reportUtc: toUtcIso(toEpochMin(leg.startUtc) - 30),
    source: { kind: 'flight', savedAt: toUtc(savedAt) },
  };
}

/** The stored entry of a performed duty saved in History. */
export function createSavedDuty(id, report, cutoff, savedAt = '2027-04-01T00:00') {
  const source = { kind: 'duty', savedAt: toUtc(savedAt) };
  return createDuty(id, report, [], { summary: createSummary(cutoff), source });
}
