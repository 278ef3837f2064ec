import { CAREER_SETTINGS } from '@test/roster/generateCareer';
import {
  createMarchDuty,
  createMarchPeriod,
  EARLY_DUTY,
  LONG_DUTY,
  SAMPLE_MONTH,
} from '@test/rosterForm/sampleMonth';
import { checkRoster } from '@/domain/roster/checkRoster';
import type { RosterEntry } from '@/models/roster';
import type { RosterClock } from '@/models/rosterChoices';
import { buildMonth } from './buildMonth';
import { summarizeMonth } from './summarizeMonth';
import { listTimelineParts } from './timelineParts';

function build(entries: RosterEntry[], month = '2027-03', clock: RosterClock = 'local') {
  const { baseTimeZone } = CAREER_SETTINGS;
  return buildMonth(month, entries, checkRoster(entries, CAREER_SETTINGS), { clock, baseTimeZone });
}

describe('the calendar', () => {
  it.each([
    [4, 'flight', 'MAO'],
    [7, 'dayOff', undefined],
    [8, 'standby', undefined],
    [9, 'reserve', undefined],
    [14, null, undefined],
    [16, 'layover', 'EZE'],
    [23, 'ground', undefined],
    [31, 'leave', undefined],
  ])('gives day %i the kind %s and the overnight airport %s', (day, expectedKind, expectedCode) => {
    const { kind, airport } = build(SAMPLE_MONTH).days[day - 1];

    expect([kind, airport?.iata]).toEqual([expectedKind, expectedCode]);
  });

  it('marks only the day of the entry with a finding', () => {
    const markedDays = build(SAMPLE_MONTH).days.filter(({ severity }) => severity);

    expect(markedDays).toMatchObject([{ entry: EARLY_DUTY, severity: 'violation' }]);
  });

  it('gives a day of standby and flight to the flight', () => {
    const entries = [createMarchPeriod('standby', 10, '04:00', '08:00'), LONG_DUTY];

    expect(build(entries).days[9].entry).toBe(LONG_DUTY);
  });

  it('shows leave from the month before', () => {
    const { days, rows } = build(SAMPLE_MONTH, '2027-04');

    expect([days.filter(({ kind }) => kind === 'leave').length, rows.length]).toEqual([7, 1]);
  });

  it.each([
    ['local', 1],
    ['utc', 0],
  ] as const)('dates a report at 22:00 on the last day by the %s clock', (clock, expectedCount) => {
    const duty = createMarchDuty(31, '22:00', 'GRU 22:45 SDU 23:45');

    expect(build([duty], '2027-03', clock).rows).toHaveLength(expectedCount);
  });
});

describe('the rest between rows', () => {
  it('runs from the end of a duty to the next report', () => {
    expect(build([LONG_DUTY, EARLY_DUTY]).rows[1].restBefore).toEqual({
      durationMin: 760,
      minimumMin: 790,
      severity: 'violation',
    });
  });

  it('is measured from a duty of the month before', () => {
    const entries = [
      createMarchDuty(0, '09:00', 'GRU 10:00 SDU 11:00'),
      createMarchDuty(1, '09:00', 'SDU 10:00 GRU 11:00'),
    ];

    expect(build(entries).rows).toMatchObject([{ restBefore: { durationMin: 1290 } }]);
  });

  it('is absent between a standby and the duty that answers its call', () => {
    const entries = [createMarchPeriod('standby', 10, '04:00', '08:00'), LONG_DUTY];

    expect(build(entries).rows[1].restBefore).toBeNull();
  });
});

it('summarises flight against 90 h in 28 days, and work against 176 h in the month', () => {
  const entries = [LONG_DUTY, createMarchPeriod('dayOff', 12, '09:36', '57:36')];

  expect(summarizeMonth('2027-03', entries, CAREER_SETTINGS)).toMatchObject({
    limitFigures: [
      { measure: 'flight', period: { dayCount: 28 }, totalMin: 465, limitMin: 90 * 60 },
      { measure: 'work', period: { unit: 'month' }, totalMin: 755, limitMin: 176 * 60 },
    ],
    dayOffCount: 2,
    minDayOffCount: 10,
  });
});

it('draws the part of a leg after the latest cut-off as excess', () => {
  const duty = createMarchDuty(10, '09:00', 'GRU 10:00 BSB 12:00', 'BSB 20:00 GRU 22:00');
  const [result] = checkRoster([duty], CAREER_SETTINGS).duties;

  expect(listTimelineParts(duty, result).slice(-2)).toMatchObject([
    { kind: 'flight', toUtc: '2027-03-11T00:30:00.000Z' },
    { kind: 'excess', toUtc: '2027-03-11T01:00:00.000Z' },
  ]);
});
