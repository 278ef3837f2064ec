import { type ReactElement, useRef } from 'react';
import { type TextInput, View } from 'react-native';
import { DurationField } from '@/components/forms/DurationField';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { TimeField } from '@/components/forms/TimeField';
import { ZoneChip } from '@/components/forms/ZoneChip';
import { SectionTitle } from '@/components/layouts/Section';
import { ChipRow } from '@/components/primitives/Chip';
import { DUTY_FORM_STRINGS as LABELS } from '@/constants/strings/duty';
import { getTimeZoneLabel } from '@/constants/timeZones';
import { getInputAcclimatisation } from '@/domain/duty/toDutyEntry';
import type { DutyFormProps } from '@/hooks/duty/useDutyForm';
import { useSettings } from '@/hooks/settings/useSettings';

/** States the acclimatisation, or shows the state that the trip gives. */
export function AcclimatisationFields({ form }: DutyFormProps): ReactElement {
  const { acclimatisation, input } = form;
  const settings = useSettings();
  const state = 'status' in input ? null : getInputAcclimatisation(input, settings);
  const chipLabel = state
    ? LABELS.formatAcclimatisationZone(getTimeZoneLabel(state.timeZone), state.isKnown)
    : LABELS.stateAcclimatisationZone;
  return (
    <View>
      <SwitchRow
        label={LABELS.acclimatised}
        hint={state?.isKnown === false ? LABELS.unknownAcclimatisationHint : undefined}
        value={state?.isKnown ?? acclimatisation.isAcclimatised}
        disabled={acclimatisation.input.trip !== undefined}
        onChange={acclimatisation.setIsAcclimatised}
      />
      <ChipRow>
        <ZoneChip
          icon="sleep"
          title={LABELS.acclimatisationZone}
          label={chipLabel}
          timeZone={state?.timeZone ?? null}
          onChange={acclimatisation.setStatedTimeZone}
        />
      </ChipRow>
    </View>
  );
}

/** Far from the base, asks what the state of acclimatisation is worked out from. */
export function TripQuestion({ form }: DutyFormProps): ReactElement {
  const { tripStart, tripRest } = form.acclimatisation;
  const restRef = useRef<TextInput>(null);
  return (
    <>
      <SectionTitle>{LABELS.tripQuestion}</SectionTitle>
      <TimeField
        label={LABELS.tripStart}
        hint={LABELS.formatTripStartHint(getTimeZoneLabel(tripStart.timeZone))}
        field={tripStart}
        hasNowChip={false}
        nextInputRef={restRef}
      />
      <DurationField label={LABELS.tripRest} field={tripRest} inputRef={restRef} />
    </>
  );
}
