import { type ReactElement, useRef } from 'react';
import type { TextInput } from 'react-native';
import { CREW_DUTY_CARD_LABELS } from '@/components/duty/CrewDutyCard';
import { LocalTimeField, ReportField } from '@/components/duty/DutyFields';
import { DutyOptions } from '@/components/duty/DutyOptions';
import { DutyScreen } from '@/components/duty/DutyScreen';
import { CrewFields, TripFields } from '@/components/duty/MainDutyFields';
import { Section } from '@/components/layouts/Section';
import { SettingChips } from '@/components/settings/SettingControls';
import { CALCULATOR_TITLES, DUTY_FORM_STRINGS } from '@/constants/strings/duty';
import { useCrewDutyForm } from '@/hooks/duty/useCrewDutyForm';
import type { ScreenProps } from '@/hooks/useAppNavigation';

export function CrewDutyScreen({ route }: ScreenProps<'CrewDuty'>): ReactElement {
  const { draft, title } = route.params ?? {};
  const form = useCrewDutyForm(draft);
  const cutoffRef = useRef<TextInput>(null);
  return (
    <DutyScreen
      title={CALCULATOR_TITLES.duty}
      recordTitle={title}
      citationId="art35"
      cardLabels={CREW_DUTY_CARD_LABELS}
      form={form}
    >
      <Section>
        <ReportField form={form} autoFocus={!draft} nextInputRef={cutoffRef} />
        <LocalTimeField
          label={DUTY_FORM_STRINGS.finalCutoff}
          field={form.cutoff}
          zone={form.cutoffZone}
          inputRef={cutoffRef}
        />
        <TripFields form={form} hasDestination={false} />
        {!form.ruleSet && <SettingChips names={['applicableRegulation']} />}
      </Section>
      <DutyOptions form={form}>
        <CrewFields form={form} />
      </DutyOptions>
    </DutyScreen>
  );
}
