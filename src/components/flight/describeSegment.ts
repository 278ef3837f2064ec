import { FLIGHT_STRINGS } from '@/constants/strings/flight';
import type { ZoneClock } from '@/domain/time/clockDisplay';
import type { FlightSegment } from '@/models/flight';

/** "Diurno, 19:30 a 21:18 UTC" */
export function describeSegment(
  { isNight, fromUtc, toUtc }: FlightSegment,
  clock: ZoneClock,
): string {
  const period = FLIGHT_STRINGS.formatPeriod(
    clock.formatTime(fromUtc),
    clock.formatZonedTime(toUtc),
  );
  return `${isNight ? FLIGHT_STRINGS.night : FLIGHT_STRINGS.day}, ${period}`;
}
