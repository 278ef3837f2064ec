import type { ReactElement, ReactNode } from 'react';
import { SegmentedChoice } from '@/components/forms/SegmentedChoice';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { Accordion } from '@/components/layouts/Accordion';
import { AgreementQuestion } from '@/components/settings/AgreementQuestion';
import { SettingChips } from '@/components/settings/SettingControls';
import { DUTY_FORM_STRINGS as LABELS } from '@/constants/strings/duty';
import { PROFILE_STRINGS } from '@/constants/strings/profile';
import type { DutyForm, DutyFormProps } from '@/hooks/duty/useDutyForm';
import { useSettings, useUpdateSettings } from '@/hooks/settings/useSettings';
import { crewRoleSchema } from '@/models/settings';
import { LongDutyField } from './DutyFields';
import { BodyClockFields } from './MainDutyFields';
import { PrecedingFields } from './PrecedingFields';

interface DutyOptionsProps extends DutyFormProps {
  /** The calculator's own rarely changed choices. */
  children?: ReactNode;
}

/** Folds the inputs that few duties need. Its header names those that are in use. */
export function DutyOptions({ form, children }: DutyOptionsProps): ReactElement {
  const { choices, updateChoices, usesInput } = form;
  const { hasAgreementAbove12Hours } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Accordion icon="tune-variant" title={LABELS.options} description={describeOptions(form)}>
      <PrecedingFields form={form} />
      {children}
      {usesInput('crewRole') && (
        <SegmentedChoice
          label={PROFILE_STRINGS.crewRole}
          values={crewRoleSchema.options}
          valueLabels={PROFILE_STRINGS.crewRoles}
          value={choices.crewRole}
          onChange={(crewRole) => updateChoices({ crewRole })}
        />
      )}
      {usesInput('isLongDuty') && (
        <LongDutyField
          value={choices.isLongDuty}
          onChange={(isLongDuty) => updateChoices({ isLongDuty })}
        />
      )}
      {usesInput('isTrainingFlight') && (
        <SwitchRow
          label={LABELS.isTrainingFlight}
          value={choices.isTrainingFlight}
          onChange={(isTrainingFlight) => updateChoices({ isTrainingFlight })}
        />
      )}
      {!form.isFarFromBase && <BodyClockFields form={form} />}
      {usesInput('agreement') && (
        <AgreementQuestion
          value={hasAgreementAbove12Hours}
          onChange={(value) => updateSettings({ hasAgreementAbove12Hours: value })}
        />
      )}
      <SettingChips
        names={
          usesInput('aircraftCategory') ? ['baseTimeZone', 'aircraftCategory'] : ['baseTimeZone']
        }
      />
    </Accordion>
  );
}

function describeOptions({ preceding, acclimatisation, usesInput, choices }: DutyForm): string {
  const names = LABELS.optionNames;
  const { isAcclimatised, statedTimeZone } = acclimatisation;
  const usedNames = [
    preceding.standbyStart?.text && names.standby,
    preceding.reserveStart.text && names.reserve,
    preceding.originalReport?.text && names.delay,
    usesInput('isLongDuty') && choices.isLongDuty && names.longDuty,
    usesInput('isTrainingFlight') && choices.isTrainingFlight && names.trainingFlight,
    usesInput('usesLocalWocl') && choices.usesLocalWocl && names.localWocl,
    usesInput('acclimatisation') && (!isAcclimatised || statedTimeZone) && names.acclimatisation,
  ].filter((name) => typeof name === 'string' && name !== '');
  if (usedNames.length > 0) return LABELS.formatUsedOptions(usedNames.join(', '));
  return usesInput('delay') ? LABELS.optionsHintWithDelay : LABELS.optionsHint;
}
