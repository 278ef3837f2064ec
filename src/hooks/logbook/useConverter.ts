import { useState } from 'react';
import { CONVERTER_STRINGS } from '@/constants/strings/hours';
import { formatDecimalHours, parseDecimalHours } from '@/domain/time/decimalHours';
import { formatDuration, isPartialTime, parseDuration } from '@/domain/time/typedTime';
import { useSettings } from '@/hooks/settings/useSettings';

export type ConverterUnit = 'duration' | 'decimal';

export interface ConverterField {
  value: string;
  error: string | null;
  onChangeText(text: string): void;
  onBlur?(): void;
}

export interface Converter extends Record<ConverterUnit, ConverterField> {
  /** The field typed in last. */
  sourceUnit: ConverterUnit;
  /** Null while the entry is empty, partial or invalid. */
  minutes: number | null;
}

interface Entry {
  unit: ConverterUnit;
  text: string;
  /** Whether the field has lost the focus, so that no digit will complete `text`. */
  isFinal?: boolean;
}

const UNITS = {
  duration: {
    parse: parseDuration,
    isPartial: isPartialTime,
    error: CONVERTER_STRINGS.invalidDuration,
  },
  decimal: {
    parse: parseDecimalHours,
    isPartial: (text: string): boolean => /^[.,]?$/.test(text.trim()),
    error: CONVERTER_STRINGS.invalidDecimal,
  },
};

/** Keeps only the text typed last and derives the other field, so typing is never rewritten. */
export function useConverter(): Converter {
  const { decimalPlaces } = useSettings();
  const [entry, setEntry] = useState<Entry>({ unit: 'duration', text: '' });
  const { parse, isPartial, error } = UNITS[entry.unit];
  const minutes = parse(entry.text);
  const isInvalid =
    minutes === null && (entry.isFinal ? entry.text !== '' : !isPartial(entry.text));

  function createField(unit: ConverterUnit, format: (minutes: number) => string): ConverterField {
    const onChangeText = (text: string): void => setEntry({ unit, text });
    const onBlur = (): void => setEntry((current) => ({ ...current, isFinal: true }));
    return unit === entry.unit
      ? { value: entry.text, error: isInvalid ? error : null, onChangeText, onBlur }
      : { value: minutes === null ? '' : format(minutes), error: null, onChangeText };
  }

  return {
    sourceUnit: entry.unit,
    minutes,
    duration: createField('duration', formatDuration),
    decimal: createField('decimal', (value) => formatDecimalHours(value, decimalPlaces)),
  };
}
