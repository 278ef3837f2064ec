import type { ImportSource } from '@/domain/import/parsedImport';
import { compactLegLog } from '@/domain/logbook/legLog';
import { isPlaceholderAirport } from '@/domain/roster/airports';
import type { Span } from '@/domain/time/instant';
import type { Leg } from '@/models/roster';

/** Whether the member has recorded something on `leg` that no operator's roster holds. */
export function hasMemberData({ progress, log = {} }: Leg): boolean {
  const { flightNumber, aircraftType, ...memberFields } = log;
  return progress !== undefined || compactLegLog(memberFields) !== undefined;
}

export function isSameRoute(a: Leg, b: Leg): boolean {
  return a.origin.icao === b.origin.icao && a.destination.icao === b.destination.icao;
}

function isSameSpan(a: Span, b: Span | undefined): boolean {
  return a.startUtc === b?.startUtc && a.endUtc === b.endUtc;
}

function toSpan({ startUtc, endUtc }: Span): Span {
  return { startUtc, endUtc };
}

function mergeTimes(stored: Leg, imported: Leg, isMemberRecord: boolean): Leg {
  const isMoved = !isSameSpan(imported, stored);
  if (stored.progress && !(isMemberRecord && imported.progress)) {
    const isNewPlan = !imported.progress && isMoved;
    const route = isPlaceholderAirport(stored.origin) ? imported : stored;
    const { origin, destination } = route;
    return {
      ...stored,
      origin,
      destination,
      planned: isNewPlan ? toSpan(imported) : stored.planned,
    };
  }
  if (imported.progress) {
    const replacedPlan = !stored.progress && isMoved ? toSpan(stored) : undefined;
    return { ...imported, planned: imported.planned ?? stored.planned ?? replacedPlan };
  }
  // The file still has the plan from before a delay that the member entered.
  return isSameSpan(imported, stored.planned) && !imported.planned ? stored : imported;
}

/** An operator's roster never replaces what the member recorded. The member's own file does. */
export function mergeLeg(stored: Leg, imported: Leg, source: ImportSource): Leg {
  const isMemberRecord = source === 'logbook' || source === 'export';
  const log =
    hasMemberData(stored) && !isMemberRecord
      ? { ...imported.log, ...stored.log }
      : { ...stored.log, ...imported.log };
  return { ...mergeTimes(stored, imported, isMemberRecord), log: compactLegLog(log) };
}
