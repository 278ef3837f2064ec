import { FLIGHT_STRINGS } from '@/constants/strings/flight';
import type { ZoneClock } from '@/domain/time/clockDisplay';
import type { FlightSegment } from '@/models/flight';

/** "Diurno, 19:30 a 21:18 UTC" */
export function describeSegment(segment: FlightSegment, clock: ZoneClock): string {
  return `${segment.isNight ? FLIGHT_STRINGS.night : FLIGHT_STRINGS.day}, ${clock.formatPeriod(segment)}`;
}
