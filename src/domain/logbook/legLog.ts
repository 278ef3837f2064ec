import type { FlightInput, FlightOutput } from '@/models/flight';
import type { LegLog } from '@/models/legLog';

/** Returns the fields that hold for another flight of the same leg: no time, count or remark. */
export function copyLegLog(log: LegLog | undefined): LegLog | undefined {
  if (!log) return undefined;
  const { flightNumber, registration, aircraftType, aircraftCategory, role } = log;
  return compactLegLog({ flightNumber, registration, aircraftType, aircraftCategory, role });
}

/** Returns `log` without its undefined fields, or undefined if it has no other. */
export function compactLegLog(log: LegLog): LegLog | undefined {
  const fields = Object.entries(log).filter(([, value]) => value !== undefined);
  return fields.length > 0 ? Object.fromEntries(fields) : undefined;
}

/**
 * Returns the log of a flight saved from Flight Time. It keeps the night time that the user saw.
 * It has no `aircraftCategory`, because Flight Time asks for none: the setting applies.
 */
export function createFlightLegLog(flight: { inputs: FlightInput; outputs: FlightOutput }): LegLog {
  const { basis, startUtc, endUtc } = flight.inputs;
  const { nightMin } = flight.outputs;
  return basis === 'air' ? { nightMin, takeoffUtc: startUtc, landingUtc: endUtc } : { nightMin };
}
