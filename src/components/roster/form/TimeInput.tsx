import type { ReactElement } from 'react';
import { MaskedTimeInput } from '@/components/forms/MaskedTimeInput';
import { TIME_STRINGS } from '@/constants/strings/time';
import type { TimeField } from '@/domain/rosterForm/entryDraft';
import type { EntryForm } from '@/hooks/roster/useEntryForm';
import { describeFieldError } from './FieldMessage';

interface TimeInputProps {
  form: EntryForm;
  field: TimeField;
  label: string;
}

/** A time of the draft, as one cell of a row. */
export function TimeInput({ form, field, label }: TimeInputProps): ReactElement {
  return (
    <MaskedTimeInput
      {...form.getInputProps(field)}
      isCell
      format="clock"
      placeholder={TIME_STRINGS.emptyFigure}
      label={label}
      value={form.resolved.times[field]?.text ?? ''}
      error={describeFieldError(form, field)}
      maxFontSizeMultiplier={1.15}
      returnKeyType="next"
      submitBehavior="submit"
      onChangeText={(text) => form.dispatch({ type: 'setTimeText', field, text })}
      onFilled={() => form.advanceFocus(field)}
      onSubmitEditing={() => form.advanceFocus(field)}
    />
  );
}
