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
