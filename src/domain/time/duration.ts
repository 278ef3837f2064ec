import { MINUTES_PER_HOUR } from '@/constants/time';

export function toMinutes(hours: number): number {
  return hours * MINUTES_PER_HOUR;
}
