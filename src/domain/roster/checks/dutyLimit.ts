import { type CheckRule, compareToMax } from './check';
import { applyExtension } from './extension';

export const checkDutyLimit: CheckRule = (item, context) => {
  if (item.kind !== 'duty' || !item.limited) return null;
  const { limit, lengthMin, additionMin, finalLeg, findCutoffMin } = item.limited;
  const isExceeded = lengthMin > limit.maxDutyMin;
  if (item.isEndAssumed && !isExceeded) return null;

  const outcome = compareToMax({
    ruleCode: 'dutyLimit',
    citationId: limit.steps.at(-1)?.citationId ?? null,
    unit: 'minutes',
    figure: lengthMin - additionMin,
    limit: limit.maxDutyMin - additionMin,
    timeZone: item.duty.endAirport.tz,
  });
  if (isExceeded) {
    const cutoffMin = findCutoffMin();
    if (cutoffMin <= finalLeg.offBlockMin) outcome.variant = 'lastLegDoesNotFit';
    else if (cutoffMin >= finalLeg.onBlockMin) outcome.variant = 'workAfterLastLeg';
    else outcome.fixMin = cutoffMin;
  }
  return applyExtension(
    outcome,
    item.duty.ruleSet.getExtension(item.entry.crewType).dutyMin,
    item,
    context,
  );
};
