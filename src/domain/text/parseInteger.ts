import { isIntegerInRange, type NumberRange } from '@/models/settings';

/** Returns the whole number that `text` spells, or null when it is none or is outside `range`. */
export function parseInteger(text: string, range: NumberRange): number | null {
  const value = Number(text);
  return /^\s*\d+\s*$/.test(text) && isIntegerInRange(value, range) ? value : null;
}
