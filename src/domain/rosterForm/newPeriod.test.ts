import {
  applyActions,
  createNewDraft,
  getEntries,
  getErrors,
  toEpochDay,
  typeTime,
} from '@test/rosterForm/draftDriver';

const STANDBY = applyActions(
  createNewDraft(),
  { type: 'setKind', kind: 'standby' },
  typeTime('periodStart', '14:00'),
  typeTime('periodEnd', '02:00'),
);
const DAY_OFF = applyActions(createNewDraft(), { type: 'setKind', kind: 'dayOff' });

it('ends a standby on the next day when it passes midnight', () => {
  expect(getEntries(STANDBY)).toEqual([
    {
      kind: 'standby',
      id: 'new',
      startUtc: '2027-03-10T17:00:00.000Z',
      endUtc: '2027-03-11T05:00:00.000Z',
    },
  ]);
});

it('repeats a standby on consecutive days, each with its own id', () => {
  const draft = applyActions(STANDBY, { type: 'setStandbyDayCount', dayCount: 2 });

  expect(getEntries(draft)).toMatchObject([
    { id: 'new', startUtc: '2027-03-10T17:00:00.000Z' },
    { id: 'new-1', startUtc: '2027-03-11T17:00:00.000Z', endUtc: '2027-03-12T05:00:00.000Z' },
  ]);
});

it('refuses a standby that ends shortly before it starts', () => {
  expect(getErrors(applyActions(STANDBY, typeTime('periodEnd', '13:00')))).toEqual({
    periodEnd: 'outOfOrder',
  });
});

it('starts a day off as the whole calendar day', () => {
  expect(getEntries(DAY_OFF)).toMatchObject([
    { kind: 'dayOff', startUtc: '2027-03-10T03:00:00.000Z', endUtc: '2027-03-11T03:00:00.000Z' },
  ]);
});

it('keeps days off whole when their start is typed', () => {
  const draft = applyActions(
    DAY_OFF,
    { type: 'setTimeDate', field: 'periodEnd', epochDay: toEpochDay('2027-03-12') },
    typeTime('periodStart', '09:36'),
  );

  expect(getEntries(draft)).toMatchObject([
    { startUtc: '2027-03-10T12:36:00.000Z', endUtc: '2027-03-12T12:36:00.000Z' },
  ]);
});

it('keeps the length of leave when its date changes', () => {
  const draft = applyActions(
    DAY_OFF,
    { type: 'setKind', kind: 'leave' },
    { type: 'setTimeDate', field: 'periodEnd', epochDay: toEpochDay('2027-04-09') },
    { type: 'setDate', epochDay: toEpochDay('2027-04-01') },
  );

  expect(getEntries(draft)).toMatchObject([
    { kind: 'leave', startUtc: '2027-04-01T03:00:00.000Z', endUtc: '2027-05-01T03:00:00.000Z' },
  ]);
});

it('refuses leave above a year', () => {
  const draft = applyActions(DAY_OFF, {
    type: 'setTimeDate',
    field: 'periodEnd',
    epochDay: toEpochDay('2028-04-09'),
  });

  expect(getErrors(draft)).toEqual({ periodEnd: 'spanTooLong' });
});
