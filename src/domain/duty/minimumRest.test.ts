import {
  addMinutes,
  createDutyInput,
  getValue,
  toBaseUtc,
  toDurationMin,
} from '@test/duty/dutyFixtures';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { calculateCrewDuty } from './calculateCrewDuty';

/** `duty` is the elapsed "H:MM" from the report to the end of post-flight time. */
function getRest(regulation, reportTime, duty, overrides = {}) {
  const input = createDutyInput(reportTime, overrides);
  const lastCutoffUtc = addMinutes(input.reportUtc, toDurationMin(duty) - 30);
  const settings = { ...DEFAULT_SETTINGS, applicableRegulation: regulation };
  return getValue(calculateCrewDuty({ ...input, lastCutoffUtc }, settings)).minimumRest;
}

describe.each(['law', 'A', 'D'])('%s, by counted duty', (regulation) => {
  // From 06:01, flight after 18:00 is night: 14:41 elapsed count as 15:00, with 132 night minutes.
  it.each([
    ['12:00', 720, 12],
    ['12:01', 721, 16],
    ['14:41', 900, 16],
    ['14:42', 901, 24],
  ])('follows %s elapsed, counted as %d min, with %d h', (duty, basisDutyMin, restHours) => {
    expect(getRest(regulation, '06:01', duty)).toMatchObject({
      basisDutyMin,
      restMin: restHours * 60,
    });
  });
});

it.each([
  ['law', '17:15', 24],
  ['D', '17:14', 24],
  ['D', '17:15', 30],
])('under %s follows %s elapsed from 06:01 with %d h', (regulation, duty, restHours) => {
  // 719 day minutes and 315 night minutes count as 17:59; one more night minute gives 18:01.
  expect(getRest(regulation, '06:01', duty).restMin).toBe(restHours * 60);
});

it.each([
  ['B', true, '12:00', '12:00'],
  ['B', true, '12:01', '12:02'],
  ['B', true, '16:00', '20:00'],
  ['B', false, '12:00', '14:00'],
  ['B', false, '12:01', '14:02'],
  ['C', true, '12:00', '12:00'],
  ['C', true, '13:00', '14:00'],
])('under %s, acclimatised %s, follows %s with %s', (regulation, acclimatised, duty, rest) => {
  expect(getRest(regulation, '18:00', duty, { acclimatised }).restMin).toBe(toDurationMin(rest));
});

it.each([
  ['12:00', 12],
  ['12:01', 16],
  ['15:00', 16],
  ['15:01', 24],
  ['18:00', 24],
  ['18:01', 30],
])('under E follows an augmented duty of %s with %d h', (duty, restHours) => {
  expect(getRest('E', '20:00', duty, { crewType: 'augmented' }).restMin).toBe(restHours * 60);
});

describe('single crew at night', () => {
  it.each([
    ['D', '20:00', '5:59', 12],
    ['D', '20:00', '6:00', 15],
    ['D', '06:00', '4:00', 15],
    ['D', '06:01', '4:00', 12],
    ['D', '20:00', '12:00', 16],
    ['E', '20:00', '3:59', 12],
    ['E', '20:00', '4:01', 15],
    ['E', '06:00', '4:00', 15],
    ['E', '06:01', '4:00', 12],
  ])('under %s follows a duty from %s for %s with %d h', (regulation, report, duty, restHours) => {
    expect(getRest(regulation, report, duty).restMin).toBe(restHours * 60);
  });

  it('adds nothing for an augmented crew under D', () => {
    expect(getRest('D', '20:00', '8:00', { crewType: 'augmented' }).restMin).toBe(720);
  });

  it.each([
    [false, 12],
    [true, 15],
  ])('with usesLocalWocl %s in Lisbon gives %d h', (usesLocalWocl, restHours) => {
    const rest = getRest('E', '18:00', '4:00', { timeZone: 'Europe/Lisbon', usesLocalWocl });

    expect(rest.restMin).toBe(restHours * 60);
  });
});

describe('long duty under E', () => {
  it.each([
    ['07:00', '14:00', 16],
    ['07:00', '14:01', 18],
    ['20:00', '11:30', 15],
    ['07:00', '15:01', 24],
  ])('follows a duty from %s for %s with %d h', (reportTime, duty, restHours) => {
    expect(getRest('E', reportTime, duty).restMin).toBe(restHours * 60);
  });

  it('lasts until a local night is complete after a long duty in the WOCL', () => {
    expect(getRest('E', '20:00', '11:31').earliestReportUtc).toBe(toBaseUtc('06:00+2'));
  });

  it('gives 18 h when isLongDuty is set for a duty that is long by its flight time', () => {
    expect(getRest('E', '07:00', '12:00', { isLongDuty: true }).restMin).toBe(1080);
  });
});

describe('zones crossed', () => {
  describe.each(['law', 'A', 'C', 'D', 'E'])('under %s', (regulation) => {
    it('adds nothing for 2 zones', () => {
      expect(getRest(regulation, '08:00', '8:00', { zonesCrossed: 2 }).restMin).toBe(720);
    });

    it('adds 2 h for each of 3 zones and cites art. 49', () => {
      expect(getRest(regulation, '08:00', '8:00', { zonesCrossed: 3 })).toMatchObject({
        zoneSupplementMin: 360,
        restMin: 1080,
        citationIds: expect.arrayContaining(['art49']),
      });
    });
  });

  it.each([
    [true, 2, 12],
    [true, 3, 14],
    [true, 5, 18],
    [false, 0, 14],
    [false, 1, 16],
    [false, 5, 24],
  ])('under B, acclimatised %s, follows %d zones with %d h', (acclimatised, zones, restHours) => {
    expect(getRest('B', '08:00', '8:00', { acclimatised, zonesCrossed: zones })).toMatchObject({
      restMin: restHours * 60,
      citationIds: ['B117.23'],
    });
  });
});

it('starts the rest at the end of post-flight time', () => {
  expect(getRest('law', '08:00', '8:00').earliestReportUtc).toBe(toBaseUtc('04:00+1'));
});
