import { UTC_TIME_ZONE } from '@/constants/time';
import { toDutyEntry } from '@/domain/duty/toDutyEntry';
import { computeLegNight } from '@/domain/logbook/legTimes';
import { createPlaceholderAirport } from '@/domain/roster/airports';
import { PRE_FLIGHT_MIN } from '@/domain/rules/figures';
import { shiftUtc, toEpochMin } from '@/domain/time/instant';
import type { CalculationRecord } from '@/models/calculationRecord';
import type { DutyEntry, Leg } from '@/models/roster';
import type { StoredEntry } from '@/models/storedRoster';

type FlightRecord = Extract<CalculationRecord, { kind: 'flight' }>;

/** Returns the roster's copy of a record of work done, or null for a look-up. */
export function toStoredEntry(record: CalculationRecord): StoredEntry | null {
  const savedAt = record.createdAt;
  if (record.kind === 'flight') {
    return { ...toFlightDuty(record), source: { kind: 'flight', savedAt } };
  }
  const isPerformed =
    record.kind === 'duty' || (record.kind === 'split' && record.inputs.lastCutoffUtc);
  return isPerformed
    ? { ...toDutyEntry(record, record.id), source: { kind: 'duty', savedAt } }
    : null;
}

/** The shortest duty that the flight can have been part of. */
function toFlightDuty(record: FlightRecord): DutyEntry {
  const { basis, startUtc, endUtc, timeZone, origin, destination } = record.inputs;
  // Times typed in UTC say nothing of where the flight was.
  const enteredZone = timeZone === UTC_TIME_ZONE ? record.settings.baseTimeZone : timeZone;
  const unknownAirport = createPlaceholderAirport((origin ?? destination)?.tz ?? enteredZone);
  const isFlown = toEpochMin(endUtc) <= toEpochMin(record.createdAt);
  const leg: Leg = {
    kind: 'leg',
    startUtc,
    endUtc,
    origin: origin ?? unknownAirport,
    destination: destination ?? unknownAirport,
    isPositioning: false,
    ...(isFlown && { progress: 'arrived' }),
    ...(basis === 'air' && { log: { takeoffUtc: startUtc, landingUtc: endUtc } }),
  };
  const reportUtc = shiftUtc(startUtc, -PRE_FLIGHT_MIN);
  const activities = [addNightOverride(leg, record)];
  return { kind: 'duty', id: record.id, reportUtc, crewType: 'single', activities };
}

/**
 * Sets `log.nightMin` only if the logbook would compute another figure than `record` shows.
 * Without it, night time follows a later correction of the leg's times.
 */
function addNightOverride(leg: Leg, { inputs, outputs, settings }: FlightRecord): Leg {
  const { nightMin } = outputs;
  const isComputed = inputs.mode === 'auto' && computeLegNight(leg, settings).nightMin === nightMin;
  return isComputed ? leg : { ...leg, log: { ...leg.log, nightMin } };
}
