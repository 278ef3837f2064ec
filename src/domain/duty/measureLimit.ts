import { COLLECTIVE_AGREEMENT_THRESHOLD_MIN } from '@/domain/rules/figures';
import { applyLimitStep, combineLimits, type TableLimit } from '@/domain/rules/tableLimit';
import type { EpochMin } from '@/domain/time/instant';
import type { Interval } from '@/domain/time/interval';
import type { Duty, DutyContext } from './duty';
import { type DutyLength, measureLength, measureLengthUntil } from './dutyLength';
import { getInterruptionAdditionMin } from './interruption';

/** A duty's length against its limit. */
export interface LimitMeasure extends DutyLength {
  limit: TableLimit;
  /** The part of the limit that is due to the interruption. */
  additionMin: number;
}

/** Returns null for a duty that its rule set does not cover. */
export function measureLimit(
  duty: Duty,
  context: DutyContext,
  isLong: boolean,
): LimitMeasure | null {
  const tableLimit = readDelayedTable(duty, context, isLong);
  if (!tableLimit) return null;

  const { lengthMin, nightIntervals } = measureLength(duty, context.settings);
  const raisedLimit = applyInterruption(tableLimit, duty, context, nightIntervals);
  const limit = applyCaps(raisedLimit, duty, context);
  const uninterruptedLimit =
    raisedLimit === tableLimit ? limit : applyCaps(tableLimit, duty, context);
  return {
    lengthMin,
    nightIntervals,
    limit,
    additionMin: limit.maxDutyMin - uninterruptedLimit.maxDutyMin,
  };
}

function applyCaps(limit: TableLimit, duty: Duty, context: DutyContext): TableLimit {
  return applyAgreement(applyStandby(limit, duty, context), duty, context);
}

/** After a delay, the lower limits of the original report and of the start apply (B117.15). */
function readDelayedTable(duty: Duty, context: DutyContext, isLong: boolean): TableLimit | null {
  const { delay } = duty.ruleSet;
  const limit = readTable(duty, context, isLong, duty.fromMin);
  if (!limit || !delay || duty.originalReportMin === duty.fromMin) return limit;

  const originalLimit = readTable(duty, context, isLong, duty.originalReportMin) ?? limit;
  const { maxDutyMin, maxFlightMin } = combineLimits(limit, originalLimit);
  const step = { code: 'delay', maxDutyMin, citationId: delay.citationId } as const;
  return { ...applyLimitStep(limit, step), maxFlightMin };
}

/** Returns the lowest limits over the categories flown and the possible states of acclimatisation. */
function readTable(
  duty: Duty,
  context: DutyContext,
  isLong: boolean,
  startMin: EpochMin,
): TableLimit | null {
  let lowest: TableLimit | null = null;
  for (const aircraftCategory of duty.aircraftCategories) {
    for (const acclimatisation of context.acclimatisations) {
      const limit = duty.ruleSet.readTable({
        duty,
        context,
        startMin,
        aircraftCategory,
        acclimatisation,
        isLong,
      });
      if (!limit) return null;
      lowest = lowest ? combineLimits(lowest, limit) : limit;
    }
  }
  return lowest;
}

/** A cap can cancel the addition, but never lowers the table's limit. */
function applyInterruption(
  limit: TableLimit,
  duty: Duty,
  context: DutyContext,
  nightIntervals: Interval[],
): TableLimit {
  const { interruption } = duty;
  if (!interruption || !duty.hasValidInterruption) return limit;
  const rule = duty.ruleSet.getInterruptionRule(context.isAirline);
  if (!rule) return limit;

  const { caps, citationId } = rule;
  const capMin = caps
    ? Math.min(
        caps.maxDutyMin,
        measureLengthUntil(duty, nightIntervals, interruption.toMin + caps.maxRemainingMin),
      )
    : Infinity;
  const raisedMin = limit.maxDutyMin + getInterruptionAdditionMin(interruption, rule);
  const maxDutyMin = Math.max(limit.maxDutyMin, Math.min(raisedMin, capMin));
  return applyLimitStep(limit, { code: 'interruption', maxDutyMin, citationId });
}

function applyStandby(limit: TableLimit, duty: Duty, context: DutyContext): TableLimit {
  const { limitDuty, citationId } = duty.ruleSet.standby;
  const standbyMin = context.calledStandbyMin + getDelayMin(duty);
  if (!limitDuty || standbyMin <= 0) return limit;
  const maxDutyMin = limitDuty(limit.maxDutyMin, standbyMin, duty);
  return applyLimitStep(limit, { code: 'standby', maxDutyMin, citationId });
}

function applyAgreement(limit: TableLimit, duty: Duty, { settings }: DutyContext): TableLimit {
  const isCapped =
    duty.ruleSet.needsAgreementAbove12Hours &&
    duty.entry.crewType === 'single' &&
    settings.hasAgreementAbove12Hours !== true;
  if (!isCapped) return limit;
  const maxDutyMin = Math.min(limit.maxDutyMin, COLLECTIVE_AGREEMENT_THRESHOLD_MIN);
  return applyLimitStep(limit, { code: 'agreement', maxDutyMin, citationId: 'art19' });
}

/** Returns the whole delay, where it counts as standby. */
export function getDelayMin(duty: Duty): number {
  return duty.originalReportMin < duty.fromMin ? duty.reportMin - duty.originalReportMin : 0;
}
