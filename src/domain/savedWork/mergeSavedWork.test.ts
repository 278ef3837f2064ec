import fc from 'fast-check';
import {
  createDuty,
  createLeg,
  createSavedDuty,
  createSavedFlight,
  createSummary,
  toUtc,
} from '@test/roster/entryBuilders';
import { AIRPORTS } from '@test/roster/generatorAirports';
import { createPlaceholderAirport } from '@/domain/roster/airports';
import { mergeSavedWork } from './mergeSavedWork';

const at = (time) => `2027-03-10T${time}`;
const RETURN_ROUTE = { origin: AIRPORTS.SDU, destination: AIRPORTS.GRU };
const LATER_SAVE = '2027-04-02T00:00';

const createFlight = (id, start, end, fields, savedAt) =>
  createSavedFlight(id, createLeg(at(start), at(end), fields), savedAt);

const PLANNED_DUTY = createDuty('planned', at('10:00'), [
  createLeg(at('11:00'), at('12:00')),
  createLeg(at('12:40'), at('13:40'), RETURN_ROUTE),
]);

/** Returns each duty as its id followed by the times of its legs. */
function listMergedDuties(storedEntries) {
  const formatSpan = ({ startUtc, endUtc }) => `${startUtc.slice(11, 16)}-${endUtc.slice(11, 16)}`;
  return mergeSavedWork(storedEntries).entries.map(({ id, activities }) =>
    [id, ...activities.map(formatSpan)].join(' '),
  );
}

describe('saved flights alone', () => {
  it('make one duty of a day, which starts 30 min before the first', () => {
    const flights = [createFlight('a', '11:00', '12:00'), createFlight('b', '15:00', '16:00')];

    expect(mergeSavedWork(flights).entries).toMatchObject([
      { id: 'a', reportUtc: toUtc(at('10:30')), activities: { length: 2 } },
    ]);
  });

  it('make two duties with 8 h between them', () => {
    const flights = [createFlight('a', '11:00', '12:00'), createFlight('b', '20:00', '21:00')];

    expect(listMergedDuties(flights)).toEqual(['a 11:00-12:00', 'b 20:00-21:00']);
  });

  it('count the later of two records of one flight', () => {
    const corrected = createFlight('b', '10:55', '12:10', {}, LATER_SAVE);

    expect(listMergedDuties([createFlight('a', '11:00', '12:00'), corrected])).toEqual([
      'b 10:55-12:10',
    ]);
  });

  it('count both of two legs that overlap by a few minutes', () => {
    const next = createFlight('b', '11:55', '13:00', RETURN_ROUTE);

    expect(listMergedDuties([createFlight('a', '11:00', '12:00'), next])).toEqual([
      'a 11:00-12:00 11:55-13:00',
    ]);
  });
});

describe('a saved flight', () => {
  it.each([
    ['saved', createSavedDuty('duty', at('10:00'), at('18:00'))],
    ['typed', createDuty('duty', at('10:00'), [], { summary: createSummary(at('18:00')) })],
    ['tracked', createDuty('duty', at('10:00'), [], { summary: createSummary() })],
  ])('is a leg of the %s duty that contains it', (_, duty) => {
    expect(listMergedDuties([duty, createFlight('a', '11:00', '12:00')])).toEqual([
      'duty 11:00-12:00',
    ]);
  });

  it('stays out of a duty whose cut-off precedes it', () => {
    const duty = createSavedDuty('duty', at('06:00'), at('10:00'));

    expect(listMergedDuties([duty, createFlight('a', '11:00', '12:00')])).toEqual([
      'duty',
      'a 11:00-12:00',
    ]);
  });

  it('gives its times to the planned leg, which keeps the published ones', () => {
    const [duty] = mergeSavedWork([PLANNED_DUTY, createFlight('a', '11:10', '12:20')]).entries;

    expect(duty.activities[0]).toMatchObject({
      endUtc: toUtc(at('12:20')),
      planned: { endUtc: toUtc(at('12:00')) },
    });
  });

  it('is matched by its route when a delay moved it onto the next leg', () => {
    const flights = [
      createFlight('a', '12:30', '13:30'),
      createFlight('b', '14:10', '15:10', RETURN_ROUTE),
    ];

    expect(listMergedDuties([PLANNED_DUTY, ...flights])).toEqual([
      'planned 12:30-13:30 14:10-15:10',
    ]);
  });

  it('leaves the actual times of a leg as they are', () => {
    const leg = createLeg(at('11:00'), at('12:00'), { progress: 'arrived' });
    const duty = createDuty('duty', at('10:00'), [leg]);

    expect(listMergedDuties([duty, createFlight('a', '11:10', '12:20')])).toEqual([
      'duty 11:00-12:00',
    ]);
  });

  it('does not shorten a block time to its air time', () => {
    const log = { takeoffUtc: toUtc(at('11:10')), landingUtc: toUtc(at('11:55')) };

    expect(listMergedDuties([PLANNED_DUTY, createFlight('a', '11:10', '11:55', { log })])).toEqual([
      'planned 11:00-12:00 12:40-13:40',
    ]);
  });

  it('takes the airports of the planned leg when it has none', () => {
    const airport = createPlaceholderAirport('America/Sao_Paulo');
    const flight = createFlight('a', '11:05', '12:05', { origin: airport, destination: airport });
    const [duty] = mergeSavedWork([PLANNED_DUTY, flight]).entries;

    expect(duty.activities.map(({ origin }) => origin.icao)).toEqual(['SBGR', 'SBRJ']);
  });
});

