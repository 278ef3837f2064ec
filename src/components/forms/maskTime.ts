import { mask } from 'react-native-mask-text';

/**
 * Formats a time as it is typed. The pattern follows the digit count, minutes last, because a
 * fixed 99:99 would turn "1:45" into "14:5". A typed separator stays where it is, and text that is
 * not a time is left for the parser to reject.
 */
export function maskTime(text: string): string {
  // In "99:99:" the first separator is the mask's and the second is typed.
  if (/^\d+:\d\d:$/.test(text)) return text.replace(':', '');
  const hasTrailingMinutes = /^\d+:\d{0,2}$/.test(text);
  if (hasTrailingMinutes || !/^\d+:?\d*$/.test(text)) return text;
  const digits = text.replace(':', '');
  return digits.length <= 2 ? digits : mask(digits, `${'9'.repeat(digits.length - 2)}:99`);
}
