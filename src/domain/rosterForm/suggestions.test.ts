import { CAREER_SETTINGS } from '@test/roster/generateCareer';
import {
  applyActions,
  CONTEXT,
  createNewDraft,
  toEpochDay,
  typeAirport,
  typeLeg,
  typeTime,
} from '@test/rosterForm/draftDriver';
import { createMarchDuty, EARLY_DUTY, LONG_DUTY, SAMPLE_MONTH } from '@test/rosterForm/sampleMonth';
import { toEpochMin } from '@/domain/time/instant';
import { findNextEmptyField, isCompleteSoFar } from './fieldOrder';
import { previewChange } from './previewChange';
import { resolveDraft } from './resolveDraft';
import { findFreeDay, findMemberAirport, suggestOnBlock } from './suggestions';

const REPORTED = applyActions(createNewDraft(), typeTime('report', '09:00'));

it.each([
  ['the end of the last duty', SAMPLE_MONTH, '2027-03-16T12:00Z', 'EZE'],
  [
    'the base after a day off',
    [createMarchDuty(11, '08:00', 'GRU 09:00 REC 12:00'), SAMPLE_MONTH[9]],
    '2027-03-14T12:00Z',
    'GRU',
  ],
  [
    'the base long after the last duty',
    [createMarchDuty(1, '08:00', 'GRU 09:00 REC 12:00')],
    '2027-03-20T12:00Z',
    'GRU',
  ],
])('starts a duty at %s', (_, entries, utc, expectedCode) => {
  expect(findMemberAirport(entries, toEpochMin(utc), CAREER_SETTINGS)?.iata).toBe(expectedCode);
});

it('suggests the last block time of a route, on the clock of its destination', () => {
  const draft = applyActions(
    REPORTED,
    typeAirport('0.origin', 'BSB'),
    typeTime('0.start', '10:00'),
    typeAirport('0.destination', 'MAO'),
  );

  expect(suggestOnBlock(SAMPLE_MONTH, resolveDraft(draft, CONTEXT), 0)).toEqual({
    text: '12:00',
    blockMin: 180,
  });
});

it('suggests nothing for a new route', () => {
  const draft = applyActions(
    REPORTED,
    typeTime('0.start', '10:00'),
    typeAirport('0.destination', 'LIS'),
  );

  expect(suggestOnBlock(SAMPLE_MONTH, resolveDraft(draft, CONTEXT), 0)).toBeNull();
});

it('finds the first free day past duties and days off', () => {
  const settings = { clock: 'local', baseTimeZone: CONTEXT.baseTimeZone } as const;

  expect(findFreeDay(SAMPLE_MONTH, toEpochDay('2027-03-11'), settings)).toBe(
    toEpochDay('2027-03-14'),
  );
});

it.each([
  ['skips a known origin', CONTEXT, '0.start'],
  ['asks for an unknown origin', { ...CONTEXT, startAirport: null }, '0.origin'],
])('after the report, the focus %s', (_, context, expectedField) => {
  expect(findNextEmptyField(REPORTED, resolveDraft(REPORTED, context), 'report')).toBe(
    expectedField,
  );
});

it.each([
  ['its last leg', '1.end', true],
  ['an earlier leg', '0.end', false],
] as const)(
  'tells whether a duty that lacks a time of %s is complete so far',
  (_, field, expected) => {
    const draft = applyActions(
      REPORTED,
      typeLeg(0, '09:45 BSB 11:30'),
      typeLeg(1, '12:40 REC 15:20'),
      typeTime(field, ''),
    );

    expect(isCompleteSoFar(draft, resolveDraft(draft, CONTEXT))).toBe(expected);
  },
);

describe('previewChange', () => {
  it('includes the finding that the draft gives to a later entry', () => {
    expect(previewChange([EARLY_DUTY], [LONG_DUTY], CAREER_SETTINGS).findings).toMatchObject([
      { entryId: EARLY_DUTY.id, ruleCode: 'minimumRest' },
    ]);
  });

  it('leaves out the findings that other entries have without it', () => {
    expect(
      previewChange([LONG_DUTY, EARLY_DUTY], [SAMPLE_MONTH[0]], CAREER_SETTINGS).findings,
    ).toEqual([]);
  });
});
