import type { LegLog } from '@/models/legLog';
import type { Activity, DutyEntry, Leg } from '@/models/roster';
import { AIRPORTS } from '../roster/generatorAirports';

type AirportCode = keyof typeof AIRPORTS;

/** Converts "2027-03-10 20:00", read as UTC. */
export function toUtc(dateTime: string): string {
  return `${dateTime.replace(' ', 'T')}:00.000Z`;
}

export function createLeg(
  route: `${AirportCode}-${AirportCode}`,
  start: string,
  end: string,
  log?: LegLog,
): Leg {
  const [origin, destination] = route.split('-') as [AirportCode, AirportCode];
  return {
    kind: 'leg',
    origin: AIRPORTS[origin],
    destination: AIRPORTS[destination],
    startUtc: toUtc(start),
    endUtc: toUtc(end),
    isPositioning: false,
    log,
  };
}

/** Returns a duty that reports 30 min before its first activity. */
export function createDuty(first: Activity, ...others: Activity[]): DutyEntry {
  return {
    kind: 'duty',
    id: `duty-${first.startUtc}`,
    reportUtc: new Date(Date.parse(first.startUtc) - 30 * 60_000).toISOString(),
    crewType: 'single',
    activities: [first, ...others],
  };
}
