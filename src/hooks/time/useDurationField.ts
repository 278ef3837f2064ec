import { useState } from 'react';
import { TIME_STRINGS } from '@/constants/strings/time';
import { formatDuration, isPartialTime, parseDuration } from '@/domain/time/typedTime';

export interface DurationFieldState {
  text: string;
  /** Null while the entry is empty, partial or invalid. */
  minutes: number | null;
  error: string | null;
  setText(text: string): void;
}

export function useDurationField(initialMin?: number): DurationFieldState {
  const [text, setText] = useState(initialMin === undefined ? '' : formatDuration(initialMin));
  if (isPartialTime(text)) return { text, minutes: null, error: null, setText };
  const minutes = parseDuration(text);
  return { text, minutes, error: minutes === null ? TIME_STRINGS.invalidDuration : null, setText };
}
