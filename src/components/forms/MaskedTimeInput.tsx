import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { TIME_STRINGS } from '@/constants/strings/time';
import {
  formatClockTime,
  formatDuration,
  isAmbiguousTime,
  parseClockTime,
  parseDuration,
} from '@/domain/time/typedTime';
import { maskTime } from './maskTime';
import { TextField, type TextFieldProps } from './TextField';

const MAX_TEXT_LENGTH = 12;

const TIME_FORMATS = {
  clock: { parse: parseClockTime, format: formatClockTime, error: TIME_STRINGS.invalidClockTime },
  duration: { parse: parseDuration, format: formatDuration, error: TIME_STRINGS.invalidDuration },
};

export interface MaskedTimeInputProps extends Omit<TextFieldProps, 'value' | 'onChangeText'> {
  format: keyof typeof TIME_FORMATS;
  value: string;
  onChangeText(text: string): void;
  /** Reads "18" as 18 minutes. Otherwise a number that could be hours is an error. */
  acceptsBareMinutes?: boolean;
  /** Called when four digits of a valid time have been typed. */
  onFilled?(): void;
}

/**
 * A clock time or duration, typed on the number pad. On blur it completes a valid entry ("630"
 * becomes "06:30") and marks an unfinished one as an error.
 */
export function MaskedTimeInput(props: MaskedTimeInputProps): ReactElement {
  const { format, value, onChangeText, acceptsBareMinutes, onFilled, error, ...fieldProps } = props;
  const [isFocused, setIsFocused] = useState(false);
  const timeFormat = TIME_FORMATS[format];
  const isAmbiguous = !acceptsBareMinutes && isAmbiguousTime(value);
  const minutes = isAmbiguous ? null : timeFormat.parse(value);
  const formatError = isAmbiguous
    ? TIME_STRINGS.formatAmbiguousTime(Number(value))
    : timeFormat.error;
  const isLeftInvalid = !isFocused && value.trim() !== '' && minutes === null;

  // An effect, so that a blur caused by onFilled completes the new value and not the previous one.
  const reportIfFilled = useEffectEvent(() => {
    if (isFocused && minutes !== null && /^\d\d:\d\d$/.test(value)) onFilled?.();
  });
  useEffect(() => reportIfFilled(), [value]);

  function completeEntry(): void {
    setIsFocused(false);
    const completedText = minutes === null ? value : timeFormat.format(minutes);
    if (completedText !== value) onChangeText(completedText);
  }

  return (
    <TextField
      isFigure
      // Selecting in an empty field could still be pending at the first key, and drop that key.
      selectTextOnFocus={!isFocused && value !== ''}
      keyboardType="number-pad"
      maxLength={MAX_TEXT_LENGTH}
      placeholder={TIME_STRINGS.placeholder}
      {...fieldProps}
      value={value}
      error={error ?? (isLeftInvalid ? formatError : null)}
      onChangeText={(text) => onChangeText(maskTime(text))}
      onFocus={(event) => {
        setIsFocused(true);
        props.onFocus?.(event);
      }}
      onBlur={(event) => {
        completeEntry();
        props.onBlur?.(event);
      }}
    />
  );
}
