import type { ReactElement, ReactNode } from 'react';
import {
  CalculatorScreen,
  type CalculatorScreenProps,
} from '@/components/layouts/CalculatorScreen';
import { Banner } from '@/components/primitives/Banner';
import { FindingList } from '@/components/roster/FindingList';
import { MissingSettingsBanner } from '@/components/roster/MissingSettingsBanner';
import { BaseZonePrompt } from '@/components/settings/BaseZonePrompt';
import { RosterFailureBanner } from '@/components/storage/RosterFailureBanner';
import { DUTY_FORM_STRINGS } from '@/constants/strings/duty';
import { PROFILE_STRINGS } from '@/constants/strings/profile';
import { SETTINGS_STRINGS } from '@/constants/strings/settings';
import { CALCULATOR_ENTRY_ID } from '@/domain/duty/calculatorDuty';
import { findCalculationFindings } from '@/domain/duty/findCalculationFindings';
import type { CalculatorOutcome } from '@/hooks/calculatorOutcome';
import type { DutyForm, DutyFormProps } from '@/hooks/duty/useDutyForm';
import { useSettings } from '@/hooks/settings/useSettings';
import type { DutyCalculation } from '@/models/calculationRecord';
import { RestFields } from './RestFields';

export interface DutyScreenProps extends Omit<CalculatorScreenProps, 'outcome' | 'restFields'> {
  form: DutyForm & { outcome: CalculatorOutcome<DutyCalculation> };
  /** Shown after the form and what the roster says of it. */
  nextStep?: ReactNode;
}

/** A duty calculator, which checks its duty against the profile and the roster. */
export function DutyScreen(props: DutyScreenProps): ReactElement {
  const { form, nextStep, children, ...screenProps } = props;
  const { outcome, roster, ruleSet } = form;
  const findings =
    outcome.status === 'ready' && roster.status === 'loaded'
      ? findCalculationFindings(outcome.calculation, roster.entries)
      : [];
  return (
    <CalculatorScreen
      {...screenProps}
      outcome={outcome}
      findings={findings}
      restFields={<RestFields form={form} />}
    >
      {children}
      {roster.status === 'failed' && <RosterFailureBanner roster={roster} />}
      <FindingList checks={findings} entryId={CALCULATOR_ENTRY_ID} />
      {findings.length > 0 && !ruleSet && (
        <MissingSettingsBanner missingSettings={['applicableRegulation']} />
      )}
      <ProfileDifference form={form} />
      {ruleSet && <BaseZonePrompt />}
      {nextStep}
    </CalculatorScreen>
  );
}

function ProfileDifference({ form }: DutyFormProps): ReactElement | null {
  const { applicableRegulation, crewRole } = useSettings();
  const differsInRegulation =
    applicableRegulation && applicableRegulation !== form.ruleSet?.regulation;
  const differsInRole = form.usesInput('crewRole') && crewRole !== form.choices.crewRole;
  const profileValues = [
    differsInRegulation && SETTINGS_STRINGS.regulations[applicableRegulation],
    differsInRole && PROFILE_STRINGS.crewRoles[crewRole],
  ].filter(Boolean);
  if (profileValues.length === 0) return null;
  const message = DUTY_FORM_STRINGS.formatProfileDifference(profileValues.join(', '));
  return <Banner tone="info" icon="account-cog-outline" message={message} />;
}
