import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { AirportPicker } from '@/components/airports/AirportPicker';
import { AppText } from '@/components/primitives/AppText';
import { Chip, ChipRow } from '@/components/primitives/Chip';
import { ROSTER_FORM_STRINGS as STRINGS } from '@/constants/strings/rosterForm';
import { TIME_STRINGS } from '@/constants/strings/time';
import { formatAirportCode } from '@/domain/rosterForm/airportCode';
import { type AirportField, type DraftField, isAirportField } from '@/domain/rosterForm/entryDraft';
import type { FieldForm } from '@/hooks/roster/fieldForm';
import type { Airport } from '@/models/airport';
import { DateChip } from './DateChip';

export function describeFieldError(form: FieldForm, field: DraftField): string | null {
  const errorCode = form.values.errors[field];
  if (errorCode !== 'ambiguousTime') return errorCode ? STRINGS.errors[errorCode] : null;
  const text = isAirportField(field) ? '' : form.values.times[field]?.text;
  return TIME_STRINGS.formatAmbiguousTime(Number(text));
}

interface FieldMessageProps<Field = DraftField> {
  form: FieldForm;
  field: Field;
  label: string;
}

/** The error of a cell, under its row, with the control that resolves it. */
export function FieldMessage(props: FieldMessageProps): ReactElement | null {
  const message = describeFieldError(props.form, props.field);
  if (!message) return null;
  return (
    <View>
      <AppText role="alert" variant="bodySmall" color="error">
        {STRINGS.formatFieldMessage(props.label, message)}
      </AppText>
      <ChipRow>
        <RemedyChip {...props} />
      </ChipRow>
    </View>
  );
}

function RemedyChip({ form, field, label }: FieldMessageProps): ReactElement | null {
  if (isAirportField(field)) return <SearchChip form={form} field={field} label={label} />;
  switch (form.values.errors[field]) {
    case 'outOfOrder':
    case 'endNotAfterStart':
    case 'spanTooLong':
    case 'notBeforeReport':
      // A period shows the date of its end at all times.
      return field === 'periodEnd' ? null : <DateChip form={form} field={field} label={label} />;
    case 'skippedLocalTime':
    case 'repeatedLocalTime':
      return (
        <Chip
          icon="earth"
          label={TIME_STRINGS.enterInUtc}
          onPress={() => {
            form.actions.dispatch({ type: 'switchTimeToUtc', field });
            form.actions.focusField(field);
          }}
        />
      );
    default:
      return null;
  }
}

function SearchChip({ form, field, label }: FieldMessageProps<AirportField>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectAirport(airport: Airport): void {
    const text = formatAirportCode(airport, form.values.airportCodeKind);
    form.actions.dispatch({ type: 'setAirport', field, text, airport });
  }

  return (
    <>
      <Chip icon="magnify" label={STRINGS.searchAirport} onPress={openPicker} />
      {isOpen && (
        <AirportPicker
          title={label}
          initialQuery={form.values.airports[field]?.text}
          onChange={selectAirport}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
