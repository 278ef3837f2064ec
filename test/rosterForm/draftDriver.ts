import { AIRPORTS } from '@test/roster/generatorAirports';
import { createDraftFromEntry, createEmptyDraft } from '@/domain/rosterForm/createDraft';
import { type DraftAction, reduceDraft } from '@/domain/rosterForm/draftReducer';
import type {
  AirportField,
  DraftContext,
  EntryDraft,
  TimeField,
} from '@/domain/rosterForm/entryDraft';
import { resolveDraft } from '@/domain/rosterForm/resolveDraft';
import type { DutyEntry, RosterEntry } from '@/models/roster';
import type { RosterClock } from '@/models/rosterChoices';

const FRANKFURT = { ...AIRPORTS.CDG, id: 'EDDF', icao: 'EDDF', iata: 'FRA', tz: 'Europe/Berlin' };
const KNOWN_AIRPORTS = [...Object.values(AIRPORTS), FRANKFURT];

export const CONTEXT: DraftContext = {
  baseTimeZone: 'America/Sao_Paulo',
  startAirport: AIRPORTS.GRU,
  focusedField: null,
};

export function toEpochDay(date: string) {
  return Date.parse(date) / 86_400_000;
}

export function findTestAirport(code: string) {
  return KNOWN_AIRPORTS.find(({ icao, iata }) => code === icao || code === iata);
}

export function applyActions(draft: EntryDraft, ...actions: (DraftAction | DraftAction[])[]) {
  return actions.flat().reduce((current, action) => reduceDraft(current, action, CONTEXT), draft);
}

export function createNewDraft(date = '2027-03-10', clock: RosterClock = 'local') {
  return createEmptyDraft({
    id: 'new',
    epochDay: toEpochDay(date),
    clock,
    airportCodeKind: 'iata',
  });
}

export function openEntry(entry: RosterEntry, clock: RosterClock = 'local') {
  return createDraftFromEntry(entry, { clock, airportCodeKind: 'iata' }, CONTEXT);
}

export function typeTime(field: TimeField, text: string): DraftAction {
  return { type: 'setTimeText', field, text };
}

export function typeAirport(field: AirportField, text: string): DraftAction {
  return { type: 'setAirport', field, text, airport: findTestAirport(text) ?? null };
}

/** Adds leg `key` from `line`: "09:45 BSB 11:30", optionally after an origin. */
export function typeLeg(key: number, line: string): DraftAction[] {
  const [end, destination, start, origin] = line.split(' ').reverse();
  return [
    { type: 'addActivity', kind: 'leg' },
    ...(origin ? [typeAirport(`${key}.origin`, origin)] : []),
    typeTime(`${key}.start`, start),
    typeAirport(`${key}.destination`, destination),
    typeTime(`${key}.end`, end),
  ];
}

export function getErrors(draft: EntryDraft, context = CONTEXT) {
  return Object.fromEntries(resolveDraft(draft, context).errors);
}

export function getEntries(draft: EntryDraft) {
  return resolveDraft(draft, CONTEXT).entries;
}

export function getDuty(draft: EntryDraft) {
  return getEntries(draft)[0] as DutyEntry;
}
