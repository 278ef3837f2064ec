import fc from 'fast-check';
import { entriesArbitrary } from '@test/import/entryArbitrary';
import {
  describeEntries,
  findAirport,
  IMPORT_SETTINGS,
  parseTable,
  readSample,
} from '@test/import/importFixtures';
import { createDuty, createLeg, createSummary, toUtc } from '@test/roster/entryBuilders';
import { runToCompletion } from '@/domain/import/incrementalTask';
import { parseRosterReport } from '@/domain/import/report/parseRosterReport';
import { toEpochMin } from '@/domain/time/instant';
import { planImport } from './planImport';

const PUBLISHED = parseRosterReport(readSample('published.txt'), findAirport);
const FLOWN = parseRosterReport(readSample('flown.txt'), findAirport);
const LOGBOOK = parseTable(readSample('logbook.csv'));
const ROUTE = { origin: findAirport('GRU'), destination: findAirport('SDU') };
const RETURN_ROUTE = { origin: ROUTE.destination, destination: ROUTE.origin };

let idCount = 0;

function plan(parsed, stored, options = {}) {
  const createId = () => `new-${idCount++}`;
  const nowMin = toEpochMin('2027-04-01T00:00:00Z');
  return runToCompletion(
    planImport(parsed, stored, {
      settings: IMPORT_SETTINGS,
      nowMin,
      keepsMissing: false,
      createId,
      ...options,
    }),
  );
}

/** Returns the stored entries after the import. */
function apply(parsed, stored = []) {
  const changes = plan(parsed, stored);
  const untouched = stored.filter(({ id }) => !changes.some(({ entry }) => entry.id === id));
  return [
    ...untouched,
    ...changes.filter(({ status }) => status !== 'removed').map(({ entry }) => entry),
  ];
}

const listStatuses = (changes) => changes.map(({ status }) => status);

/** A published report of 20 to 22 March. Its local times are UTC-3. */
const parseRoster = (...lines) =>
  parseRosterReport(['Roster Report 20-Mar-2027 to 22-Mar-2027', ...lines].join('\n'), findAirport);
const createRow = (day, report, start, end, release) =>
  `${day}-Mar-2027 Sat LA1/${day}0327/ JJ ${report} LA1 OP GRU ${start} SDU ${end} ${release} 01:00 02:30 320`;
const ROSTER = parseRoster(createRow(20, '07:00', '08:00', '09:00', '09:30'));
const REVISED_ROSTER = parseRoster(createRow(20, '07:30', '08:30', '09:30', '10:00'));
const parseLogbook = (...rows) =>
  parseTable(['Data;De;Para;Partida;Corte;Pousos', ...rows].join('\n'));

function createStoredDuty(legFields = {}, dutyFields = {}, [start, end] = ['11:00', '12:00']) {
  const leg = createLeg(`2027-03-20T${start}`, `2027-03-20T${end}`, { ...ROUTE, ...legFields });
  return createDuty('stored', '2027-03-20T10:00', [leg], dutyFields);
}

describe('importing a file again', () => {
  it.each([
    ['a published roster', PUBLISHED, []],
    ['a flown roster', FLOWN, []],
    ['a logbook', LOGBOOK, []],
    ['a flown roster over the published one', FLOWN, apply(PUBLISHED)],
    ['a published roster over the flown one', PUBLISHED, apply(FLOWN)],
    ['a logbook over a roster', LOGBOOK, apply(PUBLISHED)],
  ])('changes nothing for %s', (_name, parsed, stored) => {
    const statuses = listStatuses(plan(parsed, apply(parsed, stored)));

    expect(statuses.filter((status) => status !== 'kept')).toEqual(
      parsed.entries.map(() => 'unchanged'),
    );
  });

  it('changes nothing after a leg has landed later than its published release', () => {
    const [duty] = apply(ROSTER);
    const [leg] = duty.activities;
    const planned = { startUtc: leg.startUtc, endUtc: leg.endUtc };
    const flownLeg = { ...leg, planned, progress: 'arrived', endUtc: toUtc('2027-03-20T12:50') };

    expect(listStatuses(plan(ROSTER, [{ ...duty, activities: [flownLeg] }]))).toEqual([
      'unchanged',
    ]);
  });

  it('changes nothing for an export of the stored entries', () => {
    fc.assert(
      fc.property(entriesArbitrary, (entries) => {
        const parsed = {
          source: 'export',
          entries: JSON.parse(JSON.stringify(entries)),
          problems: [],
        };

        expect(listStatuses(plan(parsed, entries))).toEqual(entries.map(() => 'unchanged'));
      }),
    );
  });
});

