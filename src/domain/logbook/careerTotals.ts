import type { PilotRole } from '@/models/legLog';
import type { OpeningBalance } from '@/models/logbook';
import { type FlownLeg, normalizeAircraftType } from './flownLegs';
import { addTotals, EMPTY_TOTALS, type LogTotals, toLogTotals } from './logTotals';

/** The totals of one aircraft type, role and year. Each is "" where it is unknown. */
export interface CareerPart {
  aircraftType: string;
  role: PilotRole | '';
  /** In UTC. The opening balance has none. */
  year: string;
  totals: LogTotals;
}

export interface CareerGroup<Key> {
  key: Key;
  totals: LogTotals;
}

/** Reduces `legs` to a few parts, so that a career can be summed in batches. */
export function summarizeLegs(legs: readonly FlownLeg[]): CareerPart[] {
  const parts = new Map<string, CareerPart>();
  for (const { leg, times } of legs) {
    const aircraftType = normalizeAircraftType(leg.log?.aircraftType);
    const role = leg.log?.role ?? '';
    const year = leg.startUtc.slice(0, 4);
    const key = `${year} ${role} ${aircraftType}`;
    const totals = addTotals(parts.get(key)?.totals ?? EMPTY_TOTALS, toLogTotals(times));
    parts.set(key, { aircraftType, role, year, totals });
  }
  return [...parts.values()];
}

export function toCareerPart(balance: OpeningBalance): CareerPart {
  const { aircraftType, role = '', blockMin, nightMin, ifrMin, landingCount } = balance;
  return {
    aircraftType: normalizeAircraftType(aircraftType),
    role,
    year: '',
    totals: { ...EMPTY_TOTALS, blockMin, nightMin, ifrMin, landingCount },
  };
}

/** Sums `parts` by `field`, most hours first. */
export function groupCareer<Field extends 'aircraftType' | 'role' | 'year'>(
  parts: readonly CareerPart[],
  field: Field,
): CareerGroup<CareerPart[Field]>[] {
  const totalsByKey = new Map<CareerPart[Field], LogTotals>();
  for (const part of parts) {
    totalsByKey.set(
      part[field],
      addTotals(totalsByKey.get(part[field]) ?? EMPTY_TOTALS, part.totals),
    );
  }
  return [...totalsByKey]
    .map(([key, totals]) => ({ key, totals }))
    .sort((a, b) => b.totals.blockMin - a.totals.blockMin);
}
