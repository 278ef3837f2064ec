import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MaskedTimeInput } from '@/components/forms/MaskedTimeInput';
import { Stepper } from '@/components/forms/Stepper';
import { Accordion } from '@/components/layouts/Accordion';
import { Section } from '@/components/layouts/Section';
import { AppButton } from '@/components/primitives/AppButton';
import { Chip } from '@/components/primitives/Chip';
import { LEG_LOG_STRINGS as STRINGS } from '@/constants/strings/legLog';
import type { LegDurationField } from '@/domain/logbook/legDraft';
import { computeLegNight, getLegTimes, hasKnownAirports } from '@/domain/logbook/legTimes';
import { formatDuration } from '@/domain/time/typedTime';
import type { LegForm } from '@/hooks/logbook/useLegForm';
import { useSettings } from '@/hooks/settings/useSettings';
import { pilotRoleSchema } from '@/models/legLog';
import { ChoiceChips } from './ChoiceChips';

const COUNT_RANGE = { min: 0, max: 99 };

export function PilotFields({ form }: { form: LegForm }): ReactElement {
  const { log, updateLog } = form;
  const { blockMin } = getLegTimes(form.editedLeg ?? form.storedLeg, useSettings());
  return (
    <Section title={STRINGS.piloting}>
      <ChoiceChips
        values={pilotRoleSchema.options}
        valueLabels={STRINGS.roles}
        value={log.role}
        onChange={(role) => updateLog({ role })}
      />
      {(['takeoffCount', 'landingCount'] as const).map((field) => (
        <Stepper
          key={field}
          label={STRINGS[field]}
          hint={STRINGS.atControls}
          range={COUNT_RANGE}
          value={log[field] ?? 0}
          onChange={(count) => updateLog({ [field]: count })}
        />
      ))}
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <DurationInput form={form} field="ifr" label={STRINGS.ifr} />
        </View>
        <View className="pt-2.5">
          <Chip
            label={STRINGS.wholeLeg}
            onPress={() => updateLog({ ifr: formatDuration(blockMin) })}
          />
        </View>
      </View>
    </Section>
  );
}

/** The computed night figures, each of which the pilot can replace. */
export function NightFields({ form }: { form: LegForm }): ReactElement {
  const { log, updateLog } = form;
  const settings = useSettings();
  const leg = form.editedLeg ?? form.storedLeg;
  const times = getLegTimes(leg, settings);
  const computedText = hasKnownAirports(leg)
    ? STRINGS.formatComputedNight(formatDuration(computeLegNight(leg, settings).nightMin))
    : STRINGS.nightUnknown;
  const isOverridden =
    log.night !== '' || log.nightTakeoffCount !== undefined || log.nightLandingCount !== undefined;
  const enteredText = STRINGS.formatEnteredNight(formatDuration(times.nightMin));

  return (
    <Accordion
      icon="weather-night"
      title={STRINGS.sunNight}
      description={form.getError('night') ?? (isOverridden ? enteredText : computedText)}
    >
      <DurationInput form={form} field="night" label={STRINGS.nightTime} hint={computedText} />
      <Stepper
        label={STRINGS.nightTakeoffCount}
        range={{ min: 0, max: times.takeoffCount }}
        value={times.nightTakeoffCount}
        onChange={(nightTakeoffCount) => updateLog({ nightTakeoffCount })}
      />
      <Stepper
        label={STRINGS.nightLandingCount}
        range={{ min: 0, max: times.landingCount }}
        value={times.nightLandingCount}
        onChange={(nightLandingCount) => updateLog({ nightLandingCount })}
      />
      {isOverridden && (
        <AppButton
          mode="text"
          icon="restore"
          label={STRINGS.useComputed}
          onPress={() =>
            updateLog({ night: '', nightTakeoffCount: undefined, nightLandingCount: undefined })
          }
        />
      )}
    </Accordion>
  );
}

interface DurationInputProps {
  form: LegForm;
  field: LegDurationField;
  label: string;
  hint?: string;
}

function DurationInput({ form, field, ...inputProps }: DurationInputProps): ReactElement {
  return (
    <MaskedTimeInput
      {...inputProps}
      format="duration"
      value={form.log[field]}
      error={form.getError(field)}
      onChangeText={(text) => form.updateLog({ [field]: text })}
      onFocus={() => form.setTypedField(field)}
      onBlur={() => form.setTypedField(null)}
    />
  );
}