describe('a revised roster', () => {
  it('moves a planned duty and keeps its id and crew', () => {
    const stored = createStoredDuty({}, { crewType: 'augmented' });

    const entries = apply(REVISED_ROSTER, [stored]);

    expect(entries).toMatchObject([{ id: 'stored', crewType: 'augmented' }]);
    expect(describeEntries(entries)).toEqual([
      ['report 03-20 10:30', 'SBGR-SBRJ 03-20 11:30 to 03-20 12:30', 'release 03-20 13:00'],
    ]);
  });

  it('keeps actual times and logbook fields, and updates the plan', () => {
    const log = { aircraftType: 'A320neo', landingCount: 1, remarks: 'Arremetida' };
    const stored = createStoredDuty({ progress: 'arrived', log }, {}, ['11:12', '12:20']);

    const [duty] = apply(REVISED_ROSTER, [stored]);

    expect(duty).toEqual({
      ...stored,
      activities: [
        {
          ...stored.activities[0],
          planned: { startUtc: toUtc('2027-03-20T11:30'), endUtc: toUtc('2027-03-20T12:30') },
          log: { ...log, flightNumber: 'LA1' },
        },
      ],
    });
  });

  it('keeps a delay that the file does not know yet', () => {
    const planned = { startUtc: toUtc('2027-03-20T11:00'), endUtc: toUtc('2027-03-20T12:00') };
    const delay = {
      reportUtc: toUtc('2027-03-20T14:00'),
      originalReportUtc: toUtc('2027-03-20T10:00'),
    };
    const stored = createStoredDuty(
      { planned, log: { flightNumber: 'LA1', aircraftType: '320' } },
      delay,
      ['15:00', '16:00'],
    );

    expect(listStatuses(plan(ROSTER, [stored]))).toEqual(['unchanged']);
  });

  it('keeps a flown leg that the file lacks', () => {
    const stored = createStoredDuty();
    stored.activities.push(
      createLeg('2027-03-20T13:00', '2027-03-20T14:00', { ...RETURN_ROUTE, progress: 'arrived' }),
    );

    expect(apply(ROSTER, [stored])[0].activities).toHaveLength(2);
  });

  it('drops an interruption that a leg now overlaps', () => {
    const interruption = { fromUtc: toUtc('2027-03-20T12:15'), toUtc: toUtc('2027-03-20T16:00') };

    expect(
      apply(REVISED_ROSTER, [createStoredDuty({}, { interruption })])[0].interruption,
    ).toBeUndefined();
  });

  it('keeps the published times as the plan of a flown leg', () => {
    const leg = apply(FLOWN, apply(PUBLISHED))
      .flatMap(({ activities = [] }) => activities)
      .find(({ log }) => log?.flightNumber === 'LA9021');

    expect(leg).toMatchObject({
      startUtc: toUtc('2027-03-05T01:15'),
      progress: 'arrived',
      planned: { startUtc: toUtc('2027-03-05T00:20') },
    });
  });

  describe('that lacks a stored entry', () => {
    const laterRoster = parseRoster(createRow(22, '07:00', '08:00', '09:00', '09:30'));

    it.each([
      ['removes a planned duty', createStoredDuty(), 'removed'],
      ['keeps a duty with an actual time', createStoredDuty({ progress: 'departed' }), 'kept'],
      ['keeps a duty with logbook fields', createStoredDuty({ log: { remarks: 'x' } }), 'kept'],
      [
        'keeps a performed duty',
        createDuty('stored', '2027-03-20T10:00', [], {
          summary: createSummary('2027-03-20T15:00'),
        }),
        'kept',
      ],
    ])('%s', (_name, stored, expectedStatus) => {
      expect(listStatuses(plan(laterRoster, [stored]))).toEqual([expectedStatus, 'new']);
    });

    it('keeps it when the user asks', () => {
      expect(listStatuses(plan(laterRoster, [createStoredDuty()], { keepsMissing: true }))).toEqual(
        ['kept', 'new'],
      );
    });

    it('keeps it when a line of its day was not understood', () => {
      const parsed = parseRoster(
        createRow(20, '07:00', '08:00', '09:00', '09:30').replace('SDU', 'QQQ'),
        createRow(22, '07:00', '08:00', '09:00', '09:30'),
      );

      expect(listStatuses(plan(parsed, [createStoredDuty()]))).toEqual(['kept', 'new']);
    });

    it('keeps it when only a mistyped year puts it inside a table', () => {
      const parsed = parseTable(
        'Data;Atividade;De;Para;Partida;Corte\n20/2/26;Folga;;;;\n20/5/27;Folga;;;;',
      );

      expect(listStatuses(plan(parsed, [createStoredDuty()]))).toEqual(['new', 'kept', 'new']);
    });

    it('leaves it alone outside the period', () => {
      const stored = {
        kind: 'dayOff',
        id: 'a',
        startUtc: toUtc('2027-03-23T03:00'),
        endUtc: toUtc('2027-03-24T03:00'),
      };

      expect(listStatuses(plan(laterRoster, [stored]))).toEqual(['new']);
    });
  });

  it('keeps a leave that lasts beyond its period whole', () => {
    const leave = {
      kind: 'leave',
      id: 'a',
      startUtc: toUtc('2027-03-22T03:00'),
      endUtc: toUtc('2027-04-20T03:00'),
    };

    expect(
      apply(parseRoster('22-Mar-2027 Mon VC GRU 00:00 GRU 23:59 00:00 00:00'), [leave]),
    ).toEqual([leave]);
  });
});

