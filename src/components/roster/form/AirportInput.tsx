import type { ReactElement } from 'react';
import { TextField } from '@/components/forms/TextField';
import { ROSTER_FORM_STRINGS } from '@/constants/strings/rosterForm';
import type { AirportField } from '@/domain/rosterForm/entryDraft';
import type { FieldForm } from '@/hooks/roster/fieldForm';
import { useAirportCodeEntry } from '@/hooks/roster/useAirportCodeEntry';
import { describeFieldError } from './FieldMessage';

interface AirportInputProps {
  form: FieldForm;
  field: AirportField;
  label: string;
}

/** An airport of the draft, typed as its IATA or ICAO code in one cell of a row. */
export function AirportInput({ form, field, label }: AirportInputProps): ReactElement {
  const changeCode = useAirportCodeEntry(form, field);
  const text = form.values.airports[field]?.text ?? '';
  return (
    <TextField
      {...form.actions.getInputProps(field)}
      autoFocus={field === form.values.pendingField}
      isCell
      label={label}
      value={text}
      placeholder={ROSTER_FORM_STRINGS.emptyCode}
      error={describeFieldError(form, field)}
      // Selecting in an empty field could still be pending at the first key, and drop that key.
      selectTextOnFocus={form.values.focusedField !== field && text !== ''}
      autoCapitalize="characters"
      autoComplete="off"
      maxFontSizeMultiplier={1.15}
      returnKeyType="next"
      submitBehavior="submit"
      onChangeText={changeCode}
      onSubmitEditing={() => form.actions.advanceFocus(field)}
    />
  );
}