describe('a saved duty', () => {
  it('ends the tracked duty of its day', () => {
    const tracked = createDuty('tracked', at('10:00'), [], { summary: createSummary() });

    expect(
      mergeSavedWork([tracked, createSavedDuty('a', at('10:00'), at('18:00'))]).entries,
    ).toMatchObject([{ id: 'tracked', summary: { cutoffUtc: toUtc(at('18:00')) } }]);
  });

  it('does not end a tracked duty of the day before', () => {
    const tracked = createDuty('tracked', '2027-03-09T12:00', [], { summary: createSummary() });

    expect(listMergedDuties([tracked, createSavedDuty('a', at('08:00'), at('18:00'))])).toEqual([
      'tracked',
      'a',
    ]);
  });

  it('lengthens a planned duty that it outlasted', () => {
    const savedDuty = createSavedDuty('a', at('10:00'), at('15:00'));

    expect(mergeSavedWork([PLANNED_DUTY, savedDuty]).entries).toMatchObject([
      { id: 'planned', summary: { cutoffUtc: toUtc(at('15:00')) } },
    ]);
  });

  it('corrects an earlier record of the same duty, and keeps its interruption', () => {
    const interruption = { fromUtc: toUtc(at('12:00')), toUtc: toUtc(at('16:00')) };
    const splitDuty = { ...createSavedDuty('a', at('09:00'), at('20:00')), interruption };
    const corrected = createSavedDuty('b', at('09:00'), at('19:00'), LATER_SAVE);

    expect(mergeSavedWork([splitDuty, corrected]).entries).toMatchObject([
      { interruption, summary: { cutoffUtc: toUtc(at('19:00')) } },
    ]);
  });
});

it('keeps two typed duties apart, so that their overlap is found', () => {
  const storedEntries = [
    PLANNED_DUTY,
    { ...PLANNED_DUTY, id: 'copy' },
    createFlight('a', '11:00', '12:00'),
  ];

  expect(mergeSavedWork(storedEntries).entries).toHaveLength(2);
});

it('gives the same roster in any order of storage', () => {
  const storedEntries = [
    PLANNED_DUTY,
    createSavedDuty('duty', at('09:30'), at('16:00')),
    createFlight('a', '11:10', '12:20'),
    createFlight('b', '11:10', '12:25', {}, LATER_SAVE),
    createFlight('c', '15:00', '16:00'),
    createFlight('d', '22:00', '23:00'),
  ];
  const orderArbitrary = fc.shuffledSubarray(storedEntries, { minLength: storedEntries.length });

  fc.assert(
    fc.property(orderArbitrary, (shuffled) => {
      expect(listMergedDuties(shuffled)).toEqual([
        'planned 11:10-12:25 12:40-13:40 15:00-16:00',
        'd 22:00-23:00',
      ]);
    }),
  );
});
