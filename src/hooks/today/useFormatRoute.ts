import { useFormatAirportCode } from '@/hooks/roster/useRosterChoices';
import type { Leg } from '@/models/roster';

/** Returns a function that gives consecutive legs as "GRU-BSB-REC". */
export function useFormatRoute(): (legs: readonly Leg[]) => string {
  const formatCode = useFormatAirportCode();
  return (legs) =>
    legs
      .flatMap(({ origin, destination }, index) =>
        index === 0 ? [origin, destination] : [destination],
      )
      .map(formatCode)
      .join('-');
}
