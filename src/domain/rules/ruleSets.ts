import type { DutyEntry, RosterEntry } from '@/models/roster';
import type { AppSettings, Regulation } from '@/models/settings';
import { APPENDIX_A } from './appendixA';
import { APPENDIX_B } from './appendixB';
import { APPENDIX_C } from './appendixC';
import { APPENDIX_D } from './appendixD';
import { APPENDIX_E } from './appendixE';
import { LAW } from './law';
import { createOperatorRuleSet } from './operator';
import { hasInput, isAirlineOperation, type RuleSet } from './ruleSet';

const RULE_SETS: Record<Regulation, RuleSet> = {
  law: LAW,
  A: APPENDIX_A,
  B: APPENDIX_B,
  C: APPENDIX_C,
  D: APPENDIX_D,
  E: APPENDIX_E,
};

export function getRuleSet(regulation: Regulation): RuleSet {
  return RULE_SETS[regulation];
}

/** Returns the rule set of an operator that has no GRF, which is the strict one. */
function getBasicRuleSet(isAirline: boolean): RuleSet {
  return isAirline ? APPENDIX_A : LAW;
}

/** Returns the profile's rule set, or the strict one until a regulation is chosen. */
export function getRosterRuleSet(settings: AppSettings): RuleSet {
  const { applicableRegulation, isAirline } = settings;
  return applicableRegulation ? RULE_SETS[applicableRegulation] : getBasicRuleSet(isAirline);
}

/** Returns the law, or the operator's own limits where `ruleProfile` selects them. */
export function getAirTaxiRuleSet(settings: AppSettings, isSplitDuty = false): RuleSet {
  return settings.ruleProfile === 'operator' ? createOperatorRuleSet(settings, isSplitDuty) : LAW;
}

/** Returns the profile's regulation for a calculator that takes the law until one is chosen. */
export function getRegulationOrLaw(settings: AppSettings): Regulation {
  return settings.applicableRegulation ?? 'law';
}

/** Returns the user's own rule set. `ruleProfile` applies only under the law. */
export function getSplitDutyRuleSet(settings: AppSettings): RuleSet {
  const ruleSet = RULE_SETS[getRegulationOrLaw(settings)];
  return ruleSet === LAW ? getAirTaxiRuleSet(settings, true) : ruleSet;
}

/** A duty with a `ruleProfile` comes from an air taxi calculator, whose default is the law. */
export function getEntryRuleSet(entry: RosterEntry, settings: AppSettings): RuleSet {
  if (entry.kind !== 'duty') return getRosterRuleSet(settings);
  if (entry.regulation) return RULE_SETS[entry.regulation];
  return entry.ruleProfile && !settings.applicableRegulation ? LAW : getRosterRuleSet(settings);
}

/** Returns the rule set of a duty's length, limits and rest. RBAC 117, 117.11(c) and 117.15(c). */
export function getDutyRuleSet(entry: DutyEntry, settings: AppSettings): RuleSet {
  const ruleSet = getEntryRuleSet(entry, settings);
  const isTrainingFlight =
    entry.isTrainingFlight && hasInput(ruleSet, 'isTrainingFlight', entry.crewType);
  return isTrainingFlight ? getBasicRuleSet(isAirlineOperation(ruleSet, settings)) : ruleSet;
}
