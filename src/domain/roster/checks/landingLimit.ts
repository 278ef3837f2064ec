import { type CheckRule, compareToMax } from './check';
import { applyExtension } from './extension';

/** Lei 13.475, art. 31 §2, and RBAC 117, B117.17(b)(2). */
const EXTENSION_LANDING_COUNT = 1;

export const checkLandingLimit: CheckRule = (item, context) => {
  if (item.kind !== 'duty' || !item.limited?.limit.landings) return null;
  const { maxCount, citationId } = item.limited.limit.landings;
  const outcome = compareToMax({
    ruleCode: 'landingLimit',
    citationId,
    unit: 'count',
    figure: item.duty.operatedLegCount,
    limit: maxCount,
  });
  return applyExtension(outcome, EXTENSION_LANDING_COUNT, item, context);
};
