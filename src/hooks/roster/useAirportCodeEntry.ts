import { useEffect, useEffectEvent, useState } from 'react';
import { readTypedCode, type TypedCode } from '@/domain/rosterForm/airportCode';
import { type AirportField, isAirportField } from '@/domain/rosterForm/entryDraft';
import { useFindAirport } from '@/hooks/logbook/useFindAirport';
import type { FieldForm } from './fieldForm';
import { useRosterChoices } from './useRosterChoices';

/** How long an IATA code that also starts an ICAO code waits for a fourth character. */
const AMBIGUOUS_CODE_TIMEOUT_MS = 900;

/** Returns the text handler of an airport field. A finished code advances the focus. */
export function useAirportCodeEntry(form: FieldForm, field: AirportField): (text: string) => void {
  const findAirport = useFindAirport();
  const prefersIata = useRosterChoices().airportCodeKind === 'iata';
  const [typedCode, setTypedCode] = useState<TypedCode | null>(null);

  const leaveField = useEffectEvent((overflowText: string) => {
    if (form.values.focusedField !== field) return;
    const nextField = form.actions.advanceFocus(field);
    if (overflowText && nextField && !isAirportField(nextField)) {
      form.actions.dispatch({ type: 'setTimeText', field: nextField, text: overflowText });
    }
  });
  // An effect, so that the next field is chosen from the draft that holds the new code.
  useEffect(() => {
    if (typedCode?.status === 'complete') leaveField(typedCode.overflowText);
    if (typedCode?.status !== 'ambiguous' || !prefersIata) return undefined;
    const timer = setTimeout(() => leaveField(''), AMBIGUOUS_CODE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [typedCode, prefersIata]);

  return function changeCode(text) {
    const nextCode = readTypedCode(text, findAirport);
    form.actions.dispatch({
      type: 'setAirport',
      field,
      text: nextCode.code,
      airport: nextCode.airport,
    });
    setTypedCode(nextCode);
  };
}
