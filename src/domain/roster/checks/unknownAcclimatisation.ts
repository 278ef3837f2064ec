import { type CheckRule, compareToMax } from './check';

/** RBAC 117, B117.9(c). */
export const UNKNOWN_ACCLIMATISATION_MAX_DUTY_COUNT = 2;

export const checkUnknownAcclimatisation: CheckRule = (item) => {
  if (item.kind !== 'duty' || item.unknownStateCount === 0) return null;
  return compareToMax({
    ruleCode: 'unknownAcclimatisation',
    citationId: 'B117.9',
    unit: 'count',
    figure: item.unknownStateCount,
    limit: UNKNOWN_ACCLIMATISATION_MAX_DUTY_COUNT,
  });
};
