import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import { AIRPORT_STRINGS } from '@/constants/strings/airports';
import { COMMON_STRINGS } from '@/constants/strings/common';
import {
  type AirportDraft,
  type AirportErrorCode,
  createAirportDraft,
  parseAirportDraft,
  toAirportDraft,
} from '@/domain/airports/customAirport';
import { useAdapters, useStores } from '@/hooks/appContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useConfirmLeave } from '@/hooks/useConfirmLeave';
import { useLoadedStore } from '@/hooks/useLoadedStore';
import { useShowNotice } from '@/hooks/useShowNotice';
import type { Airport } from '@/models/airport';
import type { NewAirport } from '@/models/routes/logbookRoutes';
import { createId } from '@/services/createId';

type FieldName = keyof AirportDraft;

export interface AirportFormField {
  value: string;
  error: string | undefined;
  onChangeText(text: string): void;
  onBlur(): void;
}

export interface AirportForm {
  getField(name: FieldName): AirportFormField;
  /** Stores the airport and leaves the screen, or shows every error. */
  submitForm(): Promise<void>;
}

const ERROR_MESSAGES: Record<
  FieldName,
  Partial<Record<AirportErrorCode, string>>
> = AIRPORT_STRINGS.errors;

/** Edits a custom `airport`, or creates one: from a bundled `airport`, or from a search. */
export function useAirportForm(airport?: Airport, newAirport?: NewAirport): AirportForm {
  const { clock } = useAdapters();
  const navigation = useAppNavigation();
  const showNotice = useShowNotice();
  const { items: customAirports, save } = useLoadedStore(useStores().customAirports);
  // The id is fixed on mount, so that a double tap on "Salvar" writes one airport.
  const [id] = useState(() => (airport?.custom ? airport.id : (newAirport?.id ?? createId(clock))));
  const [initialDraft] = useState(
    airport ? toAirportDraft(airport) : createAirportDraft(newAirport?.query ?? ''),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [validatedFields, setValidatedFields] = useState<string[]>([]);
  const allowLeave = useConfirmLeave(!shallow(draft, initialDraft));

  const takenCodes = customAirports.filter((other) => other.id !== id).map(({ icao }) => icao);
  const parsed = parseAirportDraft(draft, takenCodes);

  return {
    getField(name) {
      const errorCode = validatedFields.includes(name) ? parsed.errors[name] : undefined;
      return {
        value: draft[name],
        error: errorCode && ERROR_MESSAGES[name][errorCode],
        onChangeText: (text) => setDraft((current) => ({ ...current, [name]: text })),
        onBlur() {
          if (draft[name] !== '') setValidatedFields((names) => [...names, name]);
        },
      };
    },
    async submitForm() {
      setValidatedFields(Object.keys(draft));
      if (!parsed.airport) return showNotice({ message: COMMON_STRINGS.fixErrors });
      if (!(await save({ ...parsed.airport, id }))) return;
      showNotice({ message: AIRPORT_STRINGS.saved });
      allowLeave();
      if (navigation.isFocused()) navigation.goBack();
    },
  };
}
