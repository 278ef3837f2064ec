import { type CheckRule, compareToMax } from './check';

export const checkRegulationApplicable: CheckRule = (item) => {
  if (item.kind !== 'duty' || !item.duty.hasLegs || item.limited) return null;
  const crewVariant = item.entry.crewType === 'single' ? undefined : 'crew';
  return compareToMax({
    ruleCode: 'regulationNotApplicable',
    citationId: item.duty.ruleSet.scopeCitationId,
    unit: 'count',
    figure: 1,
    limit: 0,
    variant: item.duty.hasUnknownTimeZone ? 'unknownTimeZone' : crewVariant,
  });
};
