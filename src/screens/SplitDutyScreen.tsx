import { type ReactElement, useRef } from 'react';
import type { TextInput } from 'react-native';
import { InternationalField, LocalTimeField, RuleProfileField } from '@/components/duty/DutyFields';
import { LimitScreen } from '@/components/duty/LimitScreen';
import { SegmentedChoice } from '@/components/forms/SegmentedChoice';
import { Footnote, Section } from '@/components/layouts/Section';
import { BaseZonePrompt } from '@/components/settings/BaseZonePrompt';
import { SettingChips } from '@/components/settings/SettingControls';
import { CALCULATOR_TITLES, DUTY_FORM_STRINGS as LABELS } from '@/constants/strings/duty';
import { useSplitDutyForm } from '@/hooks/duty/useSplitDutyForm';
import { useSettings } from '@/hooks/settings/useSettings';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { serviceTypeSchema } from '@/models/dutyInput';

export function SplitDutyScreen({ route }: ScreenProps<'SplitDuty'>): ReactElement {
  const draft = route.params?.draft;
  const form = useSplitDutyForm(draft);
  const { applicableRegulation } = useSettings();
  const { zone, choices, updateChoices } = form;
  const breakStartRef = useRef<TextInput>(null);
  const breakEndRef = useRef<TextInput>(null);
  return (
    <LimitScreen
      title={CALCULATOR_TITLES.split}
      citationId="art38"
      regulation={applicableRegulation}
      form={form}
    >
      <BaseZonePrompt />
      <Section>
        <LocalTimeField
          label={LABELS.report}
          field={form.report}
          zone={zone}
          autoFocus={!draft}
          nextInputRef={breakStartRef}
        />
        <LocalTimeField
          label={LABELS.breakStart}
          field={form.breakStart}
          zone={zone}
          hasZoneChip={false}
          hint={LABELS.breakHelp}
          inputRef={breakStartRef}
          nextInputRef={breakEndRef}
        />
        <LocalTimeField
          label={LABELS.breakEnd}
          field={form.breakEnd}
          zone={zone}
          hasZoneChip={false}
          inputRef={breakEndRef}
        />
        <LocalTimeField
          label={LABELS.finalCutoff}
          field={form.cutoff}
          zone={zone}
          hasZoneChip={false}
          hint={LABELS.finalCutoffHint}
        />
      </Section>
      <Section>
        <SegmentedChoice
          label={LABELS.serviceType}
          values={serviceTypeSchema.options}
          valueLabels={LABELS.serviceTypes}
          value={choices.serviceType}
          onChange={(serviceType) => updateChoices({ serviceType })}
        />
        <RuleProfileField />
        <Footnote>{LABELS.splitScope}</Footnote>
        <InternationalField
          timeZones={[form.zone.localTimeZone]}
          value={choices.international}
          onChange={(international) => updateChoices({ international })}
        />
        <SettingChips names={['baseTimeZone', 'aircraftCategory', 'applicableRegulation']} />
      </Section>
    </LimitScreen>
  );
}
