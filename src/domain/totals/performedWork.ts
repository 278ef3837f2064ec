import { type EpochMin, toEpochMin } from '@/domain/time/instant';
import type { Interval } from '@/domain/time/interval';
import type { Calculation, CalculationOf } from '@/models/calculationRecord';

export interface PerformedFlight extends Interval {
  record: CalculationOf<'flight'>;
}

/** From the report to the end of post-flight time. */
export interface PerformedDuty extends Interval {
  record: CalculationOf<'duty' | 'split'>;
}

export interface PerformedWork {
  flights: PerformedFlight[];
  duties: PerformedDuty[];
  /** Flights and duties that are left out because they end after `nowMin`. */
  unfinishedCount: number;
}

/** Leaves out limit look-ups, crew rest, and split duties without a final cut-off. */
export function collectPerformedWork(
  records: readonly Calculation[],
  nowMin: EpochMin,
): PerformedWork {
  const flights: PerformedFlight[] = [];
  const duties: PerformedDuty[] = [];
  for (const record of records) {
    if (record.kind === 'flight') {
      const { startUtc, endUtc } = record.inputs;
      flights.push({ fromMin: toEpochMin(startUtc), toMin: toEpochMin(endUtc), record });
    } else if (record.kind === 'duty' || (record.kind === 'split' && record.inputs.lastCutoffUtc)) {
      const fromMin = toEpochMin(record.inputs.reportUtc);
      duties.push({ fromMin, toMin: toEpochMin(record.outputs.dutyEndUtc), record });
    }
  }

  const hasEnded = (work: Interval): boolean => work.toMin <= nowMin;
  const ended = { flights: flights.filter(hasEnded), duties: duties.filter(hasEnded) };
  const endedCount = ended.flights.length + ended.duties.length;
  return { ...ended, unfinishedCount: flights.length + duties.length - endedCount };
}

export function selectOverlapping<Work extends Interval>(
  works: readonly Work[],
  range: Interval,
): Work[] {
  return works.filter((work) => work.fromMin < range.toMin && work.toMin > range.fromMin);
}
