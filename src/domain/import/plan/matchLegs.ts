import { MINUTES_PER_HOUR } from '@/constants/time';
import type { IncrementalTask } from '@/domain/import/incrementalTask';
import {
  type Candidate,
  createTimeIndex,
  getOverlapMin,
  selectMatches,
} from '@/domain/import/timeIndex';
import { listLegs } from '@/domain/roster/entries';
import { toEpochMin } from '@/domain/time/instant';
import { toSpanInterval } from '@/domain/time/interval';
import type { DutyEntry, Leg, RosterEntry } from '@/models/roster';
import { hasMemberData, isSameRoute } from './mergeLeg';

/** How far a leg may have moved and still be the same one, without and with the same number. */
const MAX_SHIFT_MIN = 3 * MINUTES_PER_HOUR;
const MAX_NUMBERED_SHIFT_MIN = 12 * MINUTES_PER_HOUR;
/** Above any number of minutes that is added to a score. */
const SCORE_STEP = 10_000;

export interface StoredLeg {
  leg: Leg;
  duty: DutyEntry;
}

/** The stored leg that each imported leg stands for. */
export type LegMatches = ReadonlyMap<Leg, StoredLeg>;

/** Returns 0 for two different legs. */
function scoreMatch(imported: Leg, stored: Leg): number {
  const overlapMin = getOverlapMin(toSpanInterval(imported), toSpanInterval(stored));
  if (!isSameRoute(imported, stored)) {
    // Nobody flies two legs at once: an actual leg replaces the plan, as after a diversion.
    const isEitherActual = imported.progress !== undefined || hasMemberData(stored);
    return overlapMin > 0 && isEitherActual ? SCORE_STEP + overlapMin : 0;
  }
  const shiftMin = Math.min(
    ...[stored, stored.planned ?? stored].map(({ startUtc }) =>
      Math.abs(toEpochMin(startUtc) - toEpochMin(imported.startUtc)),
    ),
  );
  const areBothActual = imported.progress !== undefined && hasMemberData(stored);
  const flightNumber = imported.log?.flightNumber;
  const isSameNumber = flightNumber !== undefined && flightNumber === stored.log?.flightNumber;
  const maxUnnumberedShiftMin = areBothActual ? 0 : MAX_SHIFT_MIN;
  const maxShiftMin = isSameNumber ? MAX_NUMBERED_SHIFT_MIN : maxUnnumberedShiftMin;
  return overlapMin > 0 || shiftMin <= maxShiftMin ? 3 * SCORE_STEP - shiftMin : 0;
}

export function* matchLegs(
  importedEntries: readonly RosterEntry[],
  storedEntries: readonly RosterEntry[],
): IncrementalTask<LegMatches> {
  const storedLegs = createTimeIndex<StoredLeg>();
  for (const duty of storedEntries) {
    if (duty.kind !== 'duty') continue;
    for (const leg of listLegs(duty)) storedLegs.add({ leg, duty }, toSpanInterval(leg));
    yield;
  }
  const candidates: Candidate<Leg, StoredLeg>[] = [];
  for (const entry of importedEntries) {
    for (const imported of entry.kind === 'duty' ? listLegs(entry) : []) {
      for (const stored of storedLegs.findNear(toSpanInterval(imported))) {
        const score = scoreMatch(imported, stored.leg);
        if (score > 0) candidates.push({ imported, stored, score });
      }
    }
    yield;
  }
  return selectMatches(candidates);
}
