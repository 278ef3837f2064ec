import { type ReactElement, useRef } from 'react';
import { type TextInput, View } from 'react-native';
import {
  LegCountField,
  LocalTimeField,
  ReportField,
  RuleProfileField,
} from '@/components/duty/DutyFields';
import { DutyOptions } from '@/components/duty/DutyOptions';
import { LimitScreen } from '@/components/duty/LimitScreen';
import { PilotCountField, TripFields } from '@/components/duty/MainDutyFields';
import { SegmentedChoice } from '@/components/forms/SegmentedChoice';
import { Footnote, Section } from '@/components/layouts/Section';
import { CALCULATOR_TITLES, DUTY_FORM_STRINGS as LABELS } from '@/constants/strings/duty';
import { useSplitDutyForm } from '@/hooks/duty/useSplitDutyForm';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { serviceTypeSchema } from '@/models/dutyInput';

export function SplitDutyScreen({ route }: ScreenProps<'SplitDuty'>): ReactElement {
  const { draft, title } = route.params ?? {};
  const form = useSplitDutyForm(draft);
  const breakStartRef = useRef<TextInput>(null);
  const breakEndRef = useRef<TextInput>(null);
  return (
    <LimitScreen title={CALCULATOR_TITLES.split} recordTitle={title} citationId="art38" form={form}>
      <Section>
        <ReportField form={form} autoFocus={!draft} nextInputRef={breakStartRef} />
        <View className="gap-1">
          <Footnote>{LABELS.breakHelp}</Footnote>
          <View className="flex-row gap-2">
            <View className="flex-1">
              <LocalTimeField
                isCompact
                label={LABELS.breakStart}
                shortLabel={LABELS.breakStartShort}
                field={form.breakStart}
                zone={form.breakZone}
                hasDateChip={false}
                inputRef={breakStartRef}
                nextInputRef={breakEndRef}
              />
            </View>
            <View className="flex-1">
              <LocalTimeField
                isCompact
                label={LABELS.breakEnd}
                shortLabel={LABELS.breakEndShort}
                field={form.breakEnd}
                zone={form.breakZone}
                hasDateChip={false}
                hasZoneChip={false}
                inputRef={breakEndRef}
              />
            </View>
          </View>
        </View>
        <LocalTimeField
          label={LABELS.finalCutoff}
          shortLabel={LABELS.optionalFinalCutoff}
          field={form.cutoff}
          zone={form.cutoffZone}
          hasDateChip={false}
        />
        {form.usesInput('legCount') && (
          <LegCountField
            value={form.choices.legCount}
            onChange={(legCount) => form.updateChoices({ legCount })}
          />
        )}
        {form.usesInput('pilotCount') && <PilotCountField form={form} />}
        {form.usesInput('ruleProfile') && <RuleProfileField />}
        <TripFields form={form} hasDestination={false} />
      </Section>
      <DutyOptions form={form}>
        <SegmentedChoice
          label={LABELS.serviceType}
          values={serviceTypeSchema.options}
          valueLabels={LABELS.serviceTypes}
          value={form.serviceType}
          onChange={form.setServiceType}
        />
      </DutyOptions>
    </LimitScreen>
  );
}
