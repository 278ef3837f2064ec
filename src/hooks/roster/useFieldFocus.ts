import { useState } from 'react';
import type { TextInput } from 'react-native';
import type { DraftField } from '@/domain/rosterForm/entryDraft';

export interface FieldInputProps {
  ref(input: TextInput | null): void;
  autoFocus: boolean;
  onFocus(): void;
  onBlur(): void;
}

export interface FieldFocus {
  focusedField: DraftField | null;
  /** Focuses `field` now, or once its input mounts. */
  focusField(field: DraftField): void;
  getInputProps(field: DraftField): FieldInputProps;
}

/** Tracks and moves the focus among inputs that come and go. */
export function useFieldFocus(initialField: DraftField | null): FieldFocus {
  const [inputs] = useState(() => new Map<DraftField, TextInput | null>());
  const [focusedField, setFocusedField] = useState<DraftField | null>(null);
  const [pendingField, setPendingField] = useState(initialField);

  return {
    focusedField,
    focusField(field) {
      const input = inputs.get(field);
      if (input) input.focus();
      else setPendingField(field);
    },
    getInputProps: (field) => ({
      ref: (input) => void inputs.set(field, input),
      autoFocus: field === pendingField,
      onFocus() {
        setFocusedField(field);
        setPendingField(null);
      },
      onBlur: () => setFocusedField((current) => (current === field ? null : current)),
    }),
  };
}