describe('a logbook', () => {
  it('gives a planned leg its actual times, and keeps the report', () => {
    const [duty] = apply(parseLogbook('20/3/27;GRU;SDU;12:30;13:30;1'), [createStoredDuty()]);

    expect(duty).toMatchObject({
      id: 'stored',
      reportUtc: toUtc('2027-03-20T10:00'),
      activities: [
        {
          startUtc: toUtc('2027-03-20T12:30'),
          planned: { startUtc: toUtc('2027-03-20T11:00') },
          log: { landingCount: 1 },
        },
      ],
    });
  });

  it('adds a second flight of the same route and date to the duty of the first', () => {
    const stored = apply(parseLogbook('20/3/27;GRU;GRU;10:00;11:00;1'));

    expect(describeEntries(apply(parseLogbook('20/3/27;GRU;GRU;11:30;12:30;1'), stored))).toEqual([
      [
        'report 03-20 09:30',
        'SBGR-SBGR 03-20 10:00 to 03-20 11:00',
        'SBGR-SBGR 03-20 11:30 to 03-20 12:30',
      ],
    ]);
  });

  it('puts legs into a duty known only by its report and cut-off', () => {
    const stored = createDuty('stored', '2027-03-20T10:00', [], {
      summary: createSummary('2027-03-20T15:00'),
    });

    const entries = apply(parseLogbook('20/3/27;GRU;SDU;11:00;12:00;1'), [stored]);

    expect(entries).toMatchObject([
      { id: 'stored', summary: stored.summary, activities: [{ kind: 'leg' }] },
    ]);
  });

  it('does not join a leg to a later duty that has its own report', () => {
    expect(
      listStatuses(plan(parseLogbook('20/3/27;SDU;GRU;01:00;02:00;1'), [createStoredDuty()])),
    ).toEqual(['new']);
  });

  it('removes nothing', () => {
    const stored = apply(PUBLISHED);

    expect(listStatuses(plan(LOGBOOK, stored))).not.toContain('removed');
  });

  it('does not mark a future leg as flown', () => {
    const [{ entry }] = plan(parseLogbook('20/5/27;GRU;SDU;11:00;12:00;1'), []);

    expect(entry.activities[0].progress).toBeUndefined();
  });
});
