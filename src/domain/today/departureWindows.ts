import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/constants/time';
import type { RosterCheck } from '@/domain/roster/results';
import { type EpochMin, toEpochMin } from '@/domain/time/instant';
import type { DutyEntry } from '@/models/roster';
import { getEarliestOffBlockMin } from './dutyProgress';
import type { LimitChecker, LimitVerdict } from './limitChecker';
import { moveOffBlock } from './moveLeg';
import { getLeg, getStartMin } from './spans';

/** Consecutive off-block minutes that break no limit. Both bounds are included. */
export interface DepartureWindow {
  /** Null when the leg may leave as soon as it can. */
  earliestMin: EpochMin | null;
  latestMin: EpochMin;
  /** The limit that a minute after `latestMin` breaks. Null when none does within a day. */
  bindingLimit: RosterCheck | null;
}

interface Sample extends LimitVerdict {
  offBlockMin: EpochMin;
}

const MAX_SAMPLE_INTERVAL_MIN = MINUTES_PER_HOUR;

/** Counted duty rounds two terms, so it can fall by a minute as the departure gets later. */
const ROUNDING_MARGIN_MIN = 2;

/**
 * Returns, in order, the windows in which the leg at `legIndex` can leave with every later leg
 * keeping its turnaround. There may be several: a longer wait can make an interruption valid.
 */
export function listDepartureWindows(
  duty: DutyEntry,
  legIndex: number,
  nowMin: EpochMin,
  checkLimits: LimitChecker,
): DepartureWindow[] {
  const takeSample = (offBlockMin: EpochMin): Sample => ({
    ...checkLimits(moveOffBlock(duty, legIndex, offBlockMin, nowMin)),
    offBlockMin,
  });
  const first = takeSample(getEarliestOffBlockMin(duty, legIndex, nowMin));
  const expected = takeSample(Math.max(first.offBlockMin, getStartMin(getLeg(duty, legIndex))));
  const last = takeSample(
    Math.max(expected.offBlockMin, toEpochMin(duty.reportUtc) + MINUTES_PER_DAY),
  );
  return groupWindows([
    first,
    ...sampleBetween(first, expected, takeSample),
    expected,
    ...sampleBetween(expected, last, takeSample),
    last,
  ]);
}

/** Bisects until every change of verdict lies between two adjacent minutes. */
function sampleBetween(
  from: Sample,
  to: Sample,
  takeSample: (offBlockMin: EpochMin) => Sample,
): Sample[] {
  const intervalMin = to.offBlockMin - from.offBlockMin;
  if (intervalMin <= 1 || (intervalMin <= MAX_SAMPLE_INTERVAL_MIN && isUniform(from, to)))
    return [];
  const middle = takeSample(from.offBlockMin + Math.floor(intervalMin / 2));
  return [
    ...sampleBetween(from, middle, takeSample),
    middle,
    ...sampleBetween(middle, to, takeSample),
  ];
}

/** While an interruption keeps its kind, duty only grows with the departure, rounding aside. */
function isUniform(from: Sample, to: Sample): boolean {
  return (
    (from.brokenLimit === null) === (to.brokenLimit === null) &&
    from.duty.interruption?.rejection === to.duty.interruption?.rejection &&
    from.duty.interruption?.accommodation === to.duty.interruption?.accommodation &&
    !isWithinRoundingMargin(to)
  );
}

function isWithinRoundingMargin({ brokenLimit, checks }: Sample): boolean {
  const dutyLimit = checks.find(({ ruleCode }) => ruleCode === 'dutyLimit');
  return !brokenLimit && dutyLimit !== undefined && dutyLimit.excess > -ROUNDING_MARGIN_MIN;
}

function groupWindows(samples: readonly Sample[]): DepartureWindow[] {
  const windows: DepartureWindow[] = [];
  let earliestMin: EpochMin | null = null;
  samples.forEach(({ offBlockMin, brokenLimit }, index) => {
    if (brokenLimit) return;
    if (samples[index - 1]?.brokenLimit) earliestMin = offBlockMin;
    const nextSample = samples[index + 1];
    if (nextSample && !nextSample.brokenLimit) return;
    const bindingLimit = nextSample?.brokenLimit ?? null;
    windows.push({ earliestMin, latestMin: offBlockMin, bindingLimit });
  });
  return windows;
}
