import { type ReactElement, type RefObject, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';
import { AirportField } from '@/components/airports/AirportField';
import { ChoiceDialog } from '@/components/forms/ChoiceList';
import { FieldPair } from '@/components/forms/FieldPair';
import { IntegerDialog } from '@/components/forms/InputDialog';
import { MaskedTimeInput } from '@/components/forms/MaskedTimeInput';
import { SegmentedChoice } from '@/components/forms/SegmentedChoice';
import { TimeField } from '@/components/forms/TimeField';
import { ZoneChip } from '@/components/forms/ZoneChip';
import { Footnote, Section } from '@/components/layouts/Section';
import { Chip, ChipRow } from '@/components/primitives/Chip';
import { IconAction } from '@/components/primitives/IconAction';
import { FLIGHT_STRINGS } from '@/constants/strings/flight';
import { getTimeZoneLabel } from '@/constants/timeZones';
import type { FlightForm } from '@/hooks/logbook/useFlightForm';
import { flightBasisSchema, flightModeSchema } from '@/models/flight';
import { SPEED_RANGE_KT, sunTypeSchema } from '@/models/settings';

/** The digits with their picker icon, in dp. */
const COMPACT_TIME_FIELD_WIDTH = 144;

interface FormProps {
  form: FlightForm;
}

interface FlightFormFieldsProps extends FormProps {
  autoFocus: boolean;
  startInputRef: RefObject<TextInput | null>;
}

export function FlightFormFields(props: FlightFormFieldsProps): ReactElement {
  const { form, autoFocus, startInputRef } = props;
  const { choices, times, updateChoices } = form;
  const endInputRef = useRef<TextInput>(null);
  return (
    <Section>
      <SegmentedChoice
        label={FLIGHT_STRINGS.basis}
        values={flightBasisSchema.options}
        valueLabels={FLIGHT_STRINGS.basisLabels}
        value={choices.basis}
        onChange={(basis) => updateChoices({ basis })}
      />
      <FieldPair minFieldWidth={COMPACT_TIME_FIELD_WIDTH}>
        <TimeField
          isCompact
          label={FLIGHT_STRINGS.startLabels[choices.basis]}
          field={times.start}
          autoFocus={autoFocus}
          inputRef={startInputRef}
          nextInputRef={endInputRef}
          onTimeZoneChange={form.selectTimeZone}
        />
        <TimeField
          isCompact
          label={FLIGHT_STRINGS.endLabels[choices.basis]}
          field={times.end}
          inputRef={endInputRef}
          hasZoneChip={false}
          onTimeZoneChange={form.selectTimeZone}
        />
      </FieldPair>
      <SegmentedChoice
        label={FLIGHT_STRINGS.mode}
        values={flightModeSchema.options}
        valueLabels={FLIGHT_STRINGS.modeLabels}
        value={choices.mode}
        onChange={(mode) => updateChoices({ mode })}
      />
      <AirportFields form={form} />
      {choices.mode === 'auto' ? <AutomaticOptions form={form} /> : <SunTimeFields form={form} />}
    </Section>
  );
}

function AirportFields({ form }: FormProps): ReactElement {
  const { choices, airports, followsOriginZone, setAirports } = form;
  const { origin, destination } = airports;
  const isOptional = choices.mode === 'manual';
  return (
    <View className="gap-1">
      <View className="flex-row">
        <AirportField
          label={FLIGHT_STRINGS.origin}
          airport={origin}
          isOptional={isOptional}
          onChange={(airport) => setAirports({ origin: airport, destination })}
        />
        <View className="justify-center pt-1.5">
          <IconAction
            icon="swap-horizontal"
            label={FLIGHT_STRINGS.swapAirports}
            disabled={!origin && !destination}
            onPress={() => setAirports({ origin: destination, destination: origin })}
          />
        </View>
        <AirportField
          label={FLIGHT_STRINGS.destination}
          airport={destination}
          isOptional={isOptional}
          onChange={(airport) => setAirports({ origin, destination: airport })}
        />
      </View>
      {isOptional && (
        <Footnote>
          {followsOriginZone ? FLIGHT_STRINGS.manualAirportsHint : FLIGHT_STRINGS.utcAirportsHint}
        </Footnote>
      )}
    </View>
  );
}

function AutomaticOptions({ form: { choices, updateChoices } }: FormProps): ReactElement {
  const [dialog, setDialog] = useState<'speed' | 'sunType' | null>(null);
  const speedText = FLIGHT_STRINGS.formatSpeed(choices.speedKt);
  const sunTypeText = FLIGHT_STRINGS.sunTypeLabels[choices.sunType];
  return (
    <View className="-my-2">
      <ChipRow>
        <Chip
          icon="speedometer"
          label={speedText}
          accessibilityLabel={`${FLIGHT_STRINGS.speed}: ${speedText}`}
          onPress={() => setDialog('speed')}
        />
        <Chip
          icon="weather-sunset"
          label={sunTypeText}
          accessibilityLabel={`${FLIGHT_STRINGS.sunType}: ${sunTypeText}`}
          onPress={() => setDialog('sunType')}
        />
      </ChipRow>
      {dialog === 'speed' && (
        <IntegerDialog
          title={FLIGHT_STRINGS.speed}
          label={FLIGHT_STRINGS.speedField}
          unit="kt"
          range={SPEED_RANGE_KT}
          value={choices.speedKt}
          onSubmit={(speedKt) => {
            updateChoices({ speedKt });
            return true;
          }}
          onDismiss={() => setDialog(null)}
        />
      )}
      {dialog === 'sunType' && (
        <ChoiceDialog
          label={FLIGHT_STRINGS.sunType}
          values={sunTypeSchema.options}
          valueLabels={FLIGHT_STRINGS.sunTypeLabels}
          valueHints={FLIGHT_STRINGS.sunTypeHints}
          value={choices.sunType}
          onChange={(sunType) => updateChoices({ sunType })}
          onDismiss={() => setDialog(null)}
        />
      )}
    </View>
  );
}

function SunTimeFields({ form: { times, selectTimeZone } }: FormProps): ReactElement {
  const { sunrise, sunset } = times;
  return (
    <View className="-mb-2">
      <FieldPair>
        <MaskedTimeInput format="clock" label={FLIGHT_STRINGS.sunrise} {...sunrise} />
        <MaskedTimeInput format="clock" label={FLIGHT_STRINGS.sunset} {...sunset} />
      </FieldPair>
      <ChipRow>
        <ZoneChip
          includesUtc
          label={FLIGHT_STRINGS.formatSunZone(getTimeZoneLabel(times.timeZone))}
          timeZone={times.timeZone}
          onChange={selectTimeZone}
        />
      </ChipRow>
    </View>
  );
}
