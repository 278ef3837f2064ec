import { MINUTES_PER_DAY } from '@/constants/time';
import { isPlaceholderAirport } from '@/domain/roster/airports';
import { getEndAirport, getEntryStartMin, listLegs } from '@/domain/roster/entries';
import { countCalendarDays } from '@/domain/rosterView/buildMonth';
import { type ClockSettings, getEntryDay } from '@/domain/rosterView/entryClock';
import { type EpochMin, getSpanMin } from '@/domain/time/instant';
import { formatClockTime } from '@/domain/time/typedTime';
import { toLocalTime } from '@/domain/time/zone';
import type { Airport } from '@/models/airport';
import type { RosterEntry } from '@/models/roster';
import type { AppSettings } from '@/models/settings';
import type { ResolvedFields } from './fieldResolver';

/** After this long without an entry, the member is taken to be back at base. */
const MAX_LAYOVER_MIN = 4 * MINUTES_PER_DAY;

/** Returns where the last entry before `epochMin` left the member. `entries` are in time order. */
export function findMemberAirport(
  entries: readonly RosterEntry[],
  epochMin: EpochMin,
  settings: Pick<AppSettings, 'baseAirport' | 'baseTimeZone'>,
): Airport | null {
  const previousEntry = entries.findLast(
    (entry) => entry.kind !== 'standby' && getEntryStartMin(entry) < epochMin,
  );
  if (previousEntry?.kind !== 'duty') return settings.baseAirport;
  const airport = getEndAirport(previousEntry, settings.baseTimeZone);
  const isRecent = epochMin - getEntryStartMin(previousEntry) <= MAX_LAYOVER_MIN;
  return isRecent && !isPlaceholderAirport(airport) ? airport : settings.baseAirport;
}

export interface OnBlockSuggestion {
  text: string;
  blockMin: number;
}

/**
 * Returns the on-block of leg `key` if it takes the published time of the last stored leg on its
 * route. Null for a new route, or once the on-block is typed.
 */
export function suggestOnBlock(
  storedEntries: readonly RosterEntry[],
  { airports, times }: ResolvedFields,
  key: number,
): OnBlockSuggestion | null {
  const originId = airports[`${key}.origin`]?.airport?.id;
  const destinationId = airports[`${key}.destination`]?.airport?.id;
  const startMin = times[`${key}.start`]?.epochMin ?? null;
  const end = times[`${key}.end`];
  if (!destinationId || startMin === null || end?.text !== '') return null;
  const lastLeg = storedEntries
    .flatMap((entry) => (entry.kind === 'duty' ? listLegs(entry) : []))
    .findLast((leg) => leg.origin.id === originId && leg.destination.id === destinationId);
  if (!lastLeg) return null;
  const blockMin = getSpanMin(lastLeg.planned ?? lastLeg);
  const { minuteOfDay } = toLocalTime(startMin + blockMin, end.timeZone);
  return { text: formatClockTime(minuteOfDay), blockMin };
}

/** Returns the first day from `fromDay` on that no entry takes in the calendar. */
export function findFreeDay(
  entries: readonly RosterEntry[],
  fromDay: number,
  settings: ClockSettings,
): number {
  let freeDay = fromDay;
  for (const entry of entries) {
    const firstDay = getEntryDay(entry, settings);
    if (firstDay > freeDay) break;
    freeDay = Math.max(freeDay, firstDay + countCalendarDays(entry));
  }
  return freeDay;
}
