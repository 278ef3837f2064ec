import fc from 'fast-check';
import { AIRPORTS } from '@test/roster/generatorAirports';
import { createRosterArbitrary } from '@test/roster/rosterArbitrary';
import {
  applyActions,
  getDuty,
  getEntries,
  getErrors,
  openEntry,
  toEpochDay,
  typeTime,
} from '@test/rosterForm/draftDriver';
import { createPlaceholderAirport } from '@/domain/roster/airports';
import type { DutyEntry, Leg } from '@/models/roster';
import { rosterClockSchema } from '@/models/rosterChoices';
import { duplicateEntry } from './duplicateEntry';

const LEG: Leg = {
  kind: 'leg',
  origin: AIRPORTS.GRU,
  destination: AIRPORTS.LIS,
  startUtc: '2027-03-27T21:20:00.000Z',
  endUtc: '2027-03-28T07:00:00.000Z',
  isPositioning: false,
  planned: { startUtc: '2027-03-27T21:00:00.000Z', endUtc: '2027-03-28T06:40:00.000Z' },
  progress: 'arrived',
  log: { flightNumber: 'LA8146', remarks: 'Arremetida' },
};
const DUTY: DutyEntry = {
  kind: 'duty',
  id: 'stored',
  reportUtc: '2027-03-27T20:00:00.000Z',
  crewType: 'augmented',
  activities: [LEG],
  isExtended: true,
  regulation: 'B',
  ruleProfile: 'operator',
};

it('resolves any opened entry to itself, on each clock', () => {
  const clockArbitrary = fc.constantFrom(...rosterClockSchema.options);
  fc.assert(
    fc.property(createRosterArbitrary('B'), clockArbitrary, ({ entries }, clock) => {
      expect(entries.flatMap((entry) => getEntries(openEntry(entry, clock)))).toEqual(entries);
    }),
    { numRuns: 30 },
  );
});

it('keeps the fields that the form does not show when a time is edited', () => {
  const draft = applyActions(openEntry(DUTY), typeTime('0.end', '08:10'));

  expect(getDuty(draft)).toEqual({
    ...DUTY,
    activities: [{ ...LEG, endUtc: '2027-03-28T07:10:00.000Z' }],
  });
});

it('keeps the instants when the clock changes', () => {
  const draft = applyActions(openEntry(DUTY), { type: 'setClock', clock: 'utc' });

  expect([draft.times.report?.text, getDuty(draft)]).toEqual(['20:00', DUTY]);
});

it('keeps the local digits when the date moves across a change of daylight saving', () => {
  const draft = applyActions(openEntry(DUTY), {
    type: 'setDate',
    epochDay: toEpochDay('2027-03-20'),
  });

  expect(getDuty(draft).activities[0].endUtc).toBe('2027-03-21T08:00:00.000Z');
});

it('moves the planned and logged times of a leg with its date', () => {
  const duty = {
    ...DUTY,
    activities: [{ ...LEG, log: { takeoffUtc: '2027-03-27T21:35:00.000Z' } }],
  };

  const draft = applyActions(openEntry(duty), {
    type: 'setDate',
    epochDay: toEpochDay('2027-03-26'),
  });

  expect(getDuty(draft).activities).toMatchObject([
    {
      planned: { startUtc: '2027-03-26T21:00:00.000Z' },
      log: { takeoffUtc: '2027-03-26T21:35:00.000Z' },
    },
  ]);
});

it('closes an interruption in progress when its end is typed', () => {
  const interruption = { fromUtc: '2027-03-28T08:00:00.000Z', toUtc: '2027-03-28T12:00:00.000Z' };
  const draft = openEntry({ ...DUTY, interruption, isInterruptionOpen: true });

  const editedDraft = applyActions(draft, typeTime('interruptionEnd', '13:30'));

  expect([draft, editedDraft].map((each) => getDuty(each).isInterruptionOpen)).toEqual([
    true,
    undefined,
  ]);
});

it('opens a time that daylight saving repeats in UTC', () => {
  const leg = { ...LEG, startUtc: '2027-10-30T16:00:00.000Z', endUtc: '2027-10-31T01:30:00.000Z' };

  const draft = openEntry({ ...DUTY, reportUtc: '2027-10-30T15:00:00.000Z', activities: [leg] });

  expect(draft.times['0.end']).toEqual({ text: '01:30', dayOffset: null, isUtc: true });
});

it('keeps the zone of each leg that was saved without airports', () => {
  const createLeg = (timeZone: string, startUtc: string, endUtc: string): Leg => {
    const airport = createPlaceholderAirport(timeZone);
    return { ...LEG, origin: airport, destination: airport, startUtc, endUtc };
  };
  const activities = [
    createLeg('America/Sao_Paulo', '2027-03-27T21:00:00.000Z', '2027-03-27T22:00:00.000Z'),
    createLeg('America/Manaus', '2027-03-27T23:00:00.000Z', '2027-03-28T00:00:00.000Z'),
  ];

  expect(getDuty(openEntry({ ...DUTY, activities })).activities).toEqual(activities);
});

it('needs no cut-off for a tracked duty that has not ended', () => {
  const summary = { timeZone: 'America/Sao_Paulo', isInternational: false };

  expect(getErrors(openEntry({ ...DUTY, activities: [], summary }))).toEqual({});
});

it('duplicates the published plan, without what happened on the day', () => {
  const { planned, progress, ...plannedLeg } = LEG;

  expect(duplicateEntry(DUTY, 'copy', [])).toEqual({
    kind: 'duty',
    id: 'copy',
    reportUtc: DUTY.reportUtc,
    crewType: 'augmented',
    activities: [{ ...plannedLeg, ...planned, log: { flightNumber: 'LA8146' } }],
  });
});
