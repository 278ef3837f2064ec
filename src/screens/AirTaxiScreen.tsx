import type { ReactElement } from 'react';
import {
  CrewTypeField,
  InternationalField,
  LocalTimeField,
  RuleProfileField,
} from '@/components/duty/DutyFields';
import { LimitScreen } from '@/components/duty/LimitScreen';
import { Section } from '@/components/layouts/Section';
import { BaseZonePrompt } from '@/components/settings/BaseZonePrompt';
import { SettingChips } from '@/components/settings/SettingControls';
import { CALCULATOR_TITLES, DUTY_FORM_STRINGS } from '@/constants/strings/duty';
import { useAirTaxiForm } from '@/hooks/duty/useAirTaxiForm';
import type { ScreenProps } from '@/hooks/useAppNavigation';

export function AirTaxiScreen({ route }: ScreenProps<'AirTaxi'>): ReactElement {
  const draft = route.params?.draft;
  const form = useAirTaxiForm(draft);
  const { choices, updateChoices } = form;
  return (
    <LimitScreen title={CALCULATOR_TITLES.taxi} citationId="art37" regulation="law" form={form}>
      <BaseZonePrompt />
      <Section>
        <LocalTimeField
          label={DUTY_FORM_STRINGS.report}
          field={form.report}
          zone={form.zone}
          autoFocus={!draft}
        />
        <CrewTypeField
          value={choices.crewType}
          onChange={(crewType) => updateChoices({ crewType })}
        />
        <RuleProfileField />
        <InternationalField
          timeZones={[form.zone.localTimeZone]}
          value={choices.international}
          isLocked={form.enforcesArticle17 && choices.crewType === 'double'}
          onChange={(international) => updateChoices({ international })}
        />
        <SettingChips names={['baseTimeZone', 'aircraftCategory']} />
      </Section>
    </LimitScreen>
  );
}
