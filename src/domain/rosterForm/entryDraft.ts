import { isLegKind } from '@/domain/roster/isLegKind';
import type { Airport } from '@/models/airport';
import type { LegLog } from '@/models/legLog';
import type { Activity, DutyEntry, DutySummary, RosterEntry } from '@/models/roster';
import type { AirportCodeKind, RosterClock } from '@/models/rosterChoices';

export type EntryTimeField =
  | 'report'
  | 'cutoff'
  | 'release'
  | 'originalReport'
  | 'interruptionStart'
  | 'interruptionEnd'
  | 'periodStart'
  | 'periodEnd';

/** The number is an activity's `key`. */
export type TimeField = EntryTimeField | `${number}.start` | `${number}.end`;
/** Ground work and reserve use only `origin`. */
export type AirportField = `${number}.origin` | `${number}.destination`;
export type DraftField = TimeField | AirportField;

export interface TimeDraft {
  text: string;
  /** Days after the draft's `epochDay`. Null infers the date from the preceding time. */
  dayOffset: number | null;
  /** Takes this time in UTC whatever the draft's clock, for one that daylight saving repeats. */
  isUtc: boolean;
}

export const EMPTY_TIME: TimeDraft = { text: '', dayOffset: null, isUtc: false };

export interface AirportDraft {
  text: string;
  /** Null while `text` is not a known code. */
  airport: Airport | null;
}

export const ACTIVITY_KINDS = ['leg', 'positioning', 'ground', 'reserve'] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

export interface ActivityDraft {
  /** Unique in the draft, and stable when other activities are added or removed. */
  key: number;
  kind: ActivityKind;
  log?: LegLog;
  /** Supplies the fields that the form does not show. */
  source?: Activity;
}

export type DutyOptions = Pick<
  DutyEntry,
  'crewType' | 'restClass' | 'pilotCount' | 'isLongDuty' | 'isTrainingFlight' | 'isExtended'
>;

export type SummaryDraft = Omit<DutySummary, 'cutoffUtc'>;

/** The content of the entry form. Only the fields of its `kind` reach the entry. */
export interface EntryDraft {
  id: string;
  kind: RosterEntry['kind'];
  /** The date of the report, or of the period's start. */
  epochDay: number;
  clock: RosterClock;
  airportCodeKind: AirportCodeKind;
  times: Partial<Record<TimeField, TimeDraft>>;
  /** An absent origin is the airport where the previous activity ended. */
  airports: Partial<Record<AirportField, AirportDraft>>;
  activities: ActivityDraft[];
  nextActivityKey: number;
  options: DutyOptions;
  /** Set for a duty known only by its report and cut-off. */
  summary: SummaryDraft | null;
  /** The number of consecutive days on which a standby repeats. */
  standbyDayCount: number;
  /** The entry being edited or duplicated. It supplies the fields that the form does not show. */
  source: RosterEntry | null;
}

/** What a draft is read against. */
export interface DraftContext {
  baseTimeZone: string;
  /** Where the member is on the draft's date: the origin of its first activity, until one is typed. */
  startAirport: Airport | null;
  /** The field with the focus. Unfinished text in it is not an error yet. */
  focusedField: DraftField | null;
}

/** Returns an activity's fields in the order in which they are typed. */
export function listActivityFields({ key, kind }: ActivityDraft): DraftField[] {
  return isLegKind(kind)
    ? [`${key}.origin`, `${key}.start`, `${key}.destination`, `${key}.end`]
    : [`${key}.origin`, `${key}.start`, `${key}.end`];
}

export function isAirportField(field: DraftField): field is AirportField {
  return field.endsWith('.origin') || field.endsWith('.destination');
}

export function hasTypedText(draft: EntryDraft, field: DraftField): boolean {
  const content = isAirportField(field) ? draft.airports[field] : draft.times[field];
  return Boolean(content?.text.trim());
}

/** A blank activity is left out of the entry. */
export function isBlankActivity(draft: EntryDraft, activity: ActivityDraft): boolean {
  return !listActivityFields(activity).some((field) => hasTypedText(draft, field));
}

/** Whether leaving the form would lose input. A new entry holds none until a field is typed. */
export function hasDraftChanged(initialDraft: EntryDraft, draft: EntryDraft): boolean {
  if (draft.source) return JSON.stringify(draft) !== JSON.stringify(initialDraft);
  const fields = [...Object.keys(draft.times), ...Object.keys(draft.airports)] as DraftField[];
  return fields.some((field) => hasTypedText(draft, field));
}
