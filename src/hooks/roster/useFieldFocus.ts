import { useState } from 'react';
import type { TextInput } from 'react-native';
import type { DraftField } from '@/domain/rosterForm/entryDraft';

export interface FocusState {
  focusedField: DraftField | null;
  /** Takes the focus when its input mounts. */
  pendingField: DraftField | null;
}

export interface FocusActions {
  /** Focuses `field` now, or once its input mounts. */
  focusField(field: DraftField): void;
  getInputProps(field: DraftField): {
    ref(input: TextInput | null): void;
    onFocus(): void;
    onBlur(): void;
  };
}

/** Tracks and moves the focus among inputs that come and go. The actions never change. */
export function useFieldFocus(initialField: DraftField | null): [FocusState, FocusActions] {
  const [focusedField, setFocusedField] = useState<DraftField | null>(null);
  const [pendingField, setPendingField] = useState(initialField);

  const [actions] = useState((): FocusActions => {
    const inputs = new Map<DraftField, TextInput | null>();
    return {
      focusField(field) {
        const input = inputs.get(field);
        if (input) input.focus();
        else setPendingField(field);
      },
      getInputProps: (field) => ({
        ref: (input) => void inputs.set(field, input),
        onFocus() {
          setFocusedField(field);
          setPendingField(null);
        },
        onBlur: () => setFocusedField((current) => (current === field ? null : current)),
      }),
    };
  });
  return [{ focusedField, pendingField }, actions];
}
