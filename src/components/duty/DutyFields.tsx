import type { ReactElement } from 'react';
import { SegmentedChoice } from '@/components/forms/SegmentedChoice';
import { Stepper } from '@/components/forms/Stepper';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { TimeField, type TimeFieldProps } from '@/components/forms/TimeField';
import { ZoneChip } from '@/components/forms/ZoneChip';
import { Banner } from '@/components/primitives/Banner';
import { DUTY_FORM_STRINGS } from '@/constants/strings/duty';
import { SETTINGS_STRINGS } from '@/constants/strings/settings';
import { TIME_STRINGS } from '@/constants/strings/time';
import { getTimeZoneLabel, isForeignTimeZone } from '@/constants/timeZones';
import { getRuleLabel } from '@/domain/rules/ruleTexts';
import type { DutyFormProps } from '@/hooks/duty/useDutyForm';
import { useSettings, useUpdateSettings } from '@/hooks/settings/useSettings';
import type { EntryZone } from '@/hooks/time/useEntryZone';
import { type CrewType, crewTypeSchema, LEG_COUNT_RANGE } from '@/models/dutyInput';
import { ruleProfileSchema } from '@/models/settings';
import { TripQuestion } from './AcclimatisationFields';

interface FieldProps<Value> {
  value: Value;
  onChange(value: Value): void;
}

/** A time field that also asks for the local zone while the time is typed in UTC. */
export function LocalTimeField(
  props: Omit<TimeFieldProps, 'onTimeZoneChange' | 'children'> & { zone: EntryZone },
): ReactElement {
  const { zone, ...fieldProps } = props;
  const { entryTimeZone, localTimeZone } = zone;
  return (
    <TimeField {...fieldProps} onTimeZoneChange={zone.selectEntryZone}>
      {entryTimeZone !== localTimeZone && props.hasZoneChip !== false && (
        <ZoneChip
          icon="map-marker-outline"
          title={TIME_STRINGS.localZoneTitle}
          label={TIME_STRINGS.formatLocalZone(getTimeZoneLabel(localTimeZone))}
          timeZone={localTimeZone}
          onChange={zone.selectLocalZone}
        />
      )}
    </TimeField>
  );
}

export function ReportField(
  props: DutyFormProps & Pick<TimeFieldProps, 'autoFocus' | 'nextInputRef'>,
): ReactElement {
  const { form, ...fieldProps } = props;
  return (
    <>
      <LocalTimeField
        {...fieldProps}
        label={DUTY_FORM_STRINGS.report}
        field={form.report}
        zone={form.zone}
      />
      {form.acclimatisation.asksForTrip && <TripQuestion form={form} />}
    </>
  );
}

export function CrewTypeField(props: FieldProps<CrewType>): ReactElement {
  return (
    <SegmentedChoice
      {...props}
      label={DUTY_FORM_STRINGS.crewType}
      values={crewTypeSchema.options}
      valueLabels={DUTY_FORM_STRINGS.crewTypes}
    />
  );
}

interface InternationalFieldProps extends FieldProps<boolean> {
  /** The local zones of the duty. One outside Brazil prompts a check of the switch. */
  timeZones: readonly string[];
  /** Holds the switch on, for a double crew. */
  isLocked?: boolean;
}

export function InternationalField(props: InternationalFieldProps): ReactElement {
  const { timeZones, onChange, isLocked = false } = props;
  const isInternational = props.value || isLocked;
  return (
    <>
      <SwitchRow
        label={DUTY_FORM_STRINGS.international}
        hint={isLocked ? DUTY_FORM_STRINGS.internationalLocked : undefined}
        value={isInternational}
        disabled={isLocked}
        onChange={onChange}
      />
      {!isInternational && timeZones.some(isForeignTimeZone) && (
        <Banner tone="warning" message={DUTY_FORM_STRINGS.internationalAbroad} />
      )}
    </>
  );
}

export function LegCountField(props: FieldProps<number> & { hint?: string }): ReactElement {
  return <Stepper {...props} label={DUTY_FORM_STRINGS.legCount} range={LEG_COUNT_RANGE} />;
}

export function LongDutyField(props: FieldProps<boolean>): ReactElement {
  return (
    <SwitchRow
      {...props}
      label={DUTY_FORM_STRINGS.isLongDuty}
      hint={getRuleLabel('longDutyHint')}
    />
  );
}

export function LocalWoclField(props: FieldProps<boolean>): ReactElement {
  return (
    <SwitchRow
      {...props}
      label={getRuleLabel('usesLocalWocl')}
      hint={DUTY_FORM_STRINGS.usesLocalWoclHint}
    />
  );
}

export function RuleProfileField(): ReactElement {
  const { ruleProfile } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <SegmentedChoice
      label={SETTINGS_STRINGS.ruleProfile}
      values={ruleProfileSchema.options}
      valueLabels={SETTINGS_STRINGS.ruleProfiles}
      value={ruleProfile}
      onChange={(value) => updateSettings({ ruleProfile: value })}
    />
  );
}
