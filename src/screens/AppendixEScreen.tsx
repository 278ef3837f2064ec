import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { LegCountField, ReportField } from '@/components/duty/DutyFields';
import { DutyOptions } from '@/components/duty/DutyOptions';
import { LimitScreen } from '@/components/duty/LimitScreen';
import { CrewFields, TripFields } from '@/components/duty/MainDutyFields';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { Section } from '@/components/layouts/Section';
import { AppButton } from '@/components/primitives/AppButton';
import { CALCULATOR_TITLES, DUTY_FORM_STRINGS as LABELS } from '@/constants/strings/duty';
import { useAppendixEForm } from '@/hooks/duty/useAppendixEForm';
import type { ScreenProps } from '@/hooks/useAppNavigation';

export function AppendixEScreen({ route }: ScreenProps<'AppendixE'>): ReactElement {
  const { draft, title } = route.params ?? {};
  const form = useAppendixEForm(draft);
  const calculateButton = (
    <AppButton
      isFlexible
      icon="calculator-variant-outline"
      label={LABELS.calculate}
      disabled={!form.operatorAuthorised}
      onPress={() => {
        Keyboard.dismiss();
        form.revealResult();
      }}
    />
  );
  const authorisationField = (
    <SwitchRow
      label={LABELS.operatorAuthorised}
      value={form.operatorAuthorised}
      onChange={form.setOperatorAuthorised}
    />
  );
  return (
    <LimitScreen
      title={CALCULATOR_TITLES.appE}
      recordTitle={title}
      citationId="tableE2"
      form={form}
      footer={form.isResultRevealed ? undefined : calculateButton}
    >
      <Section>
        {!form.isRepeatUse && authorisationField}
        <ReportField form={form} autoFocus={!draft && form.isRepeatUse} />
        <CrewFields form={form} />
        <TripFields form={form} />
      </Section>
      <DutyOptions form={form}>
        {form.isRepeatUse && authorisationField}
        <LegCountField
          value={form.choices.legCount}
          hint={LABELS.legCountUnused}
          onChange={(legCount) => form.updateChoices({ legCount })}
        />
      </DutyOptions>
    </LimitScreen>
  );
}
