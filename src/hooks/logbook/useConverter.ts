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
}

export interface Converter extends Record<ConverterUnit, ConverterField> {
  /** The field typed in last. */
  sourceUnit: ConverterUnit;
  /** Null while the entry is empty, partial or invalid. */
  minutes: number | null;
}

const UNITS = {
  duration: {
    parse: parseDuration,
    // Minutes above 59 are reported at once, although another digit could still make them valid.
    isPartial: (text: string): boolean => isPartialTime(text) && !/:\d\d/.test(text),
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
  const [entry, setEntry] = useState<{ unit: ConverterUnit; text: string }>({
    unit: 'duration',
    text: '',
  });
  const { parse, isPartial, error } = UNITS[entry.unit];
  const minutes = parse(entry.text);
  const isInvalid = minutes === null && !isPartial(entry.text);

  function createField(unit: ConverterUnit, format: (minutes: number) => string): ConverterField {
    const onChangeText = (text: string): void => setEntry({ unit, text });
    return unit === entry.unit
      ? { value: entry.text, error: isInvalid ? error : null, onChangeText }
      : { value: minutes === null ? '' : format(minutes), error: null, onChangeText };
  }

  return {
    sourceUnit: entry.unit,
    minutes,
    duration: createField('duration', formatDuration),
    decimal: createField('decimal', (value) => formatDecimalHours(value, decimalPlaces)),
  };
}
