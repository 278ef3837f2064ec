import type { DutyCalculation } from '@/models/calculationRecord';
import type { Regulation } from '@/models/settings';

export interface AppliedRules {
  /** Null for a performed duty that was calculated without a regulation. */
  regulation: Regulation | null;
  usesOperatorLimits: boolean;
}

/** Returns the rule set behind a result's headline. */
export function getAppliedRules({ kind, outputs, settings }: DutyCalculation): AppliedRules {
  // A split duty of storage version 1, which has no limitSteps, took its limit from the law.
  const isVersion1Split = kind === 'split' && !outputs.limitSteps;
  const regulation = isVersion1Split ? 'law' : (outputs.minimumRest?.regulation ?? null);
  const hasRuleProfile = kind === 'taxi' || (kind === 'split' && regulation === 'law');
  return { regulation, usesOperatorLimits: hasRuleProfile && settings.ruleProfile === 'operator' };
}
