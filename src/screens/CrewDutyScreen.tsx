import { type ReactElement, useRef } from 'react';
import type { TextInput } from 'react-native';
import { CREW_DUTY_CARD_LABELS } from '@/components/duty/CrewDutyCard';
import { InternationalField, LocalTimeField } from '@/components/duty/DutyFields';
import { RestFields } from '@/components/duty/RestFields';
import { CalculatorScreen } from '@/components/layouts/CalculatorScreen';
import { Section } from '@/components/layouts/Section';
import { BaseZonePrompt } from '@/components/settings/BaseZonePrompt';
import { SettingChips } from '@/components/settings/SettingControls';
import { CALCULATOR_TITLES, DUTY_FORM_STRINGS as LABELS } from '@/constants/strings/duty';
import { useCrewDutyForm } from '@/hooks/duty/useCrewDutyForm';
import type { ScreenProps } from '@/hooks/useAppNavigation';

export function CrewDutyScreen({ route }: ScreenProps<'CrewDuty'>): ReactElement {
  const draft = route.params?.draft;
  const form = useCrewDutyForm(draft);
  const { outcome, regulation } = form;
  const dependsOnBase = regulation !== null && regulation !== 'B' && regulation !== 'C';
  const cutoffRef = useRef<TextInput>(null);
  return (
    <CalculatorScreen
      title={CALCULATOR_TITLES.duty}
      citationId="art35"
      outcome={outcome}
      cardLabels={CREW_DUTY_CARD_LABELS}
      restFields={
        <RestFields
          regulation={regulation}
          choices={form.restChoices}
          onChange={form.updateRestChoices}
        />
      }
    >
      {dependsOnBase && <BaseZonePrompt />}
      <Section>
        <LocalTimeField
          label={LABELS.report}
          field={form.report}
          zone={form.zone}
          autoFocus={!draft}
          nextInputRef={cutoffRef}
        />
        <LocalTimeField
          label={LABELS.finalCutoff}
          field={form.cutoff}
          zone={form.cutoffZone}
          inputRef={cutoffRef}
        />
        <InternationalField
          timeZones={[form.zone.localTimeZone, form.cutoffZone.localTimeZone]}
          value={form.international}
          onChange={form.setInternational}
        />
        <SettingChips
          names={
            dependsOnBase ? ['applicableRegulation', 'baseTimeZone'] : ['applicableRegulation']
          }
        />
      </Section>
    </CalculatorScreen>
  );
}
