import { getDestination, getOrigin } from '@/domain/roster/entries';
import { toEpochMin } from '@/domain/time/instant';
import type { Airport } from '@/models/airport';
import type { Activity, DutyEntry, RosterEntry } from '@/models/roster';
import { formatAirportCode } from './airportCode';
import type { ActivityKind, AirportField, DraftContext, EntryDraft, TimeField } from './entryDraft';
import type { Instants } from './fieldResolver';
import { showInstants } from './showInstants';

export type DraftOptions = Pick<EntryDraft, 'id' | 'epochDay' | 'clock' | 'airportCodeKind'>;

/** A duty with one blank leg. The crew type starts as the one with the shortest limits. */
export function createEmptyDraft(options: DraftOptions): EntryDraft {
  return {
    ...options,
    kind: 'duty',
    times: {},
    airports: {},
    activities: [{ key: 0, kind: 'leg' }],
    nextActivityKey: 1,
    options: { crewType: 'single' },
    summary: null,
    standbyDayCount: 1,
    source: null,
  };
}

/** Returns the draft that resolves to `entry`. */
export function createDraftFromEntry(
  entry: RosterEntry,
  choices: Pick<DraftOptions, 'clock' | 'airportCodeKind'>,
  context: DraftContext,
): EntryDraft {
  const draft = {
    ...createEmptyDraft({ ...choices, id: entry.id, epochDay: 0 }),
    kind: entry.kind,
    source: entry,
  };
  if (entry.kind === 'duty')
    return showInstants(addDutyFields(draft, entry), context, listInstants(entry));
  return showInstants(draft, context, {
    periodStart: toEpochMin(entry.startUtc),
    periodEnd: toEpochMin(entry.endUtc),
  });
}

export function getActivityKind(activity: Activity): ActivityKind {
  return activity.kind === 'leg' && activity.isPositioning ? 'positioning' : activity.kind;
}

function addDutyFields(draft: EntryDraft, duty: DutyEntry): EntryDraft {
  const { crewType, restClass, pilotCount, isLongDuty, isTrainingFlight, isExtended } = duty;
  const airports: EntryDraft['airports'] = {};
  const setAirport = (field: AirportField, airport: Airport): void => {
    airports[field] = { text: formatAirportCode(airport, draft.airportCodeKind), airport };
  };
  let previousAirport: Airport | undefined;
  duty.activities.forEach((activity, key) => {
    const origin = getOrigin(activity);
    // An origin left out follows the previous destination when that is edited.
    const isFollowing = origin.id === previousAirport?.id && origin.tz === previousAirport.tz;
    if (!isFollowing) setAirport(`${key}.origin`, origin);
    previousAirport = getDestination(activity);
    if (activity.kind === 'leg') setAirport(`${key}.destination`, activity.destination);
  });
  return {
    ...draft,
    airports,
    activities: duty.activities.map((activity, key) => ({
      key,
      kind: getActivityKind(activity),
      log: activity.kind === 'leg' ? activity.log : undefined,
      source: activity,
    })),
    nextActivityKey: duty.activities.length,
    options: { crewType, restClass, pilotCount, isLongDuty, isTrainingFlight, isExtended },
    summary: duty.summary ?? null,
  };
}

function listInstants(duty: DutyEntry): Instants {
  const utcByField: [TimeField, string | undefined][] = [
    ['report', duty.reportUtc],
    ['cutoff', duty.summary?.cutoffUtc],
    ['interruptionStart', duty.interruption?.fromUtc],
    ['interruptionEnd', duty.interruption?.toUtc],
    ['originalReport', duty.originalReportUtc],
    ['release', duty.releaseUtc],
  ];
  duty.activities.forEach(({ startUtc, endUtc }, key) => {
    utcByField.push([`${key}.start`, startUtc], [`${key}.end`, endUtc]);
  });
  return Object.fromEntries(
    utcByField.flatMap(([field, utc]) => (utc ? [[field, toEpochMin(utc)]] : [])),
  );
}
