import { listLegs } from '@/domain/roster/entries';
import { type EpochMin, toEpochMin } from '@/domain/time/instant';
import type { DutyEntry, Leg, RosterEntry } from '@/models/roster';
import { getLegTimes, type LegTimes, type NightSettings } from './legTimes';

export interface FlownLeg {
  duty: DutyEntry;
  leg: Leg;
  times: LegTimes;
}

/** A leg is planned until its on-block time. */
export function hasArrived(leg: Leg, nowMin: EpochMin): boolean {
  return toEpochMin(leg.endUtc) <= nowMin;
}

/** Returns the legs of `entries` that are flight hours: arrived, and not positioning. */
export function listFlownLegs(
  entries: readonly RosterEntry[],
  settings: NightSettings,
  nowMin: EpochMin,
): FlownLeg[] {
  return entries
    .filter((entry) => entry.kind === 'duty')
    .flatMap((duty) =>
      listLegs(duty)
        .filter((leg) => !leg.isPositioning && hasArrived(leg, nowMin))
        .map((leg) => ({ duty, leg, times: getLegTimes(leg, settings) })),
    );
}

/** Returns an aircraft type as totals and recency group it, or "" for none. */
export function normalizeAircraftType(text: string | undefined): string {
  return (text ?? '').trim().toUpperCase();
}
