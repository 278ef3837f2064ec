import { type CheckRule, compareToMax } from './check';
import { applyExtension } from './extension';

export const checkFlightTimeLimit: CheckRule = (item, context) => {
  if (item.kind !== 'duty' || !item.limited || item.duty.flightMin === 0) return null;
  const { maxFlightMin, flightCitationId } = item.limited.limit;
  if (maxFlightMin === null) return null;

  const outcome = compareToMax({
    ruleCode: 'flightTimeLimit',
    citationId: flightCitationId,
    unit: 'minutes',
    figure: item.duty.flightMin,
    limit: maxFlightMin,
  });
  return applyExtension(
    outcome,
    item.duty.ruleSet.getExtension(item.entry.crewType).flightMin,
    item,
    context,
  );
};
