import type { Airport } from '@/models/airport';
import type { LegLog } from '@/models/legLog';
import type { RosterClock } from '@/models/rosterChoices';
import { findTypedCodeKind } from './airportCode';
import {
  type ActivityDraft,
  type ActivityKind,
  type AirportField,
  type DraftContext,
  type DutyOptions,
  EMPTY_TIME,
  type EntryDraft,
  isBlankActivity,
  type SummaryDraft,
  type TimeDraft,
  type TimeField,
} from './entryDraft';
import { moveDraft } from './moveDraft';
import { findFirstAirport } from './resolveActivities';
import { readInstants, showInstants } from './showInstants';

export type DraftAction =
  | { type: 'setKind'; kind: EntryDraft['kind'] }
  | { type: 'setDate'; epochDay: number }
  | { type: 'setClock'; clock: RosterClock }
  | { type: 'setTimeText'; field: TimeField; text: string }
  | { type: 'setTimeDate'; field: TimeField; epochDay: number }
  | { type: 'switchTimeToUtc'; field: TimeField }
  | { type: 'setAirport'; field: AirportField; text: string; airport: Airport | null }
  | { type: 'addActivity'; kind: ActivityKind }
  | { type: 'removeActivity'; key: number }
  | { type: 'setActivityKind'; key: number; kind: ActivityKind }
  | { type: 'setLegLog'; key: number; log: LegLog | undefined }
  | { type: 'setOptions'; changes: Partial<DutyOptions> }
  | { type: 'setHasSummary'; hasSummary: boolean }
  | { type: 'setSummary'; changes: Partial<SummaryDraft> }
  | { type: 'setStandbyDayCount'; dayCount: number };

const WHOLE_DAY_TIMES = {
  periodStart: { ...EMPTY_TIME, text: '00:00' },
  periodEnd: { ...EMPTY_TIME, text: '00:00', dayOffset: 1 },
};

export function reduceDraft(
  draft: EntryDraft,
  action: DraftAction,
  context: DraftContext,
): EntryDraft {
  switch (action.type) {
    case 'setKind':
      return setKind(draft, action.kind);
    case 'setDate':
      return moveDraft(draft, action.epochDay);
    case 'setClock':
      return setClock(draft, action.clock, context);
    case 'setTimeText':
      return setTimeText(draft, action.field, action.text);
    case 'setTimeDate':
      return updateTime(draft, action.field, { dayOffset: action.epochDay - draft.epochDay });
    case 'switchTimeToUtc':
      // The digits were local time, so they must not be read again as UTC.
      return updateTime(draft, action.field, { text: '', isUtc: true });
    case 'setAirport':
      return setAirport(draft, action.field, action.text, action.airport);
    case 'addActivity':
      return addActivity(draft, action.kind);
    case 'removeActivity':
      return removeActivity(draft, action.key);
    case 'setActivityKind':
      return updateActivity(draft, action.key, { kind: action.kind });
    case 'setLegLog':
      return updateActivity(draft, action.key, { log: action.log });
    case 'setOptions':
      return { ...draft, options: { ...draft.options, ...action.changes } };
    case 'setHasSummary':
      return action.hasSummary ? addSummary(draft, context) : removeSummary(draft);
    case 'setSummary':
      return { ...draft, summary: draft.summary && { ...draft.summary, ...action.changes } };
    case 'setStandbyDayCount':
      return { ...draft, standbyDayCount: action.dayCount };
  }
}

/** Whether an entry of `kind` lasts whole days, as opposed to hours. */
export function isAbsence(kind: EntryDraft['kind']): boolean {
  return kind === 'dayOff' || kind === 'leave';
}

function setKind(draft: EntryDraft, kind: EntryDraft['kind']): EntryDraft {
  if (isAbsence(kind) === isAbsence(draft.kind)) return { ...draft, kind };
  const periodTimes = isAbsence(kind)
    ? WHOLE_DAY_TIMES
    : { periodStart: EMPTY_TIME, periodEnd: EMPTY_TIME };
  return { ...draft, kind, times: { ...draft.times, ...periodTimes } };
}

/** The times of a stored entry keep their instants. Those of a new one keep their digits. */
function setClock(draft: EntryDraft, clock: RosterClock, context: DraftContext): EntryDraft {
  if (!draft.source) return { ...draft, clock };
  const blurredContext = { ...context, focusedField: null };
  return showInstants({ ...draft, clock }, blurredContext, readInstants(draft, blurredContext));
}

function setTimeText(draft: EntryDraft, field: TimeField, text: string): EntryDraft {
  const { periodStart, periodEnd } = draft.times;
  const nextDraft = updateTime(draft, field, { text });
  // Days off last whole days, so their end follows their start until it is typed differently.
  const isEndFollowing =
    isAbsence(draft.kind) && field === 'periodStart' && periodEnd?.text === periodStart?.text;
  return isEndFollowing ? updateTime(nextDraft, 'periodEnd', { text }) : nextDraft;
}

function updateTime(draft: EntryDraft, field: TimeField, changes: Partial<TimeDraft>): EntryDraft {
  const time = { ...(draft.times[field] ?? EMPTY_TIME), ...changes };
  return { ...draft, times: { ...draft.times, [field]: time } };
}

function setAirport(
  draft: EntryDraft,
  field: AirportField,
  text: string,
  airport: Airport | null,
): EntryDraft {
  return {
    ...draft,
    airports: { ...draft.airports, [field]: { text, airport } },
    airportCodeKind: (airport && findTypedCodeKind(text, airport)) ?? draft.airportCodeKind,
  };
}

/** A blank last activity takes the new kind instead of gaining a successor. */
function addActivity(draft: EntryDraft, kind: ActivityKind): EntryDraft {
  const lastActivity = draft.activities.at(-1);
  if (lastActivity && isBlankActivity(draft, lastActivity)) {
    return updateActivity(draft, lastActivity.key, { kind });
  }
  return {
    ...draft,
    activities: [...draft.activities, { key: draft.nextActivityKey, kind }],
    nextActivityKey: draft.nextActivityKey + 1,
  };
}

/** A duty without a summary always has an activity to type into. */
function removeActivity(draft: EntryDraft, key: number): EntryDraft {
  const activities = draft.activities.filter((activity) => activity.key !== key);
  const nextDraft = { ...draft, activities };
  return activities.length === 0 && !draft.summary ? addActivity(nextDraft, 'leg') : nextDraft;
}

function updateActivity(
  draft: EntryDraft,
  key: number,
  changes: Partial<ActivityDraft>,
): EntryDraft {
  const activities = draft.activities.map((activity) =>
    activity.key === key ? { ...activity, ...changes } : activity,
  );
  return { ...draft, activities };
}

function addSummary(draft: EntryDraft, context: DraftContext): EntryDraft {
  const storedSummary = draft.source?.kind === 'duty' ? draft.source.summary : undefined;
  const timeZone = findFirstAirport(draft, context.startAirport)?.tz ?? context.baseTimeZone;
  return {
    ...draft,
    summary: storedSummary ?? { timeZone, isInternational: false },
    activities: draft.activities.filter((activity) => !isBlankActivity(draft, activity)),
  };
}

function removeSummary(draft: EntryDraft): EntryDraft {
  const nextDraft = { ...draft, summary: null };
  return draft.activities.length === 0 ? addActivity(nextDraft, 'leg') : nextDraft;
}
