import type { ReactElement } from 'react';
import { CardContext } from '@/components/results/ResultCard';
import { DUTY_RESULT_STRINGS } from '@/constants/strings/dutyResults';
import { SETTINGS_STRINGS } from '@/constants/strings/settings';
import { getQueryRegulation } from '@/domain/duty/toDutyEntry';
import { getAppliedRules } from '@/domain/rules/appliedRules';
import { useCalculationClock } from '@/hooks/time/useClockDisplay';
import type { DutyCalculation } from '@/models/calculationRecord';

/** Names the report's date and the rule set, and says when that is not the profile's. */
export function DutyContextLine({ calculation }: { calculation: DutyCalculation }): ReactElement {
  const clock = useCalculationClock(calculation);
  const { regulation, usesOperatorLimits } = getAppliedRules(calculation);
  const { applicableRegulation } = calculation.settings;
  const differsFromProfile =
    applicableRegulation !== null && applicableRegulation !== getQueryRegulation(calculation);
  const regulationName = regulation && SETTINGS_STRINGS.regulations[regulation];
  const parts = [
    clock.formatDate(calculation.inputs.reportUtc),
    usesOperatorLimits ? SETTINGS_STRINGS.ruleProfiles.operator : regulationName,
    differsFromProfile && DUTY_RESULT_STRINGS.differsFromProfile,
  ];
  return <CardContext text={parts.filter(Boolean).join(' · ')} />;
}
