import type { ReactElement } from 'react';
import { MaskedTimeInput } from '@/components/forms/MaskedTimeInput';
import { TIME_STRINGS } from '@/constants/strings/time';
import type { TimeField } from '@/domain/rosterForm/entryDraft';
import type { FieldForm } from '@/hooks/roster/fieldForm';
import { describeFieldError } from './FieldMessage';

interface TimeInputProps {
  form: FieldForm;
  field: TimeField;
  label: string;
}

/** A time of the draft, as one cell of a row. */
export function TimeInput({ form, field, label }: TimeInputProps): ReactElement {
  return (
    <MaskedTimeInput
      {...form.actions.getInputProps(field)}
      autoFocus={field === form.values.pendingField}
      isCell
      format="clock"
      placeholder={TIME_STRINGS.emptyFigure}
      label={label}
      value={form.values.times[field]?.text ?? ''}
      error={describeFieldError(form, field)}
      maxFontSizeMultiplier={1.15}
      returnKeyType="next"
      submitBehavior="submit"
      onChangeText={(text) => form.actions.dispatch({ type: 'setTimeText', field, text })}
      onFilled={() => form.actions.advanceFocus(field)}
      onSubmitEditing={() => form.actions.advanceFocus(field)}
    />
  );
}
