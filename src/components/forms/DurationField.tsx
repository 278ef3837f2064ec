import type { ReactElement } from 'react';
import type { DurationFieldState } from '@/hooks/time/useDurationField';
import { MaskedTimeInput } from './MaskedTimeInput';

interface DurationFieldProps {
  label: string;
  field: DurationFieldState;
  hint?: string;
}

export function DurationField({ label, field, hint }: DurationFieldProps): ReactElement {
  return (
    <MaskedTimeInput
      format="duration"
      label={label}
      hint={hint}
      value={field.text}
      error={field.error}
      onChangeText={field.setText}
    />
  );
}
