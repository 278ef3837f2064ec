import { type ReactElement, useState } from 'react';
import { TextField } from '@/components/forms/TextField';
import { ZonePicker } from '@/components/forms/ZonePicker';
import { Section } from '@/components/layouts/Section';
import { AppText } from '@/components/primitives/AppText';
import { Banner } from '@/components/primitives/Banner';
import { AIRPORT_STRINGS } from '@/constants/strings/airports';
import { getTimeZoneLabel } from '@/constants/timeZones';
import {
  type Axis,
  formatCoordinate,
  MAX_COORDINATE_LENGTH,
  parseCoordinate,
} from '@/domain/airports/coordinates';
import { normalizeAirportCode } from '@/domain/airports/customAirport';
import { describeOverride } from '@/hooks/logbook/useAirport';
import type { AirportForm, AirportFormField } from '@/hooks/logbook/useAirportForm';
import { MAX_AIRPORT_NAME_LENGTH } from '@/models/airport';
import { PickerField } from './PickerField';

export function AirportFormFields({ form }: { form: AirportForm }): ReactElement {
  const codeField = form.getField('code');
  const overrideMessage = describeOverride(normalizeAirportCode(codeField.value));
  return (
    <>
      <Section title={AIRPORT_STRINGS.identification}>
        <TextField
          label={AIRPORT_STRINGS.code}
          hint={AIRPORT_STRINGS.codeHint}
          autoCapitalize="characters"
          {...codeField}
        />
        {overrideMessage && <Banner tone="info" message={overrideMessage} />}
        <TextField
          label={AIRPORT_STRINGS.name}
          autoCapitalize="words"
          maxLength={MAX_AIRPORT_NAME_LENGTH}
          {...form.getField('name')}
        />
      </Section>
      <Section title={AIRPORT_STRINGS.position}>
        <CoordinateField axis="lat" field={form.getField('lat')} />
        <CoordinateField axis="lon" field={form.getField('lon')} />
        <TimeZoneField field={form.getField('timeZone')} />
      </Section>
    </>
  );
}

/** Reads a valid coordinate back with its hemisphere, so that a missing sign is noticed. */
function CoordinateField({ axis, field }: { axis: Axis; field: AirportFormField }): ReactElement {
  const coordinate = parseCoordinate(field.value, axis);
  const { positive, negative } = AIRPORT_STRINGS.hemispheres[axis];
  return (
    <TextField
      label={AIRPORT_STRINGS.axisLabels[axis]}
      hint={
        coordinate.ok
          ? `${formatCoordinate(coordinate.value, axis)}, ${coordinate.value < 0 ? negative : positive}`
          : AIRPORT_STRINGS.axisHints[axis]
      }
      autoCapitalize="characters"
      maxLength={MAX_COORDINATE_LENGTH}
      {...field}
    />
  );
}

function TimeZoneField({ field }: { field: AirportFormField }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const zoneLabel = field.value ? getTimeZoneLabel(field.value) : undefined;
  return (
    <>
      <PickerField
        label={AIRPORT_STRINGS.timeZone}
        valueText={zoneLabel}
        error={field.error}
        onPress={() => setIsOpen(true)}
      >
        <AppText className="px-1">{zoneLabel}</AppText>
      </PickerField>
      {isOpen && (
        <ZonePicker
          timeZone={field.value}
          onChange={field.onChangeText}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
