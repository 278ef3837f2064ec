import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import {
  CrewTypeField,
  InternationalField,
  LegCountField,
  LocalTimeField,
  LocalWoclField,
  LongDutyField,
} from '@/components/duty/DutyFields';
import { LimitScreen } from '@/components/duty/LimitScreen';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { Section } from '@/components/layouts/Section';
import { AppButton } from '@/components/primitives/AppButton';
import { BaseZonePrompt } from '@/components/settings/BaseZonePrompt';
import { SettingChips } from '@/components/settings/SettingControls';
import { CALCULATOR_TITLES, DUTY_FORM_STRINGS as LABELS } from '@/constants/strings/duty';
import { useAppendixEForm } from '@/hooks/duty/useAppendixEForm';
import type { ScreenProps } from '@/hooks/useAppNavigation';

export function AppendixEScreen({ route }: ScreenProps<'AppendixE'>): ReactElement {
  const draft = route.params?.draft;
  const form = useAppendixEForm(draft);
  const { choices, updateChoices } = form;
  const calculateButton = (
    <AppButton
      isFlexible
      icon="calculator-variant-outline"
      label={LABELS.calculate}
      disabled={!choices.operatorAuthorised}
      onPress={() => {
        Keyboard.dismiss();
        form.revealResult();
      }}
    />
  );
  return (
    <LimitScreen
      title={CALCULATOR_TITLES.appE}
      citationId="tableE2"
      regulation="E"
      form={form}
      footer={form.isResultRevealed ? undefined : calculateButton}
    >
      <BaseZonePrompt />
      <Section>
        <SwitchRow
          label={LABELS.operatorAuthorised}
          hint={choices.operatorAuthorised ? undefined : LABELS.operatorAuthorisedHint}
          value={choices.operatorAuthorised}
          onChange={(operatorAuthorised) => updateChoices({ operatorAuthorised })}
        />
        <LocalTimeField
          label={LABELS.report}
          field={form.report}
          zone={form.zone}
          autoFocus={!draft && choices.operatorAuthorised}
        />
        <CrewTypeField
          value={choices.crewType}
          onChange={(crewType) => updateChoices({ crewType })}
        />
        <LegCountField
          value={choices.legCount}
          hint={LABELS.legCountUnused}
          onChange={(legCount) => updateChoices({ legCount })}
        />
        <InternationalField
          timeZones={[form.zone.localTimeZone]}
          value={choices.international}
          isLocked={choices.crewType === 'double'}
          onChange={(international) => updateChoices({ international })}
        />
        {choices.crewType === 'single' && (
          <>
            <LongDutyField value={form.isLongDuty} onChange={form.setIsLongDuty} />
            <LocalWoclField value={form.usesLocalWocl} onChange={form.setUsesLocalWocl} />
          </>
        )}
        <SettingChips names={['baseTimeZone']} />
      </Section>
    </LimitScreen>
  );
}
