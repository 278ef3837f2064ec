import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { AIRPORT_STRINGS } from '@/constants/strings/airports';
import {
  type AirportDraft,
  type AirportErrorCode,
  parseAirportDraft,
  toAirportDraft,
} from '@/domain/airports/customAirport';
import { useAdapters, useStores } from '@/hooks/appContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLoadedStore } from '@/hooks/useLoadedStore';
import { useShowNotice } from '@/hooks/useShowNotice';
import type { Airport } from '@/models/airport';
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

/** The zone has no default: a wrong one would go unnoticed. */
const EMPTY_DRAFT: AirportDraft = { code: '', name: '', lat: '', lon: '', timeZone: '' };
const ERROR_MESSAGES: Record<
  FieldName,
  Partial<Record<AirportErrorCode, string>>
> = AIRPORT_STRINGS.errors;

/** Edits a custom `airport`, or creates one: empty, or from a bundled `airport`. */
export function useAirportForm(airport: Airport | undefined): AirportForm {
  const { clock, confirm } = useAdapters();
  const navigation = useAppNavigation();
  const showNotice = useShowNotice();
  const { items: customAirports, save } = useLoadedStore(useStores().customAirports);
  // The id is fixed on mount, so that a double tap on "Salvar" writes one airport.
  const [id] = useState(() => (airport?.custom ? airport.id : createId(clock)));
  const [initialDraft] = useState(airport ? toAirportDraft(airport) : EMPTY_DRAFT);
  const [draft, setDraft] = useState(initialDraft);
  const [validatedFields, setValidatedFields] = useState<string[]>([]);
  const [isSaved, setIsSaved] = useState(false);

  const takenCodes = customAirports.filter((other) => other.id !== id).map(({ icao }) => icao);
  const parsed = parseAirportDraft(draft, takenCodes);

  usePreventRemove(!isSaved && !shallow(draft, initialDraft), async ({ data }) => {
    if (await confirm({ ...AIRPORT_STRINGS.discardChanges, isDestructive: true })) {
      navigation.dispatch(data.action);
    }
  });

  // Leaving waits for the render in which usePreventRemove is off.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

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
      if (!parsed.airport || !(await save({ ...parsed.airport, id }))) return;
      showNotice({ message: AIRPORT_STRINGS.saved });
      setIsSaved(true);
    },
  };
}
