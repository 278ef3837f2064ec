import type { ReactElement, Ref } from 'react';
import type { TextInput } from 'react-native';
import type { DurationFieldState } from '@/hooks/time/useDurationField';
import { MaskedTimeInput } from './MaskedTimeInput';

interface DurationFieldProps {
  label: string;
  field: DurationFieldState;
  hint?: string;
  inputRef?: Ref<TextInput>;
}

export function DurationField({ label, field, hint, inputRef }: DurationFieldProps): ReactElement {
  return (
    <MaskedTimeInput
      format="duration"
      label={label}
      hint={hint}
      ref={inputRef}
      value={field.text}
      error={field.error}
      onChangeText={field.setText}
    />
  );
}
